from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.reading import read_order_page
from ambertill.orders.schemas import OrderRead
from ambertill.pagination import PageQuery
from ambertill.schemas import Page


async def list_member_orders(
    session: AsyncSession, member: Member, membership: Membership, query: PageQuery
) -> Page[OrderRead]:
    """Return the orders of `member` in the stores of `membership`, newest first."""
    conditions = [Order.member_id == member.id, Order.store_id.in_(membership.store_ids)]
    return await read_order_page(session, conditions, query, membership)
