import pytest

from tests.support.loyalty import get_coupon
from tests.support.responses import read_field_errors, read_json


def post_coupon(cafe, **fields):
    body = {
        "title": "Spring offer",
        "kind": "percent",
        "value": 10,
        "validFrom": "2026-03-01",
        "validTo": "2026-03-31",
    }
    return cafe.owner.post(f"/brands/{cafe.brand_id}/coupons", body | fields)


def patch_coupon(cafe, coupon, **fields):
    return cafe.owner.patch(f"/coupons/{coupon.id}", fields)


def list_coupons(cafe):
    return read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/coupons"))["items"]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({}, "active"),
        ({"validFrom": "2026-03-10", "validTo": "2026-03-10"}, "active"),
        ({"validFrom": "2026-03-11"}, "scheduled"),
        ({"validTo": "2026-03-09"}, "expired"),
    ],
)
def test_the_status_follows_the_dates(cafe, fields, expected_status):
    post_coupon(cafe, **fields)

    assert [coupon["status"] for coupon in list_coupons(cafe)] == [expected_status]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"value": 0}, {"value": "invalid_percent"}),
        ({"value": 101}, {"value": "invalid_percent"}),
        ({"kind": "amount", "value": 0}, {"value": "too_small"}),
        ({"kind": "amount", "value": 10**30}, {"value": "too_large"}),
        ({"validTo": "2026-02-28"}, {"validTo": "reversed_dates"}),
        ({"maxIssue": 0}, {"maxIssue": "too_small"}),
        ({"pointsCost": 0}, {"pointsCost": "too_small"}),
    ],
)
def test_an_invalid_coupon_is_not_created(cafe, fields, expected_errors):
    assert read_field_errors(post_coupon(cafe, **fields)) == expected_errors
    assert list_coupons(cafe) == []


def test_an_edit_is_checked_against_the_stored_fields(cafe):
    coupon = cafe.add_coupon("amount", 500)

    response = patch_coupon(cafe, coupon, kind="percent", validFrom="2027-01-01")

    assert read_field_errors(response) == {"value": "invalid_percent", "validTo": "reversed_dates"}
    assert get_coupon(cafe, coupon)["kind"] == "amount"


@pytest.mark.parametrize(("field", "value"), [("kind", "amount"), ("value", 20), ("minSpend", 1)])
def test_the_terms_are_frozen_once_issued(cafe, field, value):
    coupon = cafe.add_coupon(issued_count=1)

    assert read_field_errors(patch_coupon(cafe, coupon, **{field: value})) == {field: "frozen"}


def test_an_issued_coupon_accepts_other_edits_beside_unchanged_terms(cafe):
    coupon = cafe.add_coupon(issued_count=1, max_issue=5)

    edited = read_json(patch_coupon(cafe, coupon, title="Summer", value=10, maxIssue=None))

    assert (edited["title"], edited["maxIssue"]) == ("Summer", None)


def test_the_issue_limit_cannot_fall_below_the_issued_count(cafe):
    response = patch_coupon(cafe, cafe.add_coupon(issued_count=3), maxIssue=2)

    assert read_field_errors(response) == {"maxIssue": "below_issued_count"}
