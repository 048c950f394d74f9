"""Limits on failed sign-ins."""

from datetime import timedelta

from sqlalchemy import delete, func, select

from ambertill.database import acquire_advisory_lock
from ambertill.dependencies import PublicContext, Resources
from ambertill.errors import TooManyRequestsError
from ambertill.models.accounts import SignInFailure

ADDRESS_LIMIT = 10
ADDRESS_WINDOW = timedelta(minutes=15)
ACCOUNT_LIMIT = 100
ACCOUNT_WINDOW = timedelta(hours=1)


def check_failure_count(failure_count: int, limit: int, window: timedelta) -> None:
    if failure_count >= limit:
        minutes = window // timedelta(minutes=1)
        raise TooManyRequestsError(
            "too_many_attempts",
            f"The limit of {limit} failed sign-ins in {minutes} minutes was reached",
            limit=limit,
            minutes=minutes,
        )


async def check_sign_in_allowed(context: PublicContext, email: str, client_address: str) -> None:
    # Attempts on one account run one at a time, so that parallel ones cannot pass the limit.
    await acquire_advisory_lock(context.session, f"sign-in:{email}")
    result = await context.session.execute(
        select(
            func.count(),
            func.count().filter(
                SignInFailure.client_address == client_address,
                SignInFailure.at > context.now - ADDRESS_WINDOW,
            ),
        ).where(SignInFailure.email == email, SignInFailure.at > context.now - ACCOUNT_WINDOW)
    )
    account_failure_count, address_failure_count = result.one()
    check_failure_count(account_failure_count, ACCOUNT_LIMIT, ACCOUNT_WINDOW)
    check_failure_count(address_failure_count, ADDRESS_LIMIT, ADDRESS_WINDOW)


def record_sign_in_failure(context: PublicContext, email: str, client_address: str) -> None:
    context.session.add(SignInFailure(email=email, client_address=client_address, at=context.now))


async def clear_sign_in_failures(context: PublicContext, email: str) -> None:
    await context.session.execute(delete(SignInFailure).where(SignInFailure.email == email))


async def delete_old_sign_in_failures(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(SignInFailure).where(SignInFailure.at <= resources.clock() - ACCOUNT_WINDOW)
        )
