"""Wait and preparation times by period, from counts of orders per whole second."""

from bisect import bisect_right
from collections import Counter, defaultdict
from datetime import datetime, time, timedelta
from itertools import accumulate
from typing import Any

from sqlalchemy import (
    ARRAY,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    Values,
    column,
    func,
    select,
    values,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.schemas import Duration, KitchenSpeed, PeriodSpeed, Shortfall
from ambertill.models.orders import Order
from ambertill.models.stores import PeriodName, Store
from ambertill.reports.scope import ReportScope

# The number of orders for each duration in seconds.
Histogram = Counter[int]

MIN_ORDER_COUNT = 10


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
    """Return each store's ascending start minutes, and the period `names` around them.

    The last period runs past midnight, so it also names the minutes before the first start.
    """
    stores = await session.execute(
        select(Store.id, Store.periods).where(Store.id.in_(scope.store_ids))
    )
    rows = []
    for store_id, periods in stores:
        starts = sorted((time.fromisoformat(each["start"]), each["name"]) for each in periods)
        start_minutes = [start.hour * 60 + start.minute for start, _ in starts]
        rows.append((store_id, start_minutes, [name for _, name in [starts[-1], *starts]]))
    return values(
        column("store_id", Uuid),
        column("start_minutes", ARRAY(Integer)),
        column("names", ARRAY(Text)),
        name="periods",
    ).data(rows)


async def load_histograms(
    session: AsyncSession,
    scope: ReportScope,
    periods: Values,
    duration: SQLColumnExpression[datetime | timedelta | None],
) -> dict[str, Histogram]:
    index = func.width_bucket(Order.local_minute.cast(Integer), periods.c.start_minutes) + 1
    rows = await session.execute(
        select(
            periods.c.names[index].label("period"),
            func.date_part("epoch", duration).cast(Integer).label("seconds"),
            func.count(),
        )
        .join_from(Order, periods, periods.c.store_id == Order.store_id)
        .where(scope.build_order_filter(), Order.import_id.is_(None))
        .group_by("period", "seconds")
    )
    histograms: dict[str, Histogram] = defaultdict(Counter)
    for period, seconds, order_count in rows:
        histograms[period][seconds] = order_count
    return histograms


async def build_kitchen_speed(session: AsyncSession, scope: ReportScope) -> KitchenSpeed:
    periods = await load_period_table(session, scope)
    waits = await load_histograms(session, scope, periods, Order.started_at - Order.created_at)
    preparations = await load_histograms(
        session, scope, periods, Order.completed_at - Order.started_at
    )
    return KitchenSpeed(
        **build_speed_fields(sum(waits.values(), Counter()), sum(preparations.values(), Counter())),
        items=[
            PeriodSpeed(name=name, **build_speed_fields(waits[name], preparations[name]))
            for name in PeriodName
        ],
    )
