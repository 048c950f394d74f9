"""A day's expected quantity per item: its expected orders times the item's units per order."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.forecast_model import PROFILE_SPAN, Series, WeekModel
from ambertill.insights.items import load_listed_items
from ambertill.insights.schemas import ItemQty
from ambertill.models.rollups import ItemRollup
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_sum

SAMPLE_DAY_COUNT = 4


@dataclass(frozen=True)
class StoreDemand:
    """`sample_order_counts` has the store's last trading days on the same weekday."""

    expected_order_count: float
    sample_order_counts: Series

    @classmethod
    def from_model(cls, model: WeekModel, order_counts: Series, day: date) -> "StoreDemand":
        dates = [each for each in model.dates if each.weekday() == day.weekday()]
        sample = {each: order_counts[each] for each in dates[-SAMPLE_DAY_COUNT:]}
        return cls(model.predict(day), sample)


def estimate_quantities(
    demands: Mapping[UUID, StoreDemand],
    sample_sales: Iterable[tuple[UUID, UUID, int]],
    first_sale_dates: Mapping[UUID, date],
) -> dict[UUID, int]:
    """`sample_sales` has (store id, item id, units on the store's sample days).

    The days before an item's first sale are left out, so that a new item is not understated.
    """
    quantities: dict[UUID, float] = defaultdict(float)
    for store_id, item_id, qty in sample_sales:
        demand, first_date = demands[store_id], first_sale_dates[item_id]
        order_count = sum(
            count for day, count in demand.sample_order_counts.items() if day >= first_date
        )
        quantities[item_id] += demand.expected_order_count * qty / order_count
    return {item_id: round(qty) for item_id, qty in quantities.items()}


async def build_prep_list(
    session: AsyncSession, scope: ReportScope, demands: Mapping[UUID, StoreDemand]
) -> list[ItemQty]:
    sample_keys = [
        (store_id, day) for store_id, each in demands.items() for day in each.sample_order_counts
    ]
    if not sample_keys:
        return []
    sample_sales = await session.execute(
        select(ItemRollup.scope_id, ItemRollup.menu_item_id, build_sum(ItemRollup.qty, "qty"))
        .where(tuple_(ItemRollup.scope_id, ItemRollup.local_date).in_(sample_keys))
        .group_by(ItemRollup.scope_id, ItemRollup.menu_item_id)
    )
    start_date = min(day for _, day in sample_keys) - PROFILE_SPAN
    first_sales = await session.execute(
        select(ItemRollup.menu_item_id, func.min(ItemRollup.local_date))
        .where(
            ItemRollup.scope_id == scope.brand_id,
            ItemRollup.local_date.between(start_date, scope.end_date),
        )
        .group_by(ItemRollup.menu_item_id)
    )
    quantities = estimate_quantities(demands, sample_sales, dict(first_sales.all()))
    items = [
        ItemQty(id=item.id, name=item.name, qty=quantities[item.id])
        for item in await load_listed_items(session, scope.brand_id)
        if quantities.get(item.id)
    ]
    return sorted(items, key=lambda item: -item.qty)
