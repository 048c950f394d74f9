"""What can be wrong with a file, a row or a cell."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from ambertill.schemas import Schema

MAX_LISTED_PROBLEMS = 1000
MAX_QUOTED_VALUE_LENGTH = 80


class ParseError(Exception):
    """An error with a stable `code`. Its arguments are positional so that it can be pickled."""

    def __init__(self, code: str, message: str, params: dict[str, Any] | None = None) -> None:
        super().__init__(code, message, params)
        self.code = code
        self.message = message
        self.params = params or {}


class FileError(ParseError):
    """The file as a whole cannot be read."""


class CellError(ParseError):
    """A cell's value is invalid."""


class RowProblem(Schema):
    """`row` counts as a spreadsheet does. It is None for a problem of the whole file."""

    row: int | None
    column: str | None = None
    value: str | None = None
    code: str
    message: str
    params: dict[str, Any] = {}


class RowError(Exception):
    """A row cannot be imported."""

    def __init__(self, problem: RowProblem) -> None:
        super().__init__(problem)
        self.problem = problem


class SkipReason(StrEnum):
    INVALID = "invalid"
    # A valid row of an order or an item that also has an invalid row.
    INCOMPLETE = "incomplete"
    VOID = "void"
    CANCELLED = "cancelled"
    REFUND = "refund"
    UNFINISHED = "unfinished"
    OTHER_STORE = "other_store"
    TOTAL = "total"


@dataclass
class ProblemList:
    """Counts every problem and keeps the first `MAX_LISTED_PROBLEMS`."""

    count: int = 0
    items: list[RowProblem] = field(default_factory=list)

    def add(self, problem: RowProblem) -> None:
        self.count += 1
        if self.count <= MAX_LISTED_PROBLEMS:
            self.items.append(problem)

    def sort_by_row(self) -> list[RowProblem]:
        return sorted(self.items, key=lambda problem: problem.row or 0)


@dataclass
class ProblemLog:
    """An error skips its row. A warning says how a row was adjusted before it was imported."""

    errors: ProblemList = field(default_factory=ProblemList)
    warnings: ProblemList = field(default_factory=ProblemList)
    skipped_row_counts: Counter[SkipReason] = field(default_factory=Counter)

    def skip_rows(self, reason: SkipReason, row_count: int = 1) -> None:
        if row_count:
            self.skipped_row_counts[reason] += row_count

    def reject_row(self, error: RowError) -> None:
        self.errors.add(error.problem)
        self.skip_rows(SkipReason.INVALID)

    def warn_about_file(self, code: str, message: str, **params: Any) -> None:
        self.warnings.add(RowProblem(row=None, code=code, message=message, params=params))
