from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Record


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class OutboxMessage(Record):
    """An unsent e-mail. Its bodies hold a token, so the row is deleted once sent or expired."""

    __tablename__ = "outbox_messages"

    # What the message is about, such as one invitation. Obsolete ones are deleted by topic.
    topic: Mapped[str] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
