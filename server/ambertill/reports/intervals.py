"""Splits a range into days, weeks from Monday, or calendar months."""

from datetime import date, timedelta
from enum import StrEnum
from itertools import groupby

MAX_DAILY_CHART_DAYS = 62
MAX_WEEKLY_CHART_DAYS = 366


class Interval(StrEnum):
    """The values are also field names of PostgreSQL's `date_trunc`."""

    DAY = "day"
    WEEK = "week"
    MONTH = "month"


def choose_chart_interval(day_count: int) -> Interval:
    if day_count <= MAX_DAILY_CHART_DAYS:
        return Interval.DAY
    return Interval.WEEK if day_count <= MAX_WEEKLY_CHART_DAYS else Interval.MONTH


def truncate_date(day: date, interval: Interval) -> date:
    """Return the first day of the week or month that contains `day`."""
    if interval is Interval.WEEK:
        return day - timedelta(days=day.weekday())
    return day.replace(day=1) if interval is Interval.MONTH else day


def group_dates(dates: list[date], interval: Interval) -> dict[date, list[date]]:
    """Group ascending `dates` by `truncate_date`. The first and last groups may be partial."""
    groups = groupby(dates, lambda day: truncate_date(day, interval))
    return {start_date: list(group) for start_date, group in groups}
