"""Exchanging a member's points for one issue of a coupon."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select

from ambertill.auth.context import Context
from ambertill.coupons.issues import add_to_issued_count, check_issuable
from ambertill.errors import ConflictError
from ambertill.members.ledger import post_staff_entry
from ambertill.members.segments import get_brand_today
from ambertill.models.base import generate_id
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Member, PointsReason


async def list_rewards(context: Context, brand_id: UUID) -> Sequence[Coupon]:
    """Return the coupons that points can buy now, cheapest first."""
    today = await get_brand_today(context.session, brand_id, context.now)
    coupons = await context.session.scalars(
        select(Coupon)
        .where(
            Coupon.brand_id == brand_id,
            Coupon.points_cost.is_not(None),
            Coupon.active,
            Coupon.valid_to >= today,
            or_(Coupon.max_issue.is_(None), Coupon.issued_count < Coupon.max_issue),
        )
        .order_by(Coupon.points_cost, Coupon.title, Coupon.id)
    )
    return coupons.all()


async def redeem_points(context: Context, member: Member, coupon: Coupon, issue_id: UUID) -> None:
    await context.lock(coupon)
    if coupon.points_cost is None:
        raise ConflictError("coupon_not_redeemable", f"Coupon {coupon.id} has no pointsCost")
    check_issuable(coupon, await get_brand_today(context.session, coupon.brand_id, context.now))
    add_to_issued_count(coupon, 1)
    await post_staff_entry(
        context,
        member,
        entry_id=generate_id(),
        delta=-coupon.points_cost,
        reason=PointsReason.REDEEM,
        note=coupon.title,
    )
    context.session.add(
        CouponIssue(
            id=issue_id,
            brand_id=coupon.brand_id,
            coupon_id=coupon.id,
            member_id=member.id,
            issued_at=context.now,
        )
    )
    await context.session.flush()
