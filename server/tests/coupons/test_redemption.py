from datetime import date
from functools import partial

import pytest

from tests.support.cafe import Cafe
from tests.support.loyalty import (
    get_coupon,
    get_member,
    list_issue_statuses,
    list_points_entries,
    post_redemption,
)
from tests.support.responses import read_error, read_json, run_concurrently

UNAVAILABLE_REWARDS = [
    ({"points_cost": None}, "coupon_not_redeemable"),
    ({"points_cost": 50, "active": False}, "coupon_inactive"),
    ({"points_cost": 50, "valid_to": date(2026, 3, 9)}, "coupon_expired"),
    ({"points_cost": 50, "max_issue": 1, "issued_count": 1}, "coupon_limit_exceeded"),
]


def test_points_buy_one_issue(cafe):
    member, coupon = cafe.add_member(points=60), cafe.add_coupon(points_cost=50)

    issue = read_json(post_redemption(cafe, member, coupon))

    [entry] = list_points_entries(cafe, member)
    assert (issue["status"], issue["couponId"]) == ("issued", str(coupon.id))
    assert (entry["delta"], entry["reason"], entry["note"]) == (-50, "redeem", coupon.title)
    assert get_member(cafe, member)["points"] == 10


def test_too_few_points_change_nothing(cafe):
    member, coupon = cafe.add_member(points=49), cafe.add_coupon(points_cost=50)

    response = post_redemption(cafe, member, coupon)

    assert read_error(response) == (409, "insufficient_points")
    assert response.json()["params"] == {"balance": 49, "required": 50}
    assert get_coupon(cafe, coupon)["issuedCount"] == 0
    assert get_member(cafe, member)["points"] == 49


@pytest.mark.parametrize(("values", "expected_code"), UNAVAILABLE_REWARDS)
def test_an_unavailable_reward_is_refused(cafe, values, expected_code):
    response = post_redemption(cafe, cafe.add_member(points=50), cafe.add_coupon(**values))

    assert read_error(response) == (409, expected_code)


def test_rewards_list_available_coupons_cheapest_first(cafe):
    for values, _ in UNAVAILABLE_REWARDS:
        cafe.add_coupon(**values)
    cafe.add_coupon(points_cost=200)
    cafe.add_coupon(points_cost=100)

    rewards = read_json(cafe.cashier.get(f"/brands/{cafe.brand_id}/rewards"))["items"]

    assert [reward["pointsCost"] for reward in rewards] == [100, 200]


def test_another_brands_coupon_is_not_found(server, cafe):
    coupon = Cafe(server).add_coupon(points_cost=50)

    response = post_redemption(cafe, cafe.add_member(points=50), coupon)

    assert read_error(response) == (404, "not_found")


def test_a_repeated_key_redeems_once(cafe):
    member, coupon = cafe.add_member(points=100), cafe.add_coupon(points_cost=50)

    first, second = [read_json(post_redemption(cafe, member, coupon, key="k")) for _ in range(2)]

    assert first == second
    assert get_member(cafe, member)["points"] == 50


def test_concurrent_redemptions_spend_the_points_once(cafe):
    member = cafe.add_member(points=50)
    coupons = [cafe.add_coupon(points_cost=50) for _ in range(4)]

    run_concurrently(*[partial(post_redemption, cafe, member, coupon) for coupon in coupons])

    assert list_issue_statuses(cafe, member) == ["issued"]
    assert get_member(cafe, member)["points"] == 0
