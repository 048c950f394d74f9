"""The query for a whole menu's items as JSON, which PostgreSQL writes far faster than Python."""

from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
)

from ambertill.menu.items import select_items
from ambertill.menu.schemas import MenuItemRead, OptionGroupRead, OptionRead
from ambertill.models.menu import PHOTO_URL_FORMAT, MenuItem
from ambertill.schemas import Schema


def rename_json_keys(column: SQLColumnExpression[Any], schema: type[Schema]) -> ColumnElement[Any]:
    """Return the JSON in `column` with the camelCase keys of `schema`.

    Replacing text is faster than rebuilding each object. Only a key matches `"name":`, since the
    quotes inside a string are escaped.
    """
    text: ColumnElement[str] = cast(column, Text)
    for name in schema.model_fields:
        if to_camel(name) != name:
            text = func.replace(text, f'"{name}":', f'"{to_camel(name)}":')
    return cast(text, JSON)


def format_timestamp(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return the text that Pydantic writes for the same time."""
    return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")


COMPUTED_FIELDS = {
    "photo_url": case(
        (MenuItem.photo_id.is_not(None), func.format(PHOTO_URL_FORMAT, MenuItem.photo_id))
    ),
    "options": rename_json_keys(MenuItem.options, OptionRead),
    "option_groups": rename_json_keys(MenuItem.option_groups, OptionGroupRead),
    "updated_at": format_timestamp(MenuItem.updated_at),
    "sold_out": MenuItem.id == any_(bindparam("sold_out_ids", type_=ARRAY(Uuid))),
}


@cache
def select_item_documents(omitted_fields: frozenset[str]) -> Select[str]:
    """Select a JSON array of `MenuItemRead`, for the parameters `brand_id` and `sold_out_ids`."""
    fields = {**MenuItem.__table__.columns, **COMPUTED_FIELDS}
    names = [name for name in MenuItemRead.model_fields if name not in omitted_fields]
    items = (
        select_items(bindparam("brand_id"))
        .with_only_columns(*[fields[name].label(to_camel(name)) for name in names])
        .subquery()
    )
    return select(func.coalesce(cast(func.json_agg(items.table_valued()), Text), "[]"))
