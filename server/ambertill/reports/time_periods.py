from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.models.rollups import HourRollup, PeriodRollup
from ambertill.models.stores import PeriodName
from ambertill.reports.sales import build_comparison_fields, load_sales
from ambertill.reports.schemas import HeatmapCell, PeriodSales, PreviousRange, TimePeriodsReport
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_parameters, build_sum, select_range

# A Monday before every report's range. Counting days from it is faster than `date_part`.
FIRST_MONDAY = date(1969, 12, 29)
SELECT_HEATMAP = (
    select_range(HourRollup.__table__)
    .with_only_columns(
        ((HourRollup.local_date - FIRST_MONDAY) % 7).label("weekday"),
        HourRollup.hour,
        build_sum(HourRollup.revenue, "revenue"),
        build_sum(HourRollup.order_count, "order_count"),
    )
    .group_by("weekday", "hour")
    .order_by("weekday", "hour")
)


async def build_time_periods(session: AsyncSession, scope: ReportScope) -> TimePeriodsReport:
    current = await load_sales(session, scope, PeriodRollup, "period")
    previous = await load_sales(session, scope.get_previous(), PeriodRollup, "period")
    return TimePeriodsReport(
        previous_range=PreviousRange.from_scope(scope),
        items=[
            PeriodSales(name=name, **build_comparison_fields(current[name], previous[name]))
            for name in PeriodName
        ],
        heatmap=await list_heatmap_cells(session, scope),
    )


async def list_heatmap_cells(session: AsyncSession, scope: ReportScope) -> list[HeatmapCell]:
    cells = await fetch_rows(session, SELECT_HEATMAP, build_parameters(scope, HourRollup))
    return [
        HeatmapCell(weekday=weekday, hour=hour, revenue=revenue, order_count=order_count)
        for weekday, hour, revenue, order_count in cells
    ]
