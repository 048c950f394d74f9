"""Parses an upload, and writes its records to files. The bulk ones are ready for COPY."""

import csv
from collections.abc import Iterable
from pathlib import Path

from ambertill.imports.parsing.ambiguity import infer_date_order, infer_decimal_separator
from ambertill.imports.parsing.job import FileReport, ParsedFile, ParseJob, Question
from ambertill.imports.parsing.mapping import find_missing_fields, recognize_format, suggest_mapping
from ambertill.imports.parsing.members import read_members
from ambertill.imports.parsing.menu import MenuReader
from ambertill.imports.parsing.problems import (
    MAX_QUOTED_VALUE_LENGTH,
    FileError,
    ProblemLog,
)
from ambertill.imports.parsing.records import (
    LINES_FILE_NAME,
    MEMBERS_FILE_NAME,
    ORDERS_FILE_NAME,
    UPLOAD_FILE_NAME,
    MenuRecords,
    write_menu_records,
)
from ambertill.imports.parsing.rows import RowReader, load_cells
from ambertill.imports.parsing.sale_rows import SaleRowReader
from ambertill.imports.parsing.sales import SalesReader
from ambertill.imports.parsing.tables import Table, open_table
from ambertill.imports.parsing.text import clean_text
from ambertill.models.imports import DateOrder, DecimalSeparator, ImportKind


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
