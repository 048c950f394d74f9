"""What deserves attention on one store's Home. No finding depends on a cost."""

from collections.abc import Mapping, Sequence
from datetime import date
from statistics import median

from sqlalchemy import case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import get_local_minute
from ambertill.insights.items import ItemTrend, load_item_trends
from ambertill.insights.schemas import (
    AtRiskMembersFinding,
    FallingItemFinding,
    Finding,
    Findings,
    SlowDayFinding,
)
from ambertill.members.segments import Segment, build_segment_filter, get_brand_today
from ambertill.models.coupons import CouponIssue
from ambertill.models.members import Member
from ambertill.models.rollups import HourRollup
from ambertill.reports.sales import SalesSums
from ambertill.reports.scope import ONE_DAY, ONE_WEEK, ReportScope
from ambertill.reports.sources import build_sum

MAX_FINDING_COUNT = 3
COMPARED_WEEK_COUNT = 8
MIN_COMPARED_DAY_COUNT = 4
MIN_USUAL_ORDER_COUNT = 15
SLOW_DAY_RATIO = 0.7
BEST_SELLER_COUNT = 5
VALUABLE_SPEND_PERCENTILE = 0.8
MIN_VALUABLE_VISIT_COUNT = 2


def detect_slow_day(
    sales: Mapping[date, SalesSums], day: date, end_hour: int | None
) -> SlowDayFinding | None:
    """Compare `day` with the other trading days in `sales`. A closed day is not a slow one."""
    others = [each for other_day, each in sales.items() if other_day != day]
    if day not in sales or len(others) < MIN_COMPARED_DAY_COUNT:
        return None
    revenue, usual_revenue = sales[day].revenue, round(median(each.revenue for each in others))
    if (
        median(each.order_count for each in others) >= MIN_USUAL_ORDER_COUNT
        and revenue <= usual_revenue * SLOW_DAY_RATIO
        and revenue < min(each.revenue for each in others)
    ):
        return SlowDayFinding(
            date=day, end_hour=end_hour, revenue=revenue, usual_revenue=usual_revenue
        )
    return None


def list_falling_items(trends: Sequence[ItemTrend]) -> list[FallingItemFinding]:
    """Return the earlier best sellers that fell, from the most units lost."""
    best_sellers = sorted(trends, key=lambda item: -item.previous_qty)[:BEST_SELLER_COUNT]
    return [
        FallingItemFinding.model_validate(item)
        for item in sorted(best_sellers, key=lambda item: item.qty - item.previous_qty)
        if item.direction < 0
    ]


async def find_slow_day(
    session: AsyncSession, scope: ReportScope, day: date, end_hour: int | None = None
) -> SlowDayFinding | None:
    is_counted = HourRollup.hour < (24 if end_hour is None else end_hour)
    rows = await session.execute(
        select(
            HourRollup.local_date,
            build_sum(case((is_counted, HourRollup.revenue)), "revenue"),
            build_sum(case((is_counted, HourRollup.order_count)), "order_count"),
        )
        .where(
            HourRollup.scope_id == scope.stores[0].id,
            HourRollup.local_date.in_(
                day - ONE_WEEK * index for index in range(COMPARED_WEEK_COUNT + 1)
            ),
        )
        .group_by(HourRollup.local_date)
    )
    sales = {each: SalesSums(revenue, order_count) for each, revenue, order_count in rows}
    return detect_slow_day(sales, day, end_hour)


async def find_at_risk_members(
    session: AsyncSession, scope: ReportScope
) -> AtRiskMembersFinding | None:
    """Count the brand's valuable at-risk members who got no coupon since their last visit."""
    today = await get_brand_today(session, scope.brand_id, scope.now)
    min_spend = await session.scalar(
        select(func.percentile_disc(VALUABLE_SPEND_PERCENTILE).within_group(Member.total_spend))
        .where(Member.brand_id == scope.brand_id, Member.visits > 0)
        .where(Member.erased_at.is_(None))
    )
    if not min_spend:
        return None
    has_new_coupon = exists().where(
        CouponIssue.member_id == Member.id, CouponIssue.issued_at > Member.last_visit_at
    )
    [(member_count, total_spend)] = await session.execute(
        select(func.count(), build_sum(Member.total_spend, "total_spend")).where(
            Member.brand_id == scope.brand_id,
            build_segment_filter(Segment.AT_RISK, today),
            Member.total_spend >= min_spend,
            Member.visits >= MIN_VALUABLE_VISIT_COUNT,
            ~has_new_coupon,
        )
    )
    if not member_count:
        return None
    return AtRiskMembersFinding(member_count=member_count, total_spend=total_spend)


async def build_findings(session: AsyncSession, today_scope: ReportScope) -> Findings:
    today, yesterday = today_scope.end_date, today_scope.end_date - ONE_DAY
    current_hour = get_local_minute(today_scope.now, today_scope.stores[0].timezone) // 60
    slow_today = await find_slow_day(session, today_scope, today, current_hour)
    trends = await load_item_trends(session, today_scope.replace_range(yesterday, yesterday))
    findings: list[Finding | None] = [
        slow_today or await find_slow_day(session, today_scope, yesterday),
        await find_at_risk_members(session, today_scope),
        *list_falling_items(trends),
    ]
    return Findings(items=[finding for finding in findings if finding][:MAX_FINDING_COUNT])
