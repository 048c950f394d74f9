from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.idempotency import IdempotencyKeyHeader, claim_key
from ambertill.members import analytics, erasure, ledger, listing, order_history, service
from ambertill.members.schemas import (
    MemberAnalyticsRead,
    MemberCreate,
    MemberQuery,
    MemberRead,
    MemberUpdate,
    PointsAdjustmentCreate,
    PointsEntryRead,
)
from ambertill.models.members import Member, PointsEntry, PointsReason
from ambertill.orders.schemas import OrderRead
from ambertill.pagination import PageQuery
from ambertill.schemas import Page

router = APIRouter(tags=["members"])


@router.get("/brands/{brand_id}/members")
async def list_members(
    context: ContextDep, brand_id: UUID, query: Annotated[MemberQuery, Query()]
) -> Page[MemberRead]:
    context.caller.authorize_brand(brand_id, Permission.LOOK_UP_MEMBERS)
    return await listing.list_members(context, brand_id, query)


@router.post("/brands/{brand_id}/members", status_code=201)
async def create_member(context: ContextDep, brand_id: UUID, body: MemberCreate) -> MemberRead:
    context.caller.authorize_brand(brand_id, Permission.LOOK_UP_MEMBERS)
    member = await service.create_member(context, brand_id, body)
    return await service.read_member(context.session, member)


@router.get("/members/{member_id}")
async def get_member(context: ContextDep, member_id: UUID) -> MemberRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    return await service.read_member(context.session, member)


@router.patch("/members/{member_id}")
async def update_member(context: ContextDep, member_id: UUID, body: MemberUpdate) -> MemberRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.MANAGE_MEMBERS)
    await service.update_member(context, member, body)
    return await service.read_member(context.session, member)


@router.post("/members/{member_id}/erase")
async def erase_member(context: ContextDep, member_id: UUID) -> MemberRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.MANAGE_BRAND)
    await erasure.erase_member(context, member)
    return await service.read_member(context.session, member)


@router.get("/members/{member_id}/analytics")
async def get_member_analytics(context: ContextDep, member_id: UUID) -> MemberAnalyticsRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    return await analytics.load_member_analytics(context, member)


@router.get("/members/{member_id}/orders", response_model=Page[OrderRead])
async def list_member_orders(
    context: ContextDep, member_id: UUID, query: Annotated[PageQuery, Query()]
) -> Response:
    member, membership = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    page = await order_history.list_member_orders(context.session, member, membership, query)
    return Response(page, media_type="application/json")


@router.get("/members/{member_id}/points-entries")
async def list_points_entries(
    context: ContextDep, member_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[PointsEntryRead]:
    member, _ = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    return await ledger.list_points_entries(context.session, member, query)


@router.post("/members/{member_id}/points-entries", status_code=201)
async def adjust_points(
    context: ContextDep, member_id: UUID, body: PointsAdjustmentCreate, key: IdempotencyKeyHeader
) -> PointsEntryRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.MANAGE_MEMBERS)
    claim = await claim_key(context, member.id, key, body)
    if not claim.is_replay:
        await ledger.post_staff_entry(
            context,
            member,
            entry_id=claim.resource_id,
            delta=body.delta,
            reason=PointsReason.ADJUST,
            note=body.note,
        )
    entry = await context.session.get_one(PointsEntry, claim.resource_id)
    return PointsEntryRead.model_validate(entry)
