from datetime import date
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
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
from ambertill.reports.sources import RowQuery, SumRow, load_sums
from ambertill.schemas import MAX_DATE, MIN_DATE

TOP_SPENDER_COUNT = 20
# From this share of a brand's member orders on, scanning all of them, already sorted by member,
# is faster than grouping those of the range.
MIN_SORTED_SCAN_SHARE = 0.25


async def build_members(session: AsyncSession, scope: ReportScope) -> MembersReport:
    [sales] = await load_sums(session, scope, DayRollup)
    [previous_sales] = await load_sums(session, scope.get_previous(), DayRollup)
    order_count = sales.member_order_count + previous_sales.member_order_count
    order_filter = await build_member_order_filter(session, scope, order_count)
    rows = await fetch_rows(session, select_counts_and_spenders(order_filter, scope.start_date))
    counts = rows[0]
    return MembersReport(
        **build_activity_fields(sales, counts.member_count, counts.repeat_count),
        previous_range=PreviousRange.from_scope(scope),
        previous=MemberActivity(
            **build_activity_fields(
                previous_sales, counts.previous_member_count, counts.previous_repeat_count
            )
        ),
        segments=await count_segments(session, scope),
        top_spenders=[TopSpender.model_validate(row) for row in rows if row.id],
    )


async def build_member_order_filter(
    session: AsyncSession, scope: ReportScope, order_count: int
) -> ColumnElement[bool]:
    """Select the `order_count` member orders of the range and the previous one."""
    previous = scope.get_previous()
    if scope.is_today:
        return and_(IS_MEMBER_SALE, scope.build_order_filter() | previous.build_order_filter())

    if scope.covers_brand:
        all_time = scope.replace_range(MIN_DATE, MAX_DATE)
        [(total_count,)] = await load_sums(
            session, all_time, DayRollup, sums=["member_order_count"]
        )
        if order_count >= MIN_SORTED_SCAN_SHARE * total_count:
            is_in_ranges = Order.local_date.between(previous.start_date, scope.end_date)
            return and_(IS_MEMBER_SALE, Order.brand_id == scope.brand_id, is_in_ranges)
    both_ranges = scope.replace_range(previous.start_date, scope.end_date)
    return and_(both_ranges.build_order_filter(), Order.member_id.is_not(None))


def select_counts_and_spenders(order_filter: ColumnElement[bool], start_date: date) -> RowQuery:
    """Read the orders once. Those before `start_date` are the previous range's.

    Each top spender's row also has the member counts. With no spender, one row has only those.
    """
    is_current = Order.local_date >= start_date
    sales = (
        select(
            Order.member_id,
            func.count().filter(is_current).label("order_count"),
            func.count().filter(~is_current).label("previous_order_count"),
            func.sum(Order.total).filter(is_current).cast(BigInteger).label("revenue"),
        )
        .where(order_filter)
        .group_by(Order.member_id)
        .cte("member_sales")
    )
    top_sales = (
        select(sales)
        .where(sales.c.order_count > 0)
        .order_by(sales.c.revenue.desc())
        .fetch(TOP_SPENDER_COUNT, with_ties=True)
        .subquery()
    )
    counts = select(
        func.count().filter(sales.c.order_count > 0).label("member_count"),
        func.count().filter(sales.c.order_count > 1).label("repeat_count"),
        func.count().filter(sales.c.previous_order_count > 0).label("previous_member_count"),
        func.count().filter(sales.c.previous_order_count > 1).label("previous_repeat_count"),
    ).subquery()
    spenders = (
        select(
            Member.id, Member.name, Member.folded_name, top_sales.c.order_count, top_sales.c.revenue
        )
        .join_from(top_sales, Member, Member.id == top_sales.c.member_id)
        .subquery()
    )
    return (
        select(counts, spenders)
        .outerjoin_from(counts, spenders, true())
        .order_by(spenders.c.revenue.desc(), spenders.c.folded_name, spenders.c.id)
        .limit(TOP_SPENDER_COUNT)
    )


def build_activity_fields(sales: SumRow, member_count: int, repeat_count: int) -> dict[str, Any]:
    """Return the fields of `MemberActivity`."""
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
    [row] = await fetch_rows(session, select(*counts).where(Member.brand_id == scope.brand_id))
    return SegmentCounts.model_validate(row)
