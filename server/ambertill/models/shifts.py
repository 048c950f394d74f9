from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Money, StoreRecord


class Shift(StoreRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(
            "uq_shifts_open_store",
            "store_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    opening_cash: Mapped[Money]
    opened_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
