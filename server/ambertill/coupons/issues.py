"""A member's coupon issues, and the checks that every way of issuing a coupon shares."""

from datetime import date

from sqlalchemy import ColumnElement, select

from ambertill.auth.context import Context
from ambertill.coupons.schemas import CouponIssueRead, CouponTermsRead, IssueStatus
from ambertill.errors import ConflictError
from ambertill.members.segments import get_brand_today
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Member


def get_issue_status(issue: CouponIssue, coupon: Coupon, today: date) -> IssueStatus:
    if issue.used_order_id is not None:
        return IssueStatus.USED
    return IssueStatus.EXPIRED if coupon.has_expired(today) else IssueStatus.ISSUED


async def list_issues(
    context: Context, member: Member, *conditions: ColumnElement[bool]
) -> list[CouponIssueRead]:
    """Return the issues of `member` that meet `conditions`, newest first."""
    today = await get_brand_today(context.session, member.brand_id, context.now)
    rows = await context.session.execute(
        select(CouponIssue, Coupon)
        .join(Coupon)
        .where(CouponIssue.member_id == member.id, *conditions)
        .order_by(CouponIssue.issued_at.desc(), CouponIssue.id.desc())
    )
    return [
        CouponIssueRead(
            id=issue.id,
            coupon_id=coupon.id,
            member_id=member.id,
            status=get_issue_status(issue, coupon, today),
            used_order_id=issue.used_order_id,
            issued_at=issue.issued_at,
            coupon=CouponTermsRead.model_validate(coupon),
        )
        for issue, coupon in rows
    ]


def check_issuable(coupon: Coupon, today: date) -> None:
    if not coupon.active:
        raise ConflictError("coupon_inactive", f"Coupon {coupon.id} is deactivated")
    if coupon.has_expired(today):
        raise ConflictError("coupon_expired", f"Coupon {coupon.id} ended on {coupon.valid_to}")


def add_to_issued_count(coupon: Coupon, issue_count: int) -> None:
    """Count `issue_count` new issues of the locked `coupon`, or refuse all of them."""
    remaining_count = coupon.remaining_count
    if remaining_count is not None and issue_count > remaining_count:
        raise ConflictError(
            "coupon_limit_exceeded",
            f"{issue_count} issues would exceed maxIssue; {remaining_count} remain",
            remaining=remaining_count,
        )
    coupon.issued_count += issue_count
