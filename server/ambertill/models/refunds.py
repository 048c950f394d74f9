from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ambertill.models.base import BrandRecord, Money, StoreRecord
from ambertill.models.stores import PaymentMethod, TaxMode


class RefundLine(BrandRecord):
    __tablename__ = "refund_lines"

    refund_id: Mapped[UUID] = mapped_column(ForeignKey("refunds.id"), index=True)
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), index=True)
    qty: Mapped[int]
    # The discounted price of the units, and their inclusive or exclusive tax.
    total: Mapped[Money]
    tax: Mapped[Money]
    # Copied from the order and its line, so that the tax report reads neither.
    tax_mode: Mapped[TaxMode]
    tax_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3))


class Refund(StoreRecord):
    __tablename__ = "refunds"
    __table_args__ = (Index(None, "store_id", "local_date"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"), index=True)
    method: Mapped[PaymentMethod]
    reason: Mapped[str]
    # `total` is what comes off revenue. `amount`, the money returned, adds exclusive tax and tip.
    total: Mapped[Money]
    tax_total: Mapped[Money]
    tip: Mapped[Money]
    amount: Mapped[Money]
    points_reversed: Mapped[int] = mapped_column(BigInteger, default=0)
    local_date: Mapped[date]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]

    lines: Mapped[list[RefundLine]] = relationship(lazy="raise", order_by=RefundLine.id)
