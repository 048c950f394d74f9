from functools import partial

import pytest

from ambertill.auth.context import Context
from ambertill.levels.service import MAX_LEVEL_COUNT
from tests.support.interleaving import Interleaving
from tests.support.loyalty import get_member, post_erasure
from tests.support.responses import read_error, read_field_errors, read_json


def post_level(cafe, **fields):
    body = {"name": "Gold", "minSpend": 5000, "pointsMultiplier": "1.5", **fields}
    return cafe.owner.post(f"/brands/{cafe.brand_id}/levels", body)


def list_levels(cafe):
    return read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/levels"))["items"]


def test_levels_are_listed_by_threshold_with_their_member_counts(cafe):
    post_level(cafe)
    post_level(cafe, name="Silver", minSpend=1000)
    for total_spend in [0, 999, 5000]:
        cafe.add_member(total_spend=total_spend)
    post_erasure(cafe, cafe.add_member())

    counts = [(level["name"], level["memberCount"]) for level in list_levels(cafe)]

    assert counts == [("Base", 2), ("Silver", 0), ("Gold", 1)]


def test_the_multiplier_travels_as_text(cafe):
    assert read_json(post_level(cafe, pointsMultiplier="1.15"))["pointsMultiplier"] == "1.15"


@pytest.mark.parametrize("multiplier", ["0", "-1", "101", "1.255", "NaN", "1e-400", "many"])
def test_an_invalid_multiplier_is_refused(cafe, multiplier):
    response = post_level(cafe, pointsMultiplier=multiplier)

    assert list(read_field_errors(response)) == ["pointsMultiplier"]


@pytest.mark.parametrize("min_spend", [0, 5000])
def test_thresholds_are_unique(cafe, min_spend):
    post_level(cafe)

    response = post_level(cafe, minSpend=min_spend)

    assert read_field_errors(response) == {"minSpend": "duplicate_threshold"}


def test_a_lower_threshold_moves_members_up_at_once(cafe):
    gold, member = cafe.add_level("Gold", 5000, 2), cafe.add_member(total_spend=3000)

    cafe.owner.patch(f"/levels/{gold.id}", {"minSpend": 3000})

    assert get_member(cafe, member)["levelId"] == str(gold.id)


def test_deleting_a_level_moves_its_members_down(cafe):
    gold, member = cafe.add_level("Gold", 5000, 2), cafe.add_member(total_spend=5000)

    cafe.owner.delete(f"/levels/{gold.id}")

    assert get_member(cafe, member)["level"]["name"] == "Base"


def test_the_base_level_can_be_renamed(cafe):
    [base] = list_levels(cafe)

    response = cafe.owner.patch(f"/levels/{base['id']}", {"name": "Friend", "minSpend": 0})

    assert read_json(response)["name"] == "Friend"


@pytest.mark.parametrize(
    ("method", "body"),
    [("DELETE", None), ("PATCH", {"minSpend": 1}), ("PATCH", {"pointsMultiplier": "2"})],
)
def test_the_base_level_keeps_its_terms(cafe, method, body):
    [base] = list_levels(cafe)

    response = cafe.owner.request(method, f"/levels/{base['id']}", body)

    assert read_error(response) == (409, "base_level_fixed")
    assert list_levels(cafe) == [base]


def test_the_number_of_levels_is_limited(cafe):
    for min_spend in range(1, MAX_LEVEL_COUNT):
        cafe.add_level("Level", min_spend, 1)

    assert read_error(post_level(cafe)) == (409, "too_many_levels")


def test_trailing_zeros_of_a_multiplier_are_dropped(cafe):
    response = post_level(cafe, pointsMultiplier="1.5" + "0" * 20_000)

    assert read_json(response)["pointsMultiplier"] == "1.5"


def test_an_edit_of_a_concurrently_deleted_level_is_not_found(server, cafe, monkeypatch):
    path = f"/levels/{read_json(post_level(cafe))['id']}"
    Interleaving(server, monkeypatch, Context, "get_authorized", partial(cafe.owner.delete, path))

    assert read_error(cafe.owner.patch(path, {"name": "Platinum"})) == (404, "not_found")
