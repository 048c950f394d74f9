from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Base


class IdempotencyRecord(Base):
    """A used idempotency key. A discarded key has no `request_hash` and no `resource_id`."""

    __tablename__ = "idempotency_records"

    scope_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes | None]
    resource_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
