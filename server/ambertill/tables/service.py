import re
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError, InvalidFieldError, NotFoundError
from ambertill.models.orders import IS_OPEN, Order
from ambertill.models.stores import DiningTable
from ambertill.schemas import MAX_NAME_LENGTH
from ambertill.stores.locking import lock_store
from ambertill.tables.schemas import TableCreate, TableRead, TableUpdate


def build_natural_sort_key(text: str) -> str:
    """Return a key by which `T2` sorts before `T10`."""
    return re.sub(r"\d+", lambda digits: digits[0].zfill(MAX_NAME_LENGTH), text.casefold())


async def load_tables(session: AsyncSession, condition: ColumnElement[bool]) -> list[TableRead]:
    rows = await session.execute(
        select(
            DiningTable.id,
            DiningTable.store_id,
            DiningTable.label,
            DiningTable.seats,
            DiningTable.area,
            Order.id.label("occupied_order_id"),
            Order.pickup_number.label("occupied_pickup_number"),
            Order.created_at.label("occupied_since"),
        )
        .outerjoin(Order, and_(Order.table_id == DiningTable.id, IS_OPEN))
        .where(condition, DiningTable.deleted_at.is_(None))
    )
    return [TableRead.model_validate(row) for row in rows.mappings()]


async def list_tables(session: AsyncSession, store_id: UUID) -> list[TableRead]:
    tables = await load_tables(session, DiningTable.store_id == store_id)
    return sorted(
        tables,
        key=lambda table: (build_natural_sort_key(table.area), build_natural_sort_key(table.label)),
    )


async def get_table(session: AsyncSession, table_id: UUID) -> TableRead:
    tables = await load_tables(session, DiningTable.id == table_id)
    if not tables:
        raise NotFoundError("DiningTable", table_id)
    return tables[0]


async def check_label_is_unique(
    session: AsyncSession, store_id: UUID, label: str, table_id: UUID | None = None
) -> None:
    """Refuse a label in use, since a kitchen ticket names its table by the label alone."""
    for table in await load_tables(session, DiningTable.store_id == store_id):
        if table.id != table_id and table.label.casefold() == label.casefold():
            raise InvalidFieldError("label", "duplicate", "Another table has this label")


async def create_table(context: Context, store_id: UUID, body: TableCreate) -> TableRead:
    session = context.session
    store = await lock_store(session, store_id)
    await check_label_is_unique(session, store_id, body.label)
    table = DiningTable(brand_id=store.brand_id, store_id=store_id, **body.model_dump())
    session.add(table)
    await session.flush()
    await mark_catalog_changed(session, store.brand_id)
    return await get_table(session, table.id)


async def update_table(context: Context, table: DiningTable, body: TableUpdate) -> TableRead:
    session = context.session
    await lock_store(session, table.store_id)
    await session.refresh(table)
    if body.label:
        await check_label_is_unique(session, table.store_id, body.label, table.id)
    body.apply_to(table)
    await session.flush()
    await mark_catalog_changed(session, table.brand_id)
    return await get_table(session, table.id)


async def delete_table(context: Context, table: DiningTable) -> None:
    session = context.session
    await lock_store(session, table.store_id)
    if (await get_table(session, table.id)).occupied_order_id:
        raise ConflictError("table_has_open_order", f"Table {table.id} has an open order")
    table.deleted_at = context.now
    await session.flush()
    await mark_catalog_changed(session, table.brand_id)
