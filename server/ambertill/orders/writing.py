"""Stores a new order. One statement writes all of its rows, whatever their number."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.base import Base
from ambertill.models.orders import Order, OrderEvent, OrderLine, Tender
from ambertill.orders.documents import build_taxes_sql
from ambertill.orders.drafts import OrderDraft
from ambertill.orders.schemas import TaxRead
from ambertill.prepared_query import PreparedStatement


def build_insert(model: type[Base], json_array: str) -> str:
    """Return SQL that inserts a row for each object of `json_array`. An absent column is NULL."""
    table = model.__tablename__
    columns = ", ".join(each.name for each in model.__table__.columns if each.computed is None)
    return f"""
        INSERT INTO {table} ({columns})
        SELECT {columns}
        FROM jsonb_populate_recordset(NULL::{table}, (SELECT {json_array} FROM draft))
        RETURNING *
    """


WRITE_ORDER_SQL = f"""
    WITH draft AS (SELECT CAST(:document AS jsonb) AS document),
        new_order AS ({build_insert(Order, "jsonb_build_array(document)")}),
        new_lines AS ({build_insert(OrderLine, "document -> 'lines'")}),
        new_tenders AS ({build_insert(Tender, "document -> 'tenders'")}),
        new_events AS ({build_insert(OrderEvent, "document -> 'timeline'")})
    UPDATE stores
    SET revision = :revision, pickup_date = :pickup_date, next_daily_sequence = :next_daily_sequence
    WHERE id = :store_id
    RETURNING (SELECT to_json({build_taxes_sql("new_order", "new_lines")}) FROM new_order)
"""
WRITE_ORDER = PreparedStatement(text(WRITE_ORDER_SQL))


async def write_order(session: AsyncSession, order: OrderDraft) -> list[TaxRead]:
    """Insert `order`, advance its store's revision and daily sequence, and return its taxes."""
    document = order.model_dump_json(polymorphic_serialization=True)
    cursor = await WRITE_ORDER.execute(
        session,
        {
            "document": document,
            "store_id": order.store_id,
            "revision": order.revision,
            "pickup_date": order.local_date,
            "next_daily_sequence": order.daily_sequence + 1,
        },
    )
    [(taxes,)] = await cursor.fetchall()
    return [TaxRead.model_validate(tax) for tax in taxes]
