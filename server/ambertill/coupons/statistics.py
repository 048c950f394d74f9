"""Coupons with their status, counts and sales, all derived when read."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.coupons.schemas import CouponDetailRead, CouponRead, CouponStatus, CouponTermsRead
from ambertill.members.segments import get_brand_today
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.orders import Order, OrderStatus
from ambertill.reports.sources import build_sum

USED_COUNT = (
    select(func.count())
    .where(CouponIssue.coupon_id == Coupon.id, CouponIssue.used_order_id.is_not(None))
    .scalar_subquery()
)


def get_coupon_status(coupon: Coupon, today: date) -> CouponStatus:
    if coupon.has_expired(today):
        return CouponStatus.EXPIRED
    if not coupon.active:
        return CouponStatus.INACTIVE
    return CouponStatus.SCHEDULED if today < coupon.valid_from else CouponStatus.ACTIVE


def build_coupon_read(coupon: Coupon, used_count: int, today: date) -> CouponRead:
    return CouponRead(
        **CouponTermsRead.model_validate(coupon).model_dump(),
        brand_id=coupon.brand_id,
        active=coupon.active,
        status=get_coupon_status(coupon, today),
        max_issue=coupon.max_issue,
        issued_count=coupon.issued_count,
        used_count=used_count,
        expired_count=coupon.issued_count - used_count if coupon.has_expired(today) else 0,
    )


async def list_coupons(
    context: Context, brand_id: UUID, *conditions: ColumnElement[bool]
) -> list[CouponRead]:
    """Return the brand's coupons that meet `conditions`, newest first."""
    today = await get_brand_today(context.session, brand_id, context.now)
    rows = await context.session.execute(
        select(Coupon, USED_COUNT)
        .where(Coupon.brand_id == brand_id, *conditions)
        .order_by(Coupon.created_at.desc(), Coupon.id.desc())
    )
    return [build_coupon_read(coupon, used_count, today) for coupon, used_count in rows]


async def read_coupon(context: Context, coupon: Coupon, membership: Membership) -> CouponDetailRead:
    [summary] = await list_coupons(context, coupon.brand_id, Coupon.id == coupon.id)
    result = await context.session.execute(
        select(build_sum(Order.discount, "discount"), build_sum(Order.total, "revenue"))
        .join(CouponIssue, CouponIssue.used_order_id == Order.id)
        .where(
            CouponIssue.coupon_id == coupon.id,
            Order.status == OrderStatus.COMPLETED,
            Order.store_id.in_(membership.store_ids),
        )
    )
    discount_total, revenue = result.one()
    return CouponDetailRead(**summary.model_dump(), discount_total=discount_total, revenue=revenue)
