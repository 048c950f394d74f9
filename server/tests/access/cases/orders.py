from tests.access.route_case import ALL_STAFF, COUNTER_STAFF, KITCHEN_STAFF, Request, RouteCase

CASES = [
    RouteCase(
        "GET /orders",
        ALL_STAFF,
        lambda cafe: Request("/orders", params={"storeId": cafe.store.id}),
        store_scoped=True,
    ),
    RouteCase(
        "POST /orders",
        COUNTER_STAFF,
        lambda cafe: Request("/orders", json=cafe.build_checkout()),
        store_scoped=True,
    ),
    RouteCase(
        "POST /orders/discard",
        COUNTER_STAFF,
        lambda cafe: Request(
            "/orders/discard", json={"storeId": cafe.store.id, "idempotencyKey": "key-1"}
        ),
        store_scoped=True,
    ),
    RouteCase(
        "GET /orders/{order_id}",
        ALL_STAFF,
        lambda cafe: Request(f"/orders/{cafe.check_out()['id']}"),
        store_scoped=True,
    ),
    RouteCase(
        "POST /orders/{order_id}/status",
        KITCHEN_STAFF,
        lambda cafe: Request(
            f"/orders/{cafe.check_out()['id']}/status",
            json={"status": "in_progress", "expectedStatus": "pending"},
        ),
        store_scoped=True,
    ),
    RouteCase(
        "POST /orders/{order_id}/cancel",
        COUNTER_STAFF,
        lambda cafe: Request(
            f"/orders/{cafe.check_out()['id']}/cancel", json={"reason": "Mistake"}
        ),
        store_scoped=True,
    ),
]
