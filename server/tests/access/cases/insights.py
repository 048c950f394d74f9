from tests.access.cases.reports import build_case
from tests.access.route_case import MANAGERS, OWNER, Request, RouteCase

REPORT_NAMES = ["forecast", "item-pairs", "cohorts", "kitchen-speed"]

CASES = [
    *(build_case(f"GET /reports/{name}", f"/reports/{name}", MANAGERS) for name in REPORT_NAMES),
    build_case("GET /reports/menu-engineering", "/reports/menu-engineering", OWNER),
    RouteCase(
        "GET /brands/{brand_id}/featured-suggestions",
        MANAGERS,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/featured-suggestions"),
    ),
    RouteCase(
        "GET /stores/{store_id}/findings",
        MANAGERS,
        lambda cafe: Request(f"/stores/{cafe.store.id}/findings"),
        store_scoped=True,
    ),
]
