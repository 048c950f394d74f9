from sqlalchemy import Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.rollups import HourRollup, PeriodRollup
from ambertill.models.stores import PeriodName
from ambertill.reports.sales import build_comparison_fields, load_sales
from ambertill.reports.schemas import HeatmapCell, PeriodSales, PreviousRange, TimePeriodsReport
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_sum, select_rollup_rows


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
    rows = select_rollup_rows(scope, HourRollup).subquery()
    cells = await session.execute(
        select(
            (func.date_part("isodow", rows.c.local_date).cast(Integer) - 1).label("weekday"),
            rows.c.hour,
            build_sum(rows.c.revenue, "revenue"),
            build_sum(rows.c.order_count, "order_count"),
        )
        .group_by("weekday", "hour")
        .order_by("weekday", "hour")
    )
    return [HeatmapCell(**cell) for cell in cells.mappings()]
