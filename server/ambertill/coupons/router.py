from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.coupons import distribution, issues, redemption, service, statistics
from ambertill.coupons.schemas import (
    CouponCreate,
    CouponDetailRead,
    CouponIssueRead,
    CouponRead,
    CouponTermsRead,
    CouponUpdate,
    DistributionPreviewRead,
    DistributionRead,
    DistributionRequest,
    RedemptionCreate,
)
from ambertill.idempotency import IdempotencyKeyHeader, claim_key
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Member
from ambertill.schemas import Collection

router = APIRouter(tags=["coupons"])


@router.get("/brands/{brand_id}/coupons")
async def list_coupons(context: ContextDep, brand_id: UUID) -> Collection[CouponRead]:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    return Collection(items=await statistics.list_coupons(context, brand_id))


@router.post("/brands/{brand_id}/coupons", status_code=201)
async def create_coupon(
    context: ContextDep, brand_id: UUID, body: CouponCreate
) -> CouponDetailRead:
    membership = context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    coupon = await service.create_coupon(context, brand_id, body)
    return await statistics.read_coupon(context, coupon, membership)


@router.get("/coupons/{coupon_id}")
async def get_coupon(context: ContextDep, coupon_id: UUID) -> CouponDetailRead:
    coupon, membership = await context.get_authorized(Coupon, coupon_id, Permission.MANAGE_STORE)
    return await statistics.read_coupon(context, coupon, membership)


@router.patch("/coupons/{coupon_id}")
async def update_coupon(
    context: ContextDep, coupon_id: UUID, body: CouponUpdate
) -> CouponDetailRead:
    coupon, membership = await context.get_authorized(Coupon, coupon_id, Permission.MANAGE_STORE)
    await service.update_coupon(context, coupon, body)
    return await statistics.read_coupon(context, coupon, membership)


@router.post("/coupons/{coupon_id}/distribution-preview")
async def preview_distribution(
    context: ContextDep, coupon_id: UUID, body: DistributionRequest
) -> DistributionPreviewRead:
    coupon, _ = await context.get_authorized(Coupon, coupon_id, Permission.MANAGE_STORE)
    return await distribution.preview_distribution(context, coupon, body)


@router.post("/coupons/{coupon_id}/distribute")
async def distribute_coupon(
    context: ContextDep, coupon_id: UUID, body: DistributionRequest
) -> DistributionRead:
    coupon, _ = await context.get_authorized(Coupon, coupon_id, Permission.MANAGE_STORE)
    issued_count = await distribution.distribute_coupon(context, coupon, body)
    return DistributionRead(issued_count=issued_count)


@router.get("/brands/{brand_id}/rewards")
async def list_rewards(context: ContextDep, brand_id: UUID) -> Collection[CouponTermsRead]:
    context.caller.authorize_brand(brand_id, Permission.LOOK_UP_MEMBERS)
    coupons = await redemption.list_rewards(context, brand_id)
    return Collection(items=[CouponTermsRead.model_validate(coupon) for coupon in coupons])


@router.get("/members/{member_id}/coupon-issues")
async def list_coupon_issues(context: ContextDep, member_id: UUID) -> Collection[CouponIssueRead]:
    member, _ = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    return Collection(items=await issues.list_issues(context, member))


@router.post("/members/{member_id}/redemptions", status_code=201)
async def redeem_points(
    context: ContextDep, member_id: UUID, body: RedemptionCreate, key: IdempotencyKeyHeader
) -> CouponIssueRead:
    member, _ = await context.get_authorized(Member, member_id, Permission.LOOK_UP_MEMBERS)
    claim = await claim_key(context, member.id, key, body)
    if not claim.is_replay:
        coupon = await context.get_in_brand(Coupon, body.coupon_id, member.brand_id)
        await redemption.redeem_points(context, member, coupon, claim.resource_id)
    [issue] = await issues.list_issues(context, member, CouponIssue.id == claim.resource_id)
    return issue
