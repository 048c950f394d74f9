from datetime import date

import pytest

from ambertill.insights.cohorts import calculate_cohorts, list_months
from ambertill.insights.schemas import Shortfall
from tests.support.insights import build_order_rows, import_orders
from tests.support.reports import get_report

MONTHS = [date(2026, 1, 1), date(2026, 2, 1), date(2026, 3, 1)]
MARCH_9 = date(2026, 3, 9)
# January has 10 members, of whom 4 order in February and 3 in March. February has 5, then 1.
GROUPS = [(0, 0b001, 5), (0, 0b011, 2), (0, 0b111, 2), (0, 0b101, 1), (1, 0b010, 4), (1, 0b110, 1)]


def test_each_later_month_has_the_share_of_the_cohort_that_ordered():
    cohorts = calculate_cohorts(GROUPS, MONTHS, MARCH_9).items

    rates = [(each.member_count, [month.rate for month in each.returns]) for each in cohorts]
    assert rates == [(10, [0.4, 0.3]), (5, [0.2])]


@pytest.mark.parametrize(
    ("finished_date", "expected"), [(MARCH_9, 0.4), (date(2026, 3, 31), 5 / 15)]
)
def test_the_next_month_rate_counts_finished_months_only(finished_date, expected):
    assert calculate_cohorts(GROUPS, MONTHS, finished_date).next_month_rate == expected


def test_too_few_members_give_no_cohorts():
    result = calculate_cohorts([(0, 0b011, 7)], MONTHS, MARCH_9)

    assert (result.shortfall, result.items) == (Shortfall(unit="members", count=3), [])


def test_a_first_cohort_needs_its_month_to_end():
    result = calculate_cohorts([(2, 0b100, 10)], MONTHS, MARCH_9)

    assert result.shortfall == Shortfall(unit="days", count=22)


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [
        (MARCH_9, date(2025, 10, 1)),
        (date(2025, 7, 20), date(2025, 7, 1)),
        (date(2022, 1, 1), date(2025, 4, 1)),
    ],
)
def test_six_to_twelve_months_are_covered(start_date, expected):
    assert list_months(start_date, MARCH_9)[0] == expected


def test_a_store_has_the_members_who_began_there_and_their_returns_to_it(cafe):
    def build_visits(day, member_indexes):
        items = [(cafe.latte, 1)]
        return [build_order_rows(day, items, phone=f"55500{i:02}") for i in member_indexes]

    other_visits = [*build_visits("2026-01-05", [20]), *build_visits("2026-02-01", [9])]
    import_orders(cafe, other_visits, cafe.add_store())
    import_orders(
        cafe, [*build_visits("2026-01-31", range(10)), *build_visits("2026-02-01", [0, 0, 1, 20])]
    )

    [cohort] = get_report(cafe, "cohorts", storeId=cafe.store.id)["items"]

    assert cohort == {
        "month": "2026-01-01",
        "memberCount": 10,
        "returns": [
            {"memberCount": 2, "rate": 0.2, "isPartial": False},
            {"memberCount": 0, "rate": 0, "isPartial": True},
        ],
    }
