"""Sessions and their bearer tokens."""

from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import and_, bindparam, delete, func, select, update

from ambertill.auth.caller import Caller, Membership
from ambertill.auth.permissions import get_permissions
from ambertill.config import Settings
from ambertill.database import AnyRow
from ambertill.dependencies import PublicContext, Resources
from ambertill.errors import UnauthorizedError
from ambertill.models.accounts import User, UserSession
from ambertill.models.base import generate_id
from ambertill.models.staff import Role, StaffMember, StaffStatus
from ambertill.models.stores import Store
from ambertill.prepared_query import PreparedQuery

TOKEN_ALGORITHM = "HS256"
# The session row decides when a token stops working. The token's own expiry is only an outer
# bound, long enough that a device in continuous use is never signed out.
TOKEN_LIFETIME = timedelta(days=3650)
VERIFIED_TOKEN_CACHE_SIZE = 4096
SESSION_IDLE_TIMEOUT = timedelta(days=30)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

# One row for each brand where the user is active staff, or one row with no staff columns.
SELECT_CALLER = PreparedQuery(
    select(
        UserSession.expires_at,
        UserSession.user_id,
        User.email,
        User.name,
        StaffMember.id.label("staff_id"),
        StaffMember.brand_id,
        StaffMember.role,
        StaffMember.can_see_profit,
        StaffMember.store_ids,
        select(func.array_agg(Store.id))
        .where(Store.brand_id == StaffMember.brand_id)
        .label("brand_store_ids"),
    )
    .select_from(UserSession)
    .join(User)
    .outerjoin(
        StaffMember, and_(StaffMember.user_id == User.id, StaffMember.status == StaffStatus.ACTIVE)
    )
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
    .order_by(StaffMember.created_at, StaffMember.id)
)


def encode_token(settings: Settings, session_id: UUID, now: datetime) -> str:
    claims = {"sid": str(session_id), "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def decode_session_id(secret_key: str, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            secret_key,
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "The bearer token is not valid") from error
    return UUID(claims["sid"])


def start_session(context: PublicContext, user_id: UUID) -> str:
    """Add a session for `user_id` and return its bearer token."""
    user_session = UserSession(
        id=generate_id(), user_id=user_id, expires_at=context.now + SESSION_IDLE_TIMEOUT
    )
    context.session.add(user_session)
    return encode_token(context.resources.settings, user_session.id, context.now)


def build_membership(row: AnyRow) -> Membership:
    brand_store_ids = frozenset(row.brand_store_ids)
    return Membership(
        staff_id=row.staff_id,
        brand_id=row.brand_id,
        role=row.role,
        permissions=get_permissions(row.role, row.can_see_profit),
        store_ids=brand_store_ids if row.role is Role.OWNER else frozenset(row.store_ids),
        brand_store_ids=brand_store_ids,
    )


async def load_caller(context: PublicContext, token: str) -> Caller:
    secret_key = context.resources.settings.secret_key.get_secret_value()
    session_id = decode_session_id(secret_key, token)
    parameters = {"session_id": session_id, "now": context.now}
    rows = await SELECT_CALLER.fetch_rows(context.session, parameters)
    if not rows:
        raise UnauthorizedError("unauthorized", "The session has ended")

    account = rows[0]
    if account.expires_at < context.now + SESSION_IDLE_TIMEOUT - SESSION_RENEWAL_INTERVAL:
        await renew_session(context, session_id)
    memberships = {row.brand_id: build_membership(row) for row in rows if row.staff_id}
    return Caller(session_id, account.user_id, account.email, account.name, memberships)


async def renew_session(context: PublicContext, session_id: UUID) -> None:
    # A locked row is being renewed or ended by a concurrent request, which may be a slow one.
    unlocked_id = (
        select(UserSession.id).where(UserSession.id == session_id).with_for_update(skip_locked=True)
    )
    await context.session.execute(
        update(UserSession)
        .where(UserSession.id.in_(unlocked_id))
        .values(expires_at=context.now + SESSION_IDLE_TIMEOUT)
    )


async def end_session(context: PublicContext, session_id: UUID) -> None:
    await context.session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_expired_sessions(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(UserSession).where(UserSession.expires_at <= resources.clock())
        )
