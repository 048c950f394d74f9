"""Seeds the demo brand: a café with three stores, and one login for each role."""

import secrets
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select, text
from tzlocal import get_localzone_name

from ambertill.auth.context import Context
from ambertill.auth.hashing import hash_password
from ambertill.auth.sessions import end_session, load_caller, start_session
from ambertill.brands.schemas import BrandCreate
from ambertill.brands.service import create_brand
from ambertill.clock import get_system_time
from ambertill.config import Settings
from ambertill.database import create_database_engine, create_session_factory
from ambertill.dependencies import PublicContext, Resources
from ambertill.models.accounts import User
from ambertill.models.staff import Role, StaffMember, StaffStatus
from ambertill.models.stores import Store, TaxMode
from ambertill.stores.schemas import StoreCreate
from ambertill.stores.service import create_store
from ambertill.stores.time_zones import get_time_zone_names
from dev.demo import history, loyalty, menu, service_day
from dev.logins import LOGINS

# How many of the stores each role works in.
STORE_COUNTS = {Role.MANAGER: 2, Role.CASHIER: 1, Role.KITCHEN: 1}


def get_demo_time_zone() -> str:
    """Return this computer's time zone, so that the demo's day matches the developer's."""
    name = get_localzone_name()
    return name if name in get_time_zone_names() else "UTC"


async def create_users(context: PublicContext) -> dict[Role, User]:
    password_hash = await hash_password(LOGINS["password"])
    users = {
        Role(login["role"]): User(
            email=login["email"],
            name=login["name"],
            password_hash=password_hash,
            created_at=context.now,
        )
        for login in LOGINS["users"]
    }
    context.session.add_all(users.values())
    await context.session.flush()
    return users


async def build_user_context(public: PublicContext, user: User) -> Context:
    token = start_session(public, user.id)
    await public.session.flush()
    caller = await load_caller(public, token)
    await end_session(public, caller.session_id)
    return Context(public.resources, public.session, public.now, caller)


async def create_stores(context: Context) -> list[Store]:
    bodies = [
        StoreCreate(name=name, timezone=get_demo_time_zone())
        for name in ["Harbor Street", "Old Town", "Riverside"]
    ]
    brand_body = BrandCreate(name="Harbor & Hearth", currency="USD", store=bodies[0])
    brand, harbor_street = await create_brand(context, brand_body)
    old_town, riverside = [await create_store(context, brand.id, body) for body in bodies[1:]]
    harbor_street.contact_line = "12 Harbor Street · (212) 555-0110"
    old_town.contact_line = "48 Market Lane · (212) 555-0124"
    riverside.contact_line = "3 River Walk · (212) 555-0137"
    old_town.tax_mode, old_town.tax_rate = TaxMode.EXCLUSIVE, Decimal("8.875")
    old_town.tax_id, old_town.tips_enabled = "00-1234567", True
    return [harbor_street, old_town, riverside]


def add_staff(context: Context, users: dict[Role, User], stores: list[Store]) -> None:
    context.session.add_all(
        StaffMember(
            brand_id=stores[0].brand_id,
            user_id=users[role].id,
            email=users[role].email,
            role=role,
            store_ids=[store.id for store in stores[:store_count]],
            status=StaffStatus.ACTIVE,
            created_at=context.now,
        )
        for role, store_count in STORE_COUNTS.items()
    )


async def create_demo_brand(public: PublicContext) -> None:
    opening_day = replace(public, now=public.now - timedelta(days=history.DAY_COUNT))
    users = await create_users(opening_day)
    stores = await create_stores(await build_user_context(opening_day, users[Role.OWNER]))
    brand_id = stores[0].brand_id

    context = await build_user_context(public, users[Role.OWNER])
    add_staff(context, users, stores)
    await menu.create_menu(context, brand_id)
    await menu.create_tables(context, brand_id)
    await loyalty.create_levels(context, brand_id)
    members = await loyalty.create_members(context, brand_id)
    await loyalty.create_coupons(context, brand_id)
    await history.create_history(
        context.session,
        stores,
        members,
        cashier=users[Role.CASHIER],
        cook=users[Role.KITCHEN],
        end_time=context.now - service_day.DURATION,
    )
    await loyalty.delete_at_risk_issues(context, brand_id)
    await service_day.create_service_day(context, stores[0])


async def seed_demo(database_url: str) -> None:
    """Create the demo brand in one transaction, unless its logins exist."""
    settings = Settings(database_url=database_url, secret_key=secrets.token_hex())
    engine = create_database_engine(settings)
    resources = Resources(settings, get_system_time, create_session_factory(engine))
    async with resources.session_factory.begin() as session:
        emails = [login["email"] for login in LOGINS["users"]]
        if await session.scalar(select(User.id).where(User.email.in_(emails))) is None:
            print("Seeding the demo brand…", flush=True)
            # On a slow computer, generating the history takes longer than the API's limit.
            await session.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
            await create_demo_brand(PublicContext(resources, session, resources.clock()))
            await session.execute(text("ANALYZE"))
    await engine.dispose()
