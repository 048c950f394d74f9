"""Parses an upload, and writes its records to files. The bulk ones are ready for COPY."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel

from ambertill.imports.parsing.ambiguity import Question, infer_date_order, infer_decimal_separator
from ambertill.imports.parsing.mapping import find_missing_fields, recognize_format, suggest_mapping
from ambertill.imports.parsing.members import read_members
from ambertill.imports.parsing.menu import ItemRecord, MenuReader
from ambertill.imports.parsing.problems import (
    MAX_QUOTED_VALUE_LENGTH,
    FileError,
    ProblemLog,
    RowProblem,
    SkipReason,
)
from ambertill.imports.parsing.rows import RowReader, load_cells
from ambertill.imports.parsing.sale_rows import SaleRowReader, TargetStore
from ambertill.imports.parsing.sales import SalesReader
from ambertill.imports.parsing.tables import Table, open_table
from ambertill.imports.parsing.text import clean_text
from ambertill.models.imports import DateOrder, DecimalSeparator, ImportKind
from ambertill.schemas import Schema

UPLOAD_FILE_NAME = "upload"
MEMBERS_FILE_NAME = "members.csv"
ORDERS_FILE_NAME = "orders.csv"
LINES_FILE_NAME = "lines.csv"
MENU_FILE_NAME = "menu.json"
RECORD_FILE_NAMES = (MEMBERS_FILE_NAME, ORDERS_FILE_NAME, LINES_FILE_NAME, MENU_FILE_NAME)


@dataclass(frozen=True)
class ParseJob:
    # Holds the upload, and receives the record files.
    directory: Path
    kind: ImportKind
    currency: str
    store: TargetStore | None = None
    # None asks for a suggestion.
    column_mapping: dict[str, str] | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None


class FileReport(Schema):
    """What the file holds. Rows are read only if no field is missing and no question is open."""

    format: str | None
    columns: list[str]
    # Column -> its first value.
    sample_values: dict[str, str]
    missing_fields: list[str]
    question: Question | None = None
    row_count: int = 0
    skipped_row_counts: dict[SkipReason, int] = {}
    row_error_count: int = 0
    row_errors: list[RowProblem] = []
    row_warning_count: int = 0
    row_warnings: list[RowProblem] = []

    @property
    def has_records(self) -> bool:
        return not self.missing_fields and self.question is None


@dataclass(frozen=True)
class ParsedFile:
    report: FileReport
    column_mapping: dict[str, str]


class MenuRecords(BaseModel):
    """The categories and items of a menu file, or the items that a sales file names."""

    categories: list[str] = []
    items: list[ItemRecord]


def write_menu_records(directory: Path, records: MenuRecords) -> None:
    (directory / MENU_FILE_NAME).write_text(records.model_dump_json(), encoding="utf-8")


def read_menu_records(directory: Path) -> MenuRecords:
    return MenuRecords.model_validate_json((directory / MENU_FILE_NAME).read_bytes())


def write_records(path: Path, records: Iterable[tuple[object, ...]]) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        csv.writer(file).writerows(records)


def get_sample_values(table: Table) -> dict[str, str]:
    samples: dict[str, str] = {}
    for row in table.head:
        for column, cell in zip(table.columns, row, strict=False):
            if column not in samples and cell.strip():
                samples[column] = clean_text(cell[:MAX_QUOTED_VALUE_LENGTH])
    return samples


def convert_rows(job: ParseJob, reader: RowReader, date_order: DateOrder) -> None:
    if job.kind is ImportKind.MENU:
        menu = MenuReader(reader)
        items = menu.read_items()
        categories = list(menu.categories.values())
        write_menu_records(job.directory, MenuRecords(categories=categories, items=items))
    elif job.store:
        sales = SalesReader(SaleRowReader(reader, job.store, date_order))
        write_records(job.directory / LINES_FILE_NAME, sales.read_lines())
        write_records(job.directory / ORDERS_FILE_NAME, sales.build_orders())
        write_records(job.directory / MEMBERS_FILE_NAME, sales.members.values())
        write_menu_records(job.directory, MenuRecords(items=sales.items))
    else:
        write_records(job.directory / MEMBERS_FILE_NAME, read_members(reader))


def parse_file(job: ParseJob) -> ParsedFile:
    """Parse the job's upload. Raises `FileError` if it cannot be read at all."""
    log = ProblemLog()
    table = open_table(job.directory / UPLOAD_FILE_NAME, log)
    file_format = recognize_format(job.kind, table.columns)
    mapping = job.column_mapping
    if mapping is None:
        mapping = suggest_mapping(job.kind, table.columns, table.head, file_format)
    cells = load_cells(table, mapping, log)
    report = FileReport(
        format=file_format.name if file_format else None,
        columns=table.columns,
        sample_values=get_sample_values(table),
        missing_fields=find_missing_fields(job.kind, mapping),
        row_count=len(cells.row_numbers) + log.skipped_row_counts.total(),
    )
    parsed = ParsedFile(report, mapping)
    if report.missing_fields:
        return parsed

    # A known export that still has its commas was not saved again under another locale.
    default_separator = DecimalSeparator.POINT if file_format and table.delimiter == "," else None
    separator = job.decimal_separator or infer_decimal_separator(
        cells, job.currency, default_separator
    )
    date_order = job.date_order or infer_date_order(cells)
    if isinstance(date_order, Question):
        report.question = date_order
    elif isinstance(separator, Question):
        report.question = separator
    else:
        reader = RowReader(cells, mapping, log, job.currency, separator)
        try:
            convert_rows(job, reader, date_order)
        except FileError:
            # The item limit: a guessed item column, such as `Name`, may hold customers instead.
            if job.kind is not ImportKind.SALES or job.column_mapping or file_format:
                raise
            del mapping["itemName"]
            report.missing_fields = ["itemName"]
            return parsed

    report.skipped_row_counts = dict(log.skipped_row_counts)
    report.row_error_count, report.row_errors = log.errors.count, log.errors.sort_by_row()
    report.row_warning_count, report.row_warnings = log.warnings.count, log.warnings.sort_by_row()
    return parsed
