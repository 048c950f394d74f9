import pytest

from tests.support.refunds import patch_tender, refund_order
from tests.support.reports import get_report, select_fields
from tests.support.responses import read_json

TAX_FIELDS = ("rate", "taxableAmount", "tax", "refundedTaxableAmount", "refundedTax")


@pytest.fixture
def taxed_order(cafe):
    """Two lattes, with 90 of exclusive tax and a tip of 100."""
    cafe.update_store(tax_mode="exclusive", tax_rate=10, tips_enabled=True)
    return cafe.sell(amount_due=1090, tip=100)


def test_exclusive_tax_and_tips_are_not_revenue(cafe, taxed_order):
    report = get_report(cafe, "overview")

    assert (report["revenue"], report["taxTotal"], report["tipTotal"]) == (900, 90, 100)


def test_payment_methods_show_everything_that_was_collected(cafe, taxed_order):
    cash = get_report(cafe, "overview")["paymentMethods"][0]

    assert (cash["method"], cash["amount"]) == ("cash", 1090)


def test_a_fully_refunded_sale_nets_to_zero(cafe, taxed_order):
    refund_order(cafe.owner, taxed_order, {0: 2})

    report = get_report(cafe, "overview")

    assert (report["revenue"], report["refundTotal"], report["netRevenue"]) == (900, 900, 0)


def test_a_refund_counts_on_its_own_date(cafe, clock, taxed_order):
    clock.advance(days=1)
    refund_order(cafe.owner, taxed_order, {0: 1})

    assert get_report(cafe, "overview", "2026-03-10")["netRevenue"] == 900
    assert get_report(cafe, "overview", "2026-03-11")["netRevenue"] == -450


def test_a_rate_with_only_refunds_is_reported(cafe, clock, taxed_order):
    clock.advance(days=1)
    refund_order(cafe.owner, taxed_order, {0: 1})

    rates = get_report(cafe, "taxes", "2026-03-11")["items"]

    assert select_fields(rates, *TAX_FIELDS) == [("10", 0, 0, 450, 45)]


def test_each_rate_has_its_taxable_amount_without_inclusive_tax(cafe):
    food = cafe.add_category("Food")
    cafe.update_store(tax_mode="inclusive", tax_rate=20, category_tax_rates={str(food.id): "5.5"})
    order = cafe.sell([(cafe.latte, 2), (cafe.add_item("Quiche", 1055, category=food), 1)])
    refund_order(cafe.owner, order, {0: 1})

    rates = get_report(cafe, "taxes")["items"]

    assert select_fields(rates, *TAX_FIELDS) == [("20", 750, 150, 375, 75), ("5.5", 1000, 55, 0, 0)]


def test_a_store_without_tax_has_no_rates(cafe):
    refund_order(cafe.owner, cafe.sell(), {0: 1})

    assert get_report(cafe, "taxes")["items"] == []


def test_a_corrected_tender_moves_to_its_new_method(cafe):
    read_json(patch_tender(cafe.owner, cafe.sell(), "card_terminal"))

    methods = get_report(cafe, "overview")["paymentMethods"]
    assert select_fields(methods, "method", "amount")[:2] == [("cash", 0), ("card_terminal", 900)]
