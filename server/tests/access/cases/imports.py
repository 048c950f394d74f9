from tests.access.route_case import OWNER, Request, RouteCase
from tests.support.imports import MENU_FILE, SALES_FILE, build_upload, import_file, preview_file


def build_preview_url(cafe):
    return f"/imports/{preview_file(cafe, 'menu', MENU_FILE)['id']}"


CASES = [
    RouteCase(
        "POST /brands/{brand_id}/imports",
        OWNER,
        lambda cafe: Request(
            f"/brands/{cafe.brand_id}/imports", **build_upload(cafe, "sales", SALES_FILE)
        ),
    ),
    RouteCase(
        "GET /brands/{brand_id}/imports",
        OWNER,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/imports"),
    ),
    RouteCase("GET /imports/{import_id}", OWNER, lambda cafe: Request(build_preview_url(cafe))),
    RouteCase(
        "PATCH /imports/{import_id}",
        OWNER,
        lambda cafe: Request(build_preview_url(cafe), json={"dateOrder": "day_first"}),
    ),
    RouteCase("DELETE /imports/{import_id}", OWNER, lambda cafe: Request(build_preview_url(cafe))),
    RouteCase(
        "POST /imports/{import_id}/commit",
        OWNER,
        lambda cafe: Request(f"{build_preview_url(cafe)}/commit"),
    ),
    RouteCase(
        "POST /imports/{import_id}/undo",
        OWNER,
        lambda cafe: Request(f"/imports/{import_file(cafe, 'sales', SALES_FILE)['id']}/undo"),
    ),
    RouteCase(
        "GET /brands/{brand_id}/menu-export",
        OWNER,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/menu-export"),
    ),
    RouteCase(
        "GET /brands/{brand_id}/member-export",
        OWNER,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/member-export"),
    ),
]
