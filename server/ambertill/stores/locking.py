from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.stores import Store

# FOR NO KEY UPDATE, which the foreign key checks of other transactions do not wait for.
SELECT_LOCKED_STORE = (
    select(Store)
    .where(Store.id == bindparam("store_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_store(session: AsyncSession, store_id: UUID) -> Store:
    """Lock an authorized store until the transaction ends, and return its current state."""
    return (await session.scalars(SELECT_LOCKED_STORE, {"store_id": store_id})).one()


async def lock_brand_stores(session: AsyncSession, brand_id: UUID) -> Sequence[Store]:
    """Like `lock_store` for every store of an authorized brand."""
    stores = await session.scalars(
        select(Store)
        .where(Store.brand_id == brand_id)
        .order_by(Store.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return stores.all()
