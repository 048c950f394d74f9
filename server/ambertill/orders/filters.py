"""The SQL conditions of the order list's filters."""

from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import ColumnElement

from ambertill.errors import InvalidFieldError
from ambertill.models.orders import Order
from ambertill.orders.schemas import OrderQuery

Condition = ColumnElement[bool]

# No time zone is a whole day away from UTC.
MAX_UTC_OFFSET = timedelta(days=1)


def get_utc_midnight(day: date) -> datetime:
    return datetime.combine(day, time(), UTC)


def build_date_conditions(from_date: date | None, to_date: date | None) -> list[Condition]:
    """Filter by local date. The bounds on `created_at` let the list's index skip other dates."""
    if from_date and to_date and to_date < from_date:
        raise InvalidFieldError("to", "range_reversed", f"to {to_date} is before from {from_date}")
    conditions = []
    if from_date:
        conditions.append(Order.local_date >= from_date)
        conditions.append(Order.created_at > get_utc_midnight(from_date) - MAX_UTC_OFFSET)
    if to_date:
        day_end = get_utc_midnight(to_date + timedelta(days=1))
        conditions.append(Order.local_date <= to_date)
        conditions.append(Order.created_at < day_end + MAX_UTC_OFFSET)
    return conditions


def build_filter_conditions(query: OrderQuery) -> list[Condition]:
    conditions = build_date_conditions(query.from_date, query.to_date)
    if query.status:
        conditions.append(Order.status == query.status)
    if query.type:
        conditions.append(Order.type == query.type)
    if query.table_id:
        conditions.append(Order.table_id == query.table_id)
    return conditions
