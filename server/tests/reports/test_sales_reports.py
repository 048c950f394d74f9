import pytest

from tests.support.cafe import Cafe
from tests.support.reports import get_report, request_report, select_fields
from tests.support.responses import read_field_errors, read_json


def count_orders_by_period(cafe, *dates):
    items = get_report(cafe, "time-periods", *dates)["items"]
    return {item["name"]: item["orderCount"] for item in items if item["orderCount"]}


def sell_at(cafe, iso_time, *arguments, **options):
    cafe.server.clock.set(iso_time)
    return cafe.sell(*arguments, **options)


def test_only_completed_orders_count(cafe):
    cafe.sell()
    cafe.check_out()
    cafe.start(cafe.check_out())
    cafe.cancel(cafe.check_out())

    report = get_report(cafe, "overview")

    assert (report["revenue"], report["orderCount"]) == (900, 1)


def test_an_empty_range_has_zeros_and_no_average(cafe):
    report = get_report(cafe, "overview")

    assert (report["revenue"], report["orderCount"], report["averageOrderValue"]) == (0, 0, None)


def test_the_average_order_value_rounds_half_up(cafe):
    cafe.sell([(cafe.latte, 1)])
    cafe.sell([(cafe.add_item("Tea", 301), 1)])

    assert get_report(cafe, "overview")["averageOrderValue"] == 376


def test_orders_at_eight_and_noon_are_breakfast_and_lunch(cafe):
    sell_at(cafe, "2026-03-10T08:00Z")
    sell_at(cafe, "2026-03-10T12:00Z")

    assert count_orders_by_period(cafe) == {"breakfast": 1, "lunch": 1}


def test_a_period_excludes_its_end(cafe):
    sell_at(cafe, "2026-03-10T10:29:59Z")
    sell_at(cafe, "2026-03-10T10:30Z")

    assert count_orders_by_period(cafe) == {"breakfast": 1, "lunch": 1}


def test_an_order_counts_on_the_stores_date_and_not_on_the_utc_date(server):
    cafe = Cafe(server, timezone="America/Mexico_City")
    sell_at(cafe, "2026-03-11T01:30Z")

    assert count_orders_by_period(cafe, "2026-03-10") == {"dinner": 1}
    assert count_orders_by_period(cafe, "2026-03-11") == {}


def test_orders_around_midnight_are_late_night_on_separate_dates(cafe):
    sell_at(cafe, "2026-03-10T23:30Z")
    sell_at(cafe, "2026-03-11T00:30Z")

    assert count_orders_by_period(cafe, "2026-03-10") == {"late_night": 1}
    assert count_orders_by_period(cafe, "2026-03-11") == {"late_night": 1}


def test_an_order_completed_the_next_day_counts_on_the_day_it_was_placed(cafe, clock):
    order = cafe.check_out()
    clock.advance(days=1)
    cafe.complete(order)

    items = get_report(cafe, "trends", "2026-03-10", "2026-03-11")["items"]

    assert select_fields(items, "date", "revenue") == [("2026-03-10", 900), ("2026-03-11", 0)]


def test_a_boundary_edit_regroups_history(cafe):
    sell_at(cafe, "2026-03-10T11:00Z")
    periods = cafe.store.periods
    periods[0]["end"] = periods[1]["start"] = "11:30"

    read_json(cafe.owner.patch(f"/stores/{cafe.store.id}", {"periods": periods}))

    assert count_orders_by_period(cafe) == {"breakfast": 1}


def test_a_rounded_discount_gives_the_same_revenue_in_every_report(cafe):
    member = cafe.add_member()
    issue = cafe.add_coupon_issue(member, cafe.add_coupon("percent", 5))
    items = [(cafe.add_item("Tea", 115), 1), (cafe.add_item("Water", 115), 1)]
    cafe.sell(items, total=219, memberId=member.id, couponIssueId=issue.id)

    tables = [
        get_report(cafe, "overview")["days"],
        get_report(cafe, "time-periods")["items"],
        get_report(cafe, "categories")["items"],
        get_report(cafe, "menu-ranking")["bestSellers"],
        get_report(cafe, "members")["topSpenders"],
        get_report(cafe, "profit")["items"],
        get_report(cafe, "trends")["items"],
    ]

    assert [sum(row["revenue"] for row in table) for table in tables] == [219] * 7


def test_today_is_compared_with_last_weeks_day_up_to_the_same_time(cafe):
    sell_at(cafe, "2026-03-03T12:00Z", [(cafe.latte, 1)])
    sell_at(cafe, "2026-03-03T12:01Z")
    sell_at(cafe, "2026-03-09T08:00Z")
    sell_at(cafe, "2026-03-10T12:00Z")

    report = get_report(cafe, "overview")

    assert report["previousRange"] == {
        "from": "2026-03-03",
        "to": "2026-03-03",
        "isPartialDay": True,
    }
    assert report["previousRevenue"] == 450


def test_a_range_is_compared_with_the_preceding_one_of_equal_length(cafe):
    report = get_report(cafe, "overview", "2026-03-04", "2026-03-10")

    assert report["previousRange"] == {
        "from": "2026-02-25",
        "to": "2026-03-03",
        "isPartialDay": False,
    }


@pytest.mark.parametrize(
    ("interval", "expected"),
    [
        (
            "week",
            [
                ("2026-02-27", "2026-03-01", 900),
                ("2026-03-02", "2026-03-08", 0),
                ("2026-03-09", "2026-03-10", 900),
            ],
        ),
        ("month", [("2026-02-27", "2026-02-28", 0), ("2026-03-01", "2026-03-10", 1800)]),
    ],
)
def test_trend_intervals_follow_the_calendar_within_the_range(cafe, interval, expected):
    sell_at(cafe, "2026-03-01T12:00Z")
    sell_at(cafe, "2026-03-10T12:00Z")

    items = get_report(cafe, "trends", "2026-02-27", "2026-03-10", interval=interval)["items"]

    assert select_fields(items, "date", "endDate", "revenue") == expected


def test_all_stores_means_those_of_the_caller(cafe):
    cafe.sell()
    cafe.sell([(cafe.latte, 1)], storeId=cafe.add_store().id)

    assert get_report(cafe, "overview")["revenue"] == 1350
    assert get_report(cafe, "overview", client=cafe.manager)["revenue"] == 900


def test_another_brands_store_gives_404(server, cafe):
    response = request_report(cafe, "/reports/overview", storeId=Cafe(server).store.id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        ("2026-03-10", "2026-03-09", {"to": "range_reversed"}),
        ("2021-03-10", "2026-03-10", {"to": "range_too_long"}),
        ("2026-02-30", "2026-03-10", {"from": "invalid"}),
        ("0001-01-01", "1970-01-01", {"from": "too_small"}),
    ],
)
def test_a_bad_range_gives_422(cafe, start, end, expected):
    assert read_field_errors(request_report(cafe, "/reports/overview", start, end)) == expected


def test_a_range_of_five_years_is_accepted(cafe):
    assert len(get_report(cafe, "trends", "2021-03-11", "2026-03-10")["items"]) == 1826
