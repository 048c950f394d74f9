"""Stores a new order. One statement writes all of its rows, whatever their number."""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.base import Base
from ambertill.models.orders import Order, OrderEvent, OrderLine, Tender
from ambertill.models.stores import Store

COLUMN_NAMES: dict[type[Base], list[str]] = {
    model: [column.name for column in model.__table__.columns if column.computed is None]
    for model in (Order, OrderLine, Tender, OrderEvent)
}


def build_insert(model: type[Base]) -> str:
    """Return SQL that inserts the JSON array in the parameter named after the table."""
    table, columns = model.__tablename__, ", ".join(COLUMN_NAMES[model])
    return f"""
        INSERT INTO {table} ({columns})
        SELECT {columns} FROM json_populate_recordset(NULL::{table}, CAST(:{table} AS json))
    """


WRITE_ORDER = text(
    f"""
    WITH new_order AS ({build_insert(Order)}),
        new_lines AS ({build_insert(OrderLine)}),
        new_tenders AS ({build_insert(Tender)}),
        new_events AS ({build_insert(OrderEvent)})
    UPDATE stores
    SET revision = :revision, pickup_date = :pickup_date, next_daily_sequence = :next_daily_sequence
    WHERE id = :store_id
    """
)


def serialize_records(model: type[Base], records: Sequence[Base]) -> str:
    names = COLUMN_NAMES[model]
    rows = [{name: values.get(name) for name in names} for values in map(vars, records)]
    return to_json(rows).decode()


async def write_order(session: AsyncSession, store: Store, order: Order) -> None:
    """Insert `order` and save the counters of `store`. Neither object is in `session`.

    Column defaults do not apply, so every required attribute is set.
    """
    connection = await session.connection()
    await connection.execute(
        WRITE_ORDER,
        {
            "orders": serialize_records(Order, [order]),
            "order_lines": serialize_records(OrderLine, order.lines),
            "tenders": serialize_records(Tender, order.tenders),
            "order_events": serialize_records(OrderEvent, order.timeline),
            "store_id": store.id,
            "revision": store.revision,
            "pickup_date": store.pickup_date,
            "next_daily_sequence": store.next_daily_sequence,
        },
    )
