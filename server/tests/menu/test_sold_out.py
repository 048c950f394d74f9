from functools import partial

from tests.support.cafe import Cafe
from tests.support.menu import get_menu
from tests.support.responses import read_error, run_concurrently


def build_mark_url(cafe, item=None):
    return f"/stores/{cafe.store.id}/sold-out-items/{(item or cafe.latte).id}"


def is_sold_out(cafe, store=None):
    [item] = get_menu(cafe, storeId=(store or cafe.store).id)["items"]
    return item["soldOut"]


def test_a_mark_applies_to_one_store(cafe):
    cafe.kitchen.put(build_mark_url(cafe))

    assert (is_sold_out(cafe), is_sold_out(cafe, cafe.add_store())) == (True, False)


def test_a_sold_out_item_cannot_be_sold(cafe):
    cafe.kitchen.put(build_mark_url(cafe))

    assert read_error(cafe.post_checkout()) == (409, "item_unavailable")


def test_a_restored_item_is_available(cafe):
    cafe.kitchen.put(build_mark_url(cafe))

    cafe.cashier.delete(build_mark_url(cafe))

    assert not is_sold_out(cafe)


def test_a_mark_lapses_at_local_midnight(server, clock):
    cafe = Cafe(server, timezone="America/Mexico_City")
    cafe.owner.put(build_mark_url(cafe))

    clock.set("2026-03-10T23:59:59-06:00")
    assert is_sold_out(cafe)
    clock.advance(seconds=1)
    assert not is_sold_out(cafe)


def test_an_item_can_sell_out_again_on_a_later_day(cafe, clock):
    cafe.owner.put(build_mark_url(cafe))
    clock.advance(days=1)

    cafe.owner.put(build_mark_url(cafe))

    assert is_sold_out(cafe)


def test_concurrent_marks_all_succeed(cafe):
    responses = run_concurrently(*[partial(cafe.owner.put, build_mark_url(cafe))] * 4)

    assert {response.status_code for response in responses} == {204}


def test_a_foreign_item_cannot_be_marked(server, cafe):
    response = cafe.owner.put(build_mark_url(cafe, Cafe(server).latte))

    assert read_error(response) == (404, "not_found")
