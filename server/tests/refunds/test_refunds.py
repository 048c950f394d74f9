from uuid import UUID

import pytest
from sqlalchemy import select

from ambertill.models.refunds import Refund
from tests.support.cafe import Cafe
from tests.support.refunds import build_refund, post_refund, refund_order
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def sell_with_tip(cafe):
    cafe.update_store(tips_enabled=True)
    return cafe.sell(tip=150, amount_due=1050)


def test_a_whole_refund_returns_the_total_and_leaves_the_order_completed(cafe):
    order = cafe.sell()

    response = post_refund(cafe.manager, order)

    assert (response.status_code, response.json()["amount"]) == (201, 900)
    refunded_order = cafe.get_order(order)
    assert refunded_order["status"] == "completed"
    assert refunded_order["refunds"] == [response.json()]


def test_a_refund_by_line_returns_the_discounted_price_of_its_units(cafe):
    member = cafe.add_member()
    issue = cafe.add_coupon_issue(member)
    order = cafe.sell(total=810, memberId=member.id, couponIssueId=issue.id)

    assert refund_order(cafe.owner, order, {0: 1})["amount"] == 405


@pytest.mark.parametrize(
    ("tax_mode", "amount_due", "expected"),
    [("exclusive", 990, (450, 45, 495)), ("inclusive", 900, (450, 41, 450))],
)
def test_only_exclusive_tax_is_returned_on_top(cafe, tax_mode, amount_due, expected):
    cafe.update_store(tax_mode=tax_mode, tax_rate=10)

    refund = refund_order(cafe.owner, cafe.sell(amount_due=amount_due), {0: 1})

    assert (refund["total"], refund["taxTotal"], refund["amount"]) == expected


def test_a_refund_uses_the_tax_of_the_sale_after_the_rate_changes(cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=10)
    order = cafe.sell(amount_due=990)
    cafe.update_store(tax_mode="inclusive", tax_rate=21)

    assert refund_order(cafe.owner, order)["amount"] == 990


def test_the_tip_stays_unless_the_refund_includes_it(cafe):
    assert refund_order(cafe.owner, sell_with_tip(cafe))["amount"] == 900


def test_the_tip_can_be_refunded_alone(cafe):
    refund = refund_order(cafe.owner, sell_with_tip(cafe), {}, includeTip=True)

    assert (refund["total"], refund["amount"]) == (0, 150)


def test_the_tip_is_refunded_once(cafe):
    order = sell_with_tip(cafe)
    refund_order(cafe.owner, order, {0: 1}, includeTip=True)

    response = post_refund(cafe.owner, order, {0: 1}, includeTip=True)

    assert read_error(response) == (409, "tip_already_refunded")


def test_the_timeline_records_who_refunded_what(cafe):
    order = cafe.sell()

    refund = refund_order(cafe.manager, order, method="card_terminal")

    event = cafe.get_order(order)["timeline"][-1]
    assert (event["kind"], event["userName"]) == ("refunded", "Manager User")
    assert event["details"] == {
        "refundId": refund["id"],
        "amount": 900,
        "method": "card_terminal",
        "reason": "Spilled",
    }


def test_a_refund_reaches_polling_devices(cafe):
    order = cafe.sell()

    refund_order(cafe.owner, order)

    [changed] = cafe.list_orders(since=order["revision"])["items"]
    assert len(changed["refunds"]) == 1


def test_a_refund_is_dated_by_its_own_store_local_day(server, clock):
    cafe = Cafe(server, timezone="America/Mexico_City")
    order = cafe.sell()
    clock.set("2026-03-13T01:30Z")

    refund = refund_order(cafe.owner, order)

    [(local_date,)] = server.query(select(Refund.local_date).where(Refund.id == UUID(refund["id"])))
    assert str(local_date) == "2026-03-12"


def test_a_preview_gives_the_amounts_and_records_nothing(cafe):
    order = cafe.sell()
    body = {"lines": build_refund(order, {0: 1})["lines"]}

    preview = read_json(cafe.owner.post(f"/orders/{order['id']}/refunds/preview", body))

    assert preview["amount"] == 450
    assert cafe.get_order(order) == order


def test_refunding_more_than_is_left_is_refused_and_changes_nothing(cafe):
    order = cafe.sell()
    refund_order(cafe.owner, order, {0: 1})
    before = cafe.get_order(order)

    response = post_refund(cafe.owner, order, {0: 2})

    assert read_error(response) == (409, "refund_exceeds_sale")
    assert response.json()["params"] == {"name": "Latte", "remainingQty": 1}
    assert cafe.get_order(order) == before


def test_of_two_simultaneous_refunds_one_succeeds(cafe):
    order = cafe.sell()

    responses = run_concurrently(*[lambda: post_refund(cafe.owner, order)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(cafe.get_order(order)["refunds"]) == 1


def test_a_repeated_request_returns_the_first_refund(cafe):
    order = cafe.sell()

    responses = run_concurrently(*[lambda: post_refund(cafe.owner, order, {0: 1}, key="a")] * 3)

    assert [read_json(response) for response in responses] == cafe.get_order(order)["refunds"] * 3


def test_a_key_cannot_be_reused_for_another_refund(cafe):
    order = cafe.sell()
    refund_order(cafe.owner, order, {0: 1}, key="a")

    response = post_refund(cafe.owner, order, {0: 1}, key="a", method="other")

    assert read_error(response) == (409, "idempotency_key_reused")


def test_an_open_order_cannot_be_refunded(cafe):
    assert read_error(post_refund(cafe.owner, cafe.check_out())) == (409, "order_not_completed")


def test_a_cancelled_order_cannot_be_refunded(cafe):
    order = cafe.cancel(cafe.check_out())

    assert read_error(post_refund(cafe.owner, order)) == (409, "order_not_completed")


def test_a_line_of_another_order_is_not_found(cafe):
    order = {**cafe.sell(), "lines": cafe.sell()["lines"]}

    assert read_error(post_refund(cafe.owner, order)) == (404, "not_found")


def test_a_line_cannot_be_listed_twice(cafe):
    order = cafe.sell()
    lines = build_refund(order)["lines"] * 2

    response = post_refund(cafe.owner, order, lines=lines)

    assert read_field_errors(response) == {"lines.1.orderLineId": "duplicate"}


@pytest.mark.parametrize(
    ("quantities", "fields", "expected"),
    [
        ({}, {}, {"lines": "required"}),
        ({}, {"includeTip": True}, {"lines": "required"}),
        ({0: 0}, {}, {"lines.0.qty": "too_small"}),
        (None, {"reason": "  "}, {"reason": "required"}),
    ],
)
def test_an_incomplete_refund_is_refused(cafe, quantities, fields, expected):
    response = post_refund(cafe.owner, cafe.sell(), quantities, **fields)

    assert read_field_errors(response) == expected


def test_a_disabled_method_is_refused(cafe):
    cafe.update_store(payment_methods=["cash"])

    response = post_refund(cafe.owner, cafe.sell(), method="qr_wallet")

    assert read_field_errors(response) == {"method": "payment_method_disabled"}


def test_a_disabled_method_is_accepted_if_it_paid_for_the_order(cafe):
    order = cafe.sell(method="qr_wallet")
    cafe.update_store(payment_methods=["cash"])

    assert refund_order(cafe.owner, order, method="qr_wallet")["method"] == "qr_wallet"
