from datetime import timedelta

import pytest

from ambertill.insights.findings import detect_slow_day
from ambertill.reports.sales import SalesSums
from tests.support.insights import (
    TODAY,
    build_order_rows,
    import_daily_orders,
    import_orders,
    list_days_ago,
)
from tests.support.reports import select_fields
from tests.support.responses import read_json

USUAL_REVENUES = [900, 1000, 1000, 1200]


def list_findings(cafe):
    return read_json(cafe.owner.get(f"/stores/{cafe.store.id}/findings"))["items"]


def detect_today(revenue, earlier_revenues, order_count=20):
    sales = {
        TODAY - timedelta(weeks=index): SalesSums(value, order_count)
        for index, value in enumerate([revenue, *earlier_revenues])
        if value is not None
    }
    return detect_slow_day(sales, TODAY, end_hour=None)


def add_member(cafe, total_spend, days_since_visit):
    last_visit_at = cafe.server.clock() - timedelta(days=days_since_visit)
    return cafe.add_member(
        total_spend=total_spend,
        visits=3,
        last_visit_at=last_visit_at,
        last_visit_date=last_visit_at.date(),
    )


def test_a_day_at_seventy_percent_of_the_median_is_slow():
    assert detect_today(700, USUAL_REVENUES).usual_revenue == 1000


@pytest.mark.parametrize(
    "arguments",
    [
        pytest.param((701, USUAL_REVENUES), id="above the ratio"),
        pytest.param((None, USUAL_REVENUES), id="closed"),
        pytest.param((600, [500, *USUAL_REVENUES]), id="not the lowest"),
        pytest.param((100, USUAL_REVENUES[:3]), id="too few weeks"),
        pytest.param((100, USUAL_REVENUES, 14), id="too few orders"),
    ],
)
def test_other_days_are_not_slow(arguments):
    assert detect_today(*arguments) is None


def test_today_is_compared_up_to_the_current_hour(cafe):
    days = [TODAY - timedelta(weeks=index) for index in range(1, 5)]
    times = ["09:00"] * 15 + ["12:00"] * 5
    import_orders(
        cafe, [build_order_rows(day, [(cafe.latte, 1)], t) for day in days for t in times]
    )
    import_daily_orders(cafe, [TODAY], [(cafe.latte, 1)])

    fields = select_fields(list_findings(cafe), "kind", "endHour", "revenue", "usualRevenue")

    assert fields == [("slow_day", 12, 450, 15 * 450)]


def test_a_new_store_has_no_findings(cafe):
    assert list_findings(cafe) == []


def test_at_risk_members_count_from_the_top_fifth_by_spend(cafe):
    for total_spend, days_since_visit in [(10, 40), (20, 5), (30, 40), (400, 31), (500, 30)]:
        add_member(cafe, total_spend, days_since_visit)

    assert list_findings(cafe) == [{"kind": "at_risk_members", "memberCount": 1, "totalSpend": 400}]


def test_a_coupon_since_the_last_visit_ends_the_finding(cafe):
    cafe.add_coupon_issue(add_member(cafe, total_spend=400, days_since_visit=40))

    assert list_findings(cafe) == []


def test_home_gets_three_findings_with_the_largest_falls(cafe):
    items = [cafe.add_item(name, 500) for name in ("Mocha", "Tea", "Pie", "Cake")]
    import_daily_orders(cafe, list_days_ago(28, 15), list(zip(items, [20, 40, 30, 9], strict=True)))
    import_daily_orders(cafe, list_days_ago(14), list(zip(items, [5, 5, 5, 80], strict=True)))
    add_member(cafe, total_spend=400, days_since_visit=40)

    members, *falling_items = list_findings(cafe)

    assert members["kind"] == "at_risk_members"
    fields = select_fields(falling_items, "name", "previousQty", "qty")
    assert fields == [("Tea", 560, 70), ("Pie", 420, 70)]
