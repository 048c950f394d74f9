from tests.access.route_case import COUNTER_STAFF, MANAGERS, OWNER, Request, RouteCase

COUPON_BODY = {
    "title": "Spring offer",
    "kind": "percent",
    "value": 10,
    "validFrom": "2026-03-01",
    "validTo": "2026-03-31",
}


def build_brand_case(method, resource, roles, body=None):
    return RouteCase(
        f"{method} /brands/{{brand_id}}/{resource}",
        roles,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/{resource}", json=body),
    )


def build_member_case(method, suffix, roles, body=None):
    return RouteCase(
        f"{method} /members/{{member_id}}{suffix}",
        roles,
        lambda cafe: Request(f"/members/{cafe.add_member().id}{suffix}", json=body),
    )


def build_level_case(method, body=None):
    return RouteCase(
        f"{method} /levels/{{level_id}}",
        OWNER,
        lambda cafe: Request(f"/levels/{cafe.add_level('Gold', 5000, 2).id}", json=body),
    )


def build_coupon_case(method, suffix, body=None):
    return RouteCase(
        f"{method} /coupons/{{coupon_id}}{suffix}",
        MANAGERS,
        lambda cafe: Request(f"/coupons/{cafe.add_coupon().id}{suffix}", json=body),
    )


def build_redemption_request(cafe):
    member, coupon = cafe.add_member(points=50), cafe.add_coupon(points_cost=50)
    return Request(f"/members/{member.id}/redemptions", json={"couponId": coupon.id})


CASES = [
    build_brand_case("GET", "members", COUNTER_STAFF),
    build_brand_case("POST", "members", COUNTER_STAFF, {"name": "Ana", "phone": "5550001"}),
    build_member_case("GET", "", COUNTER_STAFF),
    build_member_case("PATCH", "", MANAGERS, {"name": "Ana"}),
    build_member_case("POST", "/erase", OWNER),
    build_member_case("GET", "/analytics", COUNTER_STAFF),
    build_member_case("GET", "/orders", COUNTER_STAFF),
    build_member_case("GET", "/points-entries", COUNTER_STAFF),
    build_member_case("POST", "/points-entries", MANAGERS, {"delta": 5, "note": "Goodwill"}),
    build_member_case("GET", "/coupon-issues", COUNTER_STAFF),
    RouteCase("POST /members/{member_id}/redemptions", COUNTER_STAFF, build_redemption_request),
    build_brand_case("GET", "levels", COUNTER_STAFF),
    build_brand_case(
        "POST", "levels", OWNER, {"name": "Gold", "minSpend": 5000, "pointsMultiplier": "1.5"}
    ),
    build_level_case("PATCH", {"name": "Silver"}),
    build_level_case("DELETE"),
    build_brand_case("GET", "rewards", COUNTER_STAFF),
    build_brand_case("GET", "coupons", MANAGERS),
    build_brand_case("POST", "coupons", MANAGERS, COUPON_BODY),
    build_coupon_case("GET", ""),
    build_coupon_case("PATCH", "", {"active": False}),
    build_coupon_case("POST", "/distribution-preview", {"audience": "all"}),
    build_coupon_case("POST", "/distribute", {"audience": "all"}),
]
