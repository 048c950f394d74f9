import pytest

from ambertill.imports.parsing.sales import MAX_IMPORTED_LINE_COUNT
from tests.support.cafe import Cafe
from tests.support.imports import (
    SALES_FILE,
    SALES_HEADER,
    get_items,
    import_file,
    list_problems,
    load_members,
    load_orders,
    preview_file,
)
from tests.support.responses import read_json

KEYLESS_ROW = "2026-03-01 09:00:00,Latte,4.50\n"


def get_report(cafe, name):
    query = {"brandId": cafe.brand_id, "from": "2026-03-01", "to": "2026-03-10"}
    return read_json(cafe.owner.get(f"/reports/{name}", params=query))


def test_the_preview_states_dates_orders_and_revenue_and_writes_nothing(cafe):
    summary = preview_file(cafe, "sales", SALES_FILE)["summary"]

    assert summary == {
        "addedCount": 2,
        "updatedCount": 0,
        "unchangedCount": 0,
        "newCategoryCount": 2,
        "newItemCount": 2,
        "newMemberCount": 1,
        "revenue": 1725,
        "firstDate": "2026-03-01",
        "lastDate": "2026-03-02",
    }
    assert (load_orders(cafe), load_members(cafe), get_items(cafe)) == ([], {}, {})


def test_imported_orders_appear_in_reports(cafe):
    import_file(cafe, "sales", SALES_FILE)

    periods = {row["name"]: row["revenue"] for row in get_report(cafe, "time-periods")["items"]}
    categories = {row["name"]: row["revenue"] for row in get_report(cafe, "categories")["items"]}
    assert get_report(cafe, "overview")["orderCount"] == 2
    assert (periods["breakfast"], periods["lunch"]) == (1275, 450)
    assert categories == {"Drinks": 1350, "Bakery": 375}


def test_an_imported_order_is_completed_and_has_no_pickup_number(cafe):
    import_file(cafe, "sales", SALES_FILE)

    order = cafe.get_order({"id": load_orders(cafe)[0].id})
    assert (order["number"], order["status"], order["imported"]) == ("A1", "completed", True)
    assert order["pickupNumber"] is None
    assert [line["nameSnapshot"] for line in order["lines"]] == ["Latte", "Croissant"]


def test_a_sale_of_a_minute_ago_reaches_no_poll_and_uses_no_pickup_number(cafe):
    import_file(cafe, "sales", "Date,Item,Total\n2026-03-10 11:59,Mocha,5\n")

    assert cafe.list_orders(active=True)["items"] == []
    assert cafe.list_orders(since=0)["items"] == []
    assert cafe.check_out()["pickupNumber"] == 1


def test_a_line_total_that_the_quantity_does_not_divide_is_kept(cafe):
    import_file(cafe, "sales", "Date,Item,Qty,Total\n2026-03-01 09:00,Cookie,3,10.00\n")

    [cookie] = get_report(cafe, "menu-ranking")["bestSellers"]
    assert (cookie["qty"], cookie["revenue"]) == (3, 1000)


def test_a_unit_price_is_multiplied_by_the_quantity(cafe):
    content = "Date,Item,Qty,Unit price\n2026-03-01 09:00,Cookie,3,2.50\n"

    assert preview_file(cafe, "sales", content)["summary"]["revenue"] == 750


def test_a_fractional_quantity_keeps_its_amount_and_is_reported(cafe):
    record = preview_file(cafe, "sales", "Date,Item,Qty,Total\n2026-03-01 09:00,Beans,0.25,6\n")

    assert record["summary"]["revenue"] == 600
    assert list_problems(record["rowWarnings"]) == [(2, "quantity_rounded")]


@pytest.mark.parametrize("timestamp", ["2026-03-01 19:30", "2026-03-02T01:30:00Z"])
def test_times_are_store_local_unless_they_have_an_offset(server, timestamp):
    cafe = Cafe(server, timezone="America/Mexico_City")

    import_file(cafe, "sales", f"Date,Item,Total\n{timestamp},Latte,4.50\n")

    [order] = load_orders(cafe)
    assert (str(order.local_date), order.local_minute) == ("2026-03-01", 19 * 60 + 30)
    assert order.created_at.isoformat() == "2026-03-02T01:30:00+00:00"


def test_each_row_of_a_repeated_adjustment_is_reported(cafe):
    content = "Date,Item,Qty,Total\n" + "2026-03-01 09:00,Beans,0.25,6\n" * 2

    assert preview_file(cafe, "sales", content)["rowWarningCount"] == 2


def test_rows_without_a_time_are_reported(cafe):
    record = preview_file(cafe, "sales", "Date,Item,Total\n2026-03-01,Latte,4.50\n")

    assert list_problems(record["rowWarnings"]) == [(None, "time_missing")]


def test_unknown_items_are_created_delisted_and_known_ones_are_reused(cafe):
    cafe.add_item("latte", 475)

    import_file(cafe, "sales", SALES_FILE)

    assert {name: item["listed"] for name, item in get_items(cafe).items()} == {
        "latte": True,
        "Croissant": False,
    }


