import pytest

from tests.support.refunds import refund_order
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently
from tests.support.shifts import (
    close_shift,
    get_shift,
    open_shift,
    post_cash_movement,
    post_close,
    post_shift,
)


def get_current_shift(cafe):
    return read_json(cafe.cashier.get(f"/stores/{cafe.store.id}/shifts/current"))["shift"]


def list_closed_shifts(cafe, **params):
    return read_json(cafe.cashier.get(f"/stores/{cafe.store.id}/shifts", params=params))


def test_the_current_shift_is_the_open_one(cafe):
    shift = open_shift(cafe, 500)
    assert get_current_shift(cafe) == shift

    close_shift(cafe, shift)
    assert get_current_shift(cafe) is None


def test_an_open_shift_does_not_reveal_the_expected_cash(cafe):
    shift = open_shift(cafe, 500)
    cafe.sell()

    current = get_shift(cafe, shift)

    assert (current["expectedCash"], current["cashVariance"], current["report"]) == (None,) * 3


def test_change_is_not_counted_as_drawer_cash(cafe):
    shift = open_shift(cafe, 500)
    sandwich = cafe.add_item("Sandwich", price=749)
    cafe.sell([(sandwich, 1)], tenders=[{"method": "cash", "amount": 749, "tendered": 1000}])

    assert close_shift(cafe, shift, 1249)["expectedCash"] == 1249


@pytest.mark.parametrize(("counted_cash", "variance"), [(450, -50), (500, 0), (520, 20)])
def test_the_variance_is_counted_minus_expected(cafe, counted_cash, variance):
    assert close_shift(cafe, open_shift(cafe, 500), counted_cash)["cashVariance"] == variance


def test_cash_movements_change_the_expected_cash(cafe):
    shift = open_shift(cafe, 500)
    read_json(post_cash_movement(cafe, shift, "cash_in", 2000))
    read_json(post_cash_movement(cafe, shift, "cash_out", 300))

    closed = close_shift(cafe, shift)

    assert closed["expectedCash"] == 2200
    assert [movement["amount"] for movement in closed["cashMovements"]] == [2000, 300]


def test_a_repeated_cash_movement_is_recorded_once(cafe):
    shift = open_shift(cafe)

    responses = run_concurrently(*[lambda: post_cash_movement(cafe, shift, "cash_in", 50, "a")] * 2)

    movements = get_shift(cafe, shift)["cashMovements"]
    assert [read_json(response) for response in responses] == movements * 2


def test_a_cash_movement_needs_an_amount_and_a_reason(cafe):
    response = post_cash_movement(cafe, open_shift(cafe), "cash_out", 0, reason="")

    assert read_field_errors(response) == {"amount": "too_small", "reason": "required"}


def test_a_closed_shift_takes_no_cash_movement(cafe):
    shift = close_shift(cafe, open_shift(cafe))

    assert read_error(post_cash_movement(cafe, shift, "cash_in", 50)) == (409, "shift_closed")


@pytest.mark.parametrize(("amount", "code"), [(-1, "too_small"), (10**12, "too_large")])
def test_the_opening_cash_is_bounded(cafe, amount, code):
    assert read_field_errors(post_shift(cafe, amount)) == {"openingCash": code}


def test_a_second_shift_cannot_open(cafe):
    shift = open_shift(cafe, 500)

    assert read_error(post_shift(cafe, 900)) == (409, "shift_already_open")
    assert get_current_shift(cafe) == shift


def test_of_two_simultaneous_openings_one_succeeds(cafe):
    responses = run_concurrently(*[lambda: post_shift(cafe)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_a_shift_cannot_close_twice(cafe):
    closed = close_shift(cafe, open_shift(cafe), 100, note="Till key is with Sam")

    assert read_error(post_close(cafe, closed, 200)) == (409, "shift_closed")
    assert get_shift(cafe, closed) == closed


def test_of_two_simultaneous_closings_one_succeeds(cafe):
    shift = open_shift(cafe)

    responses = run_concurrently(*[lambda: post_close(cafe, shift)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_sale_that_races_the_closing_is_wholly_in_or_out_of_the_report(cafe):
    shift = open_shift(cafe)
    cafe.check_out()

    *orders, closed = run_concurrently(*[cafe.check_out] * 6, lambda: close_shift(cafe, shift))

    order_count = 1 + sum(order["tenders"][0]["shiftId"] == shift["id"] for order in orders)
    assert closed["report"]["orderCount"] == order_count
    assert closed["expectedCash"] == order_count * 900


def test_later_changes_do_not_rewrite_a_closed_shift(cafe):
    shift = open_shift(cafe)
    sold, pending = cafe.sell(), cafe.check_out()
    closed = close_shift(cafe, shift, 1800)

    refund_order(cafe.owner, sold)
    cafe.cancel(pending)
    cafe.update_store(name="Renamed")

    assert get_shift(cafe, shift) == closed


def test_each_store_numbers_its_shifts_from_one(cafe):
    close_shift(cafe, open_shift(cafe))

    shifts = [open_shift(cafe), open_shift(cafe, store=cafe.add_store())]

    assert [shift["number"] for shift in shifts] == [2, 1]


def test_the_history_pages_through_closed_shifts_newest_first(cafe):
    for _ in range(3):
        close_shift(cafe, open_shift(cafe))
    open_shift(cafe)

    first_page = list_closed_shifts(cafe, limit=2)
    last_page = list_closed_shifts(cafe, limit=2, cursor=first_page["nextCursor"])

    assert [shift["number"] for shift in first_page["items"] + last_page["items"]] == [3, 2, 1]
    assert last_page["nextCursor"] is None


def test_the_history_gives_the_sales_of_each_shift(cafe):
    shift = open_shift(cafe)
    cafe.sell()
    close_shift(cafe, shift, 850)

    [entry] = list_closed_shifts(cafe)["items"]

    assert (entry["orderCount"], entry["netSales"], entry["cashVariance"]) == (1, 900, -50)
