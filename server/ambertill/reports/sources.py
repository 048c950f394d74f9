"""Reads a scope's sums from the rollups, choosing the fewest rows that give the exact result.

Building a statement takes longer than running it, so those of stored rows are built once and take
the scope as the parameters of `build_parameters`.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import (
    BigInteger,
    FromClause,
    Label,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import AnyRow, fetch_rows
from ambertill.models.rollups import ItemRollup, Rollup
from ambertill.prepared_query import PreparedQuery
from ambertill.reports.scope import ONE_DAY, ReportScope
from ambertill.rollups.definitions import DEFINITIONS, MONTH_MODELS
from ambertill.rollups.service import compute_rollup_rows

SumRow = AnyRow
RowQuery = Select[*tuple[Any, ...]]


def build_sum(value: SQLColumnExpression[Any], name: str) -> Label[int]:
    """Return the sum of `value` as an integer, which is 0 for no rows."""
    return cast(func.coalesce(func.sum(value), literal_column("0")), BigInteger).label(name)


def build_parameters(
    scope: ReportScope, model: type[Rollup], by_store: bool = False
) -> dict[str, Any]:
    """With `by_store`, each row's `scope_id` is a store. Ranges exclude their stop dates."""
    definition = DEFINITIONS[model]
    can_use_brand_rows = scope.covers_brand and definition.has_brand_rows and not by_store
    use_brand_rows = can_use_brand_rows or not definition.has_store_rows
    stop_date = scope.end_date + ONE_DAY
    months_start = min(scope.start_date - ONE_DAY + relativedelta(months=1, day=1), stop_date)
    return {
        "scope_ids": [scope.brand_id] if use_brand_rows else scope.store_ids,
        "start_date": scope.start_date,
        "months_start": months_start,
        "months_stop": max(stop_date.replace(day=1), months_start),
        "stop_date": stop_date,
    }


def select_range(rows: FromClause, start: str = "start_date", stop: str = "stop_date") -> RowQuery:
    """Select the scope's `rows` between the parameters named `start` and `stop`."""
    return select(rows).where(
        rows.c.scope_id == any_(bindparam("scope_ids")),
        rows.c.local_date >= bindparam(start),
        rows.c.local_date < bindparam(stop),
    )


def is_stored(scope: ReportScope, model: type[Rollup]) -> bool:
    has_rows = DEFINITIONS[model].has_store_rows or scope.covers_brand
    return has_rows and scope.cutoff_minutes is None


def select_day_rows(scope: ReportScope, model: type[Rollup]) -> RowQuery:
    """Select the rows of `model`, computing from the orders those that are not stored."""
    if is_stored(scope, model):
        return select_range(model.__table__)
    return select_range(compute_rollup_rows(model, scope.build_order_filter()))


def select_sums(rows: FromClause, group_by: Sequence[str], sums: Sequence[str]) -> RowQuery:
    keys = [rows.c[name] for name in group_by]
    return select(*keys, *(build_sum(rows.c[name], name) for name in sums)).group_by(*keys)


@cache
def prepare_stored_sums(
    model: type[Rollup], group_by: tuple[str, ...], sums: tuple[str, ...]
) -> PreparedQuery:
    """Where `model` has month rows, read them for whole months and day rows around them."""
    if model not in MONTH_MODELS or "local_date" in group_by:
        return PreparedQuery(select_sums(select_range(model.__table__).subquery(), group_by, sums))
    rows = union_all(
        select_range(model.__table__, "start_date", "months_start"),
        select_range(MONTH_MODELS[model].__table__, "months_start", "months_stop"),
        select_range(model.__table__, "months_stop", "stop_date"),
    )
    return PreparedQuery(select_sums(rows.subquery(), group_by, sums))


async def load_sums(
    session: AsyncSession,
    scope: ReportScope,
    model: type[Rollup],
    group_by: Sequence[str] = (),
    sums: Sequence[str] | None = None,
) -> Sequence[SumRow]:
    """Return the `sums` columns of `model` (by default, all) for each value of `group_by`."""
    sum_names = tuple(sums or DEFINITIONS[model].sums)
    parameters = build_parameters(scope, model, "scope_id" in group_by)
    if is_stored(scope, model):
        stored_sums = prepare_stored_sums(model, tuple(group_by), sum_names)
        return await stored_sums.fetch_rows(session, parameters)
    query = select_sums(select_day_rows(scope, model).subquery(), group_by, sum_names)
    return await fetch_rows(session, query, parameters)


async def load_item_sums(
    session: AsyncSession, scope: ReportScope, sums: Sequence[str] | None = None
) -> dict[UUID, SumRow]:
    """Return the `sums` columns of `ItemRollup` (by default, all) for each item that was sold."""
    rows = await load_sums(session, scope, ItemRollup, ["menu_item_id"], sums)
    return {row.menu_item_id: row for row in rows}
