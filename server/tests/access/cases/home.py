from tests.access.route_case import ALL_STAFF, Request, RouteCase

CASES = [
    RouteCase(
        "GET /stores/{store_id}/home",
        ALL_STAFF,
        lambda cafe: Request(f"/stores/{cafe.store.id}/home"),
        store_scoped=True,
    ),
]
