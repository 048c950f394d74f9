from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, Numeric, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import BrandRecord, JsonObject, SmallInt, StoreRecord


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD_TERMINAL = "card_terminal"
    QR_WALLET = "qr_wallet"
    OTHER = "other"


class PeriodName(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    AFTERNOON_TEA = "afternoon_tea"
    DINNER = "dinner"
    LATE_NIGHT = "late_night"


class TaxMode(StrEnum):
    NONE = "none"
    INCLUSIVE = "inclusive"
    EXCLUSIVE = "exclusive"


def build_default_periods() -> list[JsonObject]:
    return [
        {"name": PeriodName.BREAKFAST, "start": "06:00", "end": "10:30"},
        {"name": PeriodName.LUNCH, "start": "10:30", "end": "14:00"},
        {"name": PeriodName.AFTERNOON_TEA, "start": "14:00", "end": "17:00"},
        {"name": PeriodName.DINNER, "start": "17:00", "end": "21:00"},
        {"name": PeriodName.LATE_NIGHT, "start": "21:00", "end": "06:00"},
    ]


class Store(BrandRecord):
    __tablename__ = "stores"
    __table_args__ = (Index(None, "brand_id"),)

    name: Mapped[str]
    contact_line: Mapped[str] = mapped_column(default="")
    timezone: Mapped[str]
    opening_hours: Mapped[list[JsonObject]] = mapped_column(default=list)
    periods: Mapped[list[JsonObject]] = mapped_column(default=build_default_periods)
    payment_methods: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=lambda: [method.value for method in PaymentMethod]
    )
    tax_mode: Mapped[TaxMode] = mapped_column(default=TaxMode.NONE)
    # Rates are percentages. `category_tax_rates` maps a category id to a rate, both as text.
    tax_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3), default=Decimal(0))
    category_tax_rates: Mapped[JsonObject] = mapped_column(default=dict)
    tax_id: Mapped[str] = mapped_column(default="")
    tips_enabled: Mapped[bool] = mapped_column(default=False)
    tip_percentages: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: [10, 15, 20]
    )
    # The local date of the latest order, and the daily sequence that the next one on it takes.
    pickup_date: Mapped[date | None]
    next_daily_sequence: Mapped[int] = mapped_column(default=1)
    # On this row, so that taking the store lock also reads it.
    open_shift_id: Mapped[UUID | None]
    # Increases with every order change. Devices poll for the orders above the one they hold.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]


class DiningTable(StoreRecord):
    """A table. It is occupied while an open order refers to it."""

    __tablename__ = "dining_tables"
    __table_args__ = (Index(None, "store_id"),)

    label: Mapped[str]
    seats: Mapped[SmallInt]
    area: Mapped[str] = mapped_column(default="")
    deleted_at: Mapped[datetime | None]
