import pytest

from tests.support.cafe import Cafe
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def test_the_timeline_records_who_did_what_and_when(cafe, clock):
    order = cafe.check_out(client=cafe.cashier)
    clock.advance(minutes=1)
    order = read_json(cafe.post_status(order, "in_progress", cafe.kitchen))
    clock.advance(minutes=4)
    cafe.post_status(order, "completed", cafe.manager)

    timeline = cafe.get_order(order)["timeline"]

    assert [(event["kind"], event["userName"], event["at"]) for event in timeline] == [
        ("created", "Cashier User", "2026-03-10T12:00:00Z"),
        ("started", "Kitchen User", "2026-03-10T12:01:00Z"),
        ("completed", "Manager User", "2026-03-10T12:05:00Z"),
    ]


def test_a_stale_expected_status_gives_the_current_order(cafe):
    order = cafe.check_out()
    started_order = cafe.start(order)

    response = cafe.post_status(order, "in_progress")

    assert read_error(response) == (409, "status_conflict")
    assert response.json()["order"] == started_order


def test_the_order_in_a_conflict_omits_costs_for_the_kitchen(cafe):
    response = cafe.post_status(cafe.check_out(), "completed", cafe.kitchen)

    assert "costTotal" not in response.json()["order"]


def test_a_step_cannot_be_skipped(cafe):
    assert read_error(cafe.post_status(cafe.check_out(), "completed")) == (409, "status_conflict")


def test_a_step_cannot_be_reversed(cafe):
    order = cafe.start(cafe.check_out())

    assert read_error(cafe.post_status(order, "pending")) == (409, "status_conflict")


def test_the_status_endpoint_cannot_cancel(cafe):
    errors = read_field_errors(cafe.post_status(cafe.check_out(), "cancelled"))

    assert errors == {"status": "invalid"}


@pytest.mark.parametrize("close_order", [Cafe.complete, Cafe.cancel])
def test_a_closed_order_cannot_be_started(cafe, close_order):
    order = close_order(cafe, cafe.check_out())

    assert read_error(cafe.post_status(order, "in_progress")) == (409, "status_conflict")


@pytest.mark.parametrize("close_order", [Cafe.complete, Cafe.cancel])
def test_a_closed_order_cannot_be_cancelled(cafe, close_order):
    order = close_order(cafe, cafe.check_out())

    assert read_error(cafe.post_cancel(order)) == (409, "status_conflict")


def test_only_one_of_a_parallel_finish_and_cancel_succeeds(cafe):
    order = cafe.start(cafe.check_out())

    responses = run_concurrently(
        lambda: cafe.post_status(order, "completed"), lambda: cafe.post_cancel(order)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_cancelling_records_the_reason(cafe):
    order = read_json(cafe.post_cancel(cafe.check_out(), cafe.cashier, reason="Wrong order"))

    assert (order["status"], order["cancelReason"]) == ("cancelled", "Wrong order")


def test_cancelling_requires_a_reason(cafe):
    errors = read_field_errors(cafe.post_cancel(cafe.check_out(), reason="  "))

    assert errors == {"reason": "required"}


def test_cancelling_repays_every_tender(cafe):
    tenders = [{"method": "cash", "amount": 400}, {"method": "other", "amount": 500}]

    order = cafe.cancel(cafe.check_out(tenders=tenders))

    assert [tender["repaidAt"] for tender in order["tenders"]] == ["2026-03-10T12:00:00Z"] * 2


def test_a_cashier_cannot_cancel_an_order_in_progress(cafe):
    order = cafe.start(cafe.check_out())

    assert read_error(cafe.post_cancel(order, cafe.cashier)) == (403, "forbidden")


def test_a_manager_can_cancel_an_order_in_progress(cafe):
    assert cafe.cancel(cafe.start(cafe.check_out()), cafe.manager)["status"] == "cancelled"
