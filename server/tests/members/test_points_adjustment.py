from functools import partial

import pytest

from tests.support.loyalty import get_member, list_points_entries, post_adjustment
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def test_an_adjustment_records_its_reason_and_author(cafe):
    member = cafe.add_member()

    post_adjustment(cafe, member, 25, "Spilled drink")

    [entry] = list_points_entries(cafe, member)
    assert (entry["delta"], entry["reason"], entry["note"]) == (25, "adjust", "Spilled drink")
    assert entry["userName"] == cafe.owner.user.name
    assert get_member(cafe, member)["points"] == 25


def test_a_deduction_past_zero_changes_nothing(cafe):
    member = cafe.add_member(points=10)

    response = post_adjustment(cafe, member, -11)

    assert read_error(response) == (409, "insufficient_points")
    assert get_member(cafe, member)["points"] == 10
    assert list_points_entries(cafe, member) == []


def test_a_negative_balance_accepts_a_credit(cafe):
    member = cafe.add_member(points=-9)

    post_adjustment(cafe, member, 4)

    assert get_member(cafe, member)["points"] == -5


@pytest.mark.parametrize(
    ("delta", "note", "expected_errors"),
    [
        (0, "Goodwill", {"delta": "invalid"}),
        (1.5, "Goodwill", {"delta": "invalid"}),
        (10**20, "Goodwill", {"delta": "too_large"}),
        (5, "  ", {"note": "required"}),
    ],
)
def test_an_invalid_adjustment_is_refused(cafe, delta, note, expected_errors):
    response = post_adjustment(cafe, cafe.add_member(), delta, note)

    assert read_field_errors(response) == expected_errors


def test_a_repeated_key_adjusts_once(cafe):
    member = cafe.add_member()

    first, second = run_concurrently(*[partial(post_adjustment, cafe, member, 5, key="k")] * 2)

    assert read_json(first) == read_json(second)
    assert get_member(cafe, member)["points"] == 5


def test_concurrent_deductions_cannot_overdraw(cafe):
    member = cafe.add_member(points=10)

    run_concurrently(*[partial(post_adjustment, cafe, member, -6)] * 4)

    assert get_member(cafe, member)["points"] == 4


def test_the_ledger_pages_newest_first(cafe):
    member = cafe.add_member()
    for delta in [1, 2, 3]:
        post_adjustment(cafe, member, delta)
    url = f"/members/{member.id}/points-entries"

    first_page = read_json(cafe.owner.get(url, params={"limit": 2}))
    second_page = read_json(cafe.owner.get(url, params={"cursor": first_page["nextCursor"]}))

    assert [entry["delta"] for entry in first_page["items"] + second_page["items"]] == [3, 2, 1]
