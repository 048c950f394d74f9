"""The closing (Z) report. The caller holds the store lock, so no figure moves meanwhile."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import AnyRow, fetch_rows
from ambertill.models.orders import OrderEventKind
from ambertill.models.shifts import CashMovementKind, Shift
from ambertill.models.stores import PaymentMethod, Store, TaxMode
from ambertill.shifts import report_queries
from ambertill.shifts.schemas import (
    MethodTotalsRead,
    OpenOrderRead,
    ShiftReportRead,
    StaffTotalsRead,
    TaxTotalsRead,
)


async def load_rows(session: AsyncSession, query: Executable, shift: Shift) -> Sequence[AnyRow]:
    return await fetch_rows(session, query, report_queries.build_parameters(shift))


def sum_column(rows: Sequence[AnyRow], name: str) -> int:
    return sum(getattr(row, name) for row in rows)


async def sum_taxes(session: AsyncSession, shift: Shift) -> list[TaxTotalsRead]:
    return [
        TaxTotalsRead(
            mode=mode,
            rate=rate,
            taxable_amount=total - tax if mode is TaxMode.INCLUSIVE else total,
            tax=tax,
        )
        for mode, rate, total, tax in await load_rows(session, report_queries.TAXES_BY_RATE, shift)
    ]


async def sum_payment_methods(session: AsyncSession, shift: Shift) -> list[MethodTotalsRead]:
    """Return cash, and every other method by which money moved."""
    amounts_by_method = {method: Counter[str]() for method in PaymentMethod}
    for name, method, amount in await load_rows(session, report_queries.AMOUNTS_BY_METHOD, shift):
        amounts_by_method[method][name] = amount
    return [
        MethodTotalsRead(
            method=method,
            received=amounts["received"],
            repaid=amounts["repaid"],
            refunded=amounts["refunded"],
            net=amounts["received"] - amounts["repaid"] - amounts["refunded"],
        )
        for method, amounts in amounts_by_method.items()
        if method is PaymentMethod.CASH or amounts.total()
    ]


def build_staff_totals(row: AnyRow) -> StaffTotalsRead:
    return StaffTotalsRead(
        user_id=row.user_id, user_name=row.user_name, count=row.record_count, amount=row.amount
    )


def sum_cash_movements(shift: Shift, kind: CashMovementKind) -> int:
    return sum(movement.amount for movement in shift.cash_movements if movement.kind is kind)


async def build_shift_report(session: AsyncSession, store: Store, shift: Shift) -> ShiftReportRead:
    """Total the open `shift`, whose `cash_movements` are loaded."""
    orders = await load_rows(session, report_queries.ORDERS_BY_KIND_AND_STAFF, shift)
    sales = [row for row in orders if row.kind is OrderEventKind.CREATED]
    cancellations = [row for row in orders if row.kind is OrderEventKind.CANCELLED]
    refunds = await load_rows(session, report_queries.REFUNDS_BY_STAFF, shift)
    returns = [*cancellations, *refunds]
    taxes = await sum_taxes(session, shift)
    payment_methods = await sum_payment_methods(session, shift)
    open_orders = await load_rows(session, report_queries.OPEN_ORDERS, shift)
    return ShiftReportRead(
        store_name=store.name,
        order_count=sum_column(sales, "record_count"),
        gross_sales=sum_column(sales, "subtotal"),
        discount_total=sum_column(sales, "subtotal") - sum_column(sales, "total"),
        cancellation_total=sum_column(cancellations, "total"),
        refund_total=sum_column(refunds, "total"),
        net_sales=sum_column(sales, "total") - sum_column(returns, "total"),
        tax_total=sum(rate.tax for rate in taxes),
        tip_total=sum_column(sales, "tip") - sum_column(returns, "tip"),
        net_collected=sum(method.net for method in payment_methods),
        taxes=taxes,
        payment_methods=payment_methods,
        cancellations=[build_staff_totals(row) for row in cancellations],
        refunds=[build_staff_totals(row) for row in refunds],
        cash_in=sum_cash_movements(shift, CashMovementKind.CASH_IN),
        cash_out=sum_cash_movements(shift, CashMovementKind.CASH_OUT),
        open_orders=[OpenOrderRead.model_validate(row) for row in open_orders],
    )


def calculate_expected_cash(opening_cash: int, report: ShiftReportRead) -> int:
    cash = next(entry for entry in report.payment_methods if entry.method is PaymentMethod.CASH)
    return opening_cash + cash.net + report.cash_in - report.cash_out
