from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import BrandRecord, Money


class CouponKind(StrEnum):
    AMOUNT = "amount"
    PERCENT = "percent"


class Coupon(BrandRecord):
    __tablename__ = "coupons"
    __table_args__ = (
        Index(None, "brand_id"),
        CheckConstraint("valid_to >= valid_from", name="date_order"),
        CheckConstraint("issued_count <= max_issue", name="issue_limit"),
    )

    title: Mapped[str]
    kind: Mapped[CouponKind]
    value: Mapped[Money]
    min_spend: Mapped[Money] = mapped_column(default=0)
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    # None means no limit.
    max_issue: Mapped[int | None]
    issued_count: Mapped[int] = mapped_column(default=0)
    points_cost: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def remaining_count(self) -> int | None:
        return None if self.max_issue is None else self.max_issue - self.issued_count

    def has_expired(self, today: date) -> bool:
        return self.valid_to < today


class CouponIssue(BrandRecord):
    """One member's copy of a coupon. Its status derives from `used_order_id` and the dates."""

    __tablename__ = "coupon_issues"
    __table_args__ = (
        Index(None, "coupon_id", "member_id"),
        Index(
            None, "coupon_id", "used_order_id", postgresql_where=text("used_order_id IS NOT NULL")
        ),
    )

    # The coupon's foreign key covers the brand; a second check would slow distribution.
    brand_id: Mapped[UUID] = mapped_column(sort_order=-2)
    coupon_id: Mapped[UUID] = mapped_column(ForeignKey("coupons.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The foreign key is on the other side: `orders.coupon_issue_id`.
    used_order_id: Mapped[UUID | None]
    issued_at: Mapped[datetime]
