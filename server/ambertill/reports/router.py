from typing import Annotated

from fastapi import APIRouter, Query

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.reports.categories import build_categories
from ambertill.reports.members import build_members
from ambertill.reports.menu_ranking import build_menu_ranking
from ambertill.reports.overview import build_overview
from ambertill.reports.profit import build_profit
from ambertill.reports.schemas import (
    CategoriesReport,
    MembersReport,
    MenuRankingReport,
    OverviewReport,
    ProfitReport,
    TaxRateSales,
    TimePeriodsReport,
    TrendsQuery,
    TrendsReport,
)
from ambertill.reports.scope import ReportQueryDep, resolve_scope
from ambertill.reports.taxes import list_tax_rates
from ambertill.reports.time_periods import build_time_periods
from ambertill.reports.trends import build_trends
from ambertill.schemas import Collection

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/overview")
async def get_overview_report(context: ContextDep, query: ReportQueryDep) -> OverviewReport:
    return await build_overview(context.session, await resolve_scope(context, query))


@router.get("/taxes")
async def get_taxes_report(context: ContextDep, query: ReportQueryDep) -> Collection[TaxRateSales]:
    scope = await resolve_scope(context, query)
    return Collection(items=await list_tax_rates(context.session, scope))


@router.get("/time-periods")
async def get_time_periods_report(context: ContextDep, query: ReportQueryDep) -> TimePeriodsReport:
    return await build_time_periods(context.session, await resolve_scope(context, query))


@router.get("/categories")
async def get_categories_report(context: ContextDep, query: ReportQueryDep) -> CategoriesReport:
    return await build_categories(context.session, await resolve_scope(context, query))


@router.get("/menu-ranking")
async def get_menu_ranking_report(context: ContextDep, query: ReportQueryDep) -> MenuRankingReport:
    return await build_menu_ranking(context.session, await resolve_scope(context, query))


@router.get("/members")
async def get_members_report(context: ContextDep, query: ReportQueryDep) -> MembersReport:
    return await build_members(context.session, await resolve_scope(context, query))


@router.get("/profit")
async def get_profit_report(context: ContextDep, query: ReportQueryDep) -> ProfitReport:
    scope = await resolve_scope(context, query, Permission.VIEW_PROFIT)
    return await build_profit(context.session, scope)


@router.get("/trends")
async def get_trends_report(
    context: ContextDep, query: Annotated[TrendsQuery, Query()]
) -> TrendsReport:
    return await build_trends(context.session, await resolve_scope(context, query), query.interval)
