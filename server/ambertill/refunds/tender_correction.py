"""Corrects the payment method that a cashier recorded for a tender."""

from uuid import UUID

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date
from ambertill.errors import ConflictError, NotFoundError
from ambertill.models.orders import Order, OrderEventKind, OrderStatus, Tender
from ambertill.models.stores import PaymentMethod
from ambertill.orders.changes import (
    LockedOrder,
    StatusConflictError,
    lock_order,
    read_locked_order,
    record_order_change,
)
from ambertill.orders.schemas import OrderRead
from ambertill.orders.tenders import check_method_enabled
from ambertill.refunds.planning import check_not_imported
from ambertill.rollups.service import add_orders_to_rollups, remove_orders_from_rollups


async def check_correctable(context: Context, locked: LockedOrder, tender: Tender) -> None:
    """A tender is final once its shift closes or, if it has no shift, once its day ends."""
    order, store = locked.order, locked.store
    check_not_imported(order)
    if order.status is OrderStatus.CANCELLED:
        raise StatusConflictError(await read_locked_order(context, locked))
    if tender.shift_id is None:
        if get_local_date(context.now, store.timezone) > order.local_date:
            message = f"Tender {tender.id} is from {order.local_date}, which has ended"
            raise ConflictError("tender_day_ended", message)
    elif tender.shift_id != store.open_shift_id:
        message = f"Tender {tender.id} belongs to shift {tender.shift_id}, which is closed"
        raise ConflictError("tender_shift_closed", message)


async def change_method(
    context: Context, locked: LockedOrder, tender: Tender, method: PaymentMethod
) -> None:
    order = locked.order
    details = {"amount": tender.amount, "previousMethod": tender.method, "method": method}
    await remove_orders_from_rollups(context.session, Order.id == order.id)
    tender.method = method
    # Only cash gives change, and none is known for a tender that becomes cash.
    tender.tendered = tender.amount
    tender.change = 0
    record_order_change(context, locked, OrderEventKind.TENDER_CORRECTED, details)
    await add_orders_to_rollups(context.session, Order.id == order.id)


async def correct_tender(
    context: Context, order_id: UUID, tender_id: UUID, method: PaymentMethod
) -> OrderRead:
    """Setting the method that the tender already has changes nothing, so a retry is safe."""
    locked = await lock_order(context, order_id, Permission.CORRECT_ORDERS)
    tender = await context.session.get(Tender, tender_id)
    if tender is None or tender.order_id != order_id:
        raise NotFoundError("Tender", tender_id)
    if tender.method is not method:
        await check_correctable(context, locked, tender)
        check_method_enabled(locked.store, method, "method")
        await change_method(context, locked, tender, method)
    return await read_locked_order(context, locked)
