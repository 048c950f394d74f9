"""The SQL conditions of the order list's search: by number, or by a member's or customer's name."""

import re
from uuid import UUID

from sqlalchemy import and_, any_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.members.search import build_substring_filter, prepare_search
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.filters import Condition
from ambertill.orders.numbering import MAX_PICKUP_NUMBER, get_pickup_number

DAILY_SEQUENCE_PATTERN = re.compile(r"#?([0-9]{1,4})")
MAX_MEMBER_LOOKUP_COUNT = 1500


def build_sequence_condition(number: int) -> Condition:
    """Match a pickup number, or the part of an order number after the date."""
    condition = and_(Order.import_id.is_(None), Order.pickup_number == get_pickup_number(number))
    if 1 <= number <= MAX_PICKUP_NUMBER:
        return condition
    return and_(condition, Order.daily_sequence == number)


def build_member_alternatives(brand_id: UUID, name: str) -> list[Condition]:
    """Match the orders of members whose folded name contains `name`. One alternative runs.

    For few members, looking up each one's orders is fastest, and the array makes PostgreSQL do
    that. For many, the store's newest orders soon fill a page.
    """
    member_ids = select(Member.id).where(
        Member.brand_id == brand_id, build_substring_filter(Member.folded_name, name)
    )
    first_members = member_ids.limit(MAX_MEMBER_LOOKUP_COUNT + 1).cte()
    member_count = select(func.count()).select_from(first_members).scalar_subquery()
    first_member_ids = func.array(select(first_members.c.id).scalar_subquery())
    return [
        and_(member_count <= MAX_MEMBER_LOOKUP_COUNT, Order.member_id == any_(first_member_ids)),
        and_(member_count > MAX_MEMBER_LOOKUP_COUNT, Order.member_id.in_(member_ids)),
    ]


async def build_search_alternatives(
    session: AsyncSession, brand_id: UUID, search: str | None
) -> list[Condition]:
    """Return the conditions of which an order must meet any one to match `search`."""
    if not search:
        return [true()]
    if match := DAILY_SEQUENCE_PATTERN.fullmatch(search):
        return [or_(build_sequence_condition(int(match[1])), Order.number == match[1])]
    has_number = Order.number.startswith(search, autoescape=True)
    if not any(character.isalpha() for character in search):
        return [has_number]
    name = await prepare_search(session, search)
    return [
        has_number,
        Order.folded_customer_name.contains(name, autoescape=True),
        *build_member_alternatives(brand_id, name),
    ]
