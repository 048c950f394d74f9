"""Reads a scope's sums from the rollups, choosing the fewest rows that give the exact result."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import (
    BigInteger,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    Uuid,
    cast,
    column,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.rollups import ItemMonthRollup, ItemRollup, Rollup
from ambertill.reports.scope import ONE_DAY, ReportScope
from ambertill.rollups.definitions import DEFINITIONS
from ambertill.rollups.service import compute_rollup_rows

SumRow = Row[*tuple[Any, ...]]
RowQuery = Select[*tuple[Any, ...]]


def build_sum(value: SQLColumnExpression[Any], name: str) -> Label[int]:
    """Return the sum of `value` as an integer, which is 0 for no rows."""
    return cast(func.coalesce(func.sum(value), 0), BigInteger).label(name)


@cache
def build_column_sum(name: str) -> Label[int]:
    """Like `build_sum` for a rollup's column. As cached SQL text, it saves each report some ms."""
    return literal_column(f"coalesce(sum({name}), 0)::bigint", BigInteger).label(name)


def select_rollup_rows(scope: ReportScope, model: type[Rollup], by_store: bool = False) -> RowQuery:
    """Select the rows of `model` that sum to `scope`. With `by_store`, `scope_id` is a store."""
    definition = DEFINITIONS[model]
    if not definition.has_store_rows and not scope.covers_brand:
        return select(compute_rollup_rows(model, scope.build_order_filter()))
    use_brand_rows = scope.covers_brand and definition.has_brand_rows and not by_store
    scope_ids: list[UUID] = [scope.brand_id] if use_brand_rows else scope.store_ids
    rows = (
        model.__table__
        if scope.cutoff_minutes is None
        else compute_rollup_rows(model, scope.build_order_filter())
    )
    return select(rows).where(
        rows.c.scope_id.in_(scope_ids), rows.c.local_date.between(scope.start_date, scope.end_date)
    )


async def load_sums(
    session: AsyncSession,
    scope: ReportScope,
    model: type[Rollup],
    group_by: Sequence[str] = (),
    sums: Sequence[str] | None = None,
) -> Sequence[SumRow]:
    """Return the `sums` columns of `model` (by default, all) for each value of `group_by`."""
    rows = select_rollup_rows(scope, model, by_store="scope_id" in group_by)
    keys = [column(name, model.__table__.c[name].type) for name in group_by]
    totals = map(build_column_sum, sums or DEFINITIONS[model].sums)
    return (await session.execute(rows.with_only_columns(*keys, *totals).group_by(*keys))).all()


def list_item_row_queries(scope: ReportScope) -> list[RowQuery]:
    """Cover `scope` with month rows for its whole months, and day rows for the days around them."""
    months_start = (scope.start_date - ONE_DAY).replace(day=1) + relativedelta(months=1)
    months_end = (scope.end_date + ONE_DAY).replace(day=1) - ONE_DAY
    if months_end < months_start:
        return [select_rollup_rows(scope, ItemRollup)]
    parts = [
        (ItemRollup, scope.start_date, months_start - ONE_DAY),
        (ItemMonthRollup, months_start, months_end),
        (ItemRollup, months_end + ONE_DAY, scope.end_date),
    ]
    return [select_rollup_rows(scope.replace_range(*dates), model) for model, *dates in parts]


async def load_item_sums(
    session: AsyncSession, scope: ReportScope, sums: Sequence[str] | None = None
) -> dict[UUID, SumRow]:
    """Return the `sums` columns of `ItemRollup` (by default, all) for each item that was sold."""
    rows = union_all(*list_item_row_queries(scope)).subquery()
    item_id = column("menu_item_id", Uuid)
    totals = map(build_column_sum, sums or DEFINITIONS[ItemRollup].sums)
    result = await session.execute(select(item_id, *totals).select_from(rows).group_by(item_id))
    return {row.menu_item_id: row for row in result}
