"""Removes the orders of a sales import."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError
from ambertill.imports.lifecycle import require_idle_brand
from ambertill.imports.menu import select_unpriced_item_ids
from ambertill.imports.totals import delete_orders_and_totals
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.models.menu import Category, MenuItem
from ambertill.models.rollups import ItemMonthRollup


async def get_undoable_import_ids(session: AsyncSession, brand_id: UUID) -> set[UUID]:
    """Return each store's newest completed sales import.

    A later import skips the orders that an earlier one added, so it must be undone first.
    """
    import_ids = await session.scalars(
        select(Import.id)
        .where(
            Import.brand_id == brand_id,
            Import.kind == ImportKind.SALES,
            Import.status == ImportStatus.COMPLETED,
        )
        .ext(distinct_on(Import.store_id))
        .order_by(Import.store_id, Import.started_at.desc(), Import.id.desc())
    )
    return set(import_ids)


async def delete_unused_menu_records(context: Context, record: Import) -> None:
    """Delete the unedited items that `record` created, unless another import's orders sell them.

    Such an item has never been listed, so all of its orders are imported and in the rollups.
    """
    session = context.session
    await mark_catalog_changed(session, record.brand_id)
    created_item_ids = select_unpriced_item_ids(record.brand_id).where(Import.id == record.id)
    sold_item_ids = select(ItemMonthRollup.menu_item_id).where(
        ItemMonthRollup.scope_id == record.brand_id
    )
    await session.execute(
        update(MenuItem)
        .where(MenuItem.id.in_(created_item_ids.correlate(None).except_(sold_item_ids)))
        .values(deleted_at=context.now)
    )
    await session.refresh(record, ["created_category_ids"])
    has_items = exists().where(MenuItem.category_id == Category.id, MenuItem.deleted_at.is_(None))
    await session.execute(
        update(Category)
        .where(Category.id.in_(record.created_category_ids), ~has_items)
        .values(deleted_at=context.now)
    )


async def undo_import(context: Context, record: Import) -> None:
    """Remove the orders and the items that only they used. Members stay, without the visits."""
    session = context.session
    await require_idle_brand(session, record.brand_id, context.now)
    await session.refresh(record)
    if record.status is ImportStatus.UNDONE:
        return
    if record.kind is not ImportKind.SALES or record.status is not ImportStatus.COMPLETED:
        raise ConflictError("import_not_undoable", "Only a completed sales import can be undone")
    if record.id not in await get_undoable_import_ids(session, record.brand_id):
        raise ConflictError("newer_import_exists", "Undo the store's newer imports first")

    await delete_orders_and_totals(session, record, context.now)
    await delete_unused_menu_records(context, record)
    record.status = ImportStatus.UNDONE
    record.undone_at = context.now
    await session.flush()
