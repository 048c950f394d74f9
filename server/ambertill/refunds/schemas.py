from datetime import datetime
from uuid import UUID

from ambertill.models.stores import PaymentMethod
from ambertill.schemas import Schema


class RefundLineRead(Schema):
    order_line_id: UUID
    qty: int
    total: int
    tax: int


class RefundRead(Schema):
    id: UUID
    order_id: UUID
    method: PaymentMethod
    reason: str
    total: int
    tax_total: int
    tip: int
    amount: int
    lines: list[RefundLineRead]
    created_by: UUID
    created_at: datetime
