"""Keeps the rollups equal to the Completed orders, in the caller's transaction.

A store's period boundaries must not change meanwhile, so the caller holds either the store lock
or that of `lock_store_periods`.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CTE, Subquery, TextClause, column, delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import acquire_advisory_lock
from ambertill.models.orders import Order
from ambertill.models.rollups import PeriodMonthRollup, PeriodRollup, Rollup
from ambertill.models.stores import Store
from ambertill.rollups.definitions import DEFINITIONS, OrderFilter, build_sources, build_text_cte
from ambertill.stores.locking import lock_brand_stores


@dataclass(frozen=True)
class WriteBatch:
    """Several writes that reach PostgreSQL as one statement."""

    writes: list[CTE]
    row_count_query: TextClause

    async def execute(self, session: AsyncSession, order_filter: OrderFilter) -> None:
        await session.flush()
        ctes = [*build_sources(order_filter), *self.writes]
        await session.execute(self.row_count_query.columns().add_cte(*ctes))


def build_write_batch(statements: Iterable[str]) -> WriteBatch:
    writes = [build_text_cte(f"write_{index}", sql) for index, sql in enumerate(statements)]
    # Counting each write's rows makes them run, and take their locks, in the given order.
    row_counts = ", ".join(f"(SELECT count(*) FROM {write.name})" for write in writes)
    return WriteBatch(writes, text(f"SELECT {row_counts}"))


ADD_ORDERS = build_write_batch(rollup.build_upsert(1) for rollup in DEFINITIONS.values())
SUBTRACT_ORDERS = build_write_batch(rollup.build_upsert(-1) for rollup in DEFINITIONS.values())
DELETE_EMPTY_ROWS = build_write_batch(
    rollup.build_empty_row_delete() for rollup in DEFINITIONS.values()
)
PERIOD_MODELS = (PeriodRollup, PeriodMonthRollup)
ADD_PERIODS = build_write_batch(DEFINITIONS[model].build_upsert(1) for model in PERIOD_MODELS)


async def lock_store_periods(session: AsyncSession, store_id: UUID) -> None:
    """Keep the store's periods from being regrouped until commit, without blocking its checkout.

    In the lock order, this lock precedes the store's.
    """
    await acquire_advisory_lock(session, f"periods:{store_id}")


async def add_orders_to_rollups(session: AsyncSession, order_filter: OrderFilter) -> None:
    """Add the Completed orders of `order_filter`, after their lines and tenders are written."""
    await ADD_ORDERS.execute(session, order_filter)


async def remove_orders_from_rollups(session: AsyncSession, order_filter: OrderFilter) -> None:
    """Subtract the Completed orders of `order_filter`, before they are changed or deleted."""
    await SUBTRACT_ORDERS.execute(session, order_filter)
    await DELETE_EMPTY_ROWS.execute(session, order_filter)


async def regroup_store_periods(session: AsyncSession, store: Store) -> None:
    """Group the history of `store` by its current period boundaries. Needs both of its locks."""
    for model in PERIOD_MODELS:
        await session.execute(delete(model).where(model.scope_id == store.id))
    await ADD_PERIODS.execute(session, Order.store_id == store.id)


async def rebuild_brand_rollups(session: AsyncSession, brand_id: UUID) -> None:
    """Recompute every rollup of a brand from its orders. It locks the brand's stores itself."""
    stores = select(Store.id).where(Store.brand_id == brand_id).order_by(Store.id)
    store_ids = list(await session.scalars(stores))
    for store_id in store_ids:
        await lock_store_periods(session, store_id)
    await lock_brand_stores(session, brand_id)
    for model in DEFINITIONS:
        await session.execute(delete(model).where(model.scope_id.in_([brand_id, *store_ids])))
    await add_orders_to_rollups(session, Order.store_id.in_(store_ids))


def compute_rollup_rows(model: type[Rollup], order_filter: OrderFilter) -> Subquery:
    """Return the rows that `model` would hold for the orders of `order_filter` alone."""
    definition = DEFINITIONS[model]
    columns = [column(name, model.__table__.c[name].type) for name in definition.column_names]
    rows = text(definition.build_select()).columns(*columns)
    return rows.add_cte(*build_sources(order_filter), nest_here=True).subquery()
