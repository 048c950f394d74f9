"""Keeps members' figures and the rollups in step with the orders of a sales import.

Completing a live order needs its member's row and the rollup rows of its month, and holds the
store lock while it waits for them. So the orders of earlier months, which are most of the work,
are handled first, and those rows are locked only for the rest.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.imports import Import
from ambertill.models.orders import IS_OPEN, Order
from ambertill.models.stores import Store
from ambertill.rollups.definitions import OrderFilter
from ambertill.rollups.service import (
    add_orders_to_rollups,
    lock_store_periods,
    remove_orders_from_rollups,
)

STAGE_VISITS = [
    text("""
        CREATE TEMPORARY TABLE staged_visits (
            member_id uuid, visits int, spend bigint, first_at timestamptz, first_date date,
            last_at timestamptz, last_date date
        ) ON COMMIT DROP
    """),
    text("""
        INSERT INTO staged_visits
        SELECT member_id, count(*), sum(total), min(created_at), min(local_date), max(created_at),
            max(local_date)
        FROM orders WHERE import_id = :import_id AND member_id IS NOT NULL GROUP BY member_id
    """),
    text("ANALYZE staged_visits"),
]

LOCK_MEMBERS = text("""
    SELECT count(*) FROM (
        SELECT FROM members WHERE id IN (SELECT member_id FROM staged_visits)
        ORDER BY id FOR NO KEY UPDATE
    ) locked
""")

ADD_VISITS = text("""
    UPDATE members m SET
        visits = m.visits + v.visits,
        total_spend = m.total_spend + v.spend,
        first_visit_at = least(m.first_visit_at, v.first_at),
        first_visit_date = least(m.first_visit_date, v.first_date),
        last_visit_at = greatest(m.last_visit_at, v.last_at),
        last_visit_date = greatest(m.last_visit_date, v.last_date)
    FROM staged_visits v WHERE m.id = v.member_id
""")

SUBTRACT_VISITS = text("""
    UPDATE members m SET
        visits = m.visits - v.visits,
        total_spend = m.total_spend - v.spend,
        (first_visit_at, first_visit_date, last_visit_at, last_visit_date) = (
            SELECT min(created_at), min(local_date), max(created_at), max(local_date)
            FROM orders WHERE member_id = m.id AND status = 'completed'
        )
    FROM staged_visits v WHERE m.id = v.member_id
""")


async def stage_visits(session: AsyncSession, import_id: UUID) -> None:
    for statement in STAGE_VISITS:
        await session.execute(statement, {"import_id": import_id})


async def split_orders(
    session: AsyncSession, record: Import, now: datetime
) -> tuple[OrderFilter, OrderFilter]:
    """Return filters for the import's orders before, and in, the months of live orders."""
    store_ids = select(Store.id).where(Store.brand_id == record.brand_id)
    oldest_open_date = await session.scalar(
        select(func.min(Order.local_date)).where(IS_OPEN, Order.store_id.in_(store_ids))
    )
    # No time zone's date is earlier than yesterday's in UTC.
    yesterday = now.date() - timedelta(days=1)
    cutoff_date = min(oldest_open_date or yesterday, yesterday).replace(day=1)
    is_imported = Order.import_id == record.id
    return (
        is_imported & (Order.local_date < cutoff_date),
        is_imported & (Order.local_date >= cutoff_date),
    )


async def add_order_totals(session: AsyncSession, record: Import, now: datetime) -> None:
    assert record.store_id
    await stage_visits(session, record.id)
    earlier_orders, recent_orders = await split_orders(session, record, now)
    await lock_store_periods(session, record.store_id)
    await add_orders_to_rollups(session, earlier_orders)
    await session.execute(LOCK_MEMBERS)
    await session.execute(ADD_VISITS)
    await add_orders_to_rollups(session, recent_orders)


async def delete_orders(session: AsyncSession, order_filter: OrderFilter) -> None:
    await remove_orders_from_rollups(session, order_filter)
    statement = delete(Order).where(order_filter)
    await session.execute(statement, execution_options={"synchronize_session": False})


async def delete_orders_and_totals(session: AsyncSession, record: Import, now: datetime) -> None:
    assert record.store_id
    await stage_visits(session, record.id)
    earlier_orders, recent_orders = await split_orders(session, record, now)
    await lock_store_periods(session, record.store_id)
    await delete_orders(session, earlier_orders)
    await session.execute(LOCK_MEMBERS)
    await delete_orders(session, recent_orders)
    await session.execute(SUBTRACT_VISITS)
