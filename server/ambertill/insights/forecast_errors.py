"""Measures the forecast on recent weeks that it has not seen, which also gives its range."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction

from ambertill.insights.forecast_model import Series, fit_week_model
from ambertill.reports.scope import ONE_WEEK

RANGE_COVERAGE = Fraction(4, 5)
BACKTEST_WEEK_COUNT = 8
MIN_BACKTEST_DAY_COUNT = 14


@dataclass
class Outcome:
    """One day's figure, its forecast, and the figure of `get_baseline`."""

    actual: float = 0
    predicted: float = 0
    baseline: float = 0


def backtest_stores(histories: Iterable[tuple[Series, date]]) -> list[Outcome]:
    """Forecast each recent week from the days before it, for each (series, end date).

    A day's outcome sums the stores that traded on it and had a forecast for it.
    """
    outcomes: dict[date, Outcome] = defaultdict(Outcome)
    for series, end_date in histories:
        for week_count in range(1, BACKTEST_WEEK_COUNT + 1):
            origin = end_date - week_count * ONE_WEEK
            if not (model := fit_week_model(series, origin)):
                continue
            for day in list_next_week(origin):
                if day in series:
                    outcomes[day].actual += series[day]
                    outcomes[day].predicted += model.predict(day)
                    outcomes[day].baseline += get_baseline(series, day)
    return list(outcomes.values())


def get_baseline(series: Series, day: date) -> int:
    """Return the same day last week or, if it was closed, the latest such day that traded."""
    earlier_dates = (day - count * ONE_WEEK for count in range(1, BACKTEST_WEEK_COUNT + 1))
    return next((series[each] for each in earlier_dates if each in series), 0)


def list_next_week(origin: date) -> list[date]:
    return [origin + timedelta(days=offset) for offset in range(1, 8)]


def calculate_weighted_errors(outcomes: Sequence[Outcome]) -> tuple[float, float]:
    """Return sum(|error|) / sum(actual) of the forecast, and of the baseline."""
    total = sum(outcome.actual for outcome in outcomes)
    return (
        sum(abs(outcome.predicted - outcome.actual) for outcome in outcomes) / total,
        sum(abs(outcome.baseline - outcome.actual) for outcome in outcomes) / total,
    )


def list_weekly_changes(series: Series) -> list[float]:
    """Return each day's difference from the same day a week before, relative to their mean."""
    return [
        2 * abs(value - previous) / (value + previous)
        for day, value in series.items()
        if (previous := series.get(day - ONE_WEEK))
    ]


def calculate_range_width(outcomes: Sequence[Outcome], store_series: Iterable[Series]) -> float:
    """Return the relative error that a new day stays within with `RANGE_COVERAGE`.

    Until the backtest has enough days, the changes from week to week stand for its errors.
    """
    errors = [abs(each.actual / each.predicted - 1) for each in outcomes if each.predicted]
    if len(errors) < MIN_BACKTEST_DAY_COUNT:
        errors = [change for series in store_series for change in list_weekly_changes(series)]
    if not errors:
        return 1
    # A new error is equally likely to fall in each of the n + 1 gaps between the known ones.
    rank = min(math.ceil(RANGE_COVERAGE * (len(errors) + 1)), len(errors))
    return sorted(errors)[rank - 1]
