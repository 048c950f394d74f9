from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Base, BrandRecord, JsonObject, SmallInt


class ImportKind(StrEnum):
    MENU = "menu"
    MEMBERS = "members"
    SALES = "sales"


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"
    UNDONE = "undone"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class Import(BrandRecord):
    __tablename__ = "imports"
    __table_args__ = (
        Index(None, "brand_id", "id"),
        Index(
            "uq_imports_running_brand",
            "brand_id",
            unique=True,
            postgresql_where=text("status = 'running'"),
        ),
    )

    kind: Mapped[ImportKind]
    # Set for sales only.
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    status: Mapped[ImportStatus]
    file_name: Mapped[str]
    column_mapping: Mapped[JsonObject] = mapped_column(default=dict)
    # The owner's answers about an ambiguous file.
    date_order: Mapped[DateOrder | None]
    decimal_separator: Mapped[DecimalSeparator | None]
    # The brand's currency and the store's time zone, in which the records were parsed.
    currency: Mapped[str]
    timezone: Mapped[str | None]
    # What the parser found: a `FileReport`. Cell values are removed when the import ends.
    report: Mapped[JsonObject] = mapped_column(default=dict)
    # What the import would change, or changed: an `ImportSummary`. None while it cannot run.
    summary: Mapped[JsonObject | None]
    progress_percent: Mapped[SmallInt] = mapped_column(default=0)
    failure_code: Mapped[str | None]
    # The menu items that the import created delisted because it had no menu price for them.
    unpriced_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, deferred=True)
    created_category_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, deferred=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    undone_at: Mapped[datetime | None]


class ImportFileChunk(Base):
    """A part of an upload, or of the records parsed from it. Any process can serve any step."""

    __tablename__ = "import_file_chunks"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    file_name: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"))
    content: Mapped[bytes]
