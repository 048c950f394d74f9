"""The spending figures of a member's profile."""

from collections import Counter
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, Date, any_, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.members.schemas import FavoriteItemRead, MemberAnalyticsRead, MonthlySpendRead
from ambertill.members.segments import Segment, build_segment_filter, get_brand_today
from ambertill.models.members import Member
from ambertill.models.menu import MenuItem
from ambertill.models.orders import Order, OrderLine, OrderStatus
from ambertill.models.refunds import Refund
from ambertill.reports.ratios import calculate_average_order_value
from ambertill.reports.sources import build_sum

FAVORITE_ITEM_COUNT = 3
MONTH_COUNT = 12


def build_visit_filter(member: Member) -> ColumnElement[bool]:
    return (Order.member_id == member.id) & (Order.status == OrderStatus.COMPLETED)


async def load_segment(session: AsyncSession, member: Member, today: date) -> Segment | None:
    """Return the first segment that `member` is in, so `NEW` takes precedence over `ACTIVE`."""
    segment_name = case(*[(build_segment_filter(value, today), value.value) for value in Segment])
    name = await session.scalar(select(segment_name).where(Member.id == member.id))
    return Segment(name) if name else None


async def load_favorite_items(session: AsyncSession, member: Member) -> list[FavoriteItemRead]:
    # As an array, the orders' lines are read in one index scan, with no parallel worker to start.
    order_ids = func.array(select(Order.id).where(build_visit_filter(member)).scalar_subquery())
    quantities = (
        select(OrderLine.menu_item_id, func.sum(OrderLine.qty).label("qty"))
        .where(OrderLine.order_id == any_(order_ids))
        .group_by(OrderLine.menu_item_id)
        .subquery()
    )
    rows = await session.execute(
        select(quantities, MenuItem.name)
        .join(MenuItem, MenuItem.id == quantities.c.menu_item_id)
        .order_by(quantities.c.qty.desc(), MenuItem.name, MenuItem.id)
        .limit(FAVORITE_ITEM_COUNT)
    )
    return [FavoriteItemRead.model_validate(row) for row in rows]


async def load_monthly_spend(
    session: AsyncSession, member: Member, today: date
) -> list[MonthlySpendRead]:
    """Return the last 12 months, oldest first. A refund lowers the month of its order."""
    refunded = select(func.sum(Refund.total)).where(Refund.order_id == Order.id).scalar_subquery()
    first_month = today + relativedelta(day=1, months=1 - MONTH_COUNT)
    order_month = cast(func.date_trunc("month", Order.local_date), Date).label("order_month")
    rows = await session.execute(
        select(order_month, build_sum(Order.total - func.coalesce(refunded, 0), "spend"))
        .where(build_visit_filter(member), Order.local_date >= first_month)
        .group_by(order_month)
    )
    spend_by_month = Counter({row.order_month: row.spend for row in rows})
    months = [first_month + relativedelta(months=index) for index in range(MONTH_COUNT)]
    return [MonthlySpendRead(month=month, spend=spend_by_month[month]) for month in months]


async def load_member_analytics(context: Context, member: Member) -> MemberAnalyticsRead:
    session = context.session
    today = await get_brand_today(session, member.brand_id, context.now)
    return MemberAnalyticsRead(
        segment=await load_segment(session, member, today),
        average_order_value=calculate_average_order_value(member.total_spend, member.visits),
        favorite_items=await load_favorite_items(session, member),
        monthly_spend=await load_monthly_spend(session, member, today),
    )
