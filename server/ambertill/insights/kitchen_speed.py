"""Wait and preparation times by period, from counts of orders per whole second."""

from bisect import bisect_right
from collections import Counter
from datetime import datetime, time
from itertools import accumulate
from typing import Any

from sqlalchemy import (
    ARRAY,
    SmallInteger,
    SQLColumnExpression,
    Uuid,
    Values,
    column,
    func,
    select,
    values,
)
from sqlalchemy.dialects.postgresql import INTERVAL
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.schemas import Duration, KitchenSpeed, PeriodSpeed, Shortfall
from ambertill.models.orders import Order
from ambertill.models.stores import PeriodName, Store
from ambertill.reports.scope import ReportScope

# The number of orders for each duration in seconds.
Histogram = Counter[int]
Instant = SQLColumnExpression[datetime | None]

MIN_ORDER_COUNT = 10
PERIODS = list(PeriodName)


def calculate_percentile(histogram: Histogram, fraction: float) -> int:
    """Interpolate between the two nearest ranks, and round to a second."""
    durations = sorted(histogram)
    cumulative_counts = list(accumulate(histogram[duration] for duration in durations))
    last_index = cumulative_counts[-1] - 1
    index, weight = divmod(fraction * last_index, 1)
    lower = durations[bisect_right(cumulative_counts, index)]
    upper = durations[bisect_right(cumulative_counts, min(index + 1, last_index))]
    return round(lower + weight * (upper - lower))


def summarize_durations(histogram: Histogram) -> Duration:
    return Duration(
        median=calculate_percentile(histogram, 0.5), p90=calculate_percentile(histogram, 0.9)
    )


def build_speed_fields(waits: Histogram, preparations: Histogram) -> dict[str, Any]:
    """Return the fields of `Speed`."""
    order_count = waits.total()
    if order_count < MIN_ORDER_COUNT:
        shortfall = Shortfall(unit="orders", count=MIN_ORDER_COUNT - order_count)
        return {"order_count": order_count, "shortfall": shortfall}
    return {
        "order_count": order_count,
        "wait": summarize_durations(waits),
        "preparation": summarize_durations(preparations),
    }


async def load_period_table(session: AsyncSession, scope: ReportScope) -> Values:
    """Return each store's ascending start minutes, and the indexes in `PERIODS` around them.

    The last period runs past midnight, so it also has the minutes before the first start.
    """
    stores = await session.execute(
        select(Store.id, Store.periods).where(Store.id.in_(scope.store_ids))
    )
    rows = []
    for store_id, periods in stores:
        starts = sorted((time.fromisoformat(each["start"]), each["name"]) for each in periods)
        start_minutes = [start.hour * 60 + start.minute for start, _ in starts]
        indexes = [PERIODS.index(name) for _, name in [starts[-1], *starts]]
        rows.append((store_id, start_minutes, indexes))
    return values(
        column("store_id", Uuid),
        column("start_minutes", ARRAY(SmallInteger)),
        column("indexes", ARRAY(SmallInteger)),
        name="periods",
    ).data(rows)


async def load_histograms(
    session: AsyncSession, scope: ReportScope, periods: Values, start: Instant, end: Instant
) -> list[Histogram]:
    """Return the durations from `start` to `end`, for each of `PERIODS`."""
    position = func.width_bucket(Order.local_minute, periods.c.start_minutes) + 1
    rows = await session.execute(
        select(
            periods.c.indexes[position].label("period_index"),
            (end - start).cast(INTERVAL(precision=0)).label("duration"),
            func.count(),
        )
        .join_from(Order, periods, periods.c.store_id == Order.store_id)
        .where(scope.build_order_filter(), Order.import_id.is_(None))
        .group_by("period_index", "duration")
    )
    histograms: list[Histogram] = [Counter() for _ in PERIODS]
    for period_index, duration, order_count in rows:
        histograms[period_index][int(duration.total_seconds())] = order_count
    return histograms


async def build_kitchen_speed(session: AsyncSession, scope: ReportScope) -> KitchenSpeed:
    periods = await load_period_table(session, scope)
    waits = await load_histograms(session, scope, periods, Order.created_at, Order.started_at)
    preparations = await load_histograms(
        session, scope, periods, Order.started_at, Order.completed_at
    )
    return KitchenSpeed(
        **build_speed_fields(sum(waits, Counter()), sum(preparations, Counter())),
        items=[
            PeriodSpeed(name=name, **build_speed_fields(waits[index], preparations[index]))
            for index, name in enumerate(PERIODS)
        ],
    )
