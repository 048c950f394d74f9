"""Requests that refund an order or correct its tender. `order` is the order's JSON."""

from tests.support.responses import read_json


def build_refund(order, quantities=None, **fields):
    """Return a refund body. `quantities` maps a line index to a qty; the default is everything."""
    lines = order["lines"]
    if quantities is None:
        quantities = {index: line["qty"] for index, line in enumerate(lines)}
    return {
        "lines": [
            {"orderLineId": lines[index]["id"], "qty": qty} for index, qty in quantities.items()
        ],
        "method": "cash",
        "reason": "Spilled",
        **fields,
    }


def post_refund(client, order, quantities=None, key=None, **fields):
    body = build_refund(order, quantities, **fields)
    return client.post(f"/orders/{order['id']}/refunds", body, key=key)


def refund_order(client, order, quantities=None, **fields):
    return read_json(post_refund(client, order, quantities, **fields))


def build_tender_url(order):
    return f"/orders/{order['id']}/tenders/{order['tenders'][0]['id']}"


def patch_tender(client, order, method):
    return client.patch(build_tender_url(order), {"method": method})
