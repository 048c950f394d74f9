"""Finds the items that share orders more often than chance explains."""

import math
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.insights.items import MIN_Z_SCORE
from ambertill.insights.schemas import ItemPair, ItemPairs, Shortfall
from ambertill.models.menu import MenuItem
from ambertill.models.rollups import DayRollup, ItemPairRollup
from ambertill.reports.names import load_names
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_parameters, load_sums, select_day_rows

MIN_ORDER_COUNT = 50
MIN_PAIR_ORDER_COUNT = 10
MIN_LIFT = 1.2
MAX_PAIR_COUNT = 20


def rank_pairs(
    pair_counts: Sequence[Sequence[Any]], total_order_count: int, names: Mapping[UUID, str]
) -> list[ItemPair]:
    """Rank by the orders above chance. A row of `pair_counts` has two item ids and their orders.

    An item paired with itself is its total. Each pair leads with its rarer item, which gives the
    higher of its two confidences.
    """
    item_counts = {first: count for first, second, count in pair_counts if first == second}
    pairs = []
    for first_id, second_id, count in pair_counts:
        if first_id == second_id or count < MIN_PAIR_ORDER_COUNT:
            continue
        expected_count = item_counts[first_id] * item_counts[second_id] / total_order_count
        lift, excess = count / expected_count, count - expected_count
        if lift < MIN_LIFT or excess < MIN_Z_SCORE * math.sqrt(expected_count):
            continue
        item_id, companion_id = sorted(
            (first_id, second_id), key=lambda each: (item_counts[each], names[each].casefold())
        )
        pair = ItemPair(
            item_id=item_id,
            item_name=names[item_id],
            companion_id=companion_id,
            companion_name=names[companion_id],
            order_count=count,
            support=count / total_order_count,
            confidence=count / item_counts[item_id],
            lift=lift,
        )
        pairs.append((excess, pair))
    pairs.sort(key=lambda entry: (-entry[0], entry[1].item_name, entry[1].companion_name))
    return [pair for _, pair in pairs[:MAX_PAIR_COUNT]]


async def build_item_pairs(session: AsyncSession, scope: ReportScope) -> ItemPairs:
    [(total_order_count,)] = await load_sums(session, scope, DayRollup, sums=["order_count"])
    if total_order_count < MIN_ORDER_COUNT:
        shortfall = Shortfall(unit="orders", count=MIN_ORDER_COUNT - total_order_count)
        return ItemPairs(min_order_count=MIN_PAIR_ORDER_COUNT, shortfall=shortfall)

    rows = select_day_rows(scope, ItemPairRollup).subquery()
    order_count = func.sum(rows.c.order_count)
    pair_counts = await fetch_rows(
        session,
        select(rows.c.first_item_id, rows.c.second_item_id, order_count.cast(Integer))
        .group_by(rows.c.first_item_id, rows.c.second_item_id)
        .having(order_count >= MIN_PAIR_ORDER_COUNT),
        build_parameters(scope, ItemPairRollup),
    )
    names = await load_names(session, MenuItem, scope.brand_id)
    return ItemPairs(
        min_order_count=MIN_PAIR_ORDER_COUNT,
        items=rank_pairs(pair_counts, total_order_count, names),
    )
