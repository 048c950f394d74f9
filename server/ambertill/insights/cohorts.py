"""Groups members by the month of their first visit, and counts who ordered in each later one."""

from collections import Counter
from collections.abc import Iterable
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.schemas import Cohort, CohortMonth, Cohorts, Shortfall
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.reports.ratios import calculate_ratio
from ambertill.reports.scope import ONE_DAY, ReportScope, get_latest_date

MIN_MONTH_COUNT = 6
MAX_MONTH_COUNT = 12
MIN_MEMBER_COUNT = 10
ONE_MONTH = relativedelta(months=1)


def list_months(start_date: date, end_date: date) -> list[date]:
    """Return the first days of the range's months, extended back or cut to the allowed count."""
    month_count = (end_date.year - start_date.year) * 12 + end_date.month - start_date.month + 1
    month_count = min(max(month_count, MIN_MONTH_COUNT), MAX_MONTH_COUNT)
    return [end_date.replace(day=1) - ONE_MONTH * offset for offset in reversed(range(month_count))]


def calculate_cohorts(
    groups: Iterable[tuple[int, int, int]], months: list[date], finished_date: date
) -> Cohorts:
    """`groups` has (index of the first month, bit mask of the months with orders, member count).

    A month that ends after `finished_date` is partial. Members who did not order in their first
    month began in a store outside the scope, and are left out.
    """
    counts: Counter[tuple[int, int]] = Counter()
    for cohort_index, month_mask, member_count in groups:
        if month_mask >> cohort_index & 1:
            for index in range(cohort_index, len(months)):
                counts[cohort_index, index] += member_count * (month_mask >> index & 1)

    cohorts = [
        Cohort(
            month=month,
            member_count=size,
            returns=[
                CohortMonth(
                    member_count=counts[cohort_index, index],
                    rate=counts[cohort_index, index] / size,
                    is_partial=months[index] + ONE_MONTH - ONE_DAY > finished_date,
                )
                for index in range(cohort_index + 1, len(months))
            ],
        )
        for cohort_index, month in enumerate(months)
        if (size := counts[cohort_index, cohort_index])
    ]
    member_count = sum(cohort.member_count for cohort in cohorts)
    if member_count < MIN_MEMBER_COUNT:
        return Cohorts(shortfall=Shortfall(unit="members", count=MIN_MEMBER_COUNT - member_count))
    if sum(cohort.member_count for cohort in cohorts if cohort.returns) < MIN_MEMBER_COUNT:
        day_count = max((months[-1] + ONE_MONTH - ONE_DAY - finished_date).days, 1)
        return Cohorts(shortfall=Shortfall(unit="days", count=day_count))

    measured = [each for each in cohorts if each.returns and not each.returns[0].is_partial]
    next_month_rate = calculate_ratio(
        sum(cohort.returns[0].member_count for cohort in measured),
        sum(cohort.member_count for cohort in measured),
    )
    return Cohorts(next_month_rate=next_month_rate, items=cohorts)


def build_month_index(
    day: SQLColumnExpression[date | None], months: list[date]
) -> ColumnElement[int]:
    return func.width_bucket(day, literal(months, ARRAY(Date)), type_=Integer) - 1


async def build_cohorts(session: AsyncSession, scope: ReportScope) -> Cohorts:
    today = get_latest_date(scope.stores, scope.now)
    end_date = min(scope.end_date, today)
    months = list_months(scope.start_date, end_date)
    month_bit = literal(1).bitwise_lshift(build_month_index(Order.local_date, months))
    activity = (
        select(Order.member_id, func.bit_or(month_bit, type_=Integer).label("month_mask"))
        .where(
            scope.replace_range(months[0], end_date).build_order_filter(),
            Order.member_id.is_not(None),
        )
        .group_by(Order.member_id)
        .subquery()
    )
    cohort_index = build_month_index(Member.first_visit_date, months).label("cohort_index")
    groups = await session.execute(
        select(cohort_index, activity.c.month_mask, func.count())
        .join_from(activity, Member, Member.id == activity.c.member_id)
        .where(Member.brand_id == scope.brand_id, Member.first_visit_date >= months[0])
        .group_by("cohort_index", activity.c.month_mask)
    )
    return calculate_cohorts(groups, months, min(end_date, today - ONE_DAY))
