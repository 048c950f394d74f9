"""Forecasts a daily figure of one store: a profile by weekday, scaled to the recent level."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from ambertill.reports.scope import ONE_DAY, ONE_WEEK

# A figure for each trading day. A day without orders is a closed day, and has no entry.
Series = Mapping[date, int]

MIN_HISTORY_DAYS = 14
OPENING_SPAN = timedelta(weeks=2)
PROFILE_SPAN = timedelta(weeks=12)
LEVEL_SPAN = timedelta(weeks=4)
# After a longer time without a sale, a store starts again as a new one.
MAX_CLOSURE = timedelta(weeks=4)
CLOSING_WEEK_COUNT = 3
REOPENING_WEEK_COUNT = 2


@dataclass(frozen=True)
class WeekModel:
    """`expected_values` has an entry for each open weekday. `dates` are the days that were used."""

    expected_values: dict[int, float]
    dates: list[date]

    def is_open(self, day: date) -> bool:
        return day.weekday() in self.expected_values

    def predict(self, day: date) -> float:
        return self.expected_values.get(day.weekday(), 0)


def calculate_trimmed_mean(values: Iterable[float]) -> float:
    """Return the mean without the highest and the lowest fifth, rounded to whole values."""
    ordered = sorted(values)
    trim_count = round(len(ordered) / 5)
    kept = ordered[trim_count : len(ordered) - trim_count]
    return sum(kept) / len(kept)


def list_trading_dates(series: Series, end_date: date) -> list[date]:
    """Return the trading days up to `end_date` since the last gap over `MAX_CLOSURE`."""
    dates: list[date] = []
    later_date = end_date
    for day in sorted((day for day in series if day <= end_date), reverse=True):
        if later_date - day > MAX_CLOSURE:
            break
        dates.append(day)
        later_date = day
    return dates[::-1]


def count_missing_days(trading_dates: list[date], end_date: date) -> int:
    """Count the days until there are two weeks of history, with a sale after the first week."""
    if not trading_dates:
        return MIN_HISTORY_DAYS
    elapsed_day_count = (end_date - trading_dates[0]).days + 1
    has_second_week = trading_dates[-1] - trading_dates[0] >= ONE_WEEK
    return max(MIN_HISTORY_DAYS - elapsed_day_count, 0 if has_second_week else 1)


def find_open_weekdays(trading_dates: list[date], end_date: date) -> set[int]:
    """Return the weekdays expected to trade. A closure of a week or more is no evidence."""
    outcomes: dict[int, list[bool]] = defaultdict(list)
    for day, next_day in pairwise([*trading_dates, end_date + ONE_DAY]):
        outcomes[day.weekday()].append(True)
        if next_day - day <= ONE_WEEK:
            for offset in range(1, (next_day - day).days):
                outcomes[(day.weekday() + offset) % 7].append(False)
    return {
        weekday
        for weekday, traded in outcomes.items()
        if all(traded[-REOPENING_WEEK_COUNT:])
        or (any(traded[-CLOSING_WEEK_COUNT:]) and 2 * sum(traded) >= len(traded))
    }


def fit_week_model(series: Series, end_date: date) -> WeekModel | None:
    """Fit the days of `series` up to `end_date`. Return None when they are too few."""
    trading_dates = list_trading_dates(series, end_date)
    if count_missing_days(trading_dates, end_date):
        return None
    last_date = trading_dates[-1]
    # The opening weeks leave the sample as fast as later days can replace them.
    settled_date = min(
        trading_dates[0] + OPENING_SPAN, last_date - timedelta(days=MIN_HISTORY_DAYS - 1)
    )
    start_date = max(settled_date, last_date - PROFILE_SPAN + ONE_DAY)
    dates = [day for day in trading_dates if day >= start_date]

    values_by_weekday = defaultdict(list)
    for day in dates:
        values_by_weekday[day.weekday()].append(series[day])
    profile = {key: calculate_trimmed_mean(values) for key, values in values_by_weekday.items()}
    level_start_date = last_date - LEVEL_SPAN
    ratios = [
        series[day] / profile[day.weekday()]
        for day in dates
        if day > level_start_date and profile[day.weekday()]
    ]
    level = calculate_trimmed_mean(ratios or [1])
    open_weekdays = find_open_weekdays(dates, end_date)
    return WeekModel({weekday: profile[weekday] * level for weekday in open_weekdays}, dates)
