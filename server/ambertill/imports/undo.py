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
from ambertill.models.orders import Order, OrderLine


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


async def find_unused_item_ids(session: AsyncSession, record: Import) -> list[UUID]:
    """Return the unedited items that `record` created and that only its own orders sell."""
    other_lines = (
        select(OrderLine.menu_item_id)
        .join(Order, Order.id == OrderLine.order_id)
        .where(OrderLine.menu_item_id == MenuItem.id, Order.import_id.is_distinct_from(record.id))
    )
    statement = select_unpriced_item_ids(record.brand_id).where(
        Import.id == record.id, ~other_lines.exists()
    )
    return list(await session.scalars(statement))


async def delete_unused_menu_records(
    context: Context, record: Import, item_ids: list[UUID]
) -> None:
    session = context.session
    await mark_catalog_changed(session, record.brand_id)
    await session.execute(
        update(MenuItem)
        .where(MenuItem.id.in_(item_ids), MenuItem.updated_at == record.started_at)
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

    item_ids = await find_unused_item_ids(session, record)
    await delete_orders_and_totals(session, record, context.now)
    await delete_unused_menu_records(context, record, item_ids)
    record.status = ImportStatus.UNDONE
    record.undone_at = context.now
    await session.flush()
