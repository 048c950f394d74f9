"""Creates a paid order."""

from uuid import UUID

from sqlalchemy import exists, select

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date, get_local_minute
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.idempotency import build_record, discard_key, get_first_result_id
from ambertill.members.points import calculate_points, get_points_multiplier
from ambertill.models.members import Member
from ambertill.models.orders import IS_OPEN, Order, OrderEventKind, OrderStatus, OrderType
from ambertill.models.stores import DiningTable
from ambertill.orders.changes import build_event
from ambertill.orders.coupon_use import use_coupon_issue
from ambertill.orders.drafts import OrderDraft
from ambertill.orders.lines import add_lines
from ambertill.orders.numbering import (
    format_order_number,
    get_next_daily_sequence,
    get_pickup_number,
)
from ambertill.orders.pricing import calculate_discount, calculate_order_totals
from ambertill.orders.reading import hide_costs_unless_permitted, read_order
from ambertill.orders.schemas import CheckoutDiscardRequest, OrderCreate, OrderRead
from ambertill.orders.store_state import StoreState, claim_key_and_lock_store
from ambertill.orders.tenders import add_tenders
from ambertill.orders.writing import write_order


async def check_out(context: Context, body: OrderCreate, idempotency_key: str) -> OrderRead:
    session = context.session
    membership = context.caller.authorize_store(body.store_id, Permission.CHECK_OUT)
    record = build_record(context, body.store_id, idempotency_key, body)
    store = await claim_key_and_lock_store(session, body.store_id, record)
    if store is None:
        return await read_order(session, await get_first_result_id(context, record), membership)

    order = await create_draft(context, store, body, record["resource_id"])
    await add_lines(session, store, order, body.lines)
    await assign_table(context, order, body.table_id)
    member = await attach_member(context, order, body.member_id) if body.member_id else None
    await price_order(context, order, body.coupon_issue_id)
    check_expected_total(order, body.expected_total)
    if member is not None:
        multiplier = await get_points_multiplier(session, member)
        order.points_earned = calculate_points(order.total, multiplier)

    add_tenders(store, order, body.tenders)
    order.timeline.append(build_event(context, order, order.revision, OrderEventKind.CREATED))
    order.taxes = await write_order(session, order)
    return hide_costs_unless_permitted(order, membership)


async def discard_checkout(context: Context, body: CheckoutDiscardRequest) -> OrderRead | None:
    """Return the order of an unresolved checkout, or else make sure that it never gets one."""
    membership = context.caller.authorize_store(body.store_id, Permission.CHECK_OUT)
    order_id = await discard_key(context, body.store_id, body.idempotency_key)
    return await read_order(context.session, order_id, membership) if order_id else None


async def create_draft(
    context: Context, store: StoreState, body: OrderCreate, order_id: UUID
) -> OrderDraft:
    local_date = get_local_date(context.now, store.timezone)
    daily_sequence = await get_next_daily_sequence(context.session, store, local_date)
    return OrderDraft(
        id=order_id,
        brand_id=store.brand_id,
        store_id=store.id,
        revision=store.revision + 1,
        daily_sequence=daily_sequence,
        number=format_order_number(local_date, daily_sequence),
        pickup_number=get_pickup_number(daily_sequence),
        type=body.type,
        status=OrderStatus.PENDING,
        customer_name=body.customer_name or None,
        tax_mode=store.tax_mode,
        tip=body.tip,
        local_date=local_date,
        local_minute=get_local_minute(context.now, store.timezone),
        created_by=context.caller.user_id,
        created_at=context.now,
        lines=[],
        tenders=[],
        refunds=[],
        timeline=[],
        taxes=[],
    )


async def assign_table(context: Context, order: OrderDraft, table_id: UUID | None) -> None:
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


async def attach_member(context: Context, order: OrderDraft, member_id: UUID) -> Member:
    member = await context.get_in_brand(Member, member_id, order.brand_id)
    if member.erased_at is not None:
        raise InvalidFieldError("memberId", "member_erased", f"Member {member_id} was erased")
    order.member_id = member.id
    order.member_name = member.name
    return member


async def price_order(context: Context, order: OrderDraft, coupon_issue_id: UUID | None) -> None:
    line_subtotals = [line.subtotal for line in order.lines]
    order.subtotal = sum(line_subtotals)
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


def check_expected_total(order: OrderDraft, expected_total: int) -> None:
    if order.total != expected_total:
        raise ConflictError(
            "price_changed",
            f"expectedTotal is {expected_total}, but the current total is {order.total}",
            total=order.total,
            amountDue=order.amount_due,
        )
