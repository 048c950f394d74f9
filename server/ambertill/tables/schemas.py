from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.schemas import MAX_NAME_LENGTH, Name, PatchSchema, RequestSchema, Schema, TrimmedText

MAX_SEAT_COUNT = 99

SeatCount = Annotated[int, Field(strict=True, ge=1, le=MAX_SEAT_COUNT)]
Area = Annotated[TrimmedText, Field(max_length=MAX_NAME_LENGTH)]


class TableCreate(RequestSchema):
    label: Name
    seats: SeatCount
    area: Area = ""


class TableUpdate(PatchSchema):
    label: Name | None = None
    seats: SeatCount | None = None
    area: Area | None = None


class TableRead(Schema):
    id: UUID
    store_id: UUID
    label: str
    seats: int
    area: str
    occupied_order_id: UUID | None
    occupied_pickup_number: int | None
    occupied_since: datetime | None
