"""What the API sends to the parser's process, and what it receives."""

from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Literal

from ambertill.imports.parsing.problems import RowProblem, SkipReason
from ambertill.models.imports import DateOrder, DecimalSeparator, ImportKind
from ambertill.schemas import Schema


@dataclass(frozen=True)
class TargetStore:
    name: str
    timezone: str
    today: date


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


class Question(Schema):
    """Asks for the setting `name`, with the first value that depends on it and its readings."""

    name: Literal["dateOrder", "decimalSeparator"]
    row: int
    value: str
    # Answer -> what `value` then means, as an ISO date or a plain decimal.
    readings: dict[str, str]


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
