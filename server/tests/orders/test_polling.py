from concurrent.futures import ThreadPoolExecutor

import pytest

from ambertill.orders import listing
from tests.support.responses import read_field_errors


def get_ids(page):
    return [order["id"] for order in page["items"]]


def test_active_orders_are_the_open_and_the_recently_completed(cafe, clock):
    cafe.sell()
    clock.advance(minutes=2)
    expected_orders = [cafe.sell(), cafe.check_out(), cafe.start(cafe.check_out())]
    cafe.cancel(cafe.check_out())
    clock.advance(minutes=9)

    assert cafe.list_orders(active=True)["items"] == expected_orders


def test_an_open_order_stays_active_past_midnight(cafe, clock):
    clock.set("2026-03-10T23:30Z")
    order = cafe.check_out()
    clock.advance(hours=1)

    assert get_ids(cafe.list_orders(active=True)) == [order["id"]]


def test_a_poll_with_no_change_is_empty(cafe):
    cafe.check_out()
    revision = cafe.list_orders(active=True)["revision"]

    page = cafe.list_orders(since=revision)

    assert (page["items"], page["revision"]) == ([], revision)


def test_a_poll_returns_a_cancelled_order(cafe):
    order = cafe.check_out()
    revision = cafe.list_orders(active=True)["revision"]
    cancelled_order = cafe.cancel(order)

    assert cafe.list_orders(since=revision)["items"] == [cancelled_order]


def test_a_poll_leaves_out_other_stores(cafe):
    cafe.check_out(storeId=cafe.add_store().id)
    order = cafe.check_out()

    assert get_ids(cafe.list_orders(since=0)) == [order["id"]]


def test_a_truncated_poll_continues_from_its_last_row(cafe, monkeypatch):
    monkeypatch.setattr(listing, "MAX_PAGE_SIZE", 2)
    expected_ids = [cafe.check_out()["id"] for _ in range(3)]

    first_page = cafe.list_orders(since=0)
    second_page = cafe.list_orders(since=first_page["revision"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert get_ids(first_page) + get_ids(second_page) == expected_ids


def test_a_device_ahead_of_a_restored_database_gets_the_current_revision(cafe):
    cafe.check_out()

    assert cafe.list_orders(since=500)["revision"] == 1


def test_polling_during_concurrent_checkouts_sees_every_order_once(cafe):
    items = [(cafe.latte, 1)]
    seen_ids, revision, is_finished = [], 0, False

    with ThreadPoolExecutor(8) as executor:
        checkouts = [executor.submit(cafe.check_out, items) for _ in range(48)]
        while not is_finished:
            is_finished = all(checkout.done() for checkout in checkouts)
            page = cafe.list_orders(since=revision)
            seen_ids += get_ids(page)
            revision = page["revision"]

    assert sorted(seen_ids) == sorted(checkout.result()["id"] for checkout in checkouts)


@pytest.mark.parametrize("other_filter", [{"status": "pending"}, {"search": "ana"}], ids=str)
def test_since_takes_no_other_filter(cafe, other_filter):
    params = {"storeId": cafe.store.id, "since": 0, **other_filter}

    assert read_field_errors(cafe.owner.get("/orders", params=params)) == {"since": "invalid"}


def test_a_poll_shows_the_latest_status_of_an_order_that_was_polled_before(cafe):
    order = cafe.check_out()
    cafe.list_orders(since=0)
    started_order = cafe.start(order)

    assert cafe.list_orders(since=0)["items"] == [started_order]


def test_a_poll_shows_the_latest_name_of_a_member(server, cafe):
    member = cafe.add_member("Ana Ruiz")
    cafe.check_out(memberId=member.id)
    cafe.list_orders(since=0)
    server.update(member, name="Ana Vega")

    assert cafe.list_orders(since=0)["items"][0]["memberName"] == "Ana Vega"


def test_the_kitchen_gets_no_costs_after_the_owner_polled_the_same_order(cafe):
    cafe.check_out()
    cafe.list_orders(since=0)

    response = cafe.kitchen.get("/orders", params={"storeId": cafe.store.id, "since": 0})

    assert "costTotal" not in response.json()["items"][0]
