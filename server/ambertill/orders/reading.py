"""Loads whole orders, and presents them to a caller."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.models.orders import Order
from ambertill.models.refunds import Refund
from ambertill.orders.schemas import OrderRead

SELECT_WHOLE_ORDERS = select(Order).options(
    selectinload(Order.lines),
    selectinload(Order.tenders),
    selectinload(Order.timeline),
    selectinload(Order.refunds).selectinload(Refund.lines),
    selectinload(Order.member),
)


async def load_order(session: AsyncSession, order_id: UUID) -> Order:
    """Read the current state of an authorized order, with everything that OrderRead shows."""
    statement = SELECT_WHOLE_ORDERS.where(Order.id == order_id)
    return (await session.scalars(statement.execution_options(populate_existing=True))).one()


def present_order(order: Order, membership: Membership) -> OrderRead:
    order_read = OrderRead.model_validate(order, by_alias=False, by_name=True)
    if not membership.has_permission(Permission.VIEW_PROFIT):
        order_read.cost_total = None
        for line in order_read.lines:
            line.unit_cost = line.cost = None
    return order_read
