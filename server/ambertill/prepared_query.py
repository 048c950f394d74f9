"""Runs the busiest statements on psycopg, after SQLAlchemy has compiled them once.

For a short query, SQLAlchemy's execution and result layers take twice as long as the driver.
"""

from collections import namedtuple
from collections.abc import Mapping, Sequence
from typing import Any

from psycopg import AsyncCursor
from sqlalchemy import Enum, Select, TextClause, make_url
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import get_connection

DIALECT = make_url("postgresql+psycopg://").get_dialect()()


class PreparedStatement:
    """A statement that runs in the transaction of a session, and does not flush it.

    Parameters go to psycopg unconverted, so pass JSON as text, and a list through `any_`.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]] | TextClause) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self.sql = str(compiled)
        self.constants = {key: value for key, value in compiled.params.items() if value is not None}

    async def execute(
        self, session: AsyncSession, parameters: Mapping[str, Any]
    ) -> AsyncCursor[tuple[Any, ...]]:
        connection = await get_connection(session)
        # The cursor is kept with its connection, for its type adapters.
        cursor: AsyncCursor[tuple[Any, ...]] | None = connection.info.get(self)
        if cursor is None:
            driver_connection: Any = (await connection.get_raw_connection()).driver_connection
            cursor = connection.info[self] = AsyncCursor(driver_connection)
        await cursor.execute(self.sql, {**self.constants, **parameters}, prepare=True)
        return cursor


class PreparedQuery(PreparedStatement):
    def __init__(self, query: Select[*tuple[Any, ...]]) -> None:
        super().__init__(query)
        columns = query.selected_columns
        self.row_class: Any = namedtuple("PreparedRow", columns.keys(), rename=True)  # type: ignore[misc]
        self.enum_classes = {
            name: column.type.python_type
            for name, column in columns.items()
            if isinstance(column.type, Enum)
        }

    async def fetch_rows(
        self, session: AsyncSession, parameters: Mapping[str, Any]
    ) -> Sequence[Any]:
        """Return named tuples with the values that `database.fetch_rows` would give."""
        cursor = await self.execute(session, parameters)
        rows = map(self.row_class._make, await cursor.fetchall())
        if cursor.pgresult:
            # Otherwise each connection would hold the last result of every query.
            cursor.pgresult.clear()
        return list(map(self._convert_enums, rows) if self.enum_classes else rows)

    def _convert_enums(self, row: Any) -> Any:
        members = {
            name: enum_class(value)
            for name, enum_class in self.enum_classes.items()
            if (value := getattr(row, name)) is not None
        }
        return row._replace(**members)
