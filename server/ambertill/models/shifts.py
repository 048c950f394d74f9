from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ambertill.models.base import BrandRecord, JsonObject, Money, StoreRecord


class CashMovementKind(StrEnum):
    CASH_IN = "cash_in"
    CASH_OUT = "cash_out"


class CashMovement(BrandRecord):
    """Cash put into or taken out of the drawer, other than for an order."""

    __tablename__ = "cash_movements"
    __table_args__ = (CheckConstraint("amount > 0", name="amount"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    kind: Mapped[CashMovementKind]
    amount: Mapped[Money]
    reason: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_name: Mapped[str]
    created_at: Mapped[datetime]


class Shift(StoreRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(
            "uq_shifts_open_store",
            "store_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        UniqueConstraint("store_id", "number"),
    )

    # Counts from 1 in each store, without gaps. It is also the number of the closing report.
    number: Mapped[int]
    # The store's revision at opening: the order events above it happened during the shift.
    opening_revision: Mapped[int] = mapped_column(BigInteger)
    opening_cash: Mapped[Money]
    opened_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    opened_by_name: Mapped[str]
    opened_at: Mapped[datetime]
    # Closing writes the remaining columns, once.
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    closed_by_name: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    closing_note: Mapped[str] = mapped_column(default="")
    counted_cash: Mapped[int | None] = mapped_column(BigInteger)
    expected_cash: Mapped[int | None] = mapped_column(BigInteger)
    report: Mapped[JsonObject | None]

    cash_movements: Mapped[list[CashMovement]] = relationship(
        lazy="raise", order_by=(CashMovement.created_at, CashMovement.id)
    )

    @property
    def cash_variance(self) -> int | None:
        if self.counted_cash is None or self.expected_cash is None:
            return None
        return self.counted_cash - self.expected_cash
