"""PostgreSQL writes a listed order's JSON, and Pydantic that of a checkout or a single order."""

import pytest

from tests.support.refunds import patch_tender, refund_order
from tests.support.responses import read_json

AWKWARD_TEXT = '"price_delta": \\ é 拿铁 🍵'


def get_listed_order(cafe, client=None):
    response = (client or cafe.owner).get("/orders", params={"storeId": cafe.store.id})
    [order] = read_json(response)["items"]
    return order


@pytest.mark.parametrize("time", ["2026-03-10T12:00:00Z", "2026-03-10T12:00:00.120Z"])
def test_listed_times_have_the_format_of_checkout(cafe, clock, time):
    clock.set(time)

    expected = cafe.check_out()

    assert get_listed_order(cafe) == expected


@pytest.mark.parametrize(
    ("tax_mode", "tax_rate", "amount_due"),
    [("inclusive", 10, 900), ("exclusive", 8.875, 980), ("exclusive", 0, 900)],
)
def test_listed_taxes_are_those_of_checkout(cafe, tax_mode, tax_rate, amount_due):
    cafe.update_store(tax_mode=tax_mode, tax_rate=tax_rate)

    expected = cafe.check_out(amount_due=amount_due)

    assert get_listed_order(cafe) == expected


def test_listed_options_and_notes_are_those_of_checkout(cafe):
    option = {"group": "Size", "choice": AWKWARD_TEXT}
    mocha = cafe.add_item("Mocha", price=450, options=[{**option, "price_delta": 50}])
    line = {"menuItemId": mocha.id, "qty": 1, "options": [option], "note": AWKWARD_TEXT}

    expected = cafe.check_out(lines=[line], total=500)

    assert get_listed_order(cafe) == expected


def test_a_listed_order_with_corrections_equals_the_single_order(cafe):
    order = cafe.sell()
    read_json(patch_tender(cafe.owner, order, "other"))
    refund_order(cafe.owner, order, {0: 1})

    assert get_listed_order(cafe) == cafe.get_order(order)


def test_a_cashier_lists_an_order_without_its_costs(cafe):
    cafe.check_out()
    get_listed_order(cafe, cafe.owner)

    order = get_listed_order(cafe, cafe.cashier)

    assert not {"costTotal", "unitCost", "cost"} & {*order, *order["lines"][0]}


def test_a_list_shows_a_refund_of_an_order_that_was_listed_before(cafe):
    order = cafe.sell()
    get_listed_order(cafe)

    refund = refund_order(cafe.owner, order)

    assert get_listed_order(cafe)["refunds"] == [refund]
