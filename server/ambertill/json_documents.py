"""SQL that writes a response schema as Pydantic would. PostgreSQL does it faster for many rows."""

from collections.abc import Mapping, Set
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Label,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    select,
)

from ambertill.models.base import Base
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


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return a timestamp or a decimal as the text that Pydantic writes, and others unchanged."""
    if isinstance(column.type, DateTime):
        return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")
    if isinstance(column.type, Numeric):
        return cast(func.trim_scale(column), Text)
    return column


def label_fields(
    schema: type[Schema],
    model: type[Base],
    computed_fields: Mapping[str, ColumnElement[Any]] | None = None,
    omitted_fields: Set[str] = frozenset(),
) -> list[Label[Any]]:
    """Return a column for each field of `schema`: from `computed_fields`, or else of `model`."""
    columns = {**model.__table__.columns, **(computed_fields or {})}
    names = [name for name in schema.model_fields if name not in omitted_fields]
    return [format_column(columns[name]).label(to_camel(name)) for name in names]


def build_row_array(query: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Return the rows of `query` as one value, whose JSON is an array of objects."""
    return func.array(select(query.subquery().table_valued()).scalar_subquery())
