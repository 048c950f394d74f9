from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.insights.cohorts import build_cohorts
from ambertill.insights.findings import build_findings
from ambertill.insights.forecast import build_forecast
from ambertill.insights.item_pairs import build_item_pairs
from ambertill.insights.kitchen_speed import build_kitchen_speed
from ambertill.insights.menu_engineering import build_menu_engineering
from ambertill.insights.schemas import (
    Cohorts,
    Findings,
    Forecast,
    ItemPairs,
    KitchenSpeed,
    MenuEngineering,
    Suggestions,
)
from ambertill.insights.suggestions import build_suggestions
from ambertill.reports.scope import ReportQueryDep, resolve_scope, resolve_today_scope

router = APIRouter(tags=["insights"])


@router.get("/reports/forecast")
async def get_forecast(context: ContextDep, query: ReportQueryDep) -> Forecast:
    return await build_forecast(context.session, await resolve_scope(context, query))


@router.get("/reports/menu-engineering")
async def get_menu_engineering(context: ContextDep, query: ReportQueryDep) -> MenuEngineering:
    scope = await resolve_scope(context, query, Permission.VIEW_PROFIT)
    return await build_menu_engineering(context.session, scope)


@router.get("/reports/item-pairs")
async def get_item_pairs(context: ContextDep, query: ReportQueryDep) -> ItemPairs:
    return await build_item_pairs(context.session, await resolve_scope(context, query))


@router.get("/reports/cohorts")
async def get_cohorts(context: ContextDep, query: ReportQueryDep) -> Cohorts:
    return await build_cohorts(context.session, await resolve_scope(context, query))


@router.get("/reports/kitchen-speed")
async def get_kitchen_speed(context: ContextDep, query: ReportQueryDep) -> KitchenSpeed:
    return await build_kitchen_speed(context.session, await resolve_scope(context, query))


@router.get("/brands/{brand_id}/featured-suggestions")
async def list_featured_suggestions(context: ContextDep, brand_id: UUID) -> Suggestions:
    membership = context.caller.authorize_brand(brand_id, Permission.VIEW_REPORTS)
    scope = await resolve_today_scope(context, membership, membership.store_ids)
    return await build_suggestions(context.session, scope)


@router.get("/stores/{store_id}/findings")
async def list_findings(context: ContextDep, store_id: UUID) -> Findings:
    membership = context.caller.authorize_store(store_id, Permission.VIEW_REPORTS)
    scope = await resolve_today_scope(context, membership, [store_id])
    return await build_findings(context.session, scope)
