from tests.access.route_case import MANAGERS, Request, RouteCase
from tests.support.refunds import build_refund, build_tender_url


def build_refund_request(cafe, path):
    order = cafe.sell()
    return Request(f"/orders/{order['id']}/{path}", json=build_refund(order))


CASES = [
    RouteCase(
        "POST /orders/{order_id}/refunds",
        MANAGERS,
        lambda cafe: build_refund_request(cafe, "refunds"),
        store_scoped=True,
    ),
    RouteCase(
        "POST /orders/{order_id}/refunds/preview",
        MANAGERS,
        lambda cafe: build_refund_request(cafe, "refunds/preview"),
        store_scoped=True,
    ),
    RouteCase(
        "PATCH /orders/{order_id}/tenders/{tender_id}",
        MANAGERS,
        lambda cafe: Request(build_tender_url(cafe.check_out()), json={"method": "other"}),
        store_scoped=True,
    ),
]
