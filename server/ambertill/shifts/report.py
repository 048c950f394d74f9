"""The closing (Z) report. The caller holds the store lock, so no figure moves meanwhile."""

from collections import Counter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.orders import IS_OPEN, Order, OrderEvent, OrderEventKind, OrderLine, Tender
from ambertill.models.refunds import Refund, RefundLine
from ambertill.models.shifts import CashMovementKind, Shift
from ambertill.models.stores import PaymentMethod, Store, TaxMode
from ambertill.reports.sources import build_sum
from ambertill.shifts.schemas import (
    MethodTotalsRead,
    OpenOrderRead,
    ShiftReportRead,
    StaffTotalsRead,
    TaxTotalsRead,
)


class OrderTotals(NamedTuple):
    order_count: int
    subtotal: int
    total: int
    tip: int


def match_order_event(shift: Shift, kind: OrderEventKind) -> ColumnElement[bool]:
    """Join the orders that had an event of `kind` during the open `shift` to that event."""
    return and_(
        OrderEvent.order_id == Order.id,
        OrderEvent.kind == kind,
        OrderEvent.revision > shift.opening_revision,
        Order.store_id == shift.store_id,
        Order.revision > shift.opening_revision,
    )


async def sum_orders(session: AsyncSession, shift: Shift, kind: OrderEventKind) -> OrderTotals:
    result = await session.execute(
        select(
            func.count(),
            build_sum(Order.subtotal, "subtotal"),
            build_sum(Order.total, "total"),
            build_sum(Order.tip, "tip"),
        ).join_from(Order, OrderEvent, match_order_event(shift, kind))
    )
    return OrderTotals(*result.one())


async def sum_refunds(session: AsyncSession, shift: Shift) -> tuple[int, int]:
    """Return the refunded total and the refunded tips."""
    result = await session.execute(
        select(build_sum(Refund.total, "total"), build_sum(Refund.tip, "tip")).where(
            Refund.shift_id == shift.id
        )
    )
    total, tip = result.one()
    return total, tip


async def sum_taxes(session: AsyncSession, shift: Shift) -> list[TaxTotalsRead]:
    rate_key = (Order.tax_mode, OrderLine.tax_rate)
    sold = (
        select(*rate_key, OrderLine.total, OrderLine.tax)
        .join_from(Order, OrderLine)
        .join(OrderEvent, match_order_event(shift, OrderEventKind.CREATED))
    )
    cancelled = (
        select(*rate_key, -OrderLine.total, -OrderLine.tax)
        .join_from(Order, OrderLine)
        .join(OrderEvent, match_order_event(shift, OrderEventKind.CANCELLED))
    )
    refunded = (
        select(*rate_key, -RefundLine.total, -RefundLine.tax)
        .join_from(Refund, RefundLine)
        .join(OrderLine, OrderLine.id == RefundLine.order_line_id)
        .join(Order, Order.id == Refund.order_id)
        .where(Refund.shift_id == shift.id)
    )
    lines = union_all(sold, cancelled, refunded).subquery().c
    rows = await session.execute(
        select(lines.tax_mode, lines.tax_rate, func.sum(lines.total), func.sum(lines.tax))
        .where(lines.tax_mode != TaxMode.NONE)
        .group_by(lines.tax_mode, lines.tax_rate)
        .order_by(lines.tax_mode, lines.tax_rate)
    )
    return [
        TaxTotalsRead(
            mode=mode,
            rate=rate,
            taxable_amount=total - tax if mode is TaxMode.INCLUSIVE else total,
            tax=tax,
        )
        for mode, rate, total, tax in rows
    ]


async def sum_by_method(
    session: AsyncSession, model: type[Tender | Refund], condition: ColumnElement[bool]
) -> Counter[PaymentMethod]:
    rows = await session.execute(
        select(model.method, func.sum(model.amount)).where(condition).group_by(model.method)
    )
    return Counter({method: int(amount) for method, amount in rows})


