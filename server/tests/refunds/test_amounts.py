from hypothesis import given
from hypothesis import strategies as st

from ambertill.refunds.amounts import LineAmounts, calculate_line_refund, sum_line_amounts


def refund_in_parts(sold, quantities):
    parts = []
    for qty in quantities:
        parts.append(calculate_line_refund(sold, sum_line_amounts(parts), qty))
    return parts


def test_the_last_refund_of_a_line_takes_the_remainder():
    parts = refund_in_parts(LineAmounts(qty=3, total=1001, tax=89), [1, 1, 1])

    assert [(part.total, part.tax) for part in parts] == [(333, 29), (333, 29), (335, 31)]


@given(
    quantities=st.lists(st.integers(1, 50), min_size=1, max_size=20),
    total=st.integers(0, 10**10),
    tax=st.integers(0, 10**9),
)
def test_parts_are_never_negative_and_sum_to_the_line(quantities, total, tax):
    sold = LineAmounts(sum(quantities), total, tax)

    parts = refund_in_parts(sold, quantities)

    assert sum_line_amounts(parts) == sold
    assert all(part.total >= 0 and part.tax >= 0 for part in parts)
