"""The report tabs as tables. They are built from the reports themselves, so the figures match."""

from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.exports.columns import Column, MoneyColumn, PercentColumn
from ambertill.exports.schemas import ExportName
from ambertill.reports.categories import build_categories
from ambertill.reports.intervals import Interval
from ambertill.reports.members import build_members
from ambertill.reports.menu_ranking import build_menu_ranking
from ambertill.reports.overview import build_overview
from ambertill.reports.profit import build_profit
from ambertill.reports.scope import ReportScope
from ambertill.reports.taxes import list_tax_rates
from ambertill.reports.time_periods import build_time_periods
from ambertill.reports.trends import build_trends

# The columns and the records of one table.
Section = tuple[list[Column], Iterable[object]]

DATE = Column("Date", "date")
ORDERS = Column("Orders", "order_count")
QUANTITY = Column("Quantity", "qty")
REVENUE = MoneyColumn("Revenue", "revenue")
PREVIOUS_REVENUE = MoneyColumn("Previous revenue", "previous_revenue")
SALES_COLUMNS = [
    REVENUE,
    ORDERS,
    MoneyColumn("Average order value", "average_order_value"),
    PREVIOUS_REVENUE,
    Column("Previous orders", "previous_order_count"),
]
UNIT_COLUMNS = [QUANTITY, REVENUE, Column("Previous quantity", "previous_qty"), PREVIOUS_REVENUE]
OVERVIEW_COLUMNS = [
    *SALES_COLUMNS,
    MoneyColumn("Discounts", "discount_total"),
    MoneyColumn("Refunds", "refund_total"),
    MoneyColumn("Net revenue", "net_revenue"),
    MoneyColumn("Tax", "tax_total"),
    MoneyColumn("Refunded tax", "refunded_tax"),
    MoneyColumn("Tips", "tip_total"),
    MoneyColumn("Refunded tips", "refunded_tips"),
]
PAYMENT_METHOD_COLUMNS = [
    Column("Payment method", "method"),
    MoneyColumn("Collected", "amount"),
    Column("Tenders", "tender_count"),
    MoneyColumn("Refunded", "refunded_amount"),
]
TAX_COLUMNS = [
    Column("Tax rate", "rate"),
    MoneyColumn("Taxable amount", "taxable_amount"),
    MoneyColumn("Tax", "tax"),
    MoneyColumn("Refunded taxable amount", "refunded_taxable_amount"),
    MoneyColumn("Refunded tax", "refunded_tax"),
]
MEMBER_ACTIVITY_COLUMNS = [
    Column("Purchasing members", "purchasing_member_count"),
    Column("Repeat members", "repeat_member_count"),
    PercentColumn("Repurchase rate %", "repurchase_rate"),
    REVENUE,
    MoneyColumn("Member revenue", "member_revenue"),
    PercentColumn("Member share %", "member_revenue_share"),
]
SEGMENT_COLUMNS = [
    Column("New", "new"),
    Column("Active", "active"),
    Column("At risk", "at_risk"),
    Column("Lost", "lost"),
]
PROFIT_COLUMNS = [
    REVENUE,
    MoneyColumn("Cost", "cost"),
    MoneyColumn("Discount", "discount"),
    MoneyColumn("Gross profit", "profit"),
    PercentColumn("Margin %", "margin"),
    MoneyColumn("Included tax", "inclusive_tax"),
    MoneyColumn("Gross profit excluding tax", "profit_excluding_tax"),
]


async def list_overview_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    report = await build_overview(session, scope)
    return [
        (OVERVIEW_COLUMNS, [report]),
        ([Column("Hour", "hour"), *SALES_COLUMNS], report.hours)
        if report.hours
        else ([DATE, REVENUE, ORDERS, PREVIOUS_REVENUE], report.days),
        ([Column("Store", "name"), *SALES_COLUMNS], report.stores),
        ([Column("Order type", "type"), REVENUE, ORDERS], report.order_types),
        (PAYMENT_METHOD_COLUMNS, report.payment_methods),
        (TAX_COLUMNS, await list_tax_rates(session, scope)),
    ]


async def list_time_period_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    report = await build_time_periods(session, scope)
    weekday = Column("Weekday (0 is Monday)", "weekday")
    return [
        ([Column("Period", "name"), *SALES_COLUMNS], report.items),
        ([weekday, Column("Hour", "hour"), REVENUE, ORDERS], report.heatmap),
    ]


async def list_category_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    report = await build_categories(session, scope)
    return [([Column("Category", "name"), *UNIT_COLUMNS], report.items)]


async def list_menu_ranking_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    """List the items that sold, then the listed items that did not."""
    report = await build_menu_ranking(session, scope)
    unsold_items = [item for item in report.slow_movers if item.qty == 0]
    columns = [Column("Item", "name"), Column("Category", "category_name"), *UNIT_COLUMNS]
    return [(columns, report.best_sellers + unsold_items)]


async def list_member_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    report = await build_members(session, scope)
    return [
        (MEMBER_ACTIVITY_COLUMNS, [report]),
        (SEGMENT_COLUMNS, [report.segments]),
        ([Column("Member", "name"), REVENUE, ORDERS], report.top_spenders),
    ]


async def list_profit_sections(session: AsyncSession, scope: ReportScope) -> list[Section]:
    report = await build_profit(session, scope)
    group_columns = [*PROFIT_COLUMNS, QUANTITY, Column("Quantity without cost", "uncosted_qty")]
    return [
        (PROFIT_COLUMNS, [report]),
        ([DATE, *PROFIT_COLUMNS], report.days),
        ([Column("Category", "name"), *group_columns], report.categories),
        ([Column("Item", "name"), *group_columns], report.items),
    ]


async def list_summary_sections(
    session: AsyncSession, scope: ReportScope, name: ExportName, interval: Interval
) -> list[Section]:
    if name is ExportName.TRENDS:
        report = await build_trends(session, scope, interval)
        return [([DATE, Column("End date", "end_date"), *SALES_COLUMNS], report.items)]
    list_sections = {
        ExportName.OVERVIEW: list_overview_sections,
        ExportName.TIME_PERIODS: list_time_period_sections,
        ExportName.CATEGORIES: list_category_sections,
        ExportName.MENU_RANKING: list_menu_ranking_sections,
        ExportName.MEMBERS: list_member_sections,
        ExportName.PROFIT: list_profit_sections,
    }[name]
    return await list_sections(session, scope)
