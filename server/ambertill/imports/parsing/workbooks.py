"""Reads an XLSX workbook as rows of text."""

import warnings
from collections.abc import Iterator
from datetime import date, datetime, time
from itertools import islice
from pathlib import Path
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.styles.numbers import is_datetime

from ambertill.body_limits import BYTES_PER_MEGABYTE
from ambertill.imports.parsing.problems import FileError, ProblemLog

MAX_EXPANDED_MEGABYTES = 500
# openpyxl streams worksheets, but holds shared strings and styles in memory.
MAX_RESIDENT_MEGABYTES = 64
# Spreadsheet applications compress about ten to one.
MAX_COMPRESSION_RATIO = 100
SHEET_PROBE_ROW_COUNT = 50


def check_expanded_size(path: Path) -> None:
    """Check the declared sizes, past which `zipfile` refuses to read."""
    with ZipFile(path) as archive:
        parts = archive.infolist()
    expanded_size = sum(part.file_size for part in parts)
    sheets_size = sum(part.file_size for part in parts if "/worksheets/sheet" in part.filename)
    if (
        expanded_size > MAX_EXPANDED_MEGABYTES * BYTES_PER_MEGABYTE
        or expanded_size - sheets_size > MAX_RESIDENT_MEGABYTES * BYTES_PER_MEGABYTE
        or expanded_size > path.stat().st_size * MAX_COMPRESSION_RATIO
    ):
        message = f"The workbook expands to {expanded_size} bytes, which exceeds the limit"
        raise FileError("workbook_too_large", message)


def format_cell(cell: Any) -> str:
    """Spell a cell's value so that no locale or date order can make it ambiguous."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, float):
        text = f"{value:.15g}"
        # Three decimals would look like a thousands group.
        return f"{text}0" if text[-4:-3] == "." and "e" not in text else text
    if isinstance(value, datetime) and value.time() == time.min:
        has_time = is_datetime(cell.number_format) != "date"
        return value.isoformat() if has_time else value.date().isoformat()
    return value.isoformat() if isinstance(value, date | time) else str(value)


def has_values(sheet: Any) -> bool:
    sheet.reset_dimensions()
    rows = islice(sheet.iter_rows(values_only=True), SHEET_PROBE_ROW_COUNT)
    return any(value is not None for row in rows for value in row)


def read_workbook_rows(path: Path, log: ProblemLog) -> Iterator[list[str]]:
    """Yield the rows of the first visible sheet that has values."""
    try:
        check_expanded_size(path)
        # openpyxl warns about formatting that it does not support.
        with path.open("rb") as file, warnings.catch_warnings(action="ignore"):
            workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
            visible_sheets = [s for s in workbook.worksheets if s.sheet_state == "visible"]
            sheets = list(islice(filter(has_values, visible_sheets), 2))
            if len(sheets) > 1:
                message = f"Only the sheet {sheets[0].title!r} is imported"
                log.warn_about_file("other_sheets_ignored", message, sheet=sheets[0].title)
            for row in sheets[0].iter_rows() if sheets else ():
                yield [format_cell(cell) for cell in row]
    except FileError:
        raise
    except Exception as error:  # A damaged workbook raises any type, from zlib to KeyError.
        raise FileError("unsupported_file", "The file is not a readable XLSX workbook") from error
