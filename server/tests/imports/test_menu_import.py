import pytest

from ambertill.imports.parsing.text import shorten_name
from tests.support.cafe import Cafe
from tests.support.imports import (
    MENU_FILE,
    SALES_FILE,
    get_items,
    get_menu,
    import_file,
    list_problems,
    preview_file,
)
from tests.support.responses import read_json

SQUARE_FILE = """\
Token,Item Name,Variation Name,Categories,Reporting Category,Price,Archived,Price Harbor Street
T1,Latte,Large,"Drinks, Hot",Drinks,5.50,N,
T2,Latte,Small,"Drinks, Hot",Drinks,4.50,N,
T3,Scone,Regular,Bakery,Bakery,3.00,Y,
T4,Custom cake,Regular,Cakes > Birthday,Cakes > Birthday,variable,N,
"""
LOYVERSE_ROWS = "latte,Latte,Drinks,Size,Small,1.20,4.50\nlatte,,,,Large,1.60,5.50\n"
LOYVERSE_HEADERS = [
    "Handle,Name,Category,Option 1 name,Option 1 value,Cost,Price [Harbor Street]\n",
    "Handle,Nombre,Categoria,Opción 1 nombre,Opción 1 valor,Coste,Precio [Harbor Street]\n",
]


def list_options(item):
    return [(option["group"], option["choice"], option["priceDelta"]) for option in item["options"]]


def describe_menu(cafe):
    menu = get_menu(cafe)
    names = {category["id"]: category["name"] for category in menu["categories"]}
    items = [
        {**item, "id": None, "categoryId": names[item["categoryId"]]} for item in menu["items"]
    ]
    return list(names.values()), items


def test_a_preview_writes_nothing(cafe):
    record = preview_file(cafe, "menu", MENU_FILE)

    assert (record["status"], record["summary"]["addedCount"]) == ("preview", 2)
    assert get_menu(cafe) == {"categories": [], "items": []}


def test_items_arrive_with_category_price_and_cost(cafe):
    import_file(cafe, "menu", MENU_FILE)

    latte = get_items(cafe)["Latte"]
    assert (latte["category"], latte["price"], latte["cost"]) == ("Drinks", 450, 120)
    assert latte["listed"]


def test_importing_again_updates_and_does_not_duplicate(cafe):
    import_file(cafe, "menu", MENU_FILE)

    record = import_file(cafe, "menu", MENU_FILE.replace("Drinks,Latte,4.50", "DRINKS,latte,4.80"))

    counts = [record["summary"][name] for name in ("addedCount", "updatedCount", "unchangedCount")]
    assert counts == [0, 1, 1]
    assert [item["price"] for item in get_menu(cafe)["items"]] == [375, 480]


def test_an_update_keeps_what_the_file_does_not_mention(cafe):
    options = [{"group": "Milk", "choice": "Oat", "price_delta": 50}]
    groups = [{"name": "Milk", "min_selections": 0, "max_selections": 1}]
    cafe.add_item("Latte", 450, 120, listed=False, options=options, option_groups=groups)

    import_file(cafe, "menu", "Category,Name,Price\nDrinks,Latte,5\n")

    latte = get_items(cafe)["Latte"]
    assert (latte["price"], latte["cost"], latte["listed"]) == (500, 120, False)
    assert list_options(latte) == [("Milk", "Oat", 50)]


def test_square_variations_become_a_required_choice_above_the_cheapest_price(cafe):
    record = import_file(cafe, "menu", SQUARE_FILE)

    latte = get_items(cafe)["Latte"]
    assert (record["format"], latte["category"], latte["price"]) == ("square_items", "Drinks", 450)
    assert list_options(latte) == [("Variation", "Large", 100), ("Variation", "Small", 0)]
    assert latte["optionGroups"] == [{"name": "Variation", "minSelections": 1, "maxSelections": 1}]


def test_an_archived_square_item_is_delisted(cafe):
    import_file(cafe, "menu", SQUARE_FILE)

    assert not get_items(cafe)["Scone"]["listed"]


def test_an_item_with_a_variable_price_is_delisted_and_flagged(cafe):
    record = import_file(cafe, "menu", SQUARE_FILE)

    cake = get_items(cafe)["Custom cake"]
    assert (cake["price"], cake["listed"]) == (0, False)
    assert list_problems(record["rowWarnings"]) == [(5, "price_missing")]


