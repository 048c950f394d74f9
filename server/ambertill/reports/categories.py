from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Date, DateTime, bindparam, func
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.models.menu import Category
from ambertill.models.rollups import CategoryRollup
from ambertill.reports.intervals import Interval, choose_chart_interval, group_dates
from ambertill.reports.names import load_names
from ambertill.reports.schemas import CategoriesReport, CategorySales, DateRange, PreviousRange
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_parameters, build_sum, load_sums, select_range

INTERVAL_START = func.date_trunc(bindparam("interval"), CategoryRollup.local_date.cast(DateTime))
SELECT_TRENDS = (
    select_range(CategoryRollup.__table__)
    .with_only_columns(
        CategoryRollup.category_id,
        INTERVAL_START.cast(Date).label("start_date"),
        build_sum(CategoryRollup.qty, "qty"),
        build_sum(CategoryRollup.revenue, "revenue"),
    )
    .group_by("category_id", "start_date")
)


async def build_categories(session: AsyncSession, scope: ReportScope) -> CategoriesReport:
    """Report the categories that sold in the range, by descending revenue."""
    interval = choose_chart_interval(scope.day_count)
    date_groups = group_dates(scope.list_dates(), interval)
    quantities, revenues = await load_category_trends(session, scope, interval)
    previous_rows = await load_sums(
        session, scope.get_previous(), CategoryRollup, ["category_id"], ["qty", "revenue"]
    )
    previous_quantities = {row.category_id: row.qty for row in previous_rows}
    previous_revenues = {row.category_id: row.revenue for row in previous_rows}
    names = await load_names(session, Category, scope.brand_id)

    items = [
        CategorySales(
            id=category_id,
            name=names[category_id],
            qty=qty,
            revenue=revenues[category_id].total(),
            previous_qty=previous_quantities.get(category_id, 0),
            previous_revenue=previous_revenues.get(category_id, 0),
            trend=[revenues[category_id][start_date] for start_date in date_groups],
        )
        for category_id, qty in quantities.items()
    ]
    return CategoriesReport(
        previous_range=PreviousRange.from_scope(scope),
        items=sorted(items, key=lambda item: (-item.revenue, item.name.casefold(), item.id)),
        trend_interval=interval,
        trend_ranges=[DateRange(date=days[0], end_date=days[-1]) for days in date_groups.values()],
    )


async def load_category_trends(
    session: AsyncSession, scope: ReportScope, interval: Interval
) -> tuple[Counter[UUID], dict[UUID, Counter[date]]]:
    """Return each category's quantity, and its revenue by the first day of each `interval`."""
    parameters = {**build_parameters(scope, CategoryRollup), "interval": interval.value}
    quantities: Counter[UUID] = Counter()
    revenues: dict[UUID, Counter[date]] = defaultdict(Counter)
    for category_id, start_date, qty, revenue in await fetch_rows(
        session, SELECT_TRENDS, parameters
    ):
        quantities[category_id] += qty
        revenues[category_id][start_date] = revenue
    return quantities, revenues
