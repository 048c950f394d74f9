"""The one table that maps roles to permissions."""

from enum import StrEnum

from ambertill.models.staff import Role


class Permission(StrEnum):
    VIEW_ORDERS = "view_orders"
    PREPARE_ORDERS = "prepare_orders"
    CHECK_OUT = "check_out"
    LOOK_UP_MEMBERS = "look_up_members"
    CORRECT_ORDERS = "correct_orders"
    MANAGE_MEMBERS = "manage_members"
    MANAGE_STORE = "manage_store"
    VIEW_REPORTS = "view_reports"
    VIEW_PROFIT = "view_profit"
    MANAGE_BRAND = "manage_brand"


ROLE_PERMISSIONS = {
    Role.OWNER: frozenset(Permission),
    Role.MANAGER: frozenset(Permission) - {Permission.VIEW_PROFIT, Permission.MANAGE_BRAND},
    Role.CASHIER: frozenset(
        {Permission.VIEW_ORDERS, Permission.CHECK_OUT, Permission.LOOK_UP_MEMBERS}
    ),
    Role.KITCHEN: frozenset({Permission.VIEW_ORDERS, Permission.PREPARE_ORDERS}),
}


def get_permissions(role: Role, can_see_profit: bool) -> frozenset[Permission]:
    if role is Role.MANAGER and can_see_profit:
        return ROLE_PERMISSIONS[role] | {Permission.VIEW_PROFIT}
    return ROLE_PERMISSIONS[role]
