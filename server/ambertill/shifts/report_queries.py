"""The queries of the closing report. They take the parameters of `build_parameters`."""

from typing import Any

from sqlalchemy import and_, bindparam, case, func, literal, select, union_all

from ambertill.models.orders import IS_OPEN, Order, OrderEvent, OrderEventKind, OrderLine, Tender
from ambertill.models.refunds import Refund, RefundLine
from ambertill.models.shifts import Shift
from ambertill.models.stores import TaxMode
from ambertill.reports.sources import build_sum

SHIFT_ID: Any = bindparam("shift_id")
OPENING_REVISION: Any = bindparam("opening_revision")

# Joins the store's orders to their events during the shift, which is still open.
IS_SHIFT_EVENT = and_(
    OrderEvent.order_id == Order.id,
    OrderEvent.revision > OPENING_REVISION,
    Order.store_id == bindparam("store_id"),
    Order.revision > OPENING_REVISION,
)
IS_SALE = OrderEvent.kind == OrderEventKind.CREATED
IS_CANCELLATION = OrderEvent.kind == OrderEventKind.CANCELLED

ORDERS_BY_KIND_AND_STAFF = (
    select(
        OrderEvent.kind,
        OrderEvent.user_id,
        func.max(OrderEvent.user_name).label("user_name"),
        func.count().label("record_count"),
        build_sum(Order.subtotal, "subtotal"),
        build_sum(Order.total, "total"),
        build_sum(Order.tip, "tip"),
        build_sum(Order.amount_due, "amount"),
    )
    .join_from(Order, OrderEvent, IS_SHIFT_EVENT)
    .where(IS_SALE | IS_CANCELLATION)
    .group_by(OrderEvent.kind, OrderEvent.user_id)
    .order_by("user_name")
)

REFUNDS_BY_STAFF = (
    select(
        Refund.created_by.label("user_id"),
        func.max(Refund.created_by_name).label("user_name"),
        func.count().label("record_count"),
        build_sum(Refund.total, "total"),
        build_sum(Refund.tip, "tip"),
        build_sum(Refund.amount, "amount"),
    )
    .where(Refund.shift_id == SHIFT_ID)
    .group_by(Refund.created_by)
    .order_by("user_name")
)

AMOUNTS_BY_METHOD = union_all(
    *[
        select(literal(name), method, build_sum(amount, "amount"))
        .where(shift_id == SHIFT_ID)
        .group_by(method)
        for name, method, amount, shift_id in [
            ("received", Tender.method, Tender.amount, Tender.shift_id),
            ("repaid", Tender.method, Tender.amount, Tender.repayment_shift_id),
            ("refunded", Refund.method, Refund.amount, Refund.shift_id),
        ]
    ]
)

SIGN = case((IS_SALE, 1), else_=-1)
TAXED_LINES = union_all(
    select(
        Order.tax_mode,
        OrderLine.tax_rate,
        (SIGN * OrderLine.total).label("total"),
        (SIGN * OrderLine.tax).label("tax"),
    )
    .join_from(Order, OrderLine)
    .join(OrderEvent, IS_SHIFT_EVENT)
    .where(IS_SALE | IS_CANCELLATION),
    select(RefundLine.tax_mode, RefundLine.tax_rate, -RefundLine.total, -RefundLine.tax)
    .join_from(Refund, RefundLine)
    .where(Refund.shift_id == SHIFT_ID),
).subquery()
TAXES_BY_RATE = (
    select(
        TAXED_LINES.c.tax_mode,
        TAXED_LINES.c.tax_rate,
        build_sum(TAXED_LINES.c.total, "total"),
        build_sum(TAXED_LINES.c.tax, "tax"),
    )
    .where(TAXED_LINES.c.tax_mode != TaxMode.NONE)
    .group_by(TAXED_LINES.c.tax_mode, TAXED_LINES.c.tax_rate)
    .order_by(TAXED_LINES.c.tax_mode, TAXED_LINES.c.tax_rate)
)

OPEN_ORDERS = (
    select(Order.id, Order.number, Order.pickup_number, Order.amount_due)
    .join(OrderEvent, IS_SHIFT_EVENT)
    .where(IS_SALE, IS_OPEN)
    .order_by(OrderEvent.revision)
)


def build_parameters(shift: Shift) -> dict[str, Any]:
    return {
        "shift_id": shift.id,
        "store_id": shift.store_id,
        "opening_revision": shift.opening_revision,
    }
