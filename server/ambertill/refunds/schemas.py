from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.models.stores import PaymentMethod
from ambertill.schemas import MAX_LINE_COUNT, MAX_LINE_QTY, Reason, RequestSchema, Schema


class RefundLineCreate(RequestSchema):
    order_line_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QTY)]


class RefundSelection(RequestSchema):
    """What to refund. `lines` may be empty if `include_tip` is true."""

    lines: Annotated[list[RefundLineCreate], Field(max_length=MAX_LINE_COUNT)]
    include_tip: bool = False


class RefundCreate(RefundSelection):
    method: PaymentMethod
    reason: Reason


class TenderCorrection(RequestSchema):
    method: PaymentMethod


class RefundLineRead(Schema):
    order_line_id: UUID
    qty: int
    total: int
    tax: int


class RefundAmountsRead(Schema):
    """`total` comes off revenue. `amount`, the money returned, adds exclusive tax and tip."""

    total: int
    tax_total: int
    tip: int
    amount: int
    points_reversed: int
    lines: list[RefundLineRead]


class RefundRead(RefundAmountsRead):
    id: UUID
    order_id: UUID
    method: PaymentMethod
    reason: str
    created_by: UUID
    created_by_name: str
    created_at: datetime
