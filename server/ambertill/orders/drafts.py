"""An order during checkout: its response, extended by the columns that responses omit.

ORM objects would track each attribute's changes, which takes a third of a checkout's time.
"""

from datetime import datetime
from uuid import UUID

from ambertill.orders.schemas import OrderEventRead, OrderLineRead, OrderRead, TenderRead


class LineDraft(OrderLineRead):
    brand_id: UUID
    position: int


class TenderDraft(TenderRead):
    brand_id: UUID
    repaid_at: datetime | None = None


class EventDraft(OrderEventRead):
    brand_id: UUID
    order_id: UUID
    revision: int
    user_id: UUID


class OrderDraft(OrderRead):
    """The steps of checkout fill the fields that have defaults."""

    brand_id: UUID
    daily_sequence: int
    local_minute: int
    revision: int
    imported: bool = False
    table_id: UUID | None = None
    table_label: str | None = None
    member_id: UUID | None = None
    member_name: str | None = None
    coupon_issue_id: UUID | None = None
    coupon_title: str | None = None
    points_earned: int = 0
    subtotal: int = 0
    discount: int = 0
    total: int = 0
    tax_total: int = 0
    amount_due: int = 0
    cancel_reason: str | None = None
    started_at: datetime | None = None
    completed_at: datetime | None = None
    cancelled_at: datetime | None = None
