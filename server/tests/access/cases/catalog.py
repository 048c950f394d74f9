from tests.access.route_case import ALL_STAFF, MANAGERS, OWNER, PublicRouteCase, Request, RouteCase
from tests.support.menu import encode_image

ID_GETTERS = {
    "brand_id": lambda cafe: cafe.brand_id,
    "store_id": lambda cafe: cafe.store.id,
    "category_id": lambda cafe: cafe.add_category("Bakery").id,
    "item_id": lambda cafe: cafe.latte.id,
    "table_id": lambda cafe: cafe.add_table().id,
}
EDITED_TABLE = {"label": "T9", "seats": 4}


def build_case(route, roles, build_body=None, **request_options):
    path = route.split()[1]

    def build_request(cafe):
        ids = {name: get_id(cafe) for name, get_id in ID_GETTERS.items() if name in path}
        body = build_body(cafe) if build_body else None
        return Request(path.format(**ids), json=body, **request_options)

    store_scoped = "store_id" in path or "table_id" in path
    return RouteCase(route, roles, build_request, store_scoped=store_scoped)


def build_name_body(cafe):
    return {"name": "Seasonal"}


def build_item_body(cafe):
    return {"categoryId": cafe.drinks.id, "name": "Mocha", "price": 500}


CASES = [
    build_case("GET /brands/{brand_id}", MANAGERS),
    build_case("PATCH /brands/{brand_id}", OWNER, build_name_body),
    build_case(
        "POST /brands/{brand_id}/stores", OWNER, lambda cafe: {"name": "Pier", "timezone": "UTC"}
    ),
    build_case("PATCH /stores/{store_id}", MANAGERS, build_name_body),
    RouteCase(
        "GET /brands/{brand_id}/menu",
        ALL_STAFF,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/menu", params={"storeId": cafe.store.id}),
        store_scoped=True,
    ),
    build_case("POST /brands/{brand_id}/categories", MANAGERS, build_name_body),
    build_case(
        "PUT /brands/{brand_id}/category-order",
        MANAGERS,
        lambda cafe: {"categoryIds": [cafe.drinks.id]},
    ),
    build_case("PATCH /categories/{category_id}", MANAGERS, build_name_body),
    build_case("DELETE /categories/{category_id}", MANAGERS),
    build_case("POST /brands/{brand_id}/menu-items", MANAGERS, build_item_body),
    build_case("PATCH /menu-items/{item_id}", MANAGERS, build_name_body),
    build_case("DELETE /menu-items/{item_id}", MANAGERS),
    build_case("POST /menu-items/{item_id}/duplicate", MANAGERS, build_name_body),
    build_case("PUT /menu-items/{item_id}/photo", MANAGERS, files={"file": encode_image()}),
    build_case("DELETE /menu-items/{item_id}/photo", MANAGERS),
    PublicRouteCase("GET /photos/{photo_id}.webp"),
    build_case("PUT /stores/{store_id}/sold-out-items/{item_id}", ALL_STAFF),
    build_case("DELETE /stores/{store_id}/sold-out-items/{item_id}", ALL_STAFF),
    build_case("GET /stores/{store_id}/tables", ALL_STAFF),
    build_case("POST /stores/{store_id}/tables", MANAGERS, lambda cafe: EDITED_TABLE),
    build_case("PATCH /tables/{table_id}", MANAGERS, lambda cafe: EDITED_TABLE),
    build_case("DELETE /tables/{table_id}", MANAGERS),
]
