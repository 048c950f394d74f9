from functools import partial

import pytest

from tests.support.cafe import Cafe
from tests.support.loyalty import get_member, list_member_names
from tests.support.responses import read_field_errors, read_json, run_concurrently


def post_member(cafe, name="Ana Ruiz", phone="555-00 01"):
    return cafe.owner.post(f"/brands/{cafe.brand_id}/members", {"name": name, "phone": phone})


def test_a_new_member_starts_at_the_base_level_with_zero_figures(cafe):
    member = read_json(post_member(cafe))

    assert (member["points"], member["visits"], member["totalSpend"]) == (0, 0, 0)
    assert member["level"]["minSpend"] == 0


def test_a_formatted_phone_is_found_by_its_digits(cafe):
    post_member(cafe, phone="555-00 01")

    assert list_member_names(cafe, search="0001") == ["Ana Ruiz"]


@pytest.mark.parametrize("phone", ["5550001", "(555) 0001", "５５５０００１", "٥٥٥٠٠٠١"])
def test_a_phone_with_the_same_digits_is_a_duplicate(cafe, phone):
    post_member(cafe, phone="555-00 01")

    assert read_field_errors(post_member(cafe, "Ben", phone)) == {"phone": "duplicate_phone"}
    assert list_member_names(cafe) == ["Ana Ruiz"]


def test_concurrent_enrolments_of_one_phone_create_one_member(cafe):
    responses = run_concurrently(*[partial(post_member, cafe)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_another_brand_may_use_the_same_phone(server, cafe):
    post_member(cafe)

    assert post_member(Cafe(server)).status_code == 201


@pytest.mark.parametrize("phone", ["call me", "12", "555 CAFE 01", "---", "1" * 21])
def test_an_invalid_phone_is_refused(cafe, phone):
    assert read_field_errors(post_member(cafe, phone=phone)) == {"phone": "invalid_phone"}


def test_an_edited_member_is_found_by_the_new_name_and_phone(cafe):
    member = cafe.add_member(phone="5550001")

    cafe.owner.patch(f"/members/{member.id}", {"name": "Ana Peña", "phone": "777-1234"})

    assert list_member_names(cafe, search="71234") == ["Ana Peña"]
    assert list_member_names(cafe, search="pena") == ["Ana Peña"]
    assert list_member_names(cafe, search="0001") == []


def test_an_edit_to_another_members_phone_changes_nothing(cafe):
    cafe.add_member(phone="5550001")
    member = cafe.add_member("Ben", phone="5550002")

    response = cafe.owner.patch(f"/members/{member.id}", {"name": "Bo", "phone": "555 0001"})

    assert read_field_errors(response) == {"phone": "duplicate_phone"}
    assert get_member(cafe, member)["name"] == "Ben"
