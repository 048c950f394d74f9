from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import NotFoundError
from ambertill.models.base import JsonObject
from ambertill.models.menu import Category
from ambertill.models.stores import Store
from ambertill.rollups.service import lock_store_periods, regroup_store_periods
from ambertill.schemas import format_decimal
from ambertill.stores.locking import lock_store
from ambertill.stores.schemas import StoreCreate, StoreUpdate


async def create_store(context: Context, brand_id: UUID, body: StoreCreate) -> Store:
    store = Store(brand_id=brand_id, created_at=context.now, **body.model_dump())
    context.session.add(store)
    await context.session.flush()
    await mark_catalog_changed(context.session, brand_id)
    return store


async def serialize_category_tax_rates(
    context: Context, brand_id: UUID, rates: dict[UUID, Decimal]
) -> JsonObject:
    """Return `rates` as stored. A deleted category is accepted, as the store may still list it."""
    category_ids = await context.session.scalars(
        select(Category.id).where(Category.brand_id == brand_id)
    )
    unknown_ids = rates.keys() - set(category_ids)
    if unknown_ids:
        raise NotFoundError("Category", min(unknown_ids))
    return {str(category_id): format_decimal(rate) for category_id, rate in rates.items()}


async def update_store(context: Context, store_id: UUID, body: StoreUpdate) -> Store:
    if body.periods is not None:
        # An import can hold this lock for seconds, and checkout must not wait behind it.
        await lock_store_periods(context.session, store_id)
    store = await lock_store(context.session, store_id)
    previous_periods = store.periods
    if body.category_tax_rates is not None:
        store.category_tax_rates = await serialize_category_tax_rates(
            context, store.brand_id, body.category_tax_rates
        )
    body.apply_to(store, exclude={"category_tax_rates"})
    await context.session.flush()
    if store.periods != previous_periods:
        await regroup_store_periods(context.session, store)
    await mark_catalog_changed(context.session, store.brand_id)
    return store
