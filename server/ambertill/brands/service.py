from decimal import Decimal
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.schemas import BrandCreate
from ambertill.models.brands import Brand
from ambertill.models.members import Level
from ambertill.models.staff import Role, StaffMember, StaffStatus
from ambertill.models.stores import Store

BASE_LEVEL_NAME = "Base"


async def create_brand(context: Context, body: BrandCreate) -> tuple[Brand, Store]:
    """Create a brand that the caller owns, with its first store and its base level."""
    caller, now = context.caller, context.now
    brand = Brand(
        name=body.name, owner_user_id=caller.user_id, currency=body.currency, created_at=now
    )
    context.session.add(brand)
    await context.session.flush()

    store = Store(brand_id=brand.id, created_at=now, **body.store.model_dump())
    owner = StaffMember(
        brand_id=brand.id,
        user_id=caller.user_id,
        email=caller.email,
        role=Role.OWNER,
        can_see_profit=True,
        status=StaffStatus.ACTIVE,
        created_at=now,
    )
    base_level = Level(
        brand_id=brand.id, name=BASE_LEVEL_NAME, min_spend=0, points_multiplier=Decimal(1)
    )
    context.session.add_all([store, owner, base_level])
    await context.session.flush()
    return brand, store


async def mark_catalog_changed(session: AsyncSession, brand_id: UUID) -> None:
    """Make the brand's devices refetch the menu, tables and stores on their next poll."""
    await session.execute(
        update(Brand)
        .where(Brand.id == brand_id)
        .values(catalog_revision=Brand.catalog_revision + 1)
    )
