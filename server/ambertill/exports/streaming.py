"""Streams a record export in bounded memory, holding no connection while a client downloads."""

import asyncio
from collections.abc import AsyncIterator, Callable
from typing import Any

from anyio import SpooledTemporaryFile, to_thread
from sqlalchemy import ColumnElement, Date, Integer, Numeric, Text, Time, cast, func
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
# A spreadsheet should convert these. Every other column is text.
VALUE_TYPES = (Integer, Numeric, Date, Time)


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
    """Return `column` as text, which PostgreSQL writes faster than Python converts its values."""
    text: ColumnElement[str] = func.coalesce(cast(column, Text), "")
    if isinstance(column.type, Numeric) and decimal_mark is DecimalMark.COMMA:
        return func.replace(text, ".", ",")
    return text


async def write_records(
    session: AsyncSession, query: RowQuery, encoder: CsvEncoder, file: SpooledTemporaryFile[bytes]
) -> None:
    columns = list(query.selected_columns)
    text_indexes = [
        index for index, column in enumerate(columns) if not isinstance(column.type, VALUE_TYPES)
    ]
    formatted_columns = [format_column(column, encoder.decimal_mark) for column in columns]
    connection = await session.connection()
    result = await connection.stream(query.with_only_columns(*formatted_columns))
    rows = await result.fetchmany(FETCH_ROW_COUNT)
    while rows:
        # PostgreSQL produces the next rows while a thread encodes these.
        rows, content = await asyncio.gather(
            result.fetchmany(FETCH_ROW_COUNT),
            to_thread.run_sync(encoder.encode_formatted_rows, rows, text_indexes),
        )
        await file.write(content)


async def generate_record_chunks(
    session_factory: SessionFactory,
    select_rows: Callable[[ReportScope], RowQuery],
    scopes: list[ReportScope],
    encoder: CsvEncoder,
) -> AsyncIterator[bytes]:
    """Yield each scope's rows through a spooled file: one imported day can be of any size."""
    for scope in scopes:
        async with SpooledTemporaryFile(MAX_BUFFERED_BYTES) as file:
            async with session_factory() as session:
                await write_records(session, select_rows(scope), encoder, file)
            await file.seek(0)
            while chunk := await file.read(BYTES_PER_MEGABYTE):
                yield chunk
