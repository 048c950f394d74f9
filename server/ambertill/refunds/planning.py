"""Checks a refund against its order and computes its amounts, without writing anything."""

from collections.abc import Sequence
from uuid import UUID

from ambertill.errors import ConflictError, InvalidFieldError, NotFoundError
from ambertill.members.points import calculate_points
from ambertill.models.orders import Order, OrderStatus
from ambertill.models.stores import TaxMode
from ambertill.refunds.amounts import LineAmounts, calculate_line_refund, sum_line_amounts
from ambertill.refunds.schemas import (
    RefundAmountsRead,
    RefundLineCreate,
    RefundLineRead,
    RefundSelection,
)


def check_not_imported(order: Order) -> None:
    if order.imported:
        raise ConflictError("order_imported", f"Order {order.number} was imported and is read-only")


def check_refundable(order: Order) -> None:
    check_not_imported(order)
    if order.status is not OrderStatus.COMPLETED:
        message = f"Order {order.number} has status {order.status}; a refund needs completed"
        raise ConflictError("order_not_completed", message)


def sum_refunded_units(order: Order, order_line_id: UUID) -> LineAmounts:
    return sum_line_amounts(
        LineAmounts(line.qty, line.total, line.tax)
        for refund in order.refunds
        for line in refund.lines
        if line.order_line_id == order_line_id
    )


def plan_lines(order: Order, requests: Sequence[RefundLineCreate]) -> dict[UUID, LineAmounts]:
    """Return the amounts to refund, by order line id."""
    lines_by_id = {line.id: line for line in order.lines}
    planned: dict[UUID, LineAmounts] = {}
    for index, request in enumerate(requests):
        line = lines_by_id.get(request.order_line_id)
        if line is None:
            raise NotFoundError("OrderLine", request.order_line_id)
        if line.id in planned:
            message = f"orderLineId {line.id} appears more than once"
            raise InvalidFieldError(f"lines.{index}.orderLineId", "duplicate", message)

        refunded = sum_refunded_units(order, line.id)
        remaining_qty = line.qty - refunded.qty
        if request.qty > remaining_qty:
            message = f"qty {request.qty} exceeds the {remaining_qty} left on line {line.id}"
            raise ConflictError(
                "refund_exceeds_sale", message, name=line.name_snapshot, remainingQty=remaining_qty
            )
        sold = LineAmounts(line.qty, line.total, line.tax)
        planned[line.id] = calculate_line_refund(sold, refunded, request.qty)
    return planned


def plan_tip(order: Order, selection: RefundSelection) -> int:
    if not selection.include_tip:
        return 0
    if any(refund.tip for refund in order.refunds):
        message = f"The tip of order {order.number} is already refunded"
        raise ConflictError("tip_already_refunded", message)
    return order.tip


def plan_points_reversal(order: Order, refund_total: int) -> int:
    """Return the points that the order holds above what its remaining total would have earned."""
    if order.points_multiplier is None:
        return 0
    held_points = order.points_earned - sum(refund.points_reversed for refund in order.refunds)
    remaining_total = order.total - sum(refund.total for refund in order.refunds) - refund_total
    return held_points - calculate_points(remaining_total, order.points_multiplier)


def plan_refund(order: Order, selection: RefundSelection) -> RefundAmountsRead:
    """`order` is loaded with its lines and its earlier refunds."""
    check_refundable(order)
    lines = plan_lines(order, selection.lines)
    tip = plan_tip(order, selection)
    if not lines and not tip:
        raise InvalidFieldError("lines", "required", "A refund needs at least one line or a tip")

    units = sum_line_amounts(lines.values())
    exclusive_tax = units.tax if order.tax_mode is TaxMode.EXCLUSIVE else 0
    return RefundAmountsRead(
        total=units.total,
        tax_total=units.tax,
        tip=tip,
        amount=units.total + exclusive_tax + tip,
        points_reversed=plan_points_reversal(order, units.total),
        lines=[
            RefundLineRead(order_line_id=line_id, qty=line.qty, total=line.total, tax=line.tax)
            for line_id, line in lines.items()
        ],
    )
