"""Who makes a request, and what they may access.

Another brand's id gives 404. A forbidden action or store in the caller's own brand gives 403.
"""

from dataclasses import dataclass
from uuid import UUID

from ambertill.auth.permissions import Permission
from ambertill.errors import ForbiddenError, NotFoundError
from ambertill.models.staff import Role


@dataclass(frozen=True)
class Membership:
    """The caller's role in one brand. `store_ids` is the subset of its stores they may access."""

    staff_id: UUID
    brand_id: UUID
    role: Role
    permissions: frozenset[Permission]
    store_ids: frozenset[UUID]
    brand_store_ids: frozenset[UUID]

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(f"Role {self.role} lacks the permission {permission}")

    def require_store(self, store_id: UUID) -> None:
        if store_id not in self.brand_store_ids:
            raise NotFoundError("Store", store_id)
        if store_id not in self.store_ids:
            raise ForbiddenError(f"The caller has no access to store {store_id}")


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user_id: UUID
    email: str
    name: str
    memberships: dict[UUID, Membership]

    def authorize_brand(self, brand_id: UUID, permission: Permission) -> Membership:
        membership = self.memberships.get(brand_id)
        if membership is None:
            raise NotFoundError("Brand", brand_id)
        membership.require_permission(permission)
        return membership

    def authorize_store(self, store_id: UUID, permission: Permission) -> Membership:
        for membership in self.memberships.values():
            if store_id in membership.brand_store_ids:
                membership.require_store(store_id)
                membership.require_permission(permission)
                return membership
        raise NotFoundError("Store", store_id)
