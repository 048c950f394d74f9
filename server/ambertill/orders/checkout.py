"""Creates a paid order."""

from uuid import UUID

from sqlalchemy import exists, select

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date, get_local_minute
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.idempotency import claim_key, discard_key
from ambertill.members.points import calculate_points, get_points_multiplier
from ambertill.models.members import Member
from ambertill.models.orders import IS_OPEN, Order, OrderEventKind, OrderStatus, OrderType
from ambertill.models.stores import DiningTable, Store
from ambertill.orders.changes import record_order_change
from ambertill.orders.coupon_use import use_coupon_issue
from ambertill.orders.lines import build_lines
from ambertill.orders.numbering import format_order_number, get_pickup_number, take_daily_sequence
from ambertill.orders.pricing import calculate_discount, calculate_order_totals
from ambertill.orders.reading import present_order, read_order
from ambertill.orders.schemas import CheckoutDiscardRequest, OrderCreate, OrderRead
from ambertill.orders.tenders import build_tenders
from ambertill.orders.writing import write_order
from ambertill.stores.locking import lock_store


async def check_out(context: Context, body: OrderCreate, idempotency_key: str) -> OrderRead:
    session = context.session
    membership = context.caller.authorize_store(body.store_id, Permission.CHECK_OUT)
    claim = await claim_key(context, body.store_id, idempotency_key, body)
    if claim.is_replay:
        return await read_order(session, claim.resource_id, membership)

    store = await lock_store(session, body.store_id)
    # `write_order` saves the store's counters, in the statement that inserts the order.
    session.expunge(store)
    order = build_order(context, store, body, claim.resource_id)
    order.lines = await build_lines(session, store, order, body.lines)
    await assign_table(context, order, body.table_id)
    if body.member_id is not None:
        await attach_member(context, order, body.member_id)
    await price_order(context, order, body.coupon_issue_id)
    check_expected_total(order, body.expected_total)
    if order.member is not None:
        multiplier = await get_points_multiplier(session, order.member)
        order.points_earned = calculate_points(order.total, multiplier)

    order.tenders = build_tenders(store, order, body.tenders)
    order.daily_sequence = await take_daily_sequence(session, store, order.local_date)
    order.number = format_order_number(order.local_date, order.daily_sequence)
    order.pickup_number = get_pickup_number(order.daily_sequence)
    record_order_change(context, store, order, OrderEventKind.CREATED)
    await write_order(session, store, order)
    return present_order(order, membership)


async def discard_checkout(context: Context, body: CheckoutDiscardRequest) -> OrderRead | None:
    """Return the order of an unresolved checkout, or else make sure that it never gets one."""
    membership = context.caller.authorize_store(body.store_id, Permission.CHECK_OUT)
    order_id = await discard_key(context, body.store_id, body.idempotency_key)
    return await read_order(context.session, order_id, membership) if order_id else None


def build_order(context: Context, store: Store, body: OrderCreate, order_id: UUID) -> Order:
    return Order(
        id=order_id,
        brand_id=store.brand_id,
        store_id=store.id,
        type=body.type,
        status=OrderStatus.PENDING,
        customer_name=body.customer_name or None,
        tax_mode=store.tax_mode,
        tip=body.tip,
        points_earned=0,
        local_date=get_local_date(context.now, store.timezone),
        local_minute=get_local_minute(context.now, store.timezone),
        created_by=context.caller.user_id,
        created_at=context.now,
        member=None,
        refunds=[],
        timeline=[],
    )


async def assign_table(context: Context, order: Order, table_id: UUID | None) -> None:
    table = await context.get_in_brand(DiningTable, table_id, order.brand_id) if table_id else None
    if order.type is not OrderType.DINE_IN:
        return
    if table is None:
        raise InvalidFieldError("tableId", "required", "A dine_in order needs a tableId")
    if table.store_id != order.store_id:
        raise InvalidFieldError("tableId", "invalid", f"Table {table_id} is in another store")
    if await context.session.scalar(select(exists().where(Order.table_id == table_id, IS_OPEN))):
        raise ConflictError("table_occupied", f"Table {table_id} is occupied", label=table.label)
    order.table_id = table.id
    order.table_label = table.label


async def attach_member(context: Context, order: Order, member_id: UUID) -> None:
    member = await context.get_in_brand(Member, member_id, order.brand_id)
    if member.erased_at is not None:
        raise InvalidFieldError("memberId", "member_erased", f"Member {member_id} was erased")
    order.member_id = member.id
    order.member = member


async def price_order(context: Context, order: Order, coupon_issue_id: UUID | None) -> None:
    line_subtotals = [line.subtotal for line in order.lines]
    order.subtotal = sum(line_subtotals)
    order.discount = 0
    if coupon_issue_id is not None:
        coupon = await use_coupon_issue(context.session, coupon_issue_id, order)
        order.discount = calculate_discount(order.subtotal, coupon.kind, coupon.value)

    line_rates = [line.tax_rate for line in order.lines]
    totals = calculate_order_totals(
        line_subtotals, line_rates, order.discount, order.tax_mode, order.tip
    )
    for index, line in enumerate(order.lines):
        line.discount = totals.line_discounts[index]
        line.total = line.subtotal - line.discount
        line.tax = totals.line_taxes[index]
    order.total = totals.total
    order.tax_total = totals.tax_total
    order.amount_due = totals.amount_due
    order.cost_total = sum(line.cost for line in order.lines)


def check_expected_total(order: Order, expected_total: int) -> None:
    if order.total != expected_total:
        raise ConflictError(
            "price_changed",
            f"expectedTotal is {expected_total}, but the current total is {order.total}",
            total=order.total,
            amountDue=order.amount_due,
        )
