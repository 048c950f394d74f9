from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.listing import CURSOR_KEY
from ambertill.orders.reading import SELECT_WHOLE_ORDERS, present_order
from ambertill.orders.schemas import OrderRead
from ambertill.pagination import PageQuery, decode_cursor, split_page
from ambertill.schemas import Page


async def list_member_orders(
    session: AsyncSession, member: Member, membership: Membership, query: PageQuery
) -> Page[OrderRead]:
    """Return the orders of `member` in the stores of `membership`, newest first."""
    conditions = [Order.member_id == member.id, Order.store_id.in_(membership.store_ids)]
    if query.cursor:
        last_key = decode_cursor(query.cursor, CURSOR_KEY)
        conditions.append(tuple_(Order.created_at, Order.id) < last_key)
    rows = await session.scalars(
        SELECT_WHOLE_ORDERS.where(*conditions)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(query.limit + 1)
    )
    orders, cursor = split_page(rows.all(), query.limit, lambda order: (order.created_at, order.id))
    return Page(items=[present_order(order, membership) for order in orders], next_cursor=cursor)
