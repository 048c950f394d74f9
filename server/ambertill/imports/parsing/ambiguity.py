"""Settles the decimal separator and the date order from a file's own values, or asks."""

from contextlib import suppress

from ambertill.imports.parsing.dates import parse_date_candidates, split_timestamp
from ambertill.imports.parsing.fields import NUMBER_FIELDS
from ambertill.imports.parsing.job import Question
from ambertill.imports.parsing.numbers import parse_number
from ambertill.imports.parsing.problems import CellError
from ambertill.imports.parsing.rows import MappedCells
from ambertill.models.imports import DateOrder, DecimalSeparator


def infer_decimal_separator(
    cells: MappedCells, currency: str, default: DecimalSeparator | None
) -> DecimalSeparator | Question:
    """`1.234` is settled by the file's other numbers, or by `default` if none has a separator."""
    implied_values: set[DecimalSeparator] = set()
    question = None
    for field_name, values in cells.columns.items():
        for text in dict.fromkeys(values) if field_name in NUMBER_FIELDS else ():
            with suppress(CellError):
                number = parse_number(text, currency)
                if len(number.values) == 1:
                    implied_values.update(number.values)
                elif number.is_ambiguous and question is None:
                    question = Question(
                        name="decimalSeparator",
                        row=cells.row_numbers[values.index(text)],
                        value=text,
                        readings={key: f"{n.normalize():f}" for key, n in number.values.items()},
                    )
    if len(implied_values) == 1:
        return implied_values.pop()
    if default and not implied_values:
        return default
    return question or DecimalSeparator.POINT


def infer_date_order(cells: MappedCells) -> DateOrder | Question:
    """One date such as 13/03/2026 settles the order, unless another date contradicts it."""
    row_numbers: dict[str, int] = {}
    for text, row_number in zip(cells.columns.get("date", []), cells.row_numbers, strict=False):
        row_numbers.setdefault(split_timestamp(text)[0], row_number)

    implied_values: set[DateOrder] = set()
    question = None
    for text, row_number in row_numbers.items():
        candidates = parse_date_candidates(text)
        if len(candidates) == 1:
            implied_values.update(candidates)
        # A date with two readings illustrates the question better than a date with one.
        depends_on_order = len(set(candidates.values())) > 1 or len(candidates) == 1
        if depends_on_order and (question is None or len(question.readings) < len(candidates)):
            readings = {str(order): day.isoformat() for order, day in candidates.items()}
            question = Question(name="dateOrder", row=row_number, value=text, readings=readings)
    if len(implied_values) == 1:
        return implied_values.pop()
    return question or DateOrder.DAY_FIRST
