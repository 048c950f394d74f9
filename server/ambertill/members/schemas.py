from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from ambertill.levels.schemas import LevelRead
from ambertill.members.phones import Phone
from ambertill.members.segments import Segment
from ambertill.models.members import PointsReason
from ambertill.pagination import PageQuery
from ambertill.schemas import (
    LocalDate,
    Name,
    PatchSchema,
    Reason,
    RequestSchema,
    Schema,
    SearchText,
)

MAX_POINTS_ADJUSTMENT = 1_000_000_000


def check_nonzero(delta: int) -> int:
    if delta == 0:
        raise PydanticCustomError("invalid", "delta must not be 0")
    return delta


class MemberCreate(RequestSchema):
    name: Name
    phone: Phone


class MemberUpdate(PatchSchema):
    name: Name | None = None
    phone: Phone | None = None


class MemberQuery(PageQuery):
    search: SearchText = ""
    level_id: UUID | None = None
    segment: Segment | None = None
    # With both dates, the segment `new` is a first visit in that range.
    from_date: Annotated[LocalDate | None, Field(alias="from")] = None
    to_date: Annotated[LocalDate | None, Field(alias="to")] = None


class MemberRecordRead(Schema):
    """The stored fields of a member. `name` and `phone` are None once it is erased."""

    id: UUID
    brand_id: UUID
    name: str | None
    phone: str | None
    points: int
    total_spend: int
    visits: int
    first_visit_at: datetime | None
    last_visit_at: datetime | None
    first_visit_date: date | None
    last_visit_date: date | None
    created_at: datetime
    erased_at: datetime | None


class MemberRead(MemberRecordRead):
    level_id: UUID
    level: LevelRead
    next_level: LevelRead | None


class FavoriteItemRead(Schema):
    menu_item_id: UUID
    name: str
    qty: int


class MonthlySpendRead(Schema):
    # The first day of the month.
    month: date
    spend: int


class MemberAnalyticsRead(Schema):
    """Figures over the member's Completed orders in all of the brand's stores."""

    segment: Segment | None
    average_order_value: int | None
    favorite_items: list[FavoriteItemRead]
    monthly_spend: list[MonthlySpendRead]


class PointsAdjustmentCreate(RequestSchema):
    delta: Annotated[
        int,
        Field(strict=True, ge=-MAX_POINTS_ADJUSTMENT, le=MAX_POINTS_ADJUSTMENT),
        AfterValidator(check_nonzero),
    ]
    note: Reason


class PointsEntryRead(Schema):
    id: UUID
    member_id: UUID
    delta: int
    reason: PointsReason
    order_id: UUID | None
    note: str
    user_name: str | None
    at: datetime
