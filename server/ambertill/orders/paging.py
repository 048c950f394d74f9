"""A page of whole orders, newest first, whose JSON comes from the document cache."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.database import fetch_rows
from ambertill.models.orders import Order
from ambertill.orders.document_cache import get_documents
from ambertill.orders.reading import SELECT_ORDER_VERSIONS, OrderVersion
from ambertill.orders.schemas import OrderRead
from ambertill.pagination import PageQuery, decode_cursor, split_page
from ambertill.schemas import Page

CURSOR_KEY = TypeAdapter(tuple[AwareDatetime, UUID])
NEWEST_FIRST = (Order.created_at.desc(), Order.id.desc())


class DocumentPage(NamedTuple):
    documents: list[bytes]
    next_cursor: str | None


def select_page_ids(condition: ColumnElement[bool], query: PageQuery) -> Select[UUID]:
    """Select nothing but the ids, so that PostgreSQL reads only a covering index."""
    ids = select(Order.id).where(condition).order_by(*NEWEST_FIRST).limit(query.limit + 1)
    if query.cursor:
        last_key = decode_cursor(query.cursor, CURSOR_KEY)
        return ids.where(tuple_(Order.created_at, Order.id) < last_key)
    return ids


async def read_order_page(
    session: AsyncSession,
    alternatives: Sequence[ColumnElement[bool]],
    query: PageQuery,
    membership: Membership,
) -> DocumentPage:
    """Return one page of the orders that meet any of the conditions `alternatives`.

    Each alternative is selected apart and can use its own index, which their OR could not.
    """
    ids = union(*(select_page_ids(condition, query) for condition in alternatives))
    statement = (
        SELECT_ORDER_VERSIONS.add_columns(Order.created_at)
        .where(Order.id.in_(ids))
        .order_by(*NEWEST_FIRST)
        .limit(query.limit + 1)
    )
    rows = await fetch_rows(session, statement)
    rows, next_cursor = split_page(rows, query.limit, lambda row: (row.created_at, row.id))
    versions = [OrderVersion(row.id, row.revision, row.member_name) for row in rows]
    return DocumentPage(await get_documents(session, versions, membership), next_cursor)


def serialize_page(page: Page[OrderRead], documents: Sequence[bytes]) -> bytes:
    """Return the JSON of `page`, with `documents` as its items."""
    other_fields = to_json(page, by_alias=True, exclude={"items"}).removeprefix(b"{")
    return b'{"items":[%b],%b' % (b",".join(documents), other_fields)
