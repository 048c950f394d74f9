from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ambertill.auth.one_time_tokens import OneTimeToken
from ambertill.models.mail import Language
from ambertill.models.staff import Role, StaffStatus
from ambertill.schemas import Email, PatchSchema, RequestSchema, Schema

MAX_STORE_COUNT = 1000

AssignableRole = Literal[Role.MANAGER, Role.CASHIER, Role.KITCHEN]
StoreIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_STORE_COUNT)]


class InvitationCreate(RequestSchema):
    brand_id: UUID
    email: Email
    role: AssignableRole
    store_ids: StoreIds
    can_see_profit: bool = False
    language: Language = Language.ENGLISH


class StaffMemberUpdate(PatchSchema):
    role: AssignableRole | None = None
    store_ids: StoreIds | None = None
    can_see_profit: bool | None = None


class InvitationTokenRequest(RequestSchema):
    token: OneTimeToken


class StaffMemberRead(Schema):
    id: UUID
    brand_id: UUID
    user_id: UUID | None
    # The user's name, known once the invitation is accepted.
    name: str | None = None
    email: str
    role: Role
    store_ids: list[UUID]
    can_see_profit: bool
    status: StaffStatus
    invitation_expires_at: datetime | None


class InvitationRead(Schema):
    """What the holder of a token sees before accepting it."""

    brand_name: str
    store_names: list[str]
    email: str
    role: Role
    has_account: bool
