from datetime import date

from tests.support.cafe import Cafe
from tests.support.responses import read_json, run_concurrently


def get_numbers(order):
    return order["number"], order["pickupNumber"]


def test_the_first_order_of_a_day_has_number_1(cafe):
    assert get_numbers(cafe.check_out()) == ("260310-0001", 1)


def test_parallel_checkouts_take_consecutive_numbers(cafe):
    body = cafe.build_checkout()

    orders = run_concurrently(*[lambda: read_json(cafe.owner.post("/orders", body))] * 20)

    assert sorted(order["pickupNumber"] for order in orders) == list(range(1, 21))


def test_each_store_has_its_own_numbers(cafe):
    cafe.check_out()

    assert cafe.check_out(storeId=cafe.add_store().id)["pickupNumber"] == 1


def test_the_pickup_number_wraps_after_999_and_the_order_number_does_not(cafe):
    cafe.update_store(pickup_date=date(2026, 3, 10), next_daily_sequence=999)

    numbers = [get_numbers(cafe.check_out()) for _ in range(2)]

    assert numbers == [("260310-0999", 999), ("260310-1000", 1)]


def test_a_failed_checkout_consumes_no_number(cafe):
    cafe.check_out()
    cafe.post_checkout(amount_due=1)

    assert cafe.check_out()["pickupNumber"] == 2


def test_the_order_takes_the_date_of_the_store(server, clock):
    cafe = Cafe(server, timezone="America/Mexico_City")
    clock.set("2026-03-11T01:30Z")

    assert cafe.check_out()["localDate"] == "2026-03-10"


def test_numbers_restart_at_the_midnight_of_the_store(server, clock):
    cafe = Cafe(server, timezone="America/Mexico_City")
    clock.set("2026-03-10T23:30-06:00")
    cafe.check_out()
    clock.advance(hours=1)

    assert get_numbers(cafe.check_out()) == ("260311-0001", 1)


def test_a_time_zone_edit_repeats_no_number(cafe, clock):
    clock.set("2026-03-10T23:30Z")
    cafe.check_out()
    clock.advance(hours=1)
    cafe.check_out()
    cafe.update_store(timezone="America/New_York")

    assert get_numbers(cafe.check_out()) == ("260310-0002", 2)
