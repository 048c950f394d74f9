from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.paging import read_order_page, serialize_page
from ambertill.pagination import PageQuery
from ambertill.schemas import Page


async def list_member_orders(
    session: AsyncSession, member: Member, membership: Membership, query: PageQuery
) -> bytes:
    """Return the JSON of the orders of `member` in the stores of `membership`, newest first."""
    condition = (Order.member_id == member.id) & Order.store_id.in_(membership.store_ids)
    documents, next_cursor = await read_order_page(session, [condition], query, membership)
    return serialize_page(Page(items=[], next_cursor=next_cursor), documents)