def test_a_row_without_a_category_matches_the_only_item_of_its_name(cafe):
    cafe.add_item("Latte", 450)

    record = import_file(cafe, "sales", f"Date,Item,Total\n{KEYLESS_ROW}")

    assert record["summary"]["newItemCount"] == 0


def test_members_gain_visits_and_spend_but_no_points(cafe):
    cafe.sell(memberId=cafe.add_member(phone="5550001").id)

    import_file(cafe, "sales", SALES_FILE)

    member = load_members(cafe)["5550001"]
    assert (member.visits, member.total_spend, member.points) == (2, 900 + 1275, 9)
    assert (member.first_visit_date.day, member.last_visit_date.day) == (1, 10)


def test_an_overlapping_file_adds_only_its_new_orders(cafe):
    import_file(cafe, "sales", SALES_FILE)

    record = import_file(cafe, "sales", f"{SALES_FILE}A1,2026-03-03,09:00,Drinks,Latte,1,4.50,\n")

    assert (record["summary"]["addedCount"], record["summary"]["unchangedCount"]) == (1, 2)
    assert get_report(cafe, "overview")["revenue"] == 1725 + 450
    assert load_members(cafe)["5550001"].visits == 1


def test_the_same_file_adds_its_orders_to_another_store(cafe):
    import_file(cafe, "sales", SALES_FILE)

    record = import_file(cafe, "sales", SALES_FILE, store=cafe.add_store())

    assert record["summary"]["addedCount"] == 2


def test_identical_rows_without_a_key_are_separate_orders(cafe):
    import_file(cafe, "sales", "Date,Item,Total\n" + KEYLESS_ROW * 2)

    record = import_file(cafe, "sales", "Date,Item,Total\n" + KEYLESS_ROW * 3)

    assert (record["summary"]["addedCount"], len(load_orders(cafe))) == (1, 3)


def test_a_row_without_a_key_is_recognised_in_another_spelling(cafe):
    import_file(cafe, "sales", f"Date,Item,Total\n{KEYLESS_ROW}")

    record = import_file(cafe, "sales", "Total;Item;Date\n4,5 €;LATTE;1 Mar 2026 9:00 AM\n")

    assert record["summary"]["addedCount"] == 0


def test_an_order_key_is_recognised_after_a_spreadsheet_made_it_a_decimal(cafe):
    import_file(cafe, "sales", f"Order,Date,Item,Total\n101,{KEYLESS_ROW}")

    record = import_file(cafe, "sales", f"Order,Date,Item,Total\n101.0,{KEYLESS_ROW}")

    assert record["summary"]["addedCount"] == 0


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("A1,2026-03-01,08:05,Drinks,Tea,1,abc,", "invalid_number"),
        ("A1,2026-03-01,08:05,Drinks,Tea,,3,", "required"),
        ("A1,2026-03-01,08:05,Drinks,Tea,0,3,", "zero_quantity"),
        ("A1,2026-03-01,08:05,Drinks,,1,3,", "required"),
        ("A1,2026-03-01,late,Drinks,Tea,1,3,", "invalid_time"),
        ("A1,yesterday,08:05,Drinks,Tea,1,3,", "invalid_date"),
        ("A1,2026-03-11,08:05,Drinks,Tea,1,3,", "date_out_of_range"),
    ],
)
def test_an_invalid_row_skips_its_whole_order(cafe, row, expected_code):
    record = preview_file(cafe, "sales", f"{SALES_FILE}{row}\n")

    assert list_problems(record["rowErrors"]) == [(5, expected_code)]
    assert record["skippedRowCounts"] == {"invalid": 1, "incomplete": 2}
    assert (record["summary"]["revenue"], record["summary"]["newMemberCount"]) == (450, 0)


def test_an_order_key_that_a_spreadsheet_rounded_is_an_error(cafe):
    record = preview_file(cafe, "sales", f"{SALES_HEADER}5E+17,2026-03-01,08:05,Drinks,Tea,1,3,\n")

    assert list_problems(record["rowErrors"]) == [(2, "rounded_identifier")]


def test_an_unknown_status_is_an_error(cafe):
    record = preview_file(cafe, "sales", "Date,Item,Total,Status\n2026-03-01 09:00,Tea,3,Held\n")

    assert list_problems(record["rowErrors"]) == [(2, "unknown_status")]


def test_an_invalid_phone_keeps_the_sale(cafe):
    record = import_file(cafe, "sales", f"{SALES_HEADER}A1,2026-03-01,08:05,Drinks,Tea,1,3,n/a\n")

    assert list_problems(record["rowWarnings"]) == [(2, "member_ignored")]
    assert [order.member_id for order in load_orders(cafe)] == [None]


def test_an_order_with_too_many_lines_is_reported_and_left_out(cafe):
    rows = "A9,2026-03-03,08:05,Drinks,Latte,1,4.50,\n" * (MAX_IMPORTED_LINE_COUNT + 1)

    record = preview_file(cafe, "sales", SALES_FILE + rows)

    assert [error["code"] for error in record["rowErrors"]] == ["too_many_lines"]
    assert record["summary"]["addedCount"] == 2
