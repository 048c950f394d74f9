from uuid import UUID

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.menu.categories import list_categories
from ambertill.menu.items import list_items
from ambertill.menu.schemas import CategoryRead, MenuItemRead, MenuRead
from ambertill.menu.sold_out import get_sold_out_item_ids


async def build_menu(context: Context, membership: Membership, store_id: UUID | None) -> MenuRead:
    """Return the brand's menu as `membership` may see it, with the sold-out marks of `store_id`."""
    # Items come first, so that the category of a concurrently added item is in the response.
    records = await list_items(context.session, membership.brand_id)
    categories = await list_categories(context.session, membership.brand_id)
    items = [MenuItemRead.model_validate(record) for record in records]
    if not membership.has_permission(Permission.MANAGE_STORE):
        for item in items:
            item.cost = None
    if store_id:
        sold_out_ids = await get_sold_out_item_ids(context, store_id)
        for item in items:
            item.sold_out = item.id in sold_out_ids
    return MenuRead(
        categories=[CategoryRead.model_validate(row) for row in categories], items=items
    )
