"""Reads whole orders for a response, with their costs only for a role that may see them."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.database import build_id_condition
from ambertill.models.orders import Order
from ambertill.orders.documents import MEMBER_NAME, build_order_document
from ambertill.orders.schemas import OrderRead
from ambertill.prepared_query import PreparedQuery

# The fields of an order and of its lines that need `Permission.VIEW_PROFIT`.
COST_FIELDS = frozenset({"cost_total", "unit_cost", "cost"})


class OrderVersion(NamedTuple):
    """Everything that an order's JSON depends on, so that a cached copy is never stale.

    An erasure redacts old orders without a new revision, but it also clears `member_name`.
    """

    # Text, because hashing a UUID takes longer than the rest of a cache lookup.
    id: str
    revision: int | None
    member_name: str | None


SELECT_ORDER_VERSIONS = select(
    cast(Order.id, Text), Order.revision, MEMBER_NAME.label("member_name")
)
SELECT_BY_ID = SELECT_ORDER_VERSIONS.where(build_id_condition(Order.id, "order_ids"))
SELECT_WITH_COSTS = PreparedQuery(SELECT_BY_ID.add_columns(build_order_document(frozenset())))
SELECT_WITHOUT_COSTS = PreparedQuery(SELECT_BY_ID.add_columns(build_order_document(COST_FIELDS)))


def hide_costs_unless_permitted(order: OrderRead, membership: Membership) -> OrderRead:
    if not membership.has_permission(Permission.VIEW_PROFIT):
        for part in [order, *order.lines]:
            for name in COST_FIELDS & type(part).model_fields.keys():
                setattr(part, name, None)
    return order


async def read_documents(
    session: AsyncSession, order_ids: Sequence[UUID], membership: Membership
) -> dict[OrderVersion, bytes]:
    """Return the JSON of the authorized orders `order_ids`, by the version that it shows."""
    has_costs = membership.has_permission(Permission.VIEW_PROFIT)
    query = SELECT_WITH_COSTS if has_costs else SELECT_WITHOUT_COSTS
    rows = await query.fetch_rows(session, {"order_ids": order_ids})
    return {OrderVersion(*version): document.encode() for *version, document in rows}


async def read_order(session: AsyncSession, order_id: UUID, membership: Membership) -> OrderRead:
    [document] = (await read_documents(session, [order_id], membership)).values()
    return OrderRead.model_validate_json(document)
