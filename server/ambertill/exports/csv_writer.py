"""Writes CSV that spreadsheets open correctly and never evaluate."""

import codecs
import csv
import io
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from ambertill.exports.escaping import escape_text

Cell = str | int | Decimal | date | UUID | None
Rows = Iterable[Sequence[Cell]]


class DecimalMark(StrEnum):
    """Where decimals follow a comma, Excel expects a semicolon between cells."""

    POINT = "point"
    COMMA = "comma"


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def convert_to_major_units(amount: int, currency_exponent: int) -> Decimal:
    """Return 450 as 4.50 for an exponent of 2."""
    return Decimal(amount).scaleb(-currency_exponent)


@dataclass(frozen=True)
class CsvEncoder:
    decimal_mark: DecimalMark

    def encode_rows(self, rows: Rows) -> bytes:
        return self._write_csv(map(self._format_cell, row) for row in rows)

    def encode_formatted_rows(
        self, rows: Sequence[Sequence[str]], text_indexes: Iterable[int]
    ) -> bytes:
        """Encode cells that are already strings, and escape the columns at `text_indexes`."""
        columns: list[Iterable[str]] = list(zip(*rows, strict=True))
        # Names repeat, so each distinct one is escaped once.
        escape_cached = cache(escape_text)
        for index in text_indexes:
            columns[index] = map(escape_cached, columns[index])
        return self._write_csv(zip(*columns, strict=True))

    def _write_csv(self, rows: Iterable[Iterable[Any]]) -> bytes:
        buffer = io.StringIO()
        delimiter = ";" if self.decimal_mark is DecimalMark.COMMA else ","
        csv.writer(buffer, delimiter=delimiter).writerows(rows)
        return buffer.getvalue().encode()

    def _format_cell(self, cell: Cell) -> Any:
        if isinstance(cell, str):
            return escape_text(cell)
        if isinstance(cell, Decimal):
            number = f"{cell:f}"
            return number.replace(".", ",") if self.decimal_mark is DecimalMark.COMMA else number
        return cell


def stream_csv(file_name: str, header: bytes, chunks: AsyncIterable[bytes]) -> CsvResponse:
    """Stream encoded rows as the attachment `file_name`, which must be ASCII.

    The request's session is closed by the time that `chunks` is read, so it opens its own.
    """

    async def generate_content() -> AsyncIterator[bytes]:
        # Without the byte-order mark, Excel reads the file in a legacy encoding.
        yield codecs.BOM_UTF8 + header
        async for chunk in chunks:
            yield chunk

    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(generate_content(), headers=headers)


def build_csv_response(
    file_name: str,
    header: Sequence[Cell],
    rows: Rows | AsyncIterable[Rows],
    decimal_mark: DecimalMark = DecimalMark.POINT,
) -> CsvResponse:
    """Like `stream_csv` for `rows`, or batches of rows, that are not encoded yet."""
    encoder = CsvEncoder(decimal_mark)

    async def generate_chunks() -> AsyncIterator[bytes]:
        if isinstance(rows, AsyncIterable):
            async for batch in rows:
                yield await run_in_threadpool(encoder.encode_rows, batch)
        else:
            yield encoder.encode_rows(rows)

    return stream_csv(file_name, encoder.encode_rows([header]), generate_chunks())
