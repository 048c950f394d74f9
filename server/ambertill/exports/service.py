from collections.abc import AsyncIterator, Callable
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.brands.currencies import get_currency_exponent
from ambertill.database import SessionFactory
from ambertill.exports.columns import build_table
from ambertill.exports.csv_writer import CsvResponse, Rows, build_csv_response
from ambertill.exports.records import RECORD_EXPORTS, RecordQueries
from ambertill.exports.schemas import ExportName, ExportQuery
from ambertill.exports.summaries import list_summary_sections
from ambertill.models.brands import Brand
from ambertill.models.rollups import DayRollup
from ambertill.reports.sales import load_sales
from ambertill.reports.scope import ONE_DAY, ReportScope, resolve_scope
from ambertill.reports.sources import RowQuery

BATCH_ORDER_COUNT = 1000


async def export_csv(context: Context, name: ExportName, query: ExportQuery) -> CsvResponse:
    permission = Permission.VIEW_PROFIT if name is ExportName.PROFIT else Permission.VIEW_REPORTS
    scope = await resolve_scope(context, query, permission)
    brand = await context.session.get_one(Brand, scope.brand_id)
    exponent = get_currency_exponent(brand.currency)
    file_name = f"{name}-{scope.start_date}-to-{scope.end_date}.csv"

    if name in RECORD_EXPORTS:
        select_rows = partial(RECORD_EXPORTS[name], RecordQueries(exponent))
        batch_scopes = await split_scope(context.session, scope)
        batches = generate_batches(context.resources.session_factory, select_rows, batch_scopes)
        header = select_rows(scope).selected_columns.keys()
        return build_csv_response(file_name, header, batches, query.decimal_mark)

    sections = await list_summary_sections(context.session, scope, name, query.interval)
    first_table, *other_tables = [build_table(*section, exponent) for section in sections]
    # An empty row separates the tables. One with no records is left out.
    rows = first_table + [row for table in other_tables if table[1:] for row in [[], *table]]
    return build_csv_response(file_name, rows[0], rows[1:], query.decimal_mark)


async def split_scope(session: AsyncSession, scope: ReportScope) -> list[ReportScope]:
    """Split `scope` into runs of whole days, each ending once it has `BATCH_ORDER_COUNT` orders."""
    daily_sales = await load_sales(session, scope, DayRollup, "local_date")
    scopes = []
    start_date, order_count = scope.start_date, 0
    for day in scope.list_dates():
        order_count += daily_sales[day].order_count
        if order_count >= BATCH_ORDER_COUNT or day == scope.end_date:
            scopes.append(scope.replace_range(start_date, day))
            start_date, order_count = day + ONE_DAY, 0
    return scopes


async def generate_batches(
    session_factory: SessionFactory,
    select_rows: Callable[[ReportScope], RowQuery],
    scopes: list[ReportScope],
) -> AsyncIterator[Rows]:
    """Yield each scope's rows. No connection is held while a slow client downloads them."""
    for scope in scopes:
        async with session_factory() as session:
            rows = await session.execute(select_rows(scope))
        yield rows
