from datetime import date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from ambertill.idempotency import IdempotencyKey
from ambertill.menu.schemas import OptionRead
from ambertill.models.orders import OrderEventKind, OrderStatus, OrderType
from ambertill.models.stores import PaymentMethod, TaxMode
from ambertill.pagination import PageQuery
from ambertill.refunds.schemas import RefundRead
from ambertill.schemas import (
    MAX_AMOUNT,
    MAX_LINE_COUNT,
    MAX_LINE_QTY,
    MAX_NAME_LENGTH,
    Amount,
    DecimalText,
    LocalDate,
    Name,
    Note,
    Page,
    PositiveAmount,
    Reason,
    RequestSchema,
    Restricted,
    Schema,
    SearchText,
    TrimmedText,
)

MAX_TENDER_COUNT = 20
MAX_TIP = 999_999_999
MAX_SELECTED_OPTION_COUNT = 200


class OptionSelection(RequestSchema):
    group: Name
    choice: Name


class OrderLineCreate(RequestSchema):
    menu_item_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QTY)]
    options: Annotated[list[OptionSelection], Field(max_length=MAX_SELECTED_OPTION_COUNT)] = []
    note: Note | None = None


class TenderCreate(RequestSchema):
    method: PaymentMethod
    amount: PositiveAmount
    tendered: Amount | None = None


class OrderCreate(RequestSchema):
    store_id: UUID
    type: OrderType
    lines: Annotated[list[OrderLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    tenders: Annotated[list[TenderCreate], Field(max_length=MAX_TENDER_COUNT)] = []
    expected_total: Amount
    table_id: UUID | None = None
    customer_name: Annotated[TrimmedText, Field(max_length=MAX_NAME_LENGTH)] | None = None
    member_id: UUID | None = None
    coupon_issue_id: UUID | None = None
    tip: Annotated[int, Field(strict=True, ge=0, le=MAX_TIP)] = 0


class CheckoutDiscardRequest(RequestSchema):
    store_id: UUID
    idempotency_key: IdempotencyKey


class StatusChangeRequest(RequestSchema):
    status: Literal[OrderStatus.PENDING, OrderStatus.IN_PROGRESS, OrderStatus.COMPLETED]
    expected_status: OrderStatus


class CancelRequest(RequestSchema):
    reason: Reason


class OrderQuery(PageQuery):
    store_id: UUID
    search: SearchText | None = None
    status: OrderStatus | None = None
    type: OrderType | None = None
    from_date: Annotated[LocalDate | None, Field(alias="from")] = None
    to_date: Annotated[LocalDate | None, Field(alias="to")] = None
    table_id: UUID | None = None
    active: bool = False
    since: Annotated[int, Field(ge=0, le=MAX_AMOUNT)] | None = None


class OrderLineRead(Schema):
    id: UUID
    order_id: UUID
    menu_item_id: UUID
    category_id_snapshot: UUID
    name_snapshot: str
    unit_price: int
    qty: int
    options: list[OptionRead]
    note: str
    subtotal: int
    discount: int
    total: int
    tax_rate: DecimalText
    tax: int
    unit_cost: Restricted[int] = None
    cost: Restricted[int] = None


class TenderRead(Schema):
    id: UUID
    order_id: UUID
    method: PaymentMethod
    amount: int
    tendered: int
    change: int
    shift_id: UUID | None
    repaid_at: datetime | None


class OrderEventRead(Schema):
    id: UUID
    kind: OrderEventKind
    user_name: str
    details: dict[str, Any]
    at: datetime


class TaxRead(Schema):
    """The tax of one rate. `taxable_amount` excludes the tax, in both tax modes."""

    rate: DecimalText
    taxable_amount: int
    tax: int


class OrderRead(Schema):
    id: UUID
    store_id: UUID
    number: str
    pickup_number: int | None
    revision: int | None
    imported: bool
    type: OrderType
    status: OrderStatus
    table_id: UUID | None
    table_label: str | None
    customer_name: str | None
    member_id: UUID | None
    member_name: str | None
    coupon_issue_id: UUID | None
    coupon_title: str | None
    points_earned: int
    subtotal: int
    discount: int
    total: int
    tax_mode: TaxMode
    tax_total: int
    tip: int
    amount_due: int
    cost_total: Restricted[int] = None
    cancel_reason: str | None
    local_date: date
    created_by: UUID
    created_at: datetime
    started_at: datetime | None
    completed_at: datetime | None
    cancelled_at: datetime | None
    lines: list[OrderLineRead]
    tenders: list[TenderRead]
    refunds: list[RefundRead]
    timeline: list[OrderEventRead]
    taxes: list[TaxRead]


class OrderPage(Page[OrderRead]):
    """`revision` is the `since` of the next poll, which is due at once if `has_more`."""

    revision: int
    has_more: bool
    catalog_revision: int
    local_date: date


class CheckoutDiscardRead(Schema):
    """`order` is None if the checkout had not succeeded. Its key can then never be used."""

    order: OrderRead | None
