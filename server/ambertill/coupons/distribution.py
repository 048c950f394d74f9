"""Issuing a coupon to many members with one statement.

Distribution locks only the coupon row, which checkout never locks. Its foreign key checks take
`FOR KEY SHARE` on members, which the updates that orders make to a member do not wait for.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, insert, literal, select, true

from ambertill.auth.context import Context
from ambertill.coupons.issues import add_to_issued_count, check_issuable
from ambertill.coupons.schemas import Audience, DistributionPreviewRead, DistributionRequest
from ambertill.errors import InvalidFieldError, NotFoundError
from ambertill.levels.thresholds import build_level_filter, load_levels
from ambertill.members.segments import build_segment_filter, get_brand_today
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import IS_NOT_ERASED, Level, Member


def build_required_error(path: str, audience: Audience) -> InvalidFieldError:
    return InvalidFieldError(path, "required", f"{path} is required when audience is {audience}")


async def check_member_ids(context: Context, brand_id: UUID, member_ids: list[UUID]) -> None:
    known_ids = await context.session.scalars(
        select(Member.id).where(Member.brand_id == brand_id, Member.id.in_(member_ids))
    )
    if unknown_ids := set(member_ids) - set(known_ids):
        raise NotFoundError("Member", min(unknown_ids))


async def build_audience_filter(
    context: Context, brand_id: UUID, body: DistributionRequest, today: date
) -> ColumnElement[bool]:
    condition: ColumnElement[bool]
    match body.audience:
        case Audience.ALL:
            condition = true()
        case Audience.LEVEL:
            if body.level_id is None:
                raise build_required_error("levelId", body.audience)
            level = await context.get_in_brand(Level, body.level_id, brand_id)
            condition = build_level_filter(await load_levels(context.session, brand_id), level)
        case Audience.SEGMENT:
            if body.segment is None:
                raise build_required_error("segment", body.audience)
            condition = build_segment_filter(body.segment, today)
        case Audience.MEMBERS:
            if not body.member_ids:
                raise build_required_error("memberIds", body.audience)
            await check_member_ids(context, brand_id, body.member_ids)
            condition = Member.id.in_(body.member_ids)
    return (Member.brand_id == brand_id) & IS_NOT_ERASED & condition


def select_holder_ids(coupon: Coupon) -> Select[UUID]:
    """Select the members who hold an unused issue of `coupon`.

    Statistics lag behind a distribution, so a join with them could be planned as a quadratic
    nested loop. The callers use `EXCEPT` and a lookup by primary key, which cannot.
    """
    return select(CouponIssue.member_id).where(
        CouponIssue.coupon_id == coupon.id, CouponIssue.used_order_id.is_(None)
    )


async def preview_distribution(
    context: Context, coupon: Coupon, body: DistributionRequest
) -> DistributionPreviewRead:
    today = await get_brand_today(context.session, coupon.brand_id, context.now)
    in_audience = await build_audience_filter(context, coupon.brand_id, body, today)
    holders = select_holder_ids(coupon).distinct().subquery()
    is_holder_in_audience = select(in_audience).where(Member.id == holders.c.member_id)
    count_audience = select(func.count()).select_from(Member).where(in_audience)
    count_skipped = (
        select(func.count()).select_from(holders).where(is_holder_in_audience.scalar_subquery())
    )
    result = await context.session.execute(
        select(count_audience.scalar_subquery(), count_skipped.scalar_subquery())
    )
    audience_count, skipped_count = result.one()
    return DistributionPreviewRead(
        recipient_count=audience_count - skipped_count,
        skipped_count=skipped_count,
        remaining_count=coupon.remaining_count,
    )


async def distribute_coupon(context: Context, coupon: Coupon, body: DistributionRequest) -> int:
    """Issue `coupon` to the audience's members who hold no unused issue, and return how many."""
    today = await get_brand_today(context.session, coupon.brand_id, context.now)
    in_audience = await build_audience_filter(context, coupon.brand_id, body, today)
    await context.lock(coupon)
    check_issuable(coupon, today)

    recipients = select(Member.id).where(in_audience).except_(select_holder_ids(coupon)).subquery()
    new_issues = select(
        func.gen_random_uuid(),
        literal(coupon.brand_id),
        literal(coupon.id),
        recipients.c.id,
        literal(context.now),
    )
    inserted = (
        insert(CouponIssue)
        .from_select(["id", "brand_id", "coupon_id", "member_id", "issued_at"], new_issues)
        .returning(CouponIssue.id)
        .cte()
    )
    issue_count = (await context.session.scalars(select(func.count()).select_from(inserted))).one()
    # Counting what was inserted leaves no gap for a concurrent enrolment. An error rolls it back.
    add_to_issued_count(coupon, issue_count)
    await context.session.flush()
    return issue_count
