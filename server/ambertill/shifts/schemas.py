from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from ambertill.models.shifts import CashMovementKind
from ambertill.models.stores import PaymentMethod, TaxMode
from ambertill.schemas import DecimalText, Note, Reason, RequestSchema, Schema

MAX_CASH_AMOUNT = 999_999_999_999

CashAmount = Annotated[int, Field(strict=True, ge=0, le=MAX_CASH_AMOUNT)]


class ShiftOpen(RequestSchema):
    opening_cash: CashAmount


class ShiftClose(RequestSchema):
    counted_cash: CashAmount
    note: Note = ""


class CashMovementCreate(RequestSchema):
    kind: CashMovementKind
    amount: Annotated[CashAmount, Field(ge=1)]
    reason: Reason


class CashMovementRead(Schema):
    id: UUID
    kind: CashMovementKind
    amount: int
    reason: str
    created_by_name: str
    created_at: datetime


class MethodTotalsRead(Schema):
    """`net` is `received` less `repaid` (cancellations) and `refunded`."""

    method: PaymentMethod
    received: int
    repaid: int
    refunded: int
    net: int


class TaxTotalsRead(Schema):
    """One rate's sales less its cancellations and refunds. `taxable_amount` excludes the tax."""

    mode: TaxMode
    rate: DecimalText
    taxable_amount: int
    tax: int


class StaffTotalsRead(Schema):
    """The cancellations or refunds of one staff member, and the money that they returned."""

    user_id: UUID
    user_name: str
    count: int
    amount: int


class OpenOrderRead(Schema):
    id: UUID
    number: str
    pickup_number: int
    amount_due: int


class ShiftReportRead(Schema):
    """The closing (Z) report. It counts money when it moved, whatever the order's status.

    `net_sales` is `gross_sales` less discounts, cancellations and refunds. `net_collected` adds
    exclusive tax and tips to it, and equals the sum of the payment methods' `net`.
    """

    store_name: str
    order_count: int
    gross_sales: int
    discount_total: int
    cancellation_total: int
    refund_total: int
    net_sales: int
    tax_total: int
    tip_total: int
    net_collected: int
    taxes: list[TaxTotalsRead]
    payment_methods: list[MethodTotalsRead]
    cancellations: list[StaffTotalsRead]
    refunds: list[StaffTotalsRead]
    cash_in: int
    cash_out: int
    open_orders: list[OpenOrderRead]


class ShiftBaseRead(Schema):
    """The closing fields are null while the shift is open, so that the count is blind."""

    id: UUID
    store_id: UUID
    number: int
    opening_cash: int
    opened_by_name: str
    opened_at: datetime
    closed_by_name: str | None
    closed_at: datetime | None
    counted_cash: int | None
    expected_cash: int | None
    cash_variance: int | None


class ShiftRead(ShiftBaseRead):
    closing_note: str
    cash_movements: list[CashMovementRead]
    report: ShiftReportRead | None


class ClosedShiftRead(ShiftBaseRead):
    order_count: int = Field(validation_alias=AliasPath("report", "order_count"))
    net_sales: int = Field(validation_alias=AliasPath("report", "net_sales"))


class CurrentShiftRead(Schema):
    shift: ShiftRead | None
