import json
from dataclasses import asdict
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from ambertill.models.coupons import CouponKind
from ambertill.models.stores import TaxMode
from ambertill.orders.pricing import (
    allocate_by_largest_remainder,
    calculate_discount,
    calculate_order_totals,
    calculate_unit_price,
)

# The app's tests read the same table, so the cart's preview cannot drift from the server.
PRICING_CASES = json.loads((Path(__file__).parent.parent / "pricing_cases.json").read_text())

weight_lists = st.lists(st.integers(0, 10**10), min_size=1, max_size=20).filter(any)


def price_case(case):
    lines, coupon = case["lines"], case["coupon"]
    subtotals = [
        calculate_unit_price(line["price"], line["priceDeltas"]) * line["qty"] for line in lines
    ]
    rates = [Decimal(line["taxRate"]) for line in lines]
    discount = 0
    if coupon:
        discount = calculate_discount(sum(subtotals), CouponKind(coupon["kind"]), coupon["value"])
    return calculate_order_totals(subtotals, rates, discount, TaxMode(case["taxMode"]), case["tip"])


@pytest.mark.parametrize("case", PRICING_CASES, ids=lambda case: case["name"])
def test_totals_match_the_shared_pricing_case(case):
    totals = asdict(price_case(case))

    assert {to_camel(name): value for name, value in totals.items()} == case["expected"]


@given(amount=st.integers(0, 10**10), weights=weight_lists)
def test_allocated_shares_sum_to_the_amount(amount, weights):
    assert sum(allocate_by_largest_remainder(amount, weights)) == amount


@given(weights=weight_lists, percent=st.integers(0, 100))
def test_no_line_is_discounted_below_zero(weights, percent):
    shares = allocate_by_largest_remainder(sum(weights) * percent // 100, weights)

    assert all(share <= weight for share, weight in zip(shares, weights, strict=True))
