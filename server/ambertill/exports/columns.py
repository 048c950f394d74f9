"""Describes the columns of an exported table, and converts records to its cells."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from ambertill.exports.csv_writer import Cell, convert_to_major_units

Table = list[list[Cell]]


@dataclass(frozen=True)
class Column:
    """`field` names an attribute of each record."""

    header: str
    field: str

    def convert_value(self, value: Any, currency_exponent: int) -> Any:
        return value


class MoneyColumn(Column):
    def convert_value(self, value: int | None, currency_exponent: int) -> Decimal | None:
        return None if value is None else convert_to_major_units(value, currency_exponent)


class PercentColumn(Column):
    def convert_value(self, value: float | None, currency_exponent: int) -> Decimal | None:
        return None if value is None else Decimal(f"{value * 100:.1f}")


def build_table(columns: Sequence[Column], records: Iterable[object], exponent: int) -> Table:
    """Return a header row, and a row for each of `records`."""
    rows = [
        [column.convert_value(getattr(record, column.field), exponent) for column in columns]
        for record in records
    ]
    return [[column.header for column in columns], *rows]
