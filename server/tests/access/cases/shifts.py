from tests.access.route_case import COUNTER_STAFF, Request, RouteCase
from tests.support.shifts import open_shift

CASES = [
    RouteCase(
        "POST /stores/{store_id}/shifts",
        COUNTER_STAFF,
        lambda cafe: Request(f"/stores/{cafe.store.id}/shifts", json={"openingCash": 500}),
        store_scoped=True,
    ),
    RouteCase(
        "GET /stores/{store_id}/shifts",
        COUNTER_STAFF,
        lambda cafe: Request(f"/stores/{cafe.store.id}/shifts"),
        store_scoped=True,
    ),
    RouteCase(
        "GET /stores/{store_id}/shifts/current",
        COUNTER_STAFF,
        lambda cafe: Request(f"/stores/{cafe.store.id}/shifts/current"),
        store_scoped=True,
    ),
    RouteCase(
        "GET /shifts/{shift_id}",
        COUNTER_STAFF,
        lambda cafe: Request(f"/shifts/{open_shift(cafe)['id']}"),
        store_scoped=True,
    ),
    RouteCase(
        "POST /shifts/{shift_id}/cash-movements",
        COUNTER_STAFF,
        lambda cafe: Request(
            f"/shifts/{open_shift(cafe)['id']}/cash-movements",
            json={"kind": "cash_in", "amount": 100, "reason": "Coins"},
        ),
        store_scoped=True,
    ),
    RouteCase(
        "POST /shifts/{shift_id}/close",
        COUNTER_STAFF,
        lambda cafe: Request(f"/shifts/{open_shift(cafe)['id']}/close", json={"countedCash": 0}),
        store_scoped=True,
    ),
]
