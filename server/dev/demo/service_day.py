"""The demo's last few minutes: an open shift and orders in every status, made by the services."""

import secrets
from dataclasses import dataclass, field, replace
from datetime import timedelta
from typing import Any

from sqlalchemy import select

from ambertill.auth.context import Context
from ambertill.models.menu import MenuItem
from ambertill.models.orders import OrderStatus
from ambertill.models.stores import DiningTable, Store
from ambertill.orders.checkout import check_out
from ambertill.orders.pricing import calculate_unit_price
from ambertill.orders.schemas import OrderCreate, OrderLineCreate, OrderRead, StatusChangeRequest
from ambertill.orders.status import NEXT_STATUS, cancel_order, change_status
from ambertill.shifts.schemas import ShiftOpen
from ambertill.shifts.service import open_shift

DURATION = timedelta(minutes=25)


@dataclass(frozen=True)
class DemoLine:
    item_name: str
    qty: int = 1
    options: dict[str, str] = field(default_factory=dict)
    note: str = ""


@dataclass(frozen=True)
class DemoOrder:
    minutes_ago: int
    status: OrderStatus
    lines: list[DemoLine]
    table_label: str | None = None
    customer_name: str | None = None
    method: str = "card_terminal"


ORDERS = [
    DemoOrder(16, OrderStatus.CANCELLED, [DemoLine("Bagel")]),
    DemoOrder(
        13, OrderStatus.COMPLETED, [DemoLine("Espresso", 2), DemoLine("Cookie")], method="cash"
    ),
    DemoOrder(12, OrderStatus.COMPLETED, [DemoLine("Chicken wrap")], customer_name="Priya"),
    DemoOrder(
        11,
        OrderStatus.IN_PROGRESS,
        [
            DemoLine("Club sandwich", options={"Bread": "Rye"}, note="No tomato"),
            DemoLine("Milk tea", 2, {"Size": "Large", "Sweetness": "Half"}),
        ],
        table_label="T2",
    ),
    DemoOrder(6, OrderStatus.IN_PROGRESS, [DemoLine("Garden salad")], method="cash"),
    DemoOrder(
        2,
        OrderStatus.PENDING,
        [DemoLine("Matcha", 2, {"Milk": "Oat milk"}), DemoLine("Shortcake")],
        customer_name="Sam",
        method="qr_wallet",
    ),
    DemoOrder(
        1,
        OrderStatus.PENDING,
        [DemoLine("Latte", 2, {"Size": "Medium"}), DemoLine("Croissant", note="Warmed, please")],
        table_label="T7",
    ),
]


async def build_line(context: Context, store: Store, line: DemoLine) -> tuple[OrderLineCreate, int]:
    """Return the line's request body and its subtotal."""
    items = await context.session.scalars(
        select(MenuItem).filter_by(brand_id=store.brand_id, name=line.item_name)
    )
    item = items.one()
    options = [each for each in item.options if line.options.get(each["group"]) == each["choice"]]
    unit_price = calculate_unit_price(item.price, [option["price_delta"] for option in options])
    body = OrderLineCreate(menu_item_id=item.id, qty=line.qty, options=options, note=line.note)
    return body, unit_price * line.qty


async def build_service_fields(context: Context, store: Store, order: DemoOrder) -> dict[str, Any]:
    if order.table_label:
        table_query = select(DiningTable.id).filter_by(store_id=store.id, label=order.table_label)
        return {"type": "dine_in", "table_id": await context.session.scalar(table_query)}
    if order.customer_name:
        return {"type": "pickup", "customer_name": order.customer_name}
    return {"type": "takeout"}


async def check_out_order(context: Context, store: Store, order: DemoOrder) -> OrderRead:
    lines = [await build_line(context, store, line) for line in order.lines]
    total = sum(subtotal for _, subtotal in lines)
    body = OrderCreate(
        store_id=store.id,
        lines=[line for line, _ in lines],
        tenders=[{"method": order.method, "amount": total}],
        expected_total=total,
        **await build_service_fields(context, store, order),
    )
    return await check_out(context, body, secrets.token_hex())


async def create_service_day(context: Context, store: Store) -> None:
    """Fill the last `DURATION` of `store`, which has no tax."""
    shift_context = replace(context, now=context.now - DURATION)
    await open_shift(shift_context, store.id, ShiftOpen(opening_cash=15_000))
    for demo_order in ORDERS:
        step_context = replace(context, now=context.now - timedelta(minutes=demo_order.minutes_ago))
        order = await check_out_order(step_context, store, demo_order)
        if demo_order.status is OrderStatus.CANCELLED:
            order = await cancel_order(step_context, order.id, "The customer had to leave")
        while order.status is not demo_order.status:
            step_context = replace(context, now=step_context.now + timedelta(minutes=3))
            body = StatusChangeRequest(
                status=NEXT_STATUS[order.status], expected_status=order.status
            )
            order = await change_status(step_context, order.id, body)
