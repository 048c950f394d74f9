from decimal import Decimal

import pytest

from tests.support.responses import read_field_errors


def test_cash_gives_change(cafe):
    order = cafe.check_out(tenders=[{"method": "cash", "amount": 900, "tendered": 1000}])

    assert order["tenders"][0]["change"] == 100


def test_split_tenders_keep_their_sequence(cafe):
    tenders = [{"method": "qr_wallet", "amount": 500}, {"method": "cash", "amount": 400}]

    order = cafe.get_order(cafe.check_out(tenders=tenders))

    assert [(tender["method"], tender["amount"]) for tender in order["tenders"]] == [
        ("qr_wallet", 500),
        ("cash", 400),
    ]


@pytest.mark.parametrize(
    ("tender", "expected"),
    [
        ({"amount": 800}, {"tenders": "tenders_mismatch"}),
        ({"amount": 1000}, {"tenders": "tenders_mismatch"}),
        ({"amount": 0}, {"tenders.0.amount": "too_small"}),
        ({"tendered": 800}, {"tenders.0.tendered": "tendered_too_small"}),
        ({"method": "other", "tendered": 1000}, {"tenders.0.tendered": "change_not_allowed"}),
    ],
)
def test_an_invalid_tender_is_refused(cafe, tender, expected):
    response = cafe.post_checkout(tenders=[{"method": "cash", "amount": 900, **tender}])

    assert read_field_errors(response) == expected


def test_a_disabled_method_is_refused(cafe):
    cafe.update_store(payment_methods=["cash"])

    errors = read_field_errors(cafe.post_checkout(method="qr_wallet"))

    assert errors == {"tenders.0.method": "payment_method_disabled"}


def test_an_order_with_nothing_to_pay_has_no_tenders(cafe):
    assert cafe.check_out([(cafe.add_item("Water", price=0), 1)])["tenders"] == []


def test_exclusive_tax_and_the_tip_are_paid_on_top_of_the_total(cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=Decimal("8.875"))

    order = cafe.check_out(tip=100, amount_due=1080)

    assert (order["total"], order["taxTotal"], order["amountDue"]) == (900, 80, 1080)


def test_tenders_that_leave_out_exclusive_tax_are_refused_with_the_amount_due(cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=10)

    response = cafe.post_checkout()

    assert response.json()["fields"]["tenders"]["params"] == {"amountDue": 990}


def test_a_category_rate_replaces_the_default_rate(cafe):
    bakery = cafe.add_category("Bakery")
    bread = cafe.add_item("Bread", price=520, category=bakery)
    cafe.update_store(tax_mode="inclusive", tax_rate=21, category_tax_rates={str(bakery.id): "4"})

    order = cafe.check_out([(cafe.latte, 2), (bread, 1)])

    assert order["taxes"] == [
        {"rate": "4", "taxableAmount": 500, "tax": 20},
        {"rate": "21", "taxableAmount": 744, "tax": 156},
    ]


def test_a_tax_edit_leaves_past_orders_unchanged(cafe):
    cafe.update_store(tax_mode="inclusive", tax_rate=21)
    order = cafe.check_out()

    cafe.update_store(tax_mode="exclusive", tax_rate=10)

    assert cafe.get_order(order) == order


def test_a_tip_has_an_upper_limit(cafe):
    response = cafe.post_checkout(tip=10**9, amount_due=900 + 10**9)

    assert read_field_errors(response) == {"tip": "too_large"}
