"""Temporary tables for the parser's records. They exist until the transaction ends."""

from pathlib import Path

import anyio
from psycopg import AsyncConnection
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.imports.files import CHUNK_SIZE
from ambertill.imports.parsing.records import LINES_FILE_NAME, MEMBERS_FILE_NAME, ORDERS_FILE_NAME

# Table -> its file, and its columns in the order of the record's fields.
STAGING_TABLES = {
    "staged_members": (
        MEMBERS_FILE_NAME,
        "id uuid, phone_digits text, phone text, name text, points bigint",
    ),
    "staged_orders": (
        ORDERS_FILE_NAME,
        """id uuid, position int, number text COLLATE "C", created_at timestamptz, local_date date,
        local_minute int, type text, payment_method text, phone_digits text, subtotal bigint,
        total bigint, cost_total bigint""",
    ),
    "staged_lines": (
        LINES_FILE_NAME,
        """id uuid, order_position int, position int, item_index int, qty int, subtotal bigint,
        total bigint, cost bigint""",
    ),
}


async def stage_records(session: AsyncSession, table_name: str, directory: Path) -> None:
    file_name, columns = STAGING_TABLES[table_name]
    await session.execute(text(f"CREATE TEMPORARY TABLE {table_name} ({columns}) ON COMMIT DROP"))
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = pooled_connection.driver_connection
    assert isinstance(connection, AsyncConnection)
    statement = f"COPY {table_name} FROM STDIN (FORMAT csv, ENCODING 'UTF8')"
    async with await anyio.open_file(directory / file_name, "rb") as file:
        # One COPY per chunk, since libpq would buffer a whole file. A record is a single line.
        while chunk := await file.read(CHUNK_SIZE) + await file.readline():
            async with connection.cursor() as cursor, cursor.copy(statement) as copy:
                await copy.write(chunk)
    # Autovacuum never analyzes a temporary table.
    await session.execute(text(f"ANALYZE {table_name}"))
