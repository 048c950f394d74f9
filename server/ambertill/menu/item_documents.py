"""The query for a whole menu's items as JSON, which PostgreSQL writes far faster than Python."""

from functools import cache

from sqlalchemy import ARRAY, Select, Text, Uuid, any_, bindparam, case, cast, func, select

from ambertill.json_documents import label_fields, rename_json_keys
from ambertill.menu.items import select_items
from ambertill.menu.schemas import MenuItemRead, OptionGroupRead, OptionRead
from ambertill.models.menu import PHOTO_URL_FORMAT, MenuItem

COMPUTED_FIELDS = {
    "photo_url": case(
        (MenuItem.photo_id.is_not(None), func.format(PHOTO_URL_FORMAT, MenuItem.photo_id))
    ),
    "options": rename_json_keys(MenuItem.options, OptionRead),
    "option_groups": rename_json_keys(MenuItem.option_groups, OptionGroupRead),
    "sold_out": MenuItem.id == any_(bindparam("sold_out_ids", type_=ARRAY(Uuid))),
}


@cache
def select_item_documents(omitted_fields: frozenset[str]) -> Select[str]:
    """Select a JSON array of `MenuItemRead`, for the parameters `brand_id` and `sold_out_ids`."""
    fields = label_fields(MenuItemRead, MenuItem, COMPUTED_FIELDS, omitted_fields)
    items = select_items(bindparam("brand_id")).with_only_columns(*fields).subquery()
    return select(func.coalesce(cast(func.json_agg(items.table_valued()), Text), "[]"))
