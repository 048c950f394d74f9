from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import BrandRecord
from ambertill.models.mail import Language


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    CASHIER = "cashier"
    KITCHEN = "kitchen"


class StaffStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class StaffMember(BrandRecord):
    __tablename__ = "staff_members"
    __table_args__ = (UniqueConstraint("brand_id", "email"),)

    # None until the invitation is accepted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    email: Mapped[str]
    role: Mapped[Role]
    # Empty for the owner, who has every store.
    store_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    can_see_profit: Mapped[bool] = mapped_column(default=False)
    status: Mapped[StaffStatus]
    created_at: Mapped[datetime]
    invitation_token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Outlives the token, so that the staff list can show the invitation as expired.
    invitation_expires_at: Mapped[datetime | None]
    invitation_language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
