"""Reads whole orders for a response.

PostgreSQL assembles each order into one JSON document. That takes one round trip and one
snapshot, and a fraction of the time that building ORM objects for the same rows does.
"""

from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Text, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.database import build_id_condition, fetch_rows
from ambertill.models.orders import Order
from ambertill.orders.schemas import OrderRead
from ambertill.pagination import PageQuery, decode_cursor, split_page
from ambertill.prepared_query import PreparedQuery
from ambertill.schemas import Page

CURSOR_KEY = TypeAdapter(tuple[AwareDatetime, UUID])

ORDER_DOCUMENT = """(
    SELECT row_to_json(document)::text FROM (
        SELECT orders.*,
            orders.import_id IS NOT NULL AS imported,
            (SELECT name FROM members WHERE id = orders.member_id) AS member_name,
            ARRAY(
                SELECT l FROM order_lines l WHERE order_id = orders.id ORDER BY position
            ) AS lines,
            ARRAY(SELECT t FROM tenders t WHERE order_id = orders.id ORDER BY id) AS tenders,
            ARRAY(
                SELECT e FROM order_events e WHERE order_id = orders.id ORDER BY revision
            ) AS timeline,
            ARRAY(
                SELECT to_jsonb(r) || jsonb_build_object(
                    'lines', ARRAY(SELECT l FROM refund_lines l WHERE refund_id = r.id ORDER BY id)
                )
                FROM refunds r WHERE order_id = orders.id ORDER BY id
            ) AS refunds
    ) AS document
)"""
SELECT_ORDER_DOCUMENTS = select(literal_column(ORDER_DOCUMENT, Text)).select_from(Order.__table__)
SELECT_DOCUMENTS_BY_ID = PreparedQuery(
    SELECT_ORDER_DOCUMENTS.where(build_id_condition(Order.id, "order_ids"))
)


def hide_costs_unless_permitted(order: OrderRead, membership: Membership) -> OrderRead:
    if not membership.has_permission(Permission.VIEW_PROFIT):
        order.cost_total = None
        for line in order.lines:
            line.unit_cost = line.cost = None
    return order


def serialize_order(order: OrderRead) -> bytes:
    return to_json(order, by_alias=True)


def parse_order(document: str, membership: Membership) -> OrderRead:
    order = OrderRead.model_validate_json(document, by_alias=False, by_name=True)
    return hide_costs_unless_permitted(order, membership)


async def read_orders(
    session: AsyncSession, order_ids: Sequence[UUID], membership: Membership
) -> list[OrderRead]:
    """Return the authorized orders `order_ids`, in any sequence."""
    rows = await SELECT_DOCUMENTS_BY_ID.fetch_rows(session, {"order_ids": order_ids})
    return [parse_order(document, membership) for (document,) in rows]


async def read_order(session: AsyncSession, order_id: UUID, membership: Membership) -> OrderRead:
    [order] = await read_orders(session, [order_id], membership)
    return order


async def read_order_page(
    session: AsyncSession,
    conditions: Sequence[ColumnElement[bool]],
    query: PageQuery,
    membership: Membership,
) -> Page[OrderRead]:
    """Return one page of the orders that meet `conditions`, newest first."""
    newest_first = (Order.created_at.desc(), Order.id.desc())
    # The ids are selected apart, so that the search reads only the covering index.
    ids = select(Order.id).where(*conditions).order_by(*newest_first).limit(query.limit + 1)
    if query.cursor:
        ids = ids.where(
            tuple_(Order.created_at, Order.id) < decode_cursor(query.cursor, CURSOR_KEY)
        )
    statement = SELECT_ORDER_DOCUMENTS.where(Order.id.in_(ids)).order_by(*newest_first)
    rows = [
        parse_order(document, membership) for (document,) in await fetch_rows(session, statement)
    ]
    orders, cursor = split_page(rows, query.limit, lambda order: (order.created_at, order.id))
    return Page(items=list(orders), next_cursor=cursor)
