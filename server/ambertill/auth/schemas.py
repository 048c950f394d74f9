from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.auth.permissions import Permission
from ambertill.brands.schemas import BrandRead
from ambertill.models.staff import Role
from ambertill.schemas import Email, Name, Password, RequestSchema, Schema
from ambertill.stores.schemas import StoreRead


class SignUpRequest(RequestSchema):
    email: Email
    password: Password
    name: Name


class SignInRequest(RequestSchema):
    email: Email
    password: Annotated[str, Field(min_length=1, max_length=128)]


class TokenRead(Schema):
    access_token: str


class MembershipRead(Schema):
    staff_id: UUID
    role: Role
    permissions: list[Permission]
    brand: BrandRead
    stores: list[StoreRead]


class AccountRead(Schema):
    id: UUID
    email: str
    name: str
    memberships: list[MembershipRead]
