import codecs
from decimal import Decimal

import pytest

from ambertill.exports import streaming
from ambertill.exports.escaping import escape_text, unescape_text
from ambertill.exports.schemas import ExportName
from tests.support.cafe import Cafe
from tests.support.refunds import refund_order
from tests.support.reports import (
    get_export_rows,
    get_export_text,
    request_report,
    select_fields,
)
from tests.support.responses import read_error

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1", "\r=1+1", " =1+1", "＝1+1"]
VALUES = ["007", "07700900125", "3.10", "1,5", "1e5", "50%", "5 €", "(12)", "1/2", "7 PM", "Mar 1"]


def test_an_export_is_a_utf8_attachment_with_a_byte_order_mark(cafe):
    cafe.sell([(cafe.add_item("Café 抹茶", 450), 1)])

    response = request_report(cafe, "/exports/lines", "2026-03-01", "2026-03-10")

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert "lines-2026-03-01-to-2026-03-10.csv" in response.headers["content-disposition"]
    assert response.content.startswith(codecs.BOM_UTF8)
    assert "Café 抹茶".encode() in response.content


def test_a_line_has_its_order_in_store_local_time(server):
    cafe = Cafe(server, timezone="America/Mexico_City")
    tenders = [{"method": "cash", "amount": 400}, {"method": "qr_wallet", "amount": 500}]
    cafe.sell(memberId=cafe.add_member(phone="5550001").id, tenders=tenders)

    assert get_export_text(cafe, "lines").split("\r\n")[1:] == [
        "Harbor Street,260310-0001,2026-03-10,06:00,takeout,Ana Ruiz,'5550001,cash + qr_wallet,"
        "Drinks,Latte,,2,4.50,9.00,0.00,9.00,0.000,0.00,2.40",
        "",
    ]


def test_a_line_lists_its_options(cafe):
    options = [{"group": "Size", "choice": "Large"}, {"group": "Milk", "choice": "Oat"}]
    body = {"options": [{**option, "priceDelta": 0} for option in options]}
    cafe.owner.patch(f"/menu-items/{cafe.latte.id}", body).raise_for_status()
    cafe.sell(lines=[{"menuItemId": cafe.latte.id, "qty": 2, "options": options}])

    assert select_fields(get_export_rows(cafe, "lines"), "Options") == [("Large, Oat",)]


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "900"), ("KWD", "0.900")])
def test_amounts_have_the_decimals_of_the_currency(server, currency, expected):
    cafe = Cafe(server, currency=currency)
    cafe.sell()

    assert get_export_rows(cafe, "orders")[0]["Total"] == expected
    assert get_export_rows(cafe, "trends")[0]["Revenue"] == expected


def test_a_decimal_comma_comes_with_semicolons(cafe):
    cafe.sell()

    text = get_export_text(cafe, "categories", decimalMark="comma")

    assert text.splitlines()[1] == "Drinks;2;9,00;0;0,00"


@pytest.mark.parametrize("text", FORMULAS)
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", [*VALUES, "TRUE"])
def test_text_that_looks_like_a_value_gets_an_apostrophe(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["260310-0001", "555-0001", "7 Up", "Decaf 12", "May", "E1", "2E"])
def test_other_text_is_unchanged(text):
    assert escape_text(text) == text


@pytest.mark.parametrize(
    "text", [*FORMULAS, *VALUES, "'007", "'=1+1", "'Tis the season", "Latte", ""]
)
def test_escaped_text_can_be_restored(text):
    assert unescape_text(escape_text(text)) == text


@pytest.mark.parametrize("name", ExportName)
def test_no_export_has_a_formula(cafe, name):
    cafe.update_store(name="=store")
    item = cafe.add_item("=item", 450, category=cafe.add_category("=category"))
    order = cafe.sell([(item, 1)], memberId=cafe.add_member("=member").id, customerName="=name")
    refund_order(cafe.owner, order, {0: 1}, reason="=reason")

    text = get_export_text(cafe, name)

    assert len(text.splitlines()) > 1
    assert text.count("=") == text.count("'=")


def test_a_negative_amount_stays_a_number(cafe):
    cafe.sell([(cafe.add_item("Sample", 100, cost=250), 1)])

    assert get_export_rows(cafe, "profit")[0]["Gross profit"] == "-1.50"


def test_commas_quotes_and_line_breaks_stay_in_their_cell(cafe):
    name = 'Tea, "iced"\nlarge'
    cafe.sell([(cafe.add_item(name, 300), 1)])

    assert select_fields(get_export_rows(cafe, "lines"), "Item") == [(name,)]


@pytest.mark.parametrize(("name", "header"), [("orders", "Cost"), ("lines", "Line cost")])
def test_cost_is_exported_only_with_profit_access(cafe, name, header):
    cafe.sell()

    assert get_export_rows(cafe, name)[0][header] == "2.40"
    assert "2.40" not in get_export_text(cafe, name, client=cafe.manager)


def test_the_profit_export_needs_profit_access(cafe):
    response = request_report(cafe, "/exports/profit", client=cafe.manager)

    assert read_error(response) == (403, "forbidden")


def test_a_refund_row_separates_revenue_from_the_money_returned(cafe):
    cafe.update_store(tax_mode="exclusive", tax_rate=10)
    refund_order(cafe.owner, cafe.sell(amount_due=990), {0: 1})

    rows = get_export_rows(cafe, "refunds")

    assert select_fields(rows, "Total", "Tax", "Amount returned") == [("4.50", "0.45", "4.95")]


def test_an_export_in_several_batches_has_each_order_once(cafe, clock, monkeypatch):
    monkeypatch.setattr(streaming, "BATCH_ORDER_COUNT", 2)
    numbers = []
    for _ in range(5):
        numbers.append((cafe.sell()["number"],))
        clock.advance(hours=14)

    rows = get_export_rows(cafe, "orders", "2026-03-01", "2026-03-31")

    assert select_fields(rows, "Order number") == numbers
    assert sum(Decimal(row["Total"]) for row in rows) == 45


def test_a_day_larger_than_the_buffer_has_each_order_once(cafe, monkeypatch):
    monkeypatch.setattr(streaming, "FETCH_ROW_COUNT", 2)
    monkeypatch.setattr(streaming, "MAX_BUFFERED_BYTES", 100)
    numbers = [(cafe.sell()["number"],) for _ in range(5)]

    rows = get_export_rows(cafe, "orders", "2026-03-10", "2026-03-10")

    assert select_fields(rows, "Order number") == numbers


def test_an_empty_range_exports_the_header_alone(cafe):
    assert get_export_text(cafe, "tenders").splitlines() == [
        "Store,Order number,Date,Time,Payment method,Amount,Tendered,Change"
    ]
