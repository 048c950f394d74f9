from tests.access.route_case import MANAGERS, OWNER, Request, RouteCase

REPORT_NAMES = [
    "overview",
    "taxes",
    "time-periods",
    "categories",
    "menu-ranking",
    "members",
    "trends",
]


def build_case(route, url, allowed_roles):
    def build_request(cafe):
        scope = {"brandId": cafe.brand_id, "storeId": cafe.store.id}
        return Request(url, params={**scope, "from": "2026-03-01", "to": "2026-03-10"})

    return RouteCase(route, allowed_roles, build_request, store_scoped=True)


CASES = [
    *(build_case(f"GET /reports/{name}", f"/reports/{name}", MANAGERS) for name in REPORT_NAMES),
    build_case("GET /reports/profit", "/reports/profit", OWNER),
    build_case("GET /exports/{name}", "/exports/lines", MANAGERS),
]
