"""Lists a store's orders: a page of history, the active ones, or the changes since a revision."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import and_, bindparam, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date
from ambertill.errors import InvalidFieldError
from ambertill.models.brands import Brand
from ambertill.models.orders import IS_OPEN, Order
from ambertill.models.stores import DiningTable, Store
from ambertill.orders.filters import Condition, build_filter_conditions
from ambertill.orders.reading import SELECT_WHOLE_ORDERS, present_order
from ambertill.orders.schemas import OrderPage, OrderQuery
from ambertill.pagination import MAX_PAGE_SIZE, decode_cursor, split_page

READY_WINDOW = timedelta(minutes=10)
CURSOR_KEY = TypeAdapter(tuple[AwareDatetime, UUID])

SELECT_STORE_STATE = (
    select(Store.revision, Store.timezone, Brand.catalog_revision)
    .join(Brand)
    .where(Store.id == bindparam("store_id"))
)


@dataclass(frozen=True)
class Selection:
    orders: Sequence[Order]
    revision: int
    has_more: bool = False
    next_cursor: str | None = None


def build_active_condition(now: datetime) -> Condition:
    is_ready = and_(Order.revision.is_not(None), Order.completed_at >= now - READY_WINDOW)
    return or_(IS_OPEN, is_ready)


async def select_history(
    session: AsyncSession, query: OrderQuery, conditions: list[Condition], store_revision: int
) -> Selection:
    if query.cursor:
        cursor_key = decode_cursor(query.cursor, CURSOR_KEY)
        conditions = [*conditions, tuple_(Order.created_at, Order.id) < cursor_key]
    rows = await session.scalars(
        SELECT_WHOLE_ORDERS.where(Order.store_id == query.store_id, *conditions)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(query.limit + 1)
    )
    orders, cursor = split_page(rows.all(), query.limit, lambda order: (order.created_at, order.id))
    return Selection(orders, store_revision, has_more=cursor is not None, next_cursor=cursor)


async def select_by_revision(
    session: AsyncSession, store_id: UUID, conditions: list[Condition], store_revision: int
) -> Selection:
    rows = await session.scalars(
        SELECT_WHOLE_ORDERS.where(Order.store_id == store_id, *conditions)
        .order_by(Order.revision)
        .limit(MAX_PAGE_SIZE + 1)
    )
    all_orders = rows.all()
    orders = all_orders[:MAX_PAGE_SIZE]
    last_revision = max((order.revision or 0 for order in orders), default=0)
    if len(all_orders) > MAX_PAGE_SIZE:
        return Selection(orders, last_revision, has_more=True)
    # An order may have changed after `store_revision` was read.
    return Selection(orders, max(store_revision, last_revision))


async def list_orders(context: Context, query: OrderQuery) -> OrderPage:
    session = context.session
    membership = context.caller.authorize_store(query.store_id, Permission.VIEW_ORDERS)
    if query.table_id:
        await context.get_in_brand(DiningTable, query.table_id, membership.brand_id)
    conditions = build_filter_conditions(membership.brand_id, query)
    if query.since is not None and (conditions or query.active or query.cursor):
        raise InvalidFieldError("since", "invalid", "since takes no other filter")

    # The revision is read before the rows, so a change between the two reads is not lost.
    connection = await session.connection()
    store = (await connection.execute(SELECT_STORE_STATE, {"store_id": query.store_id})).one()
    if query.since == store.revision:
        selection = Selection([], store.revision)
    elif query.since is not None:
        conditions = [Order.revision > query.since]
        selection = await select_by_revision(session, query.store_id, conditions, store.revision)
    elif query.active:
        conditions.append(build_active_condition(context.now))
        selection = await select_by_revision(session, query.store_id, conditions, store.revision)
    else:
        selection = await select_history(session, query, conditions, store.revision)

    return OrderPage(
        items=[present_order(order, membership) for order in selection.orders],
        next_cursor=selection.next_cursor,
        revision=selection.revision,
        has_more=selection.has_more,
        catalog_revision=store.catalog_revision,
        local_date=get_local_date(context.now, store.timezone),
    )
