"""A file as people save it gives the same result as a clean one, or a question."""

from datetime import datetime

import pytest

from tests.support.cafe import Cafe
from tests.support.imports import (
    build_workbook,
    commit_import,
    get_items,
    import_file,
    list_problems,
    load_orders,
    patch_import,
    post_commit,
    preview_file,
)
from tests.support.responses import read_field_errors, read_json

MENU = "Name,Category,Price\nPiña colada,Bebidas,19.99\nCafé,Bebidas,1200.50\n"
MENU_SPELLINGS = {
    "clean": MENU,
    "byte-order mark": MENU.encode("utf-8-sig"),
    "windows-1252": MENU.encode("cp1252"),
    "utf-16 with tabs": MENU.replace(",", "\t").encode("utf-16"),
    "decomposed accents": MENU.replace("ñ", "n\u0303"),
    "mixed line ends": MENU.replace("\n", "\r", 1).replace("99\n", "99\r\n"),
    "decimal commas": MENU.replace(",", ";").replace("1200.50", "1.200,50 €").replace(".99", ",99"),
    "header case and spacing": MENU.replace("Name,Category,Price", " NAME , category,Price: "),
    "title": f"Harbor Coffee, spring menu\nDate:,2026-03-01\n\n{MENU}",
    "separator line": "sep=;\n" + MENU.replace(",", ";"),
    "empty rows": MENU.replace("\n", "\n\n,,\n  \n"),
    "currency symbols": MENU.replace("19.99", "$19.99 ").replace("1200.50", '"$1,200.50"'),
    "code fence": f"```csv\n{MENU}```\n",
    "total row": f"{MENU}Total,,1220.49\n",
    "workbook": build_workbook(
        [
            ["Spring menu"],
            [],
            ["Name", "Category", "Price"],
            ["Piña colada", "Bebidas", 19.990000000000002],
            ["Café", "Bebidas", 1200.5],
        ]
    ),
}
AMBIGUOUS_SALES = "Date,Item,Total\n02/03/2026 09:00,Latte,4.50\n"


@pytest.mark.parametrize("spelling", MENU_SPELLINGS)
def test_every_spelling_of_a_menu_gives_the_same_items(cafe, spelling):
    record = import_file(cafe, "menu", MENU_SPELLINGS[spelling])

    assert record["rowErrors"] == []
    assert {name: (item["category"], item["price"]) for name, item in get_items(cafe).items()} == {
        "Piña colada": ("Bebidas", 1999),
        "Café": ("Bebidas", 120050),
    }


@pytest.mark.parametrize("name", ["秆冲瓷己", "Cake 👨‍🎨 ✅", "Борщ"])
def test_valid_utf_8_is_never_read_as_another_encoding(cafe, name):
    import_file(cafe, "menu", f"Name,Price\n{name},4.50\n")

    assert list(get_items(cafe)) == [name]


def test_row_numbers_count_as_a_spreadsheet_does(cafe):
    content = 'Menu\n\nName,Notes,Price\nLatte,"two\nlines",4.50\n\nMocha,,abc\n'

    record = preview_file(cafe, "menu", content)

    assert [(e["row"], e["column"], e["value"]) for e in record["rowErrors"]] == [
        (6, "Price", "abc")
    ]


def test_an_unquoted_decimal_comma_is_an_error(cafe):
    record = preview_file(cafe, "menu", "Name,Price\nLatte,4,50\n")

    assert list_problems(record["rowErrors"]) == [(2, "too_many_cells")]


def test_an_ambiguous_date_is_asked_about(cafe):
    record = preview_file(cafe, "sales", AMBIGUOUS_SALES)

    assert record["summary"] is None
    assert record["question"] == {
        "name": "dateOrder",
        "row": 2,
        "value": "02/03/2026",
        "readings": {"day_first": "2026-03-02", "month_first": "2026-02-03"},
    }


def test_an_open_question_blocks_the_commit(cafe):
    record = preview_file(cafe, "sales", AMBIGUOUS_SALES)

    assert read_field_errors(post_commit(cafe, record)) == {"dateOrder": "required"}


@pytest.mark.parametrize(
    ("date_order", "expected"), [("day_first", "2026-03-02"), ("month_first", "2026-02-03")]
)
def test_the_answer_settles_the_dates(cafe, date_order, expected):
    record = preview_file(cafe, "sales", AMBIGUOUS_SALES)

    commit_import(cafe, read_json(patch_import(cafe, record, dateOrder=date_order)))

    assert [str(order.local_date) for order in load_orders(cafe)] == [expected]


def test_one_unambiguous_date_settles_the_others(cafe):
    record = preview_file(cafe, "sales", f"{AMBIGUOUS_SALES}13/02/2026 09:00,Latte,4.50\n")

    assert record["summary"]["lastDate"] == "2026-03-02"


def test_contradicting_dates_are_asked_about(cafe):
    content = "Date,Item,Total\n13/02/2026,Latte,4.50\n02/14/2026,Latte,4.50\n"

    assert preview_file(cafe, "sales", content)["question"]["name"] == "dateOrder"


@pytest.mark.parametrize(("separator", "expected"), [("point", 1234), ("comma", 1234000)])
def test_an_ambiguous_number_is_asked_about(server, separator, expected):
    cafe = Cafe(server, currency="KWD")
    record = preview_file(cafe, "menu", "Name,Price\nLatte,1.234\n")
    assert record["question"]["readings"] == {"point": "1.234", "comma": "1234"}

    commit_import(cafe, read_json(patch_import(cafe, record, decimalSeparator=separator)))

    assert get_items(cafe)["Latte"]["price"] == expected


def test_other_numbers_settle_an_ambiguous_one(cafe):
    import_file(cafe, "menu", "Name;Price\nPlatter;1.234\nLatte;4,50\n")

    assert get_items(cafe)["Platter"]["price"] == 123400


def test_a_numeric_workbook_cell_is_never_ambiguous(server):
    cafe = Cafe(server, currency="KWD")

    import_file(cafe, "menu", build_workbook([["Name", "Price"], ["Latte", 1.234]]))

    assert get_items(cafe)["Latte"]["price"] == 1234


def test_workbook_dates_keep_their_time(cafe):
    times = [datetime.fromisoformat(text) for text in ("2026-03-02 00:00", "2026-03-02 09:30")]
    rows = [["Date", "Item", "Total"], *[[timestamp, "Latte", 4.5] for timestamp in times]]

    import_file(cafe, "sales", build_workbook(rows))

    assert [order.local_minute for order in load_orders(cafe)] == [0, 570]


def test_a_file_without_a_header_is_reported(cafe):
    record = preview_file(cafe, "menu", "Latte,4.50\nMocha,5.00\n")

    record = read_json(patch_import(cafe, record, columnMapping={"name": "Latte", "price": "4.50"}))

    assert list_problems(record["rowWarnings"]) == [(None, "numeric_header")]


def test_the_sheet_with_the_table_is_read_and_the_others_are_reported(cafe):
    workbook = build_workbook([["Notes"], ["Ask Ana"]], [["Name", "Price"], ["Latte", 4.5]])

    record = preview_file(cafe, "menu", workbook)

    assert record["summary"]["addedCount"] == 1
    assert list_problems(record["rowWarnings"]) == [(None, "other_sheets_ignored")]