def test_a_variable_price_does_not_overwrite_a_price_set_since(cafe):
    cafe.add_item("Latte", 450)

    import_file(cafe, "menu", "Category,Name,Price\nDrinks,Latte,variable\n")

    assert (get_items(cafe)["Latte"]["price"], get_items(cafe)["Latte"]["listed"]) == (450, True)


@pytest.mark.parametrize("header", LOYVERSE_HEADERS, ids=["english", "spanish"])
def test_loyverse_variations_follow_their_handle(cafe, header):
    record = import_file(cafe, "menu", header + LOYVERSE_ROWS)

    [latte] = get_items(cafe).values()
    assert (record["format"], latte["price"], latte["cost"]) == ("loyverse_items", 450, 120)
    assert list_options(latte) == [("Size", "Small", 0), ("Size", "Large", 100)]


@pytest.mark.parametrize("category", ["", "None", "NULL"])
def test_a_missing_category_is_uncategorized(cafe, category):
    import_file(cafe, "menu", f"Name,Category,Price\nLatte,{category},4.50\n")

    assert get_items(cafe)["Latte"]["category"] == "Uncategorized"


def test_a_long_name_is_shortened_and_reported(cafe):
    name = "Celebration cake " * 4 + "lemon"

    record = import_file(cafe, "menu", f"Name,Price\n{name},30\n")

    assert list(get_items(cafe)) == [shorten_name(name)]
    assert list_problems(record["rowWarnings"]) == [(2, "name_shortened")]


def test_a_repeated_name_gives_two_items_however_often_it_is_imported(cafe):
    content = "Name,Price\nCookie,2\nCookie,3\n"
    import_file(cafe, "menu", content)

    record = import_file(cafe, "menu", content)

    assert [item["price"] for item in get_menu(cafe)["items"]] == [200, 300]
    assert list_problems(record["rowWarnings"]) == [(3, "name_repeated")]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",4.50", "required"),
        ("Latte,-1", "negative_number"),
        ("Latte,100000", "number_too_large"),
        ("Latte,4.5051", "too_many_decimals"),
    ],
)
def test_an_invalid_row_is_reported_and_the_others_are_imported(cafe, row, expected_code):
    record = import_file(cafe, "menu", f"Name,Price\n{row}\nMocha,5\n")

    assert list_problems(record["rowErrors"]) == [(2, expected_code)]
    assert list(get_items(cafe)) == ["Mocha"]


def test_an_invalid_variation_skips_its_whole_item(cafe):
    record = import_file(cafe, "menu", "Name,Size,Price\nLatte,Small,abc\nLatte,Large,5.50\n")

    assert record["skippedRowCounts"] == {"invalid": 1, "incomplete": 1}
    assert get_items(cafe) == {}


def test_a_menu_file_lists_the_items_that_a_sales_import_created(cafe):
    import_file(cafe, "sales", SALES_FILE)

    import_file(cafe, "menu", MENU_FILE)

    assert [item["listed"] for item in get_menu(cafe)["items"]] == [True, True]


def test_devices_learn_that_the_menu_changed(cafe):
    revision = cafe.list_orders(active=True)["catalogRevision"]

    import_file(cafe, "menu", MENU_FILE)

    assert cafe.list_orders(active=True)["catalogRevision"] > revision


@pytest.mark.parametrize(
    ("currency", "decimal_mark"), [("USD", "point"), ("EUR", "comma"), ("JPY", "point")]
)
def test_the_export_imports_back_to_the_same_menu(server, currency, decimal_mark):
    source, target = Cafe(server, currency=currency), Cafe(server, currency=currency)
    source.add_category("Seasonal", sort=-1)
    source.add_item("=Latte", 1450, 120, listed=False)
    body = {
        "categoryId": source.drinks.id,
        "name": 'Mocha; "dark", large',
        "price": 525,
        "featured": True,
        "options": [
            {"group": "Milk", "choice": "None", "priceDelta": -25},
            {"group": "Extras", "choice": "+1 shot", "priceDelta": 75},
            {"group": "Extras", "choice": "Cream"},
        ],
        "optionGroups": [
            {"name": "Milk", "minSelections": 1},
            {"name": "Extras", "maxSelections": 2},
        ],
    }
    for _ in range(2):
        read_json(source.owner.post(f"/brands/{source.brand_id}/menu-items", body))
    export = source.owner.get(f"/brands/{source.brand_id}/menu-export?decimalMark={decimal_mark}")

    record = import_file(target, "menu", export.content)

    assert record["format"] == "ambertill_menu"
    assert describe_menu(target) == describe_menu(source)
    assert preview_file(source, "menu", export.content)["summary"]["unchangedCount"] == 3
