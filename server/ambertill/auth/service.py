from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ambertill.auth.context import Context
from ambertill.auth.hashing import hash_password, verify_password
from ambertill.auth.schemas import AccountRead, MembershipRead, SignInRequest, SignUpRequest
from ambertill.auth.sessions import start_session
from ambertill.auth.throttling import check_sign_in_allowed, record_sign_in_failure
from ambertill.brands.schemas import BrandRead
from ambertill.dependencies import PublicContext
from ambertill.errors import InvalidFieldError
from ambertill.models.accounts import User
from ambertill.models.brands import Brand
from ambertill.models.stores import Store
from ambertill.stores.schemas import StoreRead


async def sign_up(context: PublicContext, body: SignUpRequest) -> str:
    """Create the user and return a bearer token."""
    password_hash = await hash_password(body.password)
    user_id = await context.session.scalar(
        insert(User)
        .values(
            email=body.email, name=body.name, password_hash=password_hash, created_at=context.now
        )
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    if user_id is None:
        raise InvalidFieldError("email", "duplicate", "An account with this email exists")
    return start_session(context, user_id)


async def sign_in(context: PublicContext, body: SignInRequest, client_address: str) -> str | None:
    """Return a bearer token, or record the failure and return None."""
    await check_sign_in_allowed(context, body.email, client_address)
    # The shared lock makes a concurrent password change wait, and then end this session too.
    user = await context.session.scalar(
        select(User).where(User.email == body.email).with_for_update(read=True)
    )
    is_valid = await verify_password(user.password_hash if user else None, body.password)
    if user and is_valid:
        return start_session(context, user.id)
    record_sign_in_failure(context, body.email, client_address)
    return None


async def get_account(context: Context) -> AccountRead:
    caller = context.caller
    brands = await context.session.scalars(select(Brand).where(Brand.id.in_(caller.memberships)))
    brands_by_id = {brand.id: brand for brand in brands}
    stores = await context.session.scalars(
        select(Store)
        .where(Store.brand_id.in_(caller.memberships))
        .order_by(Store.created_at, Store.id)
    )
    all_stores = [StoreRead.model_validate(store) for store in stores]
    memberships = [
        MembershipRead(
            staff_id=membership.staff_id,
            role=membership.role,
            permissions=sorted(membership.permissions),
            brand=BrandRead.model_validate(brands_by_id[membership.brand_id]),
            stores=[store for store in all_stores if store.id in membership.store_ids],
        )
        for membership in caller.memberships.values()
    ]
    return AccountRead(
        id=caller.user_id, email=caller.email, name=caller.name, memberships=memberships
    )
