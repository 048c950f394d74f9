"""Order counts and revenue, side by side with those of the previous range."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from typing import Any, NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.rollups import DayRollup, OrderRollup
from ambertill.reports.ratios import calculate_average_order_value
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import load_sums


class SalesSums(NamedTuple):
    revenue: int = 0
    order_count: int = 0


def add_sales(parts: Iterable[SalesSums]) -> SalesSums:
    revenue = order_count = 0
    for part in parts:
        revenue += part.revenue
        order_count += part.order_count
    return SalesSums(revenue, order_count)


def build_comparison_fields(current: SalesSums, previous: SalesSums) -> dict[str, Any]:
    """Return the fields of `ComparedSales`."""
    return {
        "revenue": current.revenue,
        "order_count": current.order_count,
        "average_order_value": calculate_average_order_value(*current),
        "previous_revenue": previous.revenue,
        "previous_order_count": previous.order_count,
        "previous_average_order_value": calculate_average_order_value(*previous),
    }


async def load_sales(
    session: AsyncSession, scope: ReportScope, model: type[OrderRollup], key_name: str
) -> defaultdict[Any, SalesSums]:
    """Return the sales for each value of the column `key_name`, and zeros for any other."""
    rows = await load_sums(session, scope, model, [key_name], SalesSums._fields)
    return defaultdict(SalesSums, {key: SalesSums(*sums) for key, *sums in rows})


async def load_daily_sales(
    session: AsyncSession, scope: ReportScope
) -> tuple[dict[date, SalesSums], dict[date, SalesSums]]:
    """Return each date's sales, and those of the date at its position in the previous range."""
    previous_scope = scope.get_previous()
    current = await load_sales(session, scope, DayRollup, "local_date")
    previous = await load_sales(session, previous_scope, DayRollup, "local_date")
    offset = scope.start_date - previous_scope.start_date
    dates = scope.list_dates()
    return {day: current[day] for day in dates}, {day: previous[day - offset] for day in dates}
