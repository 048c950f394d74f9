"""Report bodies. Amounts are minor units, and ratios run from 0 to 1."""

from datetime import date
from uuid import UUID

from pydantic import Field

from ambertill.models.orders import OrderType
from ambertill.models.stores import PaymentMethod, PeriodName
from ambertill.reports.intervals import Interval
from ambertill.reports.scope import ReportQuery, ReportScope
from ambertill.schemas import DecimalText, Schema


class TrendsQuery(ReportQuery):
    interval: Interval = Interval.DAY


class PreviousRange(Schema):
    start_date: date = Field(serialization_alias="from")
    end_date: date = Field(serialization_alias="to")
    # Whether it ends at the current time of day, as it does when the range is today.
    is_partial_day: bool

    @classmethod
    def from_scope(cls, scope: ReportScope) -> "PreviousRange":
        previous = scope.get_previous()
        return cls(
            start_date=previous.start_date,
            end_date=previous.end_date,
            is_partial_day=scope.is_today,
        )


class Report(Schema):
    previous_range: PreviousRange


class Sales(Schema):
    revenue: int
    order_count: int
    average_order_value: int | None


class ComparedSales(Sales):
    previous_revenue: int
    previous_order_count: int
    previous_average_order_value: int | None


class DaySales(Schema):
    date: date
    revenue: int
    order_count: int
    previous_revenue: int


class HourSales(ComparedSales):
    hour: int


class StoreSales(ComparedSales):
    id: UUID
    name: str


class OrderTypeSales(Schema):
    type: OrderType
    revenue: int
    order_count: int


class PaymentMethodSales(Schema):
    method: PaymentMethod
    tender_count: int
    # Both contain exclusive tax and tips.
    amount: int
    refunded_amount: int


class OverviewReport(Report, ComparedSales):
    discount_total: int
    tax_total: int
    tip_total: int
    refund_count: int
    refund_total: int
    refunded_tax: int
    refunded_tips: int
    net_revenue: int
    days: list[DaySales]
    # Empty unless the range is one day.
    hours: list[HourSales]
    stores: list[StoreSales]
    order_types: list[OrderTypeSales]
    payment_methods: list[PaymentMethodSales]


class TaxRateSales(Schema):
    rate: DecimalText
    taxable_amount: int = 0
    tax: int = 0
    refunded_taxable_amount: int = 0
    refunded_tax: int = 0


class PeriodSales(ComparedSales):
    name: PeriodName


class HeatmapCell(Schema):
    # 0 is Monday.
    weekday: int
    hour: int
    revenue: int
    order_count: int


class TimePeriodsReport(Report):
    items: list[PeriodSales]
    # Only the cells that have orders.
    heatmap: list[HeatmapCell]


class DateRange(Schema):
    end_date: date
    date: date


class UnitSales(Schema):
    id: UUID
    name: str
    qty: int
    revenue: int
    previous_qty: int
    previous_revenue: int


class CategorySales(UnitSales):
    # The revenue of each of the report's `trend_ranges`.
    trend: list[int]


class CategoriesReport(Report):
    items: list[CategorySales]
    trend_interval: Interval
    trend_ranges: list[DateRange]


class ItemSales(UnitSales):
    category_id: UUID
    category_name: str


class MenuRankingReport(Report):
    best_sellers: list[ItemSales]
    slow_movers: list[ItemSales]


class MemberActivity(Schema):
    purchasing_member_count: int
    repeat_member_count: int
    repurchase_rate: float | None
    revenue: int
    member_revenue: int
    member_revenue_share: float | None
    member_average_order_value: int | None
    guest_average_order_value: int | None


class SegmentCounts(Schema):
    new: int
    active: int
    at_risk: int
    lost: int


class TopSpender(Schema):
    id: UUID
    # None for an erased member.
    name: str | None
    order_count: int
    revenue: int


class MembersReport(Report, MemberActivity):
    previous: MemberActivity
    segments: SegmentCounts
    top_spenders: list[TopSpender]


class Profit(Schema):
    revenue: int
    cost: int
    discount: int
    inclusive_tax: int
    profit: int
    margin: float | None
    profit_excluding_tax: int
    margin_excluding_tax: float | None


class DayProfit(Profit):
    date: date


class GroupProfit(Profit):
    id: UUID
    name: str
    qty: int
    uncosted_qty: int


class ProfitReport(Report, Profit):
    previous: Profit
    days: list[DayProfit]
    categories: list[GroupProfit]
    items: list[GroupProfit]


class TrendPoint(DateRange, ComparedSales):
    pass


class TrendsReport(Report, ComparedSales):
    interval: Interval
    items: list[TrendPoint]
