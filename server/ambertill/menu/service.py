from uuid import UUID

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.menu.categories import list_categories
from ambertill.menu.items import select_items
from ambertill.menu.schemas import MenuRead
from ambertill.menu.sold_out import get_sold_out_item_ids
from ambertill.models.menu import MenuItem, build_photo_url


async def build_menu(context: Context, membership: Membership, store_id: UUID | None) -> MenuRead:
    """Return the brand's menu as `membership` may see it, with the sold-out marks of `store_id`."""
    # Plain rows, because ORM instances make a large menu markedly slower.
    query = select_items(membership.brand_id).with_only_columns(*MenuItem.__table__.columns)
    rows = await context.session.execute(query)
    # Read after the items, so that the category of a concurrently added item is in the response.
    categories = await list_categories(context.session, membership.brand_id)
    sold_out_ids = await get_sold_out_item_ids(context, store_id) if store_id else set()
    can_see_cost = membership.has_permission(Permission.MANAGE_STORE)
    items = [
        {
            **row._asdict(),
            "cost": row.cost if can_see_cost else None,
            "photo_url": build_photo_url(row.photo_id),
            "sold_out": row.id in sold_out_ids if store_id else None,
        }
        for row in rows
    ]
    return MenuRead.model_validate({"categories": categories, "items": items})
