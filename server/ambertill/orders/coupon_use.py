"""Spends a coupon issue on an order, and returns it when the order is cancelled."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.errors import ConflictError, InvalidFieldError, NotFoundError
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.orders.drafts import OrderDraft

FIELD_PATH = "couponIssueId"


def check_coupon_terms(coupon: Coupon, subtotal: int, local_date: date) -> None:
    if local_date < coupon.valid_from:
        message = f"The coupon is valid from {coupon.valid_from}"
        raise InvalidFieldError(FIELD_PATH, "coupon_not_started", message)
    if local_date > coupon.valid_to:
        message = f"The coupon was valid to {coupon.valid_to}"
        raise InvalidFieldError(FIELD_PATH, "coupon_expired", message)
    if subtotal < coupon.min_spend:
        message = f"subtotal {subtotal} is below the coupon's minSpend {coupon.min_spend}"
        raise InvalidFieldError(FIELD_PATH, "coupon_below_min_spend", message)


async def use_coupon_issue(session: AsyncSession, issue_id: UUID, order: OrderDraft) -> Coupon:
    """Mark the issue as used by `order`, and return its coupon."""
    result = await session.execute(
        select(CouponIssue, Coupon)
        .join(Coupon)
        .where(CouponIssue.id == issue_id, CouponIssue.brand_id == order.brand_id)
        .with_for_update(of=CouponIssue, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("CouponIssue", issue_id)
    issue, coupon = row
    if issue.member_id != order.member_id:
        message = "The coupon issue does not belong to memberId"
        raise InvalidFieldError(FIELD_PATH, "coupon_wrong_member", message)
    if issue.used_order_id is not None:
        raise ConflictError("coupon_already_used", f"Coupon issue {issue_id} is already used")
    check_coupon_terms(coupon, order.subtotal, order.local_date)

    issue.used_order_id = order.id
    order.coupon_issue_id = issue.id
    order.coupon_title = coupon.title
    return coupon


async def release_coupon_issue(session: AsyncSession, issue_id: UUID) -> None:
    """Make the issue unused. It then reads as issued, or as expired if its dates have passed."""
    await session.execute(
        update(CouponIssue).where(CouponIssue.id == issue_id).values(used_order_id=None)
    )
