"""Turns a cart's lines into order lines, at the menu's current prices."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import AnyRow, build_id_condition
from ambertill.errors import ConflictError, InvalidFieldError, NotFoundError
from ambertill.menu.schemas import OptionRead
from ambertill.models.base import generate_id
from ambertill.models.menu import MenuItem, SoldOutMark
from ambertill.models.stores import Store, TaxMode
from ambertill.orders.drafts import LineDraft, OrderDraft
from ambertill.orders.pricing import calculate_unit_price
from ambertill.orders.schemas import OptionSelection, OrderLineCreate
from ambertill.orders.store_state import StoreState
from ambertill.prepared_query import PreparedQuery

IS_SOLD_OUT = exists().where(
    SoldOutMark.menu_item_id == MenuItem.id,
    SoldOutMark.store_id == bindparam("store_id"),
    SoldOutMark.local_date == bindparam("local_date"),
)
SELECT_ITEMS = PreparedQuery(
    select(
        MenuItem.id,
        MenuItem.category_id,
        MenuItem.name,
        MenuItem.price,
        MenuItem.cost,
        MenuItem.options,
        MenuItem.option_groups,
        (MenuItem.listed & MenuItem.deleted_at.is_(None) & ~IS_SOLD_OUT).label("is_available"),
    ).where(MenuItem.brand_id == bindparam("brand_id"), build_id_condition(MenuItem.id, "item_ids"))
)


async def load_available_items(
    session: AsyncSession, store: StoreState, local_date: date, item_ids: set[UUID]
) -> dict[UUID, AnyRow]:
    rows = await SELECT_ITEMS.fetch_rows(
        session,
        {
            "brand_id": store.brand_id,
            "store_id": store.id,
            "local_date": local_date,
            "item_ids": list(item_ids),
        },
    )
    items = {item.id: item for item in rows}
    if missing_ids := item_ids - items.keys():
        raise NotFoundError("MenuItem", min(missing_ids))
    if unavailable_items := [item for item in items.values() if not item.is_available]:
        names = ", ".join(item.name for item in unavailable_items)
        raise ConflictError(
            "item_unavailable",
            f"Delisted or sold out: {names}",
            names=names,
            menuItemIds=[item.id for item in unavailable_items],
        )
    return items


def select_options(
    item: AnyRow, selections: Sequence[OptionSelection], field_path: str
) -> list[OptionRead]:
    """Return the options of `item` that `selections` name, in the menu's sequence."""
    keys = {(selection.group, selection.choice) for selection in selections}
    options = [option for option in item.options if (option["group"], option["choice"]) in keys]
    if len(options) != len(selections):
        message = f"An option is repeated or is not an option of {item.name}"
        raise InvalidFieldError(field_path, "unknown_option", message, name=item.name)

    selection_counts = Counter(option["group"] for option in options)
    for group in item.option_groups:
        minimum, maximum = group["min_selections"], group["max_selections"]
        if not minimum <= selection_counts[group["name"]] <= maximum:
            raise InvalidFieldError(
                field_path,
                "option_count",
                f"Option group {group['name']} takes {minimum} to {maximum} selections",
                name=item.name,
                group=group["name"],
            )
    return [OptionRead(**option) for option in options]


def get_tax_rate(store: Store | StoreState, category_id: UUID) -> Decimal:
    if store.tax_mode is TaxMode.NONE:
        return Decimal(0)
    return Decimal(store.category_tax_rates.get(str(category_id), store.tax_rate))


async def add_lines(
    session: AsyncSession,
    store: StoreState,
    order: OrderDraft,
    cart_lines: Sequence[OrderLineCreate],
) -> None:
    """Add the lines and their cost to `order`, without their shares of the discount and the tax."""
    item_ids = {cart_line.menu_item_id for cart_line in cart_lines}
    items = await load_available_items(session, store, order.local_date, item_ids)
    order.cost_total = sum(items[line.menu_item_id].cost * line.qty for line in cart_lines)
    for position, cart_line in enumerate(cart_lines):
        item = items[cart_line.menu_item_id]
        options = select_options(item, cart_line.options, f"lines.{position}.options")
        unit_price = calculate_unit_price(item.price, [option.price_delta for option in options])
        subtotal = unit_price * cart_line.qty
        order.lines.append(
            LineDraft(
                id=generate_id(),
                brand_id=order.brand_id,
                order_id=order.id,
                position=position,
                menu_item_id=item.id,
                category_id_snapshot=item.category_id,
                name_snapshot=item.name,
                unit_price=unit_price,
                unit_cost=item.cost,
                qty=cart_line.qty,
                options=options,
                note=cart_line.note or "",
                subtotal=subtotal,
                discount=0,
                total=subtotal,
                cost=item.cost * cart_line.qty,
                tax_rate=get_tax_rate(store, item.category_id),
                tax=0,
            )
        )
