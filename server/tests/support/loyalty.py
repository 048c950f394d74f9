"""Loyalty requests, sent as the owner of a `Cafe`."""

from tests.support.responses import read_json


def get_member(cafe, member):
    return read_json(cafe.owner.get(f"/members/{member.id}"))


def list_member_names(cafe, **params):
    page = read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/members", params=params))
    return [member["name"] for member in page["items"]]


def list_points_entries(cafe, member):
    url = f"/members/{member.id}/points-entries"
    return read_json(cafe.owner.get(url, params={"limit": 200}))["items"]


def list_issues(cafe, member):
    return read_json(cafe.owner.get(f"/members/{member.id}/coupon-issues"))["items"]


def list_issue_statuses(cafe, member):
    return [issue["status"] for issue in list_issues(cafe, member)]


def get_coupon(cafe, coupon):
    return read_json(cafe.owner.get(f"/coupons/{coupon.id}"))


def post_adjustment(cafe, member, delta, note="Goodwill", key=None):
    body = {"delta": delta, "note": note}
    return cafe.owner.post(f"/members/{member.id}/points-entries", body, key=key)


def post_redemption(cafe, member, coupon, key=None):
    return cafe.owner.post(f"/members/{member.id}/redemptions", {"couponId": coupon.id}, key=key)


def post_distribution(cafe, coupon, audience="all", **fields):
    return cafe.owner.post(f"/coupons/{coupon.id}/distribute", {"audience": audience, **fields})


def post_erasure(cafe, member):
    return cafe.owner.post(f"/members/{member.id}/erase")
