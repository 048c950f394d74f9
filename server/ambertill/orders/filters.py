"""The SQL conditions of the order list's search and filters."""

import re
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from ambertill.errors import InvalidFieldError
from ambertill.members.search import build_name_filter
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.numbering import MAX_PICKUP_NUMBER, get_pickup_number
from ambertill.orders.schemas import OrderQuery

Condition = ColumnElement[bool]

DAILY_SEQUENCE_PATTERN = re.compile(r"#?([0-9]{1,4})")
# No time zone is a whole day away from UTC.
MAX_UTC_OFFSET = timedelta(days=1)


def build_sequence_condition(number: int) -> Condition:
    """Match a pickup number, or the part of an order number after the date."""
    condition = and_(Order.import_id.is_(None), Order.pickup_number == get_pickup_number(number))
    if 1 <= number <= MAX_PICKUP_NUMBER:
        return condition
    return and_(condition, Order.daily_sequence == number)


def build_search_condition(brand_id: UUID, search: str) -> Condition:
    if match := DAILY_SEQUENCE_PATTERN.fullmatch(search):
        return or_(build_sequence_condition(int(match[1])), Order.number == match[1])
    has_number = Order.number.startswith(search, autoescape=True)
    if not any(character.isalpha() for character in search):
        return has_number
    member_ids = select(Member.id).where(Member.brand_id == brand_id, build_name_filter(search))
    return or_(
        has_number,
        Order.customer_name.icontains(search, autoescape=True),
        Order.member_id.in_(member_ids),
    )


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


def build_filter_conditions(brand_id: UUID, query: OrderQuery) -> list[Condition]:
    conditions = build_date_conditions(query.from_date, query.to_date)
    if query.search:
        conditions.append(build_search_condition(brand_id, query.search))
    if query.status:
        conditions.append(Order.status == query.status)
    if query.type:
        conditions.append(Order.type == query.type)
    if query.table_id:
        conditions.append(Order.table_id == query.table_id)
    return conditions