async def sum_payment_methods(session: AsyncSession, shift: Shift) -> list[MethodTotalsRead]:
    """Return cash, and every other method by which money moved."""
    received = await sum_by_method(session, Tender, Tender.shift_id == shift.id)
    repaid = await sum_by_method(session, Tender, Tender.repayment_shift_id == shift.id)
    refunded = await sum_by_method(session, Refund, Refund.shift_id == shift.id)
    return [
        MethodTotalsRead(
            method=method,
            received=received[method],
            repaid=repaid[method],
            refunded=refunded[method],
            net=received[method] - repaid[method] - refunded[method],
        )
        for method in PaymentMethod
        if method is PaymentMethod.CASH or received[method] or repaid[method] or refunded[method]
    ]


def build_staff_columns(
    user_id: SQLColumnExpression[UUID],
    user_name: SQLColumnExpression[str],
    amount: SQLColumnExpression[int],
) -> list[ColumnElement[Any]]:
    """Return the columns of `StaffTotalsRead`, for a query grouped by `user_id`."""
    return [
        user_id.label("user_id"),
        func.max(user_name).label("user_name"),
        func.count().label("count"),
        func.sum(amount).label("amount"),
    ]


async def sum_cancellations_by_staff(session: AsyncSession, shift: Shift) -> list[StaffTotalsRead]:
    rows = await session.execute(
        select(*build_staff_columns(OrderEvent.user_id, OrderEvent.user_name, Order.amount_due))
        .join_from(Order, OrderEvent, match_order_event(shift, OrderEventKind.CANCELLED))
        .group_by(OrderEvent.user_id)
        .order_by("user_name")
    )
    return [StaffTotalsRead.model_validate(row) for row in rows.mappings()]


async def sum_refunds_by_staff(session: AsyncSession, shift: Shift) -> list[StaffTotalsRead]:
    rows = await session.execute(
        select(*build_staff_columns(Refund.created_by, Refund.created_by_name, Refund.amount))
        .where(Refund.shift_id == shift.id)
        .group_by(Refund.created_by)
        .order_by("user_name")
    )
    return [StaffTotalsRead.model_validate(row) for row in rows.mappings()]


async def list_open_orders(session: AsyncSession, shift: Shift) -> list[OpenOrderRead]:
    orders = await session.scalars(
        select(Order)
        .join(OrderEvent, match_order_event(shift, OrderEventKind.CREATED))
        .where(IS_OPEN)
        .order_by(OrderEvent.revision)
    )
    return [OpenOrderRead.model_validate(order) for order in orders]


def sum_cash_movements(shift: Shift, kind: CashMovementKind) -> int:
    return sum(movement.amount for movement in shift.cash_movements if movement.kind is kind)


async def build_shift_report(session: AsyncSession, store: Store, shift: Shift) -> ShiftReportRead:
    """Total the open `shift`, whose `cash_movements` are loaded."""
    sold = await sum_orders(session, shift, OrderEventKind.CREATED)
    cancelled = await sum_orders(session, shift, OrderEventKind.CANCELLED)
    refund_total, refunded_tips = await sum_refunds(session, shift)
    taxes = await sum_taxes(session, shift)
    payment_methods = await sum_payment_methods(session, shift)
    return ShiftReportRead(
        store_name=store.name,
        order_count=sold.order_count,
        gross_sales=sold.subtotal,
        discount_total=sold.subtotal - sold.total,
        cancellation_total=cancelled.total,
        refund_total=refund_total,
        net_sales=sold.total - cancelled.total - refund_total,
        tax_total=sum(rate.tax for rate in taxes),
        tip_total=sold.tip - cancelled.tip - refunded_tips,
        net_collected=sum(method.net for method in payment_methods),
        taxes=taxes,
        payment_methods=payment_methods,
        cancellations=await sum_cancellations_by_staff(session, shift),
        refunds=await sum_refunds_by_staff(session, shift),
        cash_in=sum_cash_movements(shift, CashMovementKind.CASH_IN),
        cash_out=sum_cash_movements(shift, CashMovementKind.CASH_OUT),
        open_orders=await list_open_orders(session, shift),
    )


def calculate_expected_cash(opening_cash: int, report: ShiftReportRead) -> int:
    cash = next(entry for entry in report.payment_methods if entry.method is PaymentMethod.CASH)
    return opening_cash + cash.net + report.cash_in - report.cash_out
