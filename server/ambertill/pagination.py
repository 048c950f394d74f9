"""Keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from ambertill.errors import InvalidFieldError
from ambertill.schemas import RequestSchema, check_characters

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

Key = TypeVar("Key", bound=tuple[Any, ...])
Row = TypeVar("Row")


class PageQuery(RequestSchema):
    """Declare it, or a subclass with filters, as `Annotated[PageQuery, Query()]`."""

    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


def decode_cursor(cursor: str, key_type: TypeAdapter[Key]) -> Key:
    """Return the sort key of the previous page's last row."""
    try:
        key = key_type.validate_json(base64.urlsafe_b64decode(cursor))
        check_characters("".join(part for part in key if isinstance(part, str)))
    except ValueError as error:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from error
    return key


def split_page(
    rows: Sequence[Row], limit: int, get_key: Callable[[Row], tuple[Any, ...]]
) -> tuple[Sequence[Row], str | None]:
    """Split the result of a query for `limit + 1` rows into the page and its `nextCursor`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], base64.urlsafe_b64encode(to_json(get_key(rows[limit - 1]))).decode()
