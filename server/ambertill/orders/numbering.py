"""Order numbers and pickup numbers. Both come from one gapless sequence per store and local day."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.orders import Order
from ambertill.orders.store_state import StoreState

MAX_PICKUP_NUMBER = 999


def format_order_number(local_date: date, daily_sequence: int) -> str:
    return f"{local_date:%y%m%d}-{daily_sequence:04d}"


def get_pickup_number(daily_sequence: int) -> int:
    return (daily_sequence - 1) % MAX_PICKUP_NUMBER + 1


async def get_next_daily_sequence(
    session: AsyncSession, store: StoreState, local_date: date
) -> int:
    """The caller holds the store lock, and advances the sequence when it writes the order."""
    if store.pickup_date == local_date:
        return store.next_daily_sequence
    # Not always 1: a time zone edit can return the store to a date that has orders.
    last_sequence = await session.scalar(
        select(func.max(Order.daily_sequence)).where(
            Order.store_id == store.id, Order.local_date == local_date
        )
    )
    return (last_sequence or 0) + 1
