from datetime import date, timedelta

import pytest

from tests.support.cafe import Cafe
from tests.support.loyalty import list_member_names
from tests.support.responses import read_error, read_field_errors, read_json

TODAY = date(2026, 3, 10)


def add_visitor(cafe, name, days_ago, first_visit_date=date(2025, 1, 1)):
    last_visit_date = TODAY - timedelta(days=days_ago)
    cafe.add_member(name, first_visit_date=first_visit_date, last_visit_date=last_visit_date)


def test_members_are_sorted_by_name_ignoring_case_and_accents(cafe):
    for name in ["Zoë", "ben", "Álvaro"]:
        cafe.add_member(name)

    assert list_member_names(cafe) == ["Álvaro", "ben", "Zoë"]


@pytest.mark.parametrize("search", ["jose", "JOSÉ", "peña", "sé Pe"])
def test_name_search_ignores_case_and_accents(cafe, search):
    cafe.add_member("José Peña")
    cafe.add_member("Ana Ruiz")

    assert list_member_names(cafe, search=search) == ["José Peña"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "' OR 1=1 --", ".*"])
def test_search_text_is_literal(cafe, search):
    cafe.add_member()

    assert list_member_names(cafe, search=search) == []


def test_phones_that_end_with_the_digits_come_first(cafe):
    cafe.add_member("Ana", phone="5000155")
    cafe.add_member("Zoe", phone="5550001")

    assert list_member_names(cafe, search="00-01") == ["Zoe", "Ana"]


def test_names_that_start_with_the_text_come_first(cafe):
    cafe.add_member("Amara")
    cafe.add_member("Marcus")

    assert list_member_names(cafe, search="mar") == ["Marcus", "Amara"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("", ["Amara", "Mara", "Mara", "Mara", "Omar"]), ("mar", ["Mara"] * 3 + ["Amara", "Omar"])],
)
def test_paging_returns_every_member_once(cafe, search, expected_names):
    for name in expected_names:
        cafe.add_member(name)
    url, params = f"/brands/{cafe.brand_id}/members", {"search": search, "limit": 2}

    pages = [read_json(cafe.owner.get(url, params=params))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(cafe.owner.get(url, params={**params, "cursor": cursor})))

    members = [member for page in pages for member in page["items"]]
    assert [member["name"] for member in members] == expected_names
    assert len({member["id"] for member in members}) == len(expected_names)


def test_a_search_with_a_nul_character_is_refused(cafe):
    response = cafe.owner.get(f"/brands/{cafe.brand_id}/members", params={"search": "a\x00"})

    assert read_field_errors(response) == {"search": "invalid_character"}


def test_the_level_filter_includes_its_threshold_and_excludes_the_next(cafe):
    silver = cafe.add_level("Silver", 1000, 1)
    cafe.add_level("Gold", 5000, 2)
    for total_spend in [999, 1000, 4999, 5000]:
        cafe.add_member(str(total_spend), total_spend=total_spend)

    assert list_member_names(cafe, levelId=silver.id) == ["1000", "4999"]


def test_another_brands_level_is_not_found(server, cafe):
    params = {"levelId": Cafe(server).add_level("Gold", 5000, 2).id}

    response = cafe.owner.get(f"/brands/{cafe.brand_id}/members", params=params)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("segment", "expected_names"),
    [("active", ["0", "30"]), ("at_risk", ["31", "90"]), ("lost", ["91"])],
)
def test_segments_split_after_30_and_90_days(cafe, segment, expected_names):
    cafe.add_member("Never visited")
    for days_ago in [0, 30, 31, 90, 91]:
        add_visitor(cafe, str(days_ago), days_ago)

    assert list_member_names(cafe, segment=segment) == expected_names


def test_new_members_first_visited_in_the_last_30_days(cafe):
    add_visitor(cafe, "New", 0, first_visit_date=TODAY - timedelta(days=29))
    add_visitor(cafe, "Regular", 0, first_visit_date=TODAY - timedelta(days=30))

    assert list_member_names(cafe, segment="new") == ["New"]


def test_a_date_range_replaces_the_30_days_of_new_members(cafe):
    for day in [1, 2, 3]:
        add_visitor(cafe, f"January {day}", 0, first_visit_date=date(2025, 1, day))
    dates = {"from": "2025-01-01", "to": "2025-01-02"}

    assert list_member_names(cafe, segment="new", **dates) == ["January 1", "January 2"]
