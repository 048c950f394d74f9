from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Record


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    created_at: Mapped[datetime]


class UserSession(Record):
    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SignInFailure(Record):
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "email", "at"),)

    email: Mapped[str]
    client_address: Mapped[str]
    at: Mapped[datetime]


class PasswordReset(Record):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class RateLimitEvent(Record):
    """One request, which counts against the rate limit of `key` until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "expires_at"),)

    key: Mapped[str]
    expires_at: Mapped[datetime]
