from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ambertill.schemas import (
    Amount,
    DecimalText,
    Name,
    PatchSchema,
    RequestSchema,
    Schema,
    normalize_decimal,
)

Multiplier = Annotated[
    Decimal, Field(ge=Decimal("0.01"), le=100, decimal_places=2), AfterValidator(normalize_decimal)
]


class LevelCreate(RequestSchema):
    name: Name
    min_spend: Amount
    points_multiplier: Multiplier


class LevelUpdate(PatchSchema):
    name: Name | None = None
    min_spend: Amount | None = None
    points_multiplier: Multiplier | None = None


class LevelRead(Schema):
    id: UUID
    brand_id: UUID
    name: str
    min_spend: int
    points_multiplier: DecimalText


class LevelWithCountRead(LevelRead):
    member_count: int = 0
