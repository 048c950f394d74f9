from collections.abc import Sequence
from typing import Any

from sqlalchemy import CTE, ColumnElement, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.members.segments import (
    Segment,
    build_new_member_filter,
    build_segment_filter,
    get_brand_today,
)
from ambertill.models.members import Member
from ambertill.models.orders import IS_MEMBER_SALE, Order
from ambertill.models.rollups import DayRollup
from ambertill.reports.ratios import calculate_average_order_value, calculate_ratio
from ambertill.reports.schemas import (
    MemberActivity,
    MembersReport,
    PreviousRange,
    SegmentCounts,
    TopSpender,
)
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import RowQuery, SumRow, build_sum, load_sums

TOP_SPENDER_COUNT = 20
LONG_RANGE_DAY_COUNT = 75


async def build_members(session: AsyncSession, scope: ReportScope) -> MembersReport:
    spenders = await load_top_spenders(session, scope)
    member_counts = (spenders[0].member_count, spenders[0].repeat_count) if spenders else (0, 0)
    previous_scope = scope.get_previous()
    [previous_counts] = await session.execute(
        select_member_counts(build_member_sales(previous_scope))
    )
    return MembersReport(
        **await load_activity_fields(session, scope, *member_counts),
        previous_range=PreviousRange.from_scope(scope),
        previous=MemberActivity(
            **await load_activity_fields(session, previous_scope, *previous_counts)
        ),
        segments=await count_segments(session, scope),
        top_spenders=[TopSpender.model_validate(spender) for spender in spenders],
    )


def build_member_order_filter(scope: ReportScope) -> ColumnElement[bool]:
    """Over a long range of the whole brand, select the index that is already sorted by member."""
    if scope.covers_brand and scope.day_count >= LONG_RANGE_DAY_COUNT:
        is_in_range = Order.local_date.between(scope.start_date, scope.end_date)
        return and_(IS_MEMBER_SALE, Order.brand_id == scope.brand_id, is_in_range)
    return and_(scope.build_order_filter(), Order.member_id.is_not(None))


def build_member_sales(scope: ReportScope) -> CTE:
    return (
        select(
            Order.member_id, func.count().label("order_count"), build_sum(Order.total, "revenue")
        )
        .where(build_member_order_filter(scope))
        .group_by(Order.member_id)
        .cte("member_sales")
    )


def select_member_counts(sales: CTE) -> RowQuery:
    """Count the members with at least one order, and those with at least two."""
    return select(
        func.count().label("member_count"),
        func.count().filter(sales.c.order_count > 1).label("repeat_count"),
    ).select_from(sales)


async def load_top_spenders(session: AsyncSession, scope: ReportScope) -> Sequence[SumRow]:
    """Each row also has the member counts, so that the orders are read once."""
    sales = build_member_sales(scope)
    counts = select_member_counts(sales).subquery()
    ranked = (
        select(sales)
        .order_by(sales.c.revenue.desc())
        .fetch(TOP_SPENDER_COUNT, with_ties=True)
        .subquery()
    )
    rows = await session.execute(
        select(Member.id, Member.name, ranked, counts)
        .join_from(ranked, Member, Member.id == ranked.c.member_id)
        .join(counts, true())
        .order_by(ranked.c.revenue.desc(), Member.folded_name, Member.id)
        .limit(TOP_SPENDER_COUNT)
    )
    return rows.all()


async def load_activity_fields(
    session: AsyncSession, scope: ReportScope, member_count: int, repeat_count: int
) -> dict[str, Any]:
    """Return the fields of `MemberActivity`."""
    [sales] = await load_sums(session, scope, DayRollup)
    return {
        "purchasing_member_count": member_count,
        "repeat_member_count": repeat_count,
        "repurchase_rate": calculate_ratio(repeat_count, member_count),
        "revenue": sales.revenue,
        "member_revenue": sales.member_revenue,
        "member_revenue_share": calculate_ratio(sales.member_revenue, sales.revenue),
        "member_average_order_value": calculate_average_order_value(
            sales.member_revenue, sales.member_order_count
        ),
        "guest_average_order_value": calculate_average_order_value(
            sales.revenue - sales.member_revenue, sales.order_count - sales.member_order_count
        ),
    }


async def count_segments(session: AsyncSession, scope: ReportScope) -> SegmentCounts:
    """Count the whole brand's members as of today. Only `new` depends on the range."""
    today = await get_brand_today(session, scope.brand_id, scope.now)
    conditions = {segment: build_segment_filter(segment, today) for segment in Segment}
    conditions[Segment.NEW] = build_new_member_filter(scope.start_date, scope.end_date)
    counts = [func.count().filter(value).label(name.value) for name, value in conditions.items()]
    result = await session.execute(select(*counts).where(Member.brand_id == scope.brand_id))
    return SegmentCounts.model_validate(result.one())
