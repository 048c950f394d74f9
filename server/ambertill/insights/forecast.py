"""The week after a scope's end. Each store is forecast from its own history, then summed."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.concurrency import run_in_threadpool

from ambertill.clock import get_local_date
from ambertill.insights.forecast_errors import (
    BACKTEST_WEEK_COUNT,
    RANGE_COVERAGE,
    Outcome,
    backtest_stores,
    calculate_range_width,
    calculate_weighted_errors,
    list_next_week,
)
from ambertill.insights.forecast_model import (
    MAX_CLOSURE,
    MIN_HISTORY_DAYS,
    OPENING_SPAN,
    PROFILE_SPAN,
    Series,
    WeekModel,
    count_missing_days,
    fit_week_model,
    list_trading_dates,
)
from ambertill.insights.prep_list import StoreDemand, build_prep_list
from ambertill.insights.schemas import Forecast, ForecastAccuracy, ForecastDay, Shortfall
from ambertill.models.rollups import DayRollup
from ambertill.reports.scope import ONE_DAY, ONE_WEEK, ReportScope
from ambertill.reports.sources import load_sums

HISTORY_SPAN = OPENING_SPAN + PROFILE_SPAN + MAX_CLOSURE + BACKTEST_WEEK_COUNT * ONE_WEEK
MIN_ACCURACY_DAY_COUNT = 5


@dataclass(frozen=True)
class StoreHistory:
    """`end_date` is the store's last finished day within the scope."""

    end_date: date
    revenues: dict[date, int] = field(default_factory=dict)
    order_counts: dict[date, int] = field(default_factory=dict)


@dataclass(frozen=True)
class FigureForecast:
    """The forecast of revenue or of orders, with a model for each store that has enough history."""

    models: dict[UUID, WeekModel]
    outcomes: list[Outcome]
    range_width: float

    def predict(self, day: date) -> tuple[int, int, int]:
        """Return the expected value, then its lower and upper bounds."""
        value = sum(model.predict(day) for model in self.models.values())
        margin = value * self.range_width
        return round(value), round(max(value - margin, 0)), round(value + margin)


def forecast_figure(histories: dict[UUID, tuple[Series, date]]) -> FigureForecast:
    models = {
        store_id: model
        for store_id, history in histories.items()
        if (model := fit_week_model(*history))
    }
    outcomes = backtest_stores(histories[store_id] for store_id in models)
    samples = (
        {day: histories[store_id][0][day] for day in model.dates}
        for store_id, model in models.items()
    )
    return FigureForecast(models, outcomes, calculate_range_width(outcomes, samples))


def build_day(day: date, revenues: FigureForecast, orders: FigureForecast) -> ForecastDay:
    revenue, lower_bound, upper_bound = revenues.predict(day)
    order_count, order_lower_bound, order_upper_bound = orders.predict(day)
    return ForecastDay(
        date=day,
        is_closed=not any(model.is_open(day) for model in orders.models.values()),
        revenue=revenue,
        lower_bound=lower_bound,
        upper_bound=upper_bound,
        order_count=order_count,
        order_lower_bound=order_lower_bound,
        order_upper_bound=order_upper_bound,
    )


def measure_accuracy(outcomes: list[Outcome]) -> ForecastAccuracy | None:
    if sum(outcome.actual > 0 for outcome in outcomes) < MIN_ACCURACY_DAY_COUNT:
        return None
    error, baseline_error = calculate_weighted_errors(outcomes)
    return ForecastAccuracy(day_count=len(outcomes), error=error, baseline_error=baseline_error)


async def load_histories(session: AsyncSession, scope: ReportScope) -> dict[UUID, StoreHistory]:
    histories = {
        store.id: StoreHistory(
            min(scope.end_date, get_local_date(scope.now, store.timezone) - ONE_DAY)
        )
        for store in scope.stores
    }
    start_date = min(history.end_date for history in histories.values()) - HISTORY_SPAN
    history_scope = scope.replace_range(start_date, scope.end_date)
    rows = await load_sums(
        session, history_scope, DayRollup, ["scope_id", "local_date"], ["revenue", "order_count"]
    )
    for store_id, day, revenue, order_count in rows:
        history = histories[store_id]
        if day <= history.end_date:
            history.revenues[day], history.order_counts[day] = revenue, order_count
    return histories


async def build_forecast(session: AsyncSession, scope: ReportScope) -> Forecast:
    histories = await load_histories(session, scope)
    revenues = await run_in_threadpool(
        forecast_figure, {key: (each.revenues, each.end_date) for key, each in histories.items()}
    )
    if not revenues.models:
        missing_day_counts = (
            count_missing_days(list_trading_dates(each.revenues, each.end_date), each.end_date)
            for each in histories.values()
        )
        shortfall = Shortfall(unit="days", count=min(missing_day_counts, default=MIN_HISTORY_DAYS))
        return Forecast(range_coverage=float(RANGE_COVERAGE), shortfall=shortfall)

    orders = await run_in_threadpool(
        forecast_figure,
        {key: (each.order_counts, each.end_date) for key, each in histories.items()},
    )
    dates = list_next_week(scope.end_date)
    demands = {
        store_id: StoreDemand.from_model(model, histories[store_id].order_counts, dates[0])
        for store_id, model in orders.models.items()
    }
    return Forecast(
        range_coverage=float(RANGE_COVERAGE),
        items=[build_day(day, revenues, orders) for day in dates],
        accuracy=measure_accuracy(revenues.outcomes),
        prep_list=await build_prep_list(session, scope, demands),
        excluded_store_names=[store.name for store in scope.stores if store.id not in demands],
    )
