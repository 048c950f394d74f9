"""Refund arithmetic, in minor units."""

from collections.abc import Iterable
from dataclasses import dataclass


@dataclass(frozen=True)
class LineAmounts:
    """A number of units of one order line, with their discounted price and their tax."""

    qty: int = 0
    total: int = 0
    tax: int = 0


def calculate_line_refund(sold: LineAmounts, refunded: LineAmounts, qty: int) -> LineAmounts:
    """Return the share of `sold` for `qty` more units, given what is already `refunded`.

    Shares round down, and the refund of the last unit takes the remainder.
    """
    if refunded.qty + qty == sold.qty:
        return LineAmounts(qty, sold.total - refunded.total, sold.tax - refunded.tax)
    return LineAmounts(qty, sold.total * qty // sold.qty, sold.tax * qty // sold.qty)


def sum_line_amounts(lines: Iterable[LineAmounts]) -> LineAmounts:
    result = LineAmounts()
    for line in lines:
        result = LineAmounts(
            result.qty + line.qty, result.total + line.total, result.tax + line.tax
        )
    return result
