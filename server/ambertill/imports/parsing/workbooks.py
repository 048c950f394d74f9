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
from ambertill.imports.parsing.mapping import score_table
from ambertill.imports.parsing.problems import FileError, ProblemLog

MAX_EXPANDED_MEGABYTES = 500
# openpyxl streams worksheets, but holds shared strings and styles in memory.
MAX_RESIDENT_MEGABYTES = 64
# Spreadsheet applications compress about ten to one.
MAX_COMPRESSION_RATIO = 100
MAX_SHEET_COUNT = 50
SHEET_PROBE_ROW_COUNT = 50
SHEET_PROBE_COLUMN_COUNT = 100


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


def score_sheet(sheet: Any) -> tuple[int, int]:
    sheet.reset_dimensions()
    rows = islice(sheet.iter_rows(), SHEET_PROBE_ROW_COUNT)
    return score_table(
        [[format_cell(cell) for cell in row[:SHEET_PROBE_COLUMN_COUNT]] for row in rows]
    )


def choose_sheet(workbook: Any, log: ProblemLog) -> Any:
    """Return the visible sheet with the best header, such as the one after a cover sheet."""
    visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    scores = {sheet: score_sheet(sheet) for sheet in visible_sheets[:MAX_SHEET_COUNT]}
    best_sheet = max(scores, key=lambda sheet: scores[sheet])
    if sum(any(score) for score in scores.values()) > 1:
        message = f"Only the sheet {best_sheet.title!r} is imported"
        log.warn_about_file("other_sheets_ignored", message, sheet=best_sheet.title)
    return best_sheet


def read_workbook_rows(path: Path, log: ProblemLog) -> Iterator[list[str]]:
    try:
        check_expanded_size(path)
        # openpyxl warns about formatting that it does not support.
        with path.open("rb") as file, warnings.catch_warnings(action="ignore"):
            workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
            for row in choose_sheet(workbook, log).iter_rows():
                yield [format_cell(cell) for cell in row]
    except (FileError, MemoryError):
        raise
    except Exception as error:  # A damaged workbook raises any type, from zlib to KeyError.
        raise FileError("unsupported_file", "The file is not a readable XLSX workbook") from error
