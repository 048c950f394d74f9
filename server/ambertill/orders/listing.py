"""Lists a store's orders: a page of history, the active ones, or the changes since a revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date
from ambertill.database import AnyRow, fetch_rows
from ambertill.errors import InvalidFieldError
from ambertill.models.brands import Brand
from ambertill.models.orders import IS_OPEN, Order
from ambertill.models.stores import DiningTable, Store
from ambertill.orders.document_cache import get_documents
from ambertill.orders.filters import Condition, build_filter_conditions
from ambertill.orders.paging import read_order_page, serialize_page
from ambertill.orders.reading import SELECT_ORDER_VERSIONS, OrderVersion
from ambertill.orders.schemas import OrderPage, OrderQuery
from ambertill.orders.search import build_search_alternatives
from ambertill.pagination import MAX_PAGE_SIZE
from ambertill.prepared_query import PreparedQuery

READY_WINDOW = timedelta(minutes=10)

SELECT_REVISIONS = PreparedQuery(
    select(Store.revision, Store.timezone, Brand.catalog_revision)
    .join(Brand)
    .where(Store.id == bindparam("store_id"))
)
SELECT_VERSION_PAGE = SELECT_ORDER_VERSIONS.order_by(Order.revision).limit(MAX_PAGE_SIZE + 1)
SELECT_CHANGES = PreparedQuery(
    SELECT_VERSION_PAGE.where(
        Order.store_id == bindparam("store_id"), Order.revision > bindparam("since")
    )
)


@dataclass(frozen=True)
class Selection:
    documents: list[bytes]
    revision: int
    has_more: bool = False
    next_cursor: str | None = None


def build_active_condition(now: datetime) -> Condition:
    is_ready = and_(Order.revision.is_not(None), Order.completed_at >= now - READY_WINDOW)
    return or_(IS_OPEN, is_ready)


async def build_selection(
    session: AsyncSession,
    rows: Sequence[AnyRow],
    membership: Membership,
    store_revision: int,
) -> Selection:
    """`rows` are those of `SELECT_VERSION_PAGE`, narrowed to one store."""
    versions = [OrderVersion(*row) for row in rows[:MAX_PAGE_SIZE]]
    documents = await get_documents(session, versions, membership)
    last_revision = max((version.revision or 0 for version in versions), default=0)
    if len(rows) > MAX_PAGE_SIZE:
        return Selection(documents, last_revision, has_more=True)
    # An order may have changed after `store_revision` was read.
    return Selection(documents, max(store_revision, last_revision))


async def select_orders(
    context: Context, query: OrderQuery, membership: Membership, store_revision: int
) -> Selection:
    filters = build_filter_conditions(query)
    if query.since is not None and (filters or query.search or query.active or query.cursor):
        raise InvalidFieldError("since", "invalid", "since takes no other filter")
    if query.since == store_revision:
        return Selection([], store_revision)

    session = context.session
    if query.since is not None:
        parameters = {"store_id": query.store_id, "since": query.since}
        rows = await SELECT_CHANGES.fetch_rows(session, parameters)
        return await build_selection(session, rows, membership, store_revision)

    alternatives = [
        and_(Order.store_id == query.store_id, *filters, match)
        for match in await build_search_alternatives(session, membership.brand_id, query.search)
    ]
    if query.active:
        is_selected = and_(or_(*alternatives), build_active_condition(context.now))
        rows = await fetch_rows(session, SELECT_VERSION_PAGE.where(is_selected))
        return await build_selection(session, rows, membership, store_revision)
    documents, next_cursor = await read_order_page(session, alternatives, query, membership)
    return Selection(documents, store_revision, next_cursor is not None, next_cursor)


async def list_orders(context: Context, query: OrderQuery) -> bytes:
    """Return the JSON of an `OrderPage`."""
    membership = context.caller.authorize_store(query.store_id, Permission.VIEW_ORDERS)
    if query.table_id:
        await context.get_in_brand(DiningTable, query.table_id, membership.brand_id)

    # The revision is read before the rows, so a change between the two reads is not lost.
    [store] = await SELECT_REVISIONS.fetch_rows(context.session, {"store_id": query.store_id})
    selection = await select_orders(context, query, membership, store.revision)
    page = OrderPage(
        items=[],
        next_cursor=selection.next_cursor,
        revision=selection.revision,
        has_more=selection.has_more,
        catalog_revision=store.catalog_revision,
        local_date=get_local_date(context.now, store.timezone),
    )
    return serialize_page(page, selection.documents)
