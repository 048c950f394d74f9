"""The mapped cells of a file, and typed access to them."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from typing import Any, TypeVar

from ambertill.brands.currencies import get_currency_exponent
from ambertill.imports.parsing.fields import (
    FALSE_WORDS,
    LITERAL_FIELDS,
    TOTAL_ROW_WORDS,
    TRUE_WORDS,
)
from ambertill.imports.parsing.numbers import parse_number
from ambertill.imports.parsing.problems import (
    MAX_QUOTED_VALUE_LENGTH,
    CellError,
    ProblemLog,
    RowError,
    RowProblem,
    SkipReason,
)
from ambertill.imports.parsing.tables import Table
from ambertill.imports.parsing.text import clean_cell, clean_text, fold_keyword, shorten_name
from ambertill.models.imports import DecimalSeparator
from ambertill.schemas import MAX_NAME_LENGTH

# Files repeat their names, dates and prices, so each distinct text is parsed and stored once.
CACHE_SIZE = 100_000

T = TypeVar("T")


@dataclass
class MappedCells:
    """The cleaned cells of each mapped field, one list per field, aligned with `row_numbers`."""

    columns: dict[str, list[str]]
    row_numbers: list[int] = field(default_factory=list)
    # Rows with values past the header's last column, as an unquoted `4,50` leaves them.
    overflowing_row_numbers: set[int] = field(default_factory=set)


def load_cells(table: Table, mapping: dict[str, str], log: ProblemLog) -> MappedCells:
    cells = MappedCells({field_name: [] for field_name in mapping})
    targets = [
        (
            cells.columns[field_name],
            table.columns.index(column),
            lru_cache(CACHE_SIZE)(clean_text if field_name in LITERAL_FIELDS else clean_cell),
        )
        for field_name, column in mapping.items()
    ]
    width = len(table.columns)
    row: list[str] = []
    for row_number, row in table.rows:
        row.extend([""] * (width - len(row)))
        if len(row) > width and "".join(row[width:]).strip():
            cells.overflowing_row_numbers.add(row_number)
        cells.row_numbers.append(row_number)
        for values, index, clean in targets:
            values.append(clean(row[index]))

    if fold_keyword(next(cell for cell in row if cell.strip())) in TOTAL_ROW_WORDS:
        message = "The last row holds totals and is not imported"
        log.warnings.add(RowProblem(row=cells.row_numbers.pop(), code="total_row", message=message))
        log.skip_rows(SkipReason.TOTAL)
        for values in cells.columns.values():
            values.pop()
    return cells


class RowReader:
    """A cursor over the rows. Its `read_` methods raise `RowError` for an invalid cell."""

    def __init__(
        self,
        cells: MappedCells,
        mapping: dict[str, str],
        log: ProblemLog,
        currency: str,
        decimal_separator: DecimalSeparator,
    ) -> None:
        self.cells = cells
        self.mapping = mapping
        self.log = log
        self.index = 0
        self.exponent = get_currency_exponent(currency)
        self.parse_decimal: Callable[[str], Decimal] = lru_cache(CACHE_SIZE)(
            lambda text: parse_number(text, currency).get_value(decimal_separator)
        )
        self.fold_keyword = lru_cache(CACHE_SIZE)(fold_keyword)
        self.shortened_names: set[str] = set()

    def iterate_rows(self) -> Iterator[int]:
        """Move the cursor to each row in turn, and yield its number."""
        for index, row_number in enumerate(self.cells.row_numbers):
            self.index = index
            yield row_number

    def memoize(self, read: Callable[[], T], *field_names: str) -> Callable[[], T]:
        """Cache `read`, which depends only on the cells of `field_names`, by their text."""
        columns = [self.cells.columns[name] for name in field_names if name in self.mapping]
        results: dict[tuple[str, ...], T] = {}

        def read_cached() -> T:
            key = tuple([values[self.index] for values in columns])
            if key in results:
                return results[key]
            warning_count = self.log.warnings.count
            result = read()
            # A result with a warning is read again, so that each of its rows is reported.
            if self.log.warnings.count == warning_count and len(results) < CACHE_SIZE:
                results[key] = result
            return result

        return read_cached

    def get_text(self, field_name: str) -> str:
        """Return the cell's text, which is empty if the field is not mapped."""
        values = self.cells.columns.get(field_name)
        return values[self.index] if values else ""

    def get_keyword(self, field_name: str) -> str:
        return self.fold_keyword(self.get_text(field_name))

    def describe_problem(
        self, field_name: str, code: str, message: str, **params: Any
    ) -> RowProblem:
        return RowProblem(
            row=self.cells.row_numbers[self.index],
            column=self.mapping.get(field_name),
            value=self.get_text(field_name)[:MAX_QUOTED_VALUE_LENGTH] or None,
            code=code,
            message=message,
            params=params,
        )

    def build_error(self, field_name: str, code: str, message: str, **params: Any) -> RowError:
        return RowError(self.describe_problem(field_name, code, message, **params))

    def warn(self, field_name: str, code: str, message: str, **params: Any) -> None:
        self.log.warnings.add(self.describe_problem(field_name, code, message, **params))

    def check_cell_count(self) -> None:
        if self.cells.row_numbers[self.index] in self.cells.overflowing_row_numbers:
            raise self.build_error("", "too_many_cells", "The row has more cells than the header")

    def require_value(self, field_name: str) -> None:
        if not self.get_text(field_name):
            raise self.build_error(field_name, "required", f"{field_name} is empty")

    def read_value(self, field_name: str, parse: Callable[[str], T]) -> T | None:
        """Return the parsed cell, or None if it is empty."""
        text = self.get_text(field_name)
        try:
            return parse(text) if text else None
        except CellError as error:
            raise self.build_error(field_name, error.code, error.message, **error.params) from error

    def limit_name_length(self, field_name: str, name: str) -> str:
        """Shorten a `name` that is too long, with a warning at its first occurrence."""
        if len(name) > MAX_NAME_LENGTH and name not in self.shortened_names:
            self.shortened_names.add(name)
            message = f"{field_name} is shortened to {MAX_NAME_LENGTH} characters"
            self.warn(field_name, "name_shortened", message, limit=MAX_NAME_LENGTH)
        return shorten_name(name)

    def read_name(self, field_name: str) -> str:
        return self.limit_name_length(field_name, self.get_text(field_name))

    def read_flag(self, field_name: str) -> bool | None:
        if not self.get_text(field_name):
            return None
        word = self.get_keyword(field_name)
        if word not in TRUE_WORDS and word not in FALSE_WORDS:
            raise self.build_error(field_name, "invalid_flag", f"{field_name} is not yes or no")
        return word in TRUE_WORDS

    def read_number(self, field_name: str, limit: int | Decimal) -> Decimal | None:
        """Return the cell's number, whose magnitude is at most `limit`."""
        number = self.read_value(field_name, self.parse_decimal)
        if number is not None and abs(number) > limit:
            raise self.build_error(field_name, "number_too_large", f"{field_name} exceeds {limit}")
        return number

    def read_minor_units(self, field_name: str, limit: int) -> Decimal | None:
        number = self.read_number(field_name, Decimal(limit).scaleb(-self.exponent))
        return None if number is None else number.scaleb(self.exponent)

    def read_amount(self, field_name: str, limit: int) -> int | None:
        """Return the exact amount in minor units."""
        amount = self.read_minor_units(field_name, limit)
        if amount is None:
            return None
        if amount % 1:
            message = f"{field_name} has more than {self.exponent} decimals"
            raise self.build_error(field_name, "too_many_decimals", message, limit=self.exponent)
        return int(amount)

    def read_cost(self, field_name: str, limit: int) -> int | None:
        """Return a cost in minor units. It is rounded, since averaged costs have more decimals."""
        cost = self.read_minor_units(field_name, limit)
        if cost is None:
            return None
        if cost < 0:
            raise self.build_error(field_name, "negative_number", f"{field_name} is negative")
        if cost % 1:
            self.warn(field_name, "cost_rounded", f"{field_name} is rounded to the minor unit")
        return int(cost.to_integral_value(ROUND_HALF_UP))
