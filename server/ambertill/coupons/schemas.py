from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.members.segments import Segment
from ambertill.models.coupons import CouponKind
from ambertill.schemas import Amount, LocalDate, Name, PatchSchema, RequestSchema, Schema

MAX_COUNT = 1_000_000_000
MAX_CHOSEN_MEMBERS = 1000

Count = Annotated[int, Field(strict=True, ge=1, le=MAX_COUNT)]
# The valid range depends on the coupon's kind, so the service checks it.
CouponValue = Annotated[int, Field(strict=True)]


class CouponCreate(RequestSchema):
    title: Name
    kind: CouponKind
    value: CouponValue
    min_spend: Amount = 0
    valid_from: LocalDate
    valid_to: LocalDate
    max_issue: Count | None = None
    points_cost: Count | None = None


class CouponUpdate(PatchSchema):
    nullable_fields = frozenset({"max_issue", "points_cost"})

    title: Name | None = None
    kind: CouponKind | None = None
    value: CouponValue | None = None
    min_spend: Amount | None = None
    valid_from: LocalDate | None = None
    valid_to: LocalDate | None = None
    max_issue: Count | None = None
    points_cost: Count | None = None
    active: bool | None = None


class CouponTermsRead(Schema):
    id: UUID
    title: str
    kind: CouponKind
    value: int
    min_spend: int
    valid_from: date
    valid_to: date
    points_cost: int | None


class CouponStatus(StrEnum):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    INACTIVE = "inactive"
    EXPIRED = "expired"


class CouponRead(CouponTermsRead):
    brand_id: UUID
    active: bool
    status: CouponStatus
    max_issue: int | None
    issued_count: int
    used_count: int
    expired_count: int


class CouponDetailRead(CouponRead):
    """The sums are over the Completed orders in the caller's stores."""

    discount_total: int
    revenue: int


class IssueStatus(StrEnum):
    ISSUED = "issued"
    USED = "used"
    EXPIRED = "expired"


class CouponIssueRead(Schema):
    id: UUID
    coupon_id: UUID
    member_id: UUID
    status: IssueStatus
    used_order_id: UUID | None
    issued_at: datetime
    coupon: CouponTermsRead


class Audience(StrEnum):
    ALL = "all"
    LEVEL = "level"
    SEGMENT = "segment"
    MEMBERS = "members"


class DistributionRequest(RequestSchema):
    audience: Audience
    level_id: UUID | None = None
    segment: Segment | None = None
    member_ids: Annotated[list[UUID], Field(max_length=MAX_CHOSEN_MEMBERS)] | None = None


class DistributionPreviewRead(Schema):
    recipient_count: int
    # Members of the audience who already hold an unused issue.
    skipped_count: int
    # How many issues `maxIssue` still allows; None without a limit.
    remaining_count: int | None


class DistributionRead(Schema):
    """`issued_count` is the number of issues that this request created."""

    issued_count: int


class RedemptionCreate(RequestSchema):
    coupon_id: UUID
