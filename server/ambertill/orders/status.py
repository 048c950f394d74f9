"""Moves an order through its statuses."""

from uuid import UUID

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.members.points import credit_completed_order
from ambertill.models.orders import Order, OrderEventKind, OrderStatus
from ambertill.models.stores import Store
from ambertill.orders.changes import StatusConflictError, lock_order, record_order_change
from ambertill.orders.coupon_use import release_coupon_issue
from ambertill.orders.reading import present_order
from ambertill.orders.schemas import OrderRead, StatusChangeRequest
from ambertill.rollups.service import add_orders_to_rollups

NEXT_STATUS = {
    OrderStatus.PENDING: OrderStatus.IN_PROGRESS,
    OrderStatus.IN_PROGRESS: OrderStatus.COMPLETED,
}


async def change_status(context: Context, order_id: UUID, body: StatusChangeRequest) -> OrderRead:
    locked = await lock_order(context, order_id, Permission.PREPARE_ORDERS)
    order = locked.order
    if order.status != body.expected_status or NEXT_STATUS.get(order.status) != body.status:
        raise StatusConflictError(locked)

    if body.status is OrderStatus.IN_PROGRESS:
        await start_order(context, locked.store, order)
    else:
        await complete_order(context, locked.store, order)
    return present_order(order, locked.membership)


async def start_order(context: Context, store: Store, order: Order) -> None:
    order.status = OrderStatus.IN_PROGRESS
    order.started_at = context.now
    record_order_change(context, store, order, OrderEventKind.STARTED)
    await context.session.flush()


async def complete_order(context: Context, store: Store, order: Order) -> None:
    if order.member is not None:
        await credit_completed_order(context, order.member, order)
    order.status = OrderStatus.COMPLETED
    order.completed_at = context.now
    record_order_change(context, store, order, OrderEventKind.COMPLETED)
    await context.session.flush()
    await add_orders_to_rollups(context.session, Order.id == order.id)


async def cancel_order(context: Context, order_id: UUID, reason: str) -> OrderRead:
    """Cancel an open order and repay its tenders. It has no points yet, so none are reversed."""
    locked = await lock_order(context, order_id, Permission.CHECK_OUT)
    order = locked.order
    if order.status not in NEXT_STATUS:
        raise StatusConflictError(locked)
    if order.status is OrderStatus.IN_PROGRESS:
        locked.membership.require_permission(Permission.CORRECT_ORDERS)

    if order.coupon_issue_id is not None:
        await release_coupon_issue(context.session, order.coupon_issue_id)
    for tender in order.tenders:
        tender.repaid_at = context.now
        tender.repayment_shift_id = locked.store.open_shift_id
    order.status = OrderStatus.CANCELLED
    order.cancel_reason = reason
    order.cancelled_at = context.now
    order.points_earned = 0
    record_order_change(context, locked.store, order, OrderEventKind.CANCELLED)
    await context.session.flush()
    return present_order(order, locked.membership)
