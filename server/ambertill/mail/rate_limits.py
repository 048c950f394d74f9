"""Rate limits on the requests that send mail."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select

from ambertill.database import acquire_advisory_lock
from ambertill.dependencies import PublicContext, Resources
from ambertill.errors import TooManyRequestsError
from ambertill.models.accounts import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    limit: int
    window: timedelta


async def enforce_rate_limit(context: PublicContext, rate_limit: RateLimit, subject: str) -> None:
    """Count this request against the limit of `subject`, or raise if that limit is reached."""
    key = f"{rate_limit.name}:{subject}"
    # Requests with one key run one at a time, so that parallel ones cannot pass the limit.
    await acquire_advisory_lock(context.session, key)
    result = await context.session.execute(
        select(func.count()).where(
            RateLimitEvent.key == key, RateLimitEvent.expires_at > context.now
        )
    )
    if result.scalar_one() >= rate_limit.limit:
        minutes = rate_limit.window // timedelta(minutes=1)
        raise TooManyRequestsError(
            "too_many_messages",
            f"The limit of {rate_limit.limit} {rate_limit.name} in {minutes} minutes was reached",
            limit=rate_limit.limit,
            minutes=minutes,
        )
    context.session.add(RateLimitEvent(key=key, expires_at=context.now + rate_limit.window))


async def delete_expired_rate_limit_events(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(RateLimitEvent).where(RateLimitEvent.expires_at <= resources.clock())
        )
