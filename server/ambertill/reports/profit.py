from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.menu import Category, MenuItem
from ambertill.models.rollups import CategoryRollup, DayRollup
from ambertill.reports.names import load_names
from ambertill.reports.ratios import calculate_ratio
from ambertill.reports.schemas import DayProfit, GroupProfit, PreviousRange, Profit, ProfitReport
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import SumRow, load_item_sums, load_sums

# In the order of the parameters of `build_profit_fields`.
PROFIT_SUMS = ["revenue", "cost", "discount", "inclusive_tax"]
GROUP_SUMS = [*PROFIT_SUMS, "qty", "uncosted_qty"]


def build_profit_fields(
    revenue: int = 0, cost: int = 0, discount: int = 0, inclusive_tax: int = 0
) -> dict[str, Any]:
    """Return the fields of `Profit`. `revenue` is already net of `discount`."""
    profit = revenue - cost
    return {
        "revenue": revenue,
        "cost": cost,
        "discount": discount,
        "inclusive_tax": inclusive_tax,
        "profit": profit,
        "margin": calculate_ratio(profit, revenue),
        "profit_excluding_tax": profit - inclusive_tax,
        "margin_excluding_tax": calculate_ratio(profit - inclusive_tax, revenue - inclusive_tax),
    }


def rank_groups(rows: Iterable[SumRow], names: Mapping[UUID, str]) -> list[GroupProfit]:
    groups = [
        GroupProfit(
            id=group_id,
            name=names[group_id],
            qty=qty,
            uncosted_qty=uncosted_qty,
            **build_profit_fields(*sums),
        )
        for group_id, *sums, qty, uncosted_qty in rows
    ]
    return sorted(
        groups, key=lambda group: (-group.profit_excluding_tax, group.name.casefold(), group.id)
    )


async def build_profit(session: AsyncSession, scope: ReportScope) -> ProfitReport:
    day_rows = await load_sums(session, scope, DayRollup, ["local_date"], PROFIT_SUMS)
    days = {day: sums for day, *sums in day_rows}
    [previous] = await load_sums(session, scope.get_previous(), DayRollup, sums=PROFIT_SUMS)
    categories = await load_sums(session, scope, CategoryRollup, ["category_id"], GROUP_SUMS)
    items = await load_item_sums(session, scope, GROUP_SUMS)
    return ProfitReport(
        **build_profit_fields(*map(sum, zip(*days.values(), strict=True))),
        previous_range=PreviousRange.from_scope(scope),
        previous=Profit(**build_profit_fields(*previous)),
        days=[
            DayProfit(date=day, **build_profit_fields(*days.get(day, [])))
            for day in scope.list_dates()
        ],
        categories=rank_groups(categories, await load_names(session, Category, scope.brand_id)),
        items=rank_groups(items.values(), await load_names(session, MenuItem, scope.brand_id)),
    )
