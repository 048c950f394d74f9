"""The arithmetic of an order. Amounts are integer minor units and rates are percentages."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from math import floor

from ambertill.models.coupons import CouponKind
from ambertill.models.stores import TaxMode


@dataclass(frozen=True)
class OrderTotals:
    subtotal: int
    discount: int
    total: int
    tax_total: int
    amount_due: int
    line_discounts: list[int]
    line_taxes: list[int]


def allocate_by_largest_remainder(amount: int, weights: Sequence[int]) -> list[int]:
    """Split `amount` in proportion to `weights`, exactly. Equal remainders favour the first."""
    total_weight = sum(weights)
    if total_weight == 0:
        return [0] * len(weights)
    shares = [amount * weight // total_weight for weight in weights]
    remainders = [amount * weight % total_weight for weight in weights]
    indexes = sorted(range(len(weights)), key=lambda index: -remainders[index])
    for index in indexes[: amount - sum(shares)]:
        shares[index] += 1
    return shares


def calculate_unit_price(price: int, price_deltas: Sequence[int]) -> int:
    return max(0, price + sum(price_deltas))


def calculate_discount(subtotal: int, kind: CouponKind, value: int) -> int:
    discount = subtotal * value // 100 if kind is CouponKind.PERCENT else value
    return min(discount, subtotal)


def calculate_tax(amount: int, rate: Decimal, mode: TaxMode) -> int:
    """Return the tax inside (inclusive) or on top of (exclusive) `amount`, rounded half up."""
    if mode is TaxMode.NONE:
        return 0
    divisor = 100 + Fraction(rate) if mode is TaxMode.INCLUSIVE else 100
    return floor(amount * Fraction(rate) / divisor + Fraction(1, 2))


def calculate_line_taxes(
    line_totals: Sequence[int], line_rates: Sequence[Decimal], mode: TaxMode
) -> list[int]:
    """Round the tax once for each rate, and allocate it to that rate's lines."""
    indexes_by_rate = defaultdict(list)
    for index, rate in enumerate(line_rates):
        indexes_by_rate[rate].append(index)

    line_taxes = [0] * len(line_totals)
    for rate, indexes in indexes_by_rate.items():
        totals = [line_totals[index] for index in indexes]
        shares = allocate_by_largest_remainder(calculate_tax(sum(totals), rate, mode), totals)
        for index, share in zip(indexes, shares, strict=True):
            line_taxes[index] = share
    return line_taxes


def calculate_order_totals(
    line_subtotals: Sequence[int],
    line_rates: Sequence[Decimal],
    discount: int,
    tax_mode: TaxMode,
    tip: int,
) -> OrderTotals:
    line_discounts = allocate_by_largest_remainder(discount, line_subtotals)
    line_totals = [
        subtotal - share for subtotal, share in zip(line_subtotals, line_discounts, strict=True)
    ]
    line_taxes = calculate_line_taxes(line_totals, line_rates, tax_mode)
    total, tax_total = sum(line_totals), sum(line_taxes)
    return OrderTotals(
        subtotal=sum(line_subtotals),
        discount=discount,
        total=total,
        tax_total=tax_total,
        amount_due=total + (tax_total if tax_mode is TaxMode.EXCLUSIVE else 0) + tip,
        line_discounts=line_discounts,
        line_taxes=line_taxes,
    )
