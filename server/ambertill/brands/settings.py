from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.currency_change import change_currency, has_store_record
from ambertill.brands.schemas import BrandSettingsRead, BrandUpdate
from ambertill.brands.service import mark_catalog_changed
from ambertill.models.brands import Brand
from ambertill.models.orders import Order
from ambertill.stores.locking import lock_brand_stores


async def get_brand_settings(session: AsyncSession, brand_id: UUID) -> BrandSettingsRead:
    settings = BrandSettingsRead.model_validate(await session.get_one(Brand, brand_id))
    settings.currency_locked = await has_store_record(session, Order, brand_id)
    return settings


async def update_brand(context: Context, brand_id: UUID, body: BrandUpdate) -> None:
    session = context.session
    if body.currency:
        await lock_brand_stores(session, brand_id)
    await mark_catalog_changed(session, brand_id)
    brand = await session.get_one(Brand, brand_id, populate_existing=True)
    if body.currency and body.currency != brand.currency:
        await change_currency(context, brand, body.currency)
    body.apply_to(brand, exclude={"currency"})
    await session.flush()
