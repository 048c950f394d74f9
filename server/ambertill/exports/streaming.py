"""Streams a record export in bounded memory, holding no connection while a client downloads."""

from collections.abc import AsyncIterator, Callable
from typing import Any

from anyio import SpooledTemporaryFile
from sqlalchemy import ColumnElement, Numeric, Text, cast, func
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.body_limits import BYTES_PER_MEGABYTE
from ambertill.database import SessionFactory
from ambertill.exports.csv_writer import CsvEncoder, DecimalMark
from ambertill.models.rollups import DayRollup
from ambertill.reports.sales import load_sales
from ambertill.reports.scope import ONE_DAY, ReportScope
from ambertill.reports.sources import RowQuery

BATCH_ORDER_COUNT = 1000
FETCH_ROW_COUNT = 1000
MAX_BUFFERED_BYTES = 4 * BYTES_PER_MEGABYTE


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


def format_column(column: ColumnElement[Any], decimal_mark: DecimalMark) -> ColumnElement[str]:
    """Return `column` as text, which PostgreSQL writes faster than Python converts its values.

    No column of a record is negative: as text, its sign would be escaped as a formula.
    """
    text: ColumnElement[str] = func.coalesce(cast(column, Text), "")
    if isinstance(column.type, Numeric) and decimal_mark is DecimalMark.COMMA:
        return func.replace(text, ".", ",")
    return text


async def generate_record_chunks(
    session_factory: SessionFactory,
    select_rows: Callable[[ReportScope], RowQuery],
    scopes: list[ReportScope],
    encoder: CsvEncoder,
) -> AsyncIterator[bytes]:
    """Yield each scope's rows through a spooled file: one imported day can be of any size."""
    for scope in scopes:
        query = select_rows(scope)
        columns = [format_column(column, encoder.decimal_mark) for column in query.selected_columns]
        async with SpooledTemporaryFile(MAX_BUFFERED_BYTES) as file:
            async with session_factory() as session:
                connection = await session.connection()
                result = await connection.stream(query.with_only_columns(*columns))
                async for rows in result.partitions(FETCH_ROW_COUNT):
                    await file.write(encoder.encode_text_rows(rows))
            await file.seek(0)
            while chunk := await file.read(BYTES_PER_MEGABYTE):
                yield chunk
