"""Reads a CSV, TSV or XLSX file as a header and numbered rows."""

import csv
import math
import re
from collections.abc import Generator, Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import chain, islice
from pathlib import Path

from charset_normalizer import from_path

from ambertill.imports.parsing.mapping import find_header_index, score_table
from ambertill.imports.parsing.problems import FileError, ProblemLog
from ambertill.imports.parsing.text import clean_text, shorten_name
from ambertill.imports.parsing.workbooks import read_workbook_rows

MAX_ROW_COUNT = 500_000
MAX_COLUMN_COUNT = 500
# The height of a worksheet, which bounds the empty rows that are read past.
MAX_ROW_NUMBER = 1_048_576
HEAD_ROW_COUNT = 200
# In order of preference. Statistical detection among more code pages misreads short menus.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
# A row of only these is a drawn line or a code fence, and counts as empty.
RULE_CHARACTERS = "-=_`"
NUMERIC_CELL = re.compile(r"\W*\d[\d\W]*")
ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, legacy or encrypted Excel, PNG, JPEG and gzip.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0", b"\x89PNG", b"\xff\xd8\xff", b"\x1f\x8b")

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Table:
    columns: list[str]
    # The first rows below the header. `rows` yields them too, and can be read once.
    head: list[list[str]]
    rows: Iterator[NumberedRow]
    # None for a workbook.
    delimiter: str | None


def detect_encoding(path: Path, log: ProblemLog) -> str:
    matches = from_path(path, cp_isolation=ENCODINGS, threshold=math.inf)
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index, default=None)
    if encoding is None:
        raise FileError("unsupported_file", "The file is not UTF-8, UTF-16 or Windows-1252 text")
    if encoding == "cp1252":
        log.warn_about_file("legacy_encoding", "The file is not Unicode; read as Windows-1252")
    return "utf_8_sig" if encoding == "utf_8" else encoding


def read_text_rows(path: Path, encoding: str, delimiter: str) -> Generator[list[str]]:
    row_number = 1
    with path.open(encoding=encoding, newline="") as file:
        try:
            # Without `strict`, an unclosed quote would silently swallow the rows after it.
            for row in csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True):
                yield row
                row_number += 1
        except (csv.Error, UnicodeError) as error:
            message = f"Row {row_number} is not valid CSV: {error}"
            raise FileError("malformed_csv", message, {"row": row_number}) from error


def score_delimiter(path: Path, encoding: str, delimiter: str) -> tuple[int, int]:
    """Return the score of the best header row that `delimiter` produces."""
    head: list[list[str]] = []
    with suppress(FileError):
        for row in islice(read_text_rows(path, encoding, delimiter), HEAD_ROW_COUNT):
            head.append(row[: MAX_COLUMN_COUNT + 1])
    return score_table(head)


def number_rows(rows: Iterator[list[str]]) -> Iterator[NumberedRow]:
    """Number the rows as a spreadsheet does, and leave out the empty ones."""
    for row_number, row in enumerate(rows, start=1):
        if row_number > MAX_ROW_NUMBER:
            raise build_row_limit_error()
        if len(row) > MAX_COLUMN_COUNT:
            message = f"Row {row_number} has more than {MAX_COLUMN_COUNT} columns"
            raise FileError("too_many_columns", message, {"limit": MAX_COLUMN_COUNT})
        if "".join(row).strip().strip(RULE_CHARACTERS):
            yield row_number, row


def build_row_limit_error() -> FileError:
    message = f"The file has more than {MAX_ROW_COUNT} rows"
    return FileError("too_many_rows", message, {"limit": MAX_ROW_COUNT})


def limit_rows(rows: Iterator[NumberedRow]) -> Iterator[NumberedRow]:
    yield from islice(rows, MAX_ROW_COUNT)
    if next(rows, None):
        raise build_row_limit_error()


def name_columns(header: list[str]) -> list[str]:
    """Return distinct names. An unnamed or repeated column is named after its position."""
    columns: list[str] = []
    for position, cell in enumerate(header, start=1):
        name = shorten_name(clean_text(cell))
        while not name or name in columns:
            name = f"{name} ({position})".strip()
        columns.append(name)
    return columns


def open_table(path: Path, log: ProblemLog) -> Table:
    with path.open("rb") as file:
        signature = file.read(len(ZIP_SIGNATURE))
    if signature.startswith(UNSUPPORTED_SIGNATURES):
        raise FileError("unsupported_file", "The file is not CSV, TSV or XLSX")

    delimiter = None
    if signature == ZIP_SIGNATURE:
        rows = number_rows(read_workbook_rows(path, log))
    else:
        encoding = detect_encoding(path, log)
        delimiter = max(DELIMITERS, key=lambda option: score_delimiter(path, encoding, option))
        rows = number_rows(read_text_rows(path, encoding, delimiter))

    head = list(islice(rows, HEAD_ROW_COUNT))
    header_index = find_header_index([row for _, row in head])
    body = head[header_index + 1 :]
    if not body:
        raise FileError("empty_file", "The file has no rows below a header")
    if header_index:
        header_number = head[header_index][0]
        message = f"Row {header_number} is the header; the rows above it are not imported"
        log.warn_about_file("rows_above_header", message, headerRow=header_number)
    elif any(NUMERIC_CELL.fullmatch(cell) for cell in head[0][1]):
        log.warn_about_file("numeric_header", "The first row has numbers but is read as the header")
    columns = name_columns(head[header_index][1])
    return Table(columns, [row for _, row in body], limit_rows(chain(body, rows)), delimiter)
