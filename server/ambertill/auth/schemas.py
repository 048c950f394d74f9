from uuid import UUID

from ambertill.auth.permissions import Permission
from ambertill.brands.schemas import BrandRead
from ambertill.models.staff import Role
from ambertill.schemas import CurrentPassword, Email, Name, Password, RequestSchema, Schema
from ambertill.stores.schemas import StoreRead


class SignUpRequest(RequestSchema):
    email: Email
    password: Password
    name: Name


class SignInRequest(RequestSchema):
    email: Email
    password: CurrentPassword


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
