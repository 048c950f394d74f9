from collections import Counter

import pytest

from ambertill.insights.kitchen_speed import calculate_percentile
from ambertill.models.stores import build_default_periods
from tests.support.insights import TODAY, import_daily_orders
from tests.support.reports import get_report


def count_orders_by_period(cafe):
    items = get_report(cafe, "kitchen-speed")["items"]
    return {item["name"]: item["orderCount"] for item in items if item["orderCount"]}


@pytest.mark.parametrize(
    ("durations", "fraction", "expected"),
    [
        ([60], 0.9, 60),
        ([10, 20, 40, 900], 0.5, 30),
        ([10, 10, 10, 20, 900], 0.5, 10),
        ([10, 10, 10, 20, 120], 0.9, 80),
    ],
)
def test_a_percentile_interpolates_between_ranks(durations, fraction, expected):
    assert calculate_percentile(Counter(durations), fraction) == expected


def test_wait_ends_at_the_start_and_preparation_at_completion(cafe, clock):
    for index in range(1, 11):
        order = cafe.check_out()
        clock.advance(seconds=10 * index)
        order = cafe.start(order)
        clock.advance(seconds=120)
        cafe.complete(order)

    lunch = get_report(cafe, "kitchen-speed")["items"][1]

    assert lunch["wait"] == {"median": 55, "p90": 91}
    assert lunch["preparation"] == {"median": 120, "p90": 120}


@pytest.mark.parametrize(
    ("time", "expected"), [("00:30", "late_night"), ("10:30", "lunch"), ("21:00", "late_night")]
)
def test_an_order_belongs_to_the_period_of_its_checkout(cafe, clock, time, expected):
    clock.set(f"{TODAY}T{time}Z")
    cafe.sell()

    assert count_orders_by_period(cafe) == {expected: 1}


def test_each_store_has_its_own_boundaries(cafe):
    periods = build_default_periods()
    periods[0]["end"] = periods[1]["start"] = "13:00"
    cafe.sell()
    cafe.sell(storeId=cafe.add_store(periods=periods).id)

    assert count_orders_by_period(cafe) == {"breakfast": 1, "lunch": 1}


def test_imported_orders_are_left_out(cafe):
    import_daily_orders(cafe, [TODAY] * 10, [(cafe.latte, 1)])
    cafe.sell()

    report = get_report(cafe, "kitchen-speed")

    assert (report["shortfall"], report["wait"]) == ({"unit": "orders", "count": 9}, None)
