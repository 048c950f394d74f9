from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.reports.intervals import Interval, group_dates
from ambertill.reports.sales import add_sales, build_comparison_fields, load_daily_sales
from ambertill.reports.schemas import PreviousRange, TrendPoint, TrendsReport
from ambertill.reports.scope import ReportScope


async def build_trends(
    session: AsyncSession, scope: ReportScope, interval: Interval
) -> TrendsReport:
    current, previous = await load_daily_sales(session, scope)
    points = [
        TrendPoint(
            date=dates[0],
            end_date=dates[-1],
            **build_comparison_fields(
                add_sales(current[day] for day in dates), add_sales(previous[day] for day in dates)
            ),
        )
        for dates in group_dates(scope.list_dates(), interval).values()
    ]
    return TrendsReport(
        **build_comparison_fields(add_sales(current.values()), add_sales(previous.values())),
        previous_range=PreviousRange.from_scope(scope),
        interval=interval,
        items=points,
    )
