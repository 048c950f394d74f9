"""Moves an order through its statuses."""

from uuid import UUID

from sqlalchemy import update

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.members.points import credit_completed_order
from ambertill.models.members import Member
from ambertill.models.orders import Order, OrderEventKind, OrderStatus, Tender
from ambertill.orders.changes import (
    LockedOrder,
    StatusConflictError,
    lock_order,
    read_locked_order,
    record_order_change,
)
from ambertill.orders.coupon_use import release_coupon_issue
from ambertill.orders.schemas import OrderRead, StatusChangeRequest
from ambertill.rollups.service import add_orders_to_rollups

NEXT_STATUS = {
    OrderStatus.PENDING: OrderStatus.IN_PROGRESS,
    OrderStatus.IN_PROGRESS: OrderStatus.COMPLETED,
}


async def change_status(context: Context, order_id: UUID, body: StatusChangeRequest) -> OrderRead:
    locked = await lock_order(context, order_id, Permission.PREPARE_ORDERS)
    status = locked.order.status
    if status != body.expected_status or NEXT_STATUS.get(status) != body.status:
        raise StatusConflictError(await read_locked_order(context, locked))

    if body.status is OrderStatus.IN_PROGRESS:
        start_order(context, locked)
    else:
        await complete_order(context, locked)
    return await read_locked_order(context, locked)


def start_order(context: Context, locked: LockedOrder) -> None:
    locked.order.status = OrderStatus.IN_PROGRESS
    locked.order.started_at = context.now
    record_order_change(context, locked, OrderEventKind.STARTED)


async def complete_order(context: Context, locked: LockedOrder) -> None:
    order = locked.order
    if order.member_id is not None:
        member = await context.get_in_brand(Member, order.member_id, order.brand_id)
        await credit_completed_order(context, member, order)
    order.status = OrderStatus.COMPLETED
    order.completed_at = context.now
    record_order_change(context, locked, OrderEventKind.COMPLETED)
    await add_orders_to_rollups(context.session, Order.id == order.id)


async def cancel_order(context: Context, order_id: UUID, reason: str) -> OrderRead:
    """Cancel an open order and repay its tenders. It has no points yet, so none are reversed."""
    locked = await lock_order(context, order_id, Permission.CHECK_OUT)
    order = locked.order
    if order.status not in NEXT_STATUS:
        raise StatusConflictError(await read_locked_order(context, locked))
    if order.status is OrderStatus.IN_PROGRESS:
        locked.membership.require_permission(Permission.CORRECT_ORDERS)

    if order.coupon_issue_id is not None:
        await release_coupon_issue(context.session, order.coupon_issue_id)
    await context.session.execute(
        update(Tender)
        .where(Tender.order_id == order.id)
        .values(repaid_at=context.now, repayment_shift_id=locked.store.open_shift_id)
    )
    order.status = OrderStatus.CANCELLED
    order.cancel_reason = reason
    order.cancelled_at = context.now
    order.points_earned = 0
    record_order_change(context, locked, OrderEventKind.CANCELLED)
    return await read_locked_order(context, locked)
