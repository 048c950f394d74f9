"""The listed items, and how their sales changed over the last four weeks."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.menu import MenuItem
from ambertill.reports.scope import ONE_DAY, ReportScope
from ambertill.reports.sources import SumRow, load_item_sums

TREND_SPAN = timedelta(weeks=2)
MIN_RELATIVE_CHANGE = 0.25
# A difference of fewer standard deviations is taken for chance.
MIN_Z_SCORE = 3


@dataclass(frozen=True)
class ItemTrend:
    """An item's units in the last `TREND_SPAN` and in the one before.

    `direction` is 1 for a rise, -1 for a fall and 0 for no clear change.
    """

    id: UUID
    name: str
    is_featured: bool
    qty: int
    previous_qty: int
    direction: int


def detect_direction(qty: int, previous_qty: int, total_qty: int, previous_total_qty: int) -> int:
    """Return the sign of a large change in both an item's units and its share of all units.

    The share keeps closed days and changes of the whole store from reading as the item's own.
    """
    if not (total_qty and previous_total_qty and qty + previous_qty):
        return 0
    probability = total_qty / (total_qty + previous_total_qty)
    expected_qty = (qty + previous_qty) * probability
    z_score = (qty - expected_qty) / math.sqrt(expected_qty * (1 - probability))
    if z_score >= MIN_Z_SCORE and qty >= previous_qty * (1 + MIN_RELATIVE_CHANGE):
        return 1
    if z_score <= -MIN_Z_SCORE and qty <= previous_qty * (1 - MIN_RELATIVE_CHANGE):
        return -1
    return 0


async def load_listed_items(session: AsyncSession, brand_id: UUID) -> Sequence[SumRow]:
    """Return `id`, `name` and `featured` of the items on sale, by name."""
    rows = await session.execute(
        select(MenuItem.id, MenuItem.name, MenuItem.featured).where(
            MenuItem.brand_id == brand_id, MenuItem.listed, MenuItem.deleted_at.is_(None)
        )
    )
    return sorted(rows, key=lambda item: (item.name.casefold(), item.id))


async def load_quantities(session: AsyncSession, scope: ReportScope) -> dict[UUID, int]:
    sums = await load_item_sums(session, scope, ["qty"])
    return {item_id: row.qty for item_id, row in sums.items()}


async def load_item_trends(session: AsyncSession, scope: ReportScope) -> list[ItemTrend]:
    """Return the listed items' trends up to the end of `scope`, by name."""
    recent_scope = scope.replace_range(scope.end_date - TREND_SPAN + ONE_DAY, scope.end_date)
    recent = await load_quantities(session, recent_scope)
    previous = await load_quantities(session, recent_scope.get_previous())
    totals = sum(recent.values()), sum(previous.values())
    trends = []
    for item_id, name, is_featured in await load_listed_items(session, scope.brand_id):
        qty, previous_qty = recent.get(item_id, 0), previous.get(item_id, 0)
        direction = detect_direction(qty, previous_qty, *totals)
        trends.append(ItemTrend(item_id, name, is_featured, qty, previous_qty, direction))
    return trends
