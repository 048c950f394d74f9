import pytest

from tests.support.cafe import Cafe
from tests.support.imports import import_file, list_problems, load_members, load_orders
from tests.support.responses import read_json

SQUARE_FILE = """\
Date,Time,Category,Item,Qty,Price Point Name,Gross Sales,Net Sales,Transaction ID,Event Type
2026-02-13,08:05:10,Coffee,Mocha,2.0,Large,$12.00,$10.80,S1,Payment
2026-02-13,08:05:10,None,Scone,1.0,Regular,$3.00,$3.00,S1,Payment
2026-02-14,15:00:00,None,Scone,-1.0,Regular,-$3.00,-$3.00,S2,Refund
"""
LOYVERSE_FILE = """\
Date,Receipt number,Receipt type,Item,Quantity,Gross sales,Net sales,Cost of goods,Status
20/02/2026 21:15,1-3,Sale,Chai,1.000,5.00,5.00,1.00,Cancelled
19/02/2026 10:00,1-2,Refund,Chai,1.000,5.00,5.00,1.00,Closed
03/02/2026 09:00,1-1,Sale,Chai,3.000,15.00,13.00,3.00,Closed
"""
TOAST_FILE = """\
Order Id,Order #,Order Date,Menu Item,Menu Group,Gross Price,Discount,Net Price,Qty,Void?
5E+17,1,2/3/26 11:37 AM,Wrap,Lunch,20,0,18,2,FALSE
5E+17,1,2/3/26 11:37 AM,Soup,Lunch,7,0,7,1,TRUE
5E+17,1,2/20/26 6:02 PM,Pie,Bakery,6,0,6,1,FALSE
"""
TWO_STORE_FILE = """\
Store,Order,Date,Item,Total
Harbor Street,1,2026-03-01 09:00,Latte,4.50
Old Town,1,2026-03-01 09:00,Mocha,5.00
"""


@pytest.mark.parametrize(
    ("content", "file_format", "expected_orders", "skipped_row_counts"),
    [
        (SQUARE_FILE, "square_sales", [("2026-02-13", 1380, 120, 0)], {"refund": 1}),
        (
            LOYVERSE_FILE,
            "loyverse_sales",
            [("2026-02-03", 1300, 200, 300)],
            {"cancelled": 1, "refund": 1},
        ),
        (
            TOAST_FILE,
            "toast_sales",
            [("2026-02-03", 1800, 200, 0), ("2026-02-20", 600, 0, 0)],
            {"void": 1},
        ),
    ],
    ids=["square", "loyverse", "toast"],
)
def test_a_known_export_needs_no_mapping(
    cafe, content, file_format, expected_orders, skipped_row_counts
):
    record = import_file(cafe, "sales", content)

    orders = [(str(o.local_date), o.total, o.discount, o.cost_total) for o in load_orders(cafe)]
    assert (record["format"], record["skippedRowCounts"]) == (file_format, skipped_row_counts)
    assert orders == expected_orders


def export_lines(cafe):
    query = {"brandId": cafe.brand_id, "from": "2026-03-01", "to": "2026-03-10"}
    return cafe.owner.get("/exports/lines", params=query).content


def test_our_own_export_matches_the_orders_it_came_from(cafe):
    cafe.sell()

    summary = import_file(cafe, "sales", export_lines(cafe))["summary"]

    assert (summary["addedCount"], summary["unchangedCount"]) == (0, 1)


def test_our_own_export_moves_orders_to_another_brand(server, cafe):
    sold = cafe.sell(memberId=cafe.add_member(phone="5550001").id, method="qr_wallet")
    target = Cafe(server)

    record = import_file(target, "sales", export_lines(cafe))

    order = read_json(target.owner.get(f"/orders/{load_orders(target)[0].id}"))
    assert record["format"] == "ambertill_sales"
    assert (order["number"], order["total"], order["costTotal"]) == (sold["number"], 900, 240)
    assert order["tenders"][0]["method"] == "qr_wallet"
    assert load_members(target)["5550001"].name == "Ana Ruiz"


def test_rows_of_other_stores_are_skipped(cafe):
    record = import_file(cafe, "sales", TWO_STORE_FILE)

    assert (record["summary"]["revenue"], record["skippedRowCounts"]) == (450, {"other_store": 1})


def test_orders_of_two_unknown_stores_are_never_merged(cafe):
    record = import_file(cafe, "sales", TWO_STORE_FILE.replace("Harbor Street", "Airport"))

    assert list_problems(record["rowErrors"]) == [(3, "order_key_shared")]
