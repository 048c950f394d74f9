"""Changes a brand's currency. Amounts keep their face value: 4.50 USD becomes 4.500 KWD.

Nothing is converted at an exchange rate. A currency with fewer decimals rounds half up.
"""

from collections.abc import Callable, Sequence
from functools import partial
from operator import attrgetter
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context, RecordT
from ambertill.brands.currencies import get_currency_exponent
from ambertill.errors import ConflictError
from ambertill.imports.lifecycle import require_idle_brand
from ambertill.menu.items import list_items
from ambertill.models.brands import Brand
from ambertill.models.coupons import Coupon, CouponKind
from ambertill.models.members import Level
from ambertill.models.orders import Order
from ambertill.models.shifts import Shift
from ambertill.models.stores import Store
from ambertill.schemas import MAX_AMOUNT, MAX_PRICE

Rescale = Callable[[int], int]


def rescale_amount(amount: int, exponent_change: int) -> int:
    """Return `amount` times 10^`exponent_change`, rounded half away from zero."""
    if exponent_change >= 0:
        return int(amount * 10**exponent_change)
    divisor: int = 10**-exponent_change
    magnitude = (abs(amount) + divisor // 2) // divisor
    return magnitude if amount >= 0 else -magnitude


async def has_store_record(
    session: AsyncSession, model: type[Order | Shift], brand_id: UUID
) -> bool:
    # One index probe per store. An unordered EXISTS on the table could scan other brands' rows.
    first_record_id = (
        select(model.id)
        .where(model.store_id == Store.id)
        .order_by(model.store_id)
        .limit(1)
        .scalar_subquery()
    )
    query = select(exists().where(Store.brand_id == brand_id, first_record_id.is_not(None)))
    return bool(await session.scalar(query))


async def exclude_imports(context: Context, brand_id: UUID) -> None:
    """An import holds amounts in the previous currency, so none may run until the commit."""
    try:
        await require_idle_brand(context.session, brand_id, context.now)
    except ConflictError as error:
        message = "The currency cannot change while an import is running"
        raise ConflictError("currency_locked_by_import", message) from error


def check_amount_limit(record_name: str, amount: int, limit: int) -> None:
    if amount > limit:
        message = f"An amount of {record_name!r} would exceed {limit}"
        raise ConflictError("currency_price_too_large", message, name=record_name)


async def rescale_menu(context: Context, brand_id: UUID, rescale: Rescale) -> None:
    for item in await list_items(context.session, brand_id):
        item.price, item.cost = rescale(item.price), rescale(item.cost)
        item.options = [
            {**option, "price_delta": rescale(option["price_delta"])} for option in item.options
        ]
        item.updated_at = context.now
        deltas = [abs(option["price_delta"]) for option in item.options]
        check_amount_limit(item.name, max(item.price, item.cost, *deltas), MAX_PRICE)


async def lock_brand_records(
    session: AsyncSession, model: type[RecordT], brand_id: UUID
) -> Sequence[RecordT]:
    query = select(model).where(model.brand_id == brand_id).order_by(model.id)
    return (await session.scalars(query.with_for_update(key_share=True))).all()


async def rescale_coupons(session: AsyncSession, brand_id: UUID, rescale: Rescale) -> None:
    for coupon in await lock_brand_records(session, Coupon, brand_id):
        coupon.min_spend = rescale(coupon.min_spend)
        check_amount_limit(coupon.title, coupon.min_spend, MAX_AMOUNT)
        if coupon.kind is CouponKind.AMOUNT:
            coupon.value = max(rescale(coupon.value), 1)
            check_amount_limit(coupon.title, coupon.value, MAX_PRICE)


async def rescale_levels(session: AsyncSession, brand_id: UUID, rescale: Rescale) -> None:
    levels = sorted(await lock_brand_records(session, Level, brand_id), key=attrgetter("min_spend"))
    thresholds = [rescale(level.min_spend) for level in levels]
    check_amount_limit(levels[-1].name, thresholds[-1], MAX_AMOUNT)
    if len(set(thresholds)) < len(levels):
        raise ConflictError("currency_levels_collide", "Two levels would round to one minSpend")
    # Thresholds are unique after each statement, so growing ones are written highest first.
    updates = list(zip(levels, thresholds, strict=True))
    is_growing = thresholds[-1] > levels[-1].min_spend
    for level, threshold in reversed(updates) if is_growing else updates:
        level.min_spend = threshold
        await session.flush()


async def change_currency(context: Context, brand: Brand, currency: str) -> None:
    """Needs the locks of the brand and of all its stores, which exclude a concurrent checkout."""
    session = context.session
    if await has_store_record(session, Order, brand.id):
        raise ConflictError("currency_locked", "The currency cannot change once an order exists")
    await exclude_imports(context, brand.id)
    exponent_change = get_currency_exponent(currency) - get_currency_exponent(brand.currency)
    brand.currency = currency
    if exponent_change == 0:
        return
    if await has_store_record(session, Shift, brand.id):
        message = "The currency's exponent cannot change once a cash shift exists"
        raise ConflictError("currency_locked_by_shift", message)
    rescale = partial(rescale_amount, exponent_change=exponent_change)
    await rescale_menu(context, brand.id, rescale)
    await rescale_coupons(session, brand.id, rescale)
    await rescale_levels(session, brand.id, rescale)
