from uuid import UUID

from pydantic_core import to_json

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.menu.categories import list_categories
from ambertill.menu.item_documents import select_item_documents
from ambertill.menu.schemas import CategoryRead
from ambertill.menu.sold_out import get_sold_out_item_ids


async def build_menu(context: Context, membership: Membership, store_id: UUID | None) -> bytes:
    """Return the JSON of the `MenuRead` that `membership` may see, with the marks of `store_id`."""
    omitted_fields = set()
    if not membership.has_permission(Permission.MANAGE_STORE):
        omitted_fields.add("cost")
    if store_id is None:
        omitted_fields.add("sold_out")
    sold_out_ids = await get_sold_out_item_ids(context, store_id) if store_id else set()
    items = await context.session.scalars(
        select_item_documents(frozenset(omitted_fields)),
        {"brand_id": membership.brand_id, "sold_out_ids": list(sold_out_ids)},
    )
    # Read after the items, so that the category of a concurrently added item is in the response.
    categories = await list_categories(context.session, membership.brand_id)
    categories_json = to_json(list(map(CategoryRead.model_validate, categories)), by_alias=True)
    return b'{"categories":%b,"items":%b}' % (categories_json, items.one().encode())
