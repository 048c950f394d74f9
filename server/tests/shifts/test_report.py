import pytest

from tests.support.refunds import refund_order
from tests.support.shifts import close_shift, open_shift


def get_report(cafe, shift):
    return close_shift(cafe, shift)["report"]


def pick_fields(record, *names):
    return tuple(record[name] for name in names)


def test_a_shift_without_sales_reports_zeros(cafe):
    report = get_report(cafe, open_shift(cafe))

    assert pick_fields(report, "orderCount", "netSales", "netCollected", "taxes") == (0, 0, 0, [])


def test_sales_outside_the_shift_or_the_store_are_left_out(cafe):
    other_store = cafe.add_store()
    earlier_order = cafe.check_out()
    shift = open_shift(cafe)
    cafe.complete(earlier_order)
    cafe.sell(storeId=other_store.id)

    assert pick_fields(get_report(cafe, shift), "orderCount", "netCollected") == (0, 0)


def test_paid_orders_that_are_still_open_are_counted_and_listed(cafe):
    shift = open_shift(cafe)
    cafe.sell()
    pending = cafe.check_out()

    report = get_report(cafe, shift)

    assert report["netSales"] == 1800
    assert [order["number"] for order in report["openOrders"]] == [pending["number"]]


def test_a_free_order_counts_with_its_discount(cafe):
    shift = open_shift(cafe)
    member = cafe.add_member()
    issue = cafe.add_coupon_issue(member, cafe.add_coupon(kind="amount", value=1000))
    cafe.sell(total=0, memberId=member.id, couponIssueId=issue.id)

    report = get_report(cafe, shift)

    assert pick_fields(report, "orderCount", "grossSales", "discountTotal") == (1, 900, 900)


def test_each_payment_method_has_its_totals(cafe):
    shift = open_shift(cafe)
    tenders = [{"method": "cash", "amount": 200}, {"method": "card_terminal", "amount": 700}]
    cafe.cancel(cafe.check_out(tenders=tenders))
    refund_order(cafe.owner, cafe.sell(tenders=tenders), {0: 1}, method="card_terminal")

    assert get_report(cafe, shift)["paymentMethods"] == [
        {"method": "cash", "received": 400, "repaid": 200, "refunded": 0, "net": 200},
        {"method": "card_terminal", "received": 1400, "repaid": 700, "refunded": 450, "net": 250},
    ]


def test_money_goes_back_in_the_shift_that_is_open_at_that_moment(cafe):
    first_shift = open_shift(cafe)
    sold, pending = cafe.sell(), cafe.check_out()
    close_shift(cafe, first_shift)
    second_shift = open_shift(cafe, 5000)
    refund_order(cafe.owner, sold, {0: 1})
    cafe.cancel(pending)

    closed = close_shift(cafe, second_shift)

    assert pick_fields(closed["report"], "cancellationTotal", "refundTotal") == (900, 450)
    assert closed["expectedCash"] == 3650


def test_cancellations_and_refunds_are_grouped_by_staff_member(cafe):
    shift = open_shift(cafe)
    cafe.cancel(cafe.check_out(), cafe.cashier)
    cafe.cancel(cafe.check_out(), cafe.cashier)
    cafe.cancel(cafe.check_out(), cafe.manager)
    refund_order(cafe.manager, cafe.sell(), {0: 1})

    report = get_report(cafe, shift)

    fields = ("userName", "count", "amount")
    assert [pick_fields(entry, *fields) for entry in report["cancellations"]] == [
        ("Cashier User", 2, 1800),
        ("Manager User", 1, 900),
    ]
    assert [pick_fields(entry, *fields) for entry in report["refunds"]] == [
        ("Manager User", 1, 450)
    ]


@pytest.mark.parametrize(
    ("mode", "amount_due", "taxable_amount", "tax"),
    [("exclusive", 990, 450, 45), ("inclusive", 900, 409, 41)],
)
def test_tax_is_net_of_cancellations_and_refunds(cafe, mode, amount_due, taxable_amount, tax):
    cafe.update_store(tax_mode=mode, tax_rate=10)
    shift = open_shift(cafe)
    cafe.cancel(cafe.check_out(amount_due=amount_due))
    refund_order(cafe.owner, cafe.sell(amount_due=amount_due), {0: 1})

    assert get_report(cafe, shift)["taxes"] == [
        {"mode": mode, "rate": "10", "taxableAmount": taxable_amount, "tax": tax}
    ]


def test_tips_are_collected_but_are_not_sales(cafe):
    cafe.update_store(tips_enabled=True)
    shift = open_shift(cafe)
    cafe.sell(tip=150, amount_due=1050)

    report = get_report(cafe, shift)

    assert pick_fields(report, "netSales", "tipTotal", "netCollected") == (900, 150, 1050)
