from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.orders import OrderType
from ambertill.models.rollups import DayRollup, HourRollup, OrderTypeRollup, PaymentMethodRollup
from ambertill.models.stores import PaymentMethod
from ambertill.reports.refunds import load_refunds_by_method
from ambertill.reports.sales import (
    add_sales,
    build_comparison_fields,
    load_daily_sales,
    load_sales,
)
from ambertill.reports.schemas import (
    DaySales,
    HourSales,
    OrderTypeSales,
    OverviewReport,
    PaymentMethodSales,
    PreviousRange,
    StoreSales,
)
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import SumRow, load_sums


async def build_overview(session: AsyncSession, scope: ReportScope) -> OverviewReport:
    days, previous_days = await load_daily_sales(session, scope)
    sales = add_sales(days.values())
    [totals] = await load_sums(
        session, scope, DayRollup, sums=["discount", "tax_total", "tip_total"]
    )
    refunds = await load_refunds_by_method(session, scope)
    refund_total = sum(row.total for row in refunds)
    order_types = await load_sales(session, scope, OrderTypeRollup, "order_type")
    return OverviewReport(
        **build_comparison_fields(sales, add_sales(previous_days.values())),
        previous_range=PreviousRange.from_scope(scope),
        discount_total=totals.discount,
        tax_total=totals.tax_total,
        tip_total=totals.tip_total,
        refund_count=sum(row.refund_count for row in refunds),
        refund_total=refund_total,
        refunded_tax=sum(row.tax_total for row in refunds),
        refunded_tips=sum(row.tip for row in refunds),
        net_revenue=sales.revenue - refund_total,
        days=[
            DaySales(
                date=day,
                revenue=revenue,
                order_count=order_count,
                previous_revenue=previous_days[day].revenue,
            )
            for day, (revenue, order_count) in days.items()
        ],
        hours=await list_hours(session, scope) if scope.day_count == 1 else [],
        stores=await list_stores(session, scope),
        order_types=[
            OrderTypeSales(type=order_type, **order_types[order_type]._asdict())
            for order_type in OrderType
        ],
        payment_methods=await list_payment_methods(session, scope, refunds),
    )


async def list_hours(session: AsyncSession, scope: ReportScope) -> list[HourSales]:
    current = await load_sales(session, scope, HourRollup, "hour")
    previous = await load_sales(session, scope.get_previous(), HourRollup, "hour")
    return [
        HourSales(hour=hour, **build_comparison_fields(current[hour], previous[hour]))
        for hour in range(24)
    ]


async def list_stores(session: AsyncSession, scope: ReportScope) -> list[StoreSales]:
    current = await load_sales(session, scope, DayRollup, "scope_id")
    previous = await load_sales(session, scope.get_previous(), DayRollup, "scope_id")
    return [
        StoreSales(
            id=store.id,
            name=store.name,
            **build_comparison_fields(current[store.id], previous[store.id]),
        )
        for store in sorted(scope.stores, key=lambda store: -current[store.id].revenue)
    ]


async def list_payment_methods(
    session: AsyncSession, scope: ReportScope, refunds: Sequence[SumRow]
) -> list[PaymentMethodSales]:
    methods = {
        method: PaymentMethodSales(method=method, tender_count=0, amount=0, refunded_amount=0)
        for method in PaymentMethod
    }
    for row in await load_sums(session, scope, PaymentMethodRollup, ["method"]):
        methods[row.method].tender_count = row.tender_count
        methods[row.method].amount = row.amount
    for row in refunds:
        methods[row.method].refunded_amount = row.amount
    return list(methods.values())
