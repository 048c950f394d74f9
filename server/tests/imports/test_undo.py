from tests.support.imports import (
    MENU_FILE,
    SALES_FILE,
    get_items,
    get_menu,
    import_file,
    load_members,
    load_orders,
    post_undo,
)
from tests.support.reports import load_rollups, rebuild_rollups
from tests.support.responses import read_error, read_json

TWO_MONTH_SALES_FILE = SALES_FILE.replace("2026-03-01", "2026-02-28")
LATER_SALES_FILE = "Date,Item,Total\n2026-03-05 09:00,Mocha,5\n"


def test_rollups_equal_a_rebuild_after_an_import_of_several_months(cafe):
    cafe.sell()

    import_file(cafe, "sales", TWO_MONTH_SALES_FILE)

    assert load_rollups(cafe) == rebuild_rollups(cafe)


def test_undo_restores_orders_and_rollups(cafe):
    cafe.sell()
    rollups = load_rollups(cafe)
    record = import_file(cafe, "sales", TWO_MONTH_SALES_FILE)

    assert read_json(post_undo(cafe, record))["status"] == "undone"
    assert len(load_orders(cafe)) == 1
    assert load_rollups(cafe) == rollups


def test_undo_recomputes_the_figures_of_members(cafe):
    record = import_file(cafe, "sales", SALES_FILE)
    cafe.sell(
        [(cafe.add_item("Tea", 300, category=cafe.add_category("Teas")), 1)],
        memberId=load_members(cafe)["5550001"].id,
    )

    post_undo(cafe, record)

    member = load_members(cafe)["5550001"]
    assert (member.visits, member.total_spend, member.first_visit_date.day) == (1, 300, 10)


def test_undo_removes_the_items_and_categories_that_the_import_created(cafe):
    post_undo(cafe, import_file(cafe, "sales", SALES_FILE))

    assert get_menu(cafe) == {"categories": [], "items": []}


def test_undo_keeps_an_item_that_was_edited_since(cafe, clock):
    record = import_file(cafe, "sales", SALES_FILE)
    clock.advance(minutes=1)
    cafe.owner.patch(f"/menu-items/{get_items(cafe)['Latte']['id']}", {"price": 475})

    post_undo(cafe, record)

    assert list(get_items(cafe)) == ["Latte"]


def test_undo_keeps_the_items_that_another_store_sold(cafe):
    record = import_file(cafe, "sales", SALES_FILE)
    import_file(cafe, "sales", SALES_FILE, store=cafe.add_store())

    read_json(post_undo(cafe, record))

    assert list(get_items(cafe)) == ["Croissant", "Latte"]


def test_undo_goes_newest_first(cafe):
    older = import_file(cafe, "sales", SALES_FILE)
    newer = import_file(cafe, "sales", LATER_SALES_FILE)

    assert read_error(post_undo(cafe, older)) == (409, "newer_import_exists")
    assert [post_undo(cafe, record).status_code for record in (newer, older)] == [200, 200]


def test_a_repeated_undo_changes_nothing(cafe):
    record = import_file(cafe, "sales", SALES_FILE)
    post_undo(cafe, record)

    assert read_json(post_undo(cafe, record))["status"] == "undone"
    assert load_members(cafe)["5550001"].visits == 0


def test_an_undone_file_can_be_imported_again(cafe):
    post_undo(cafe, import_file(cafe, "sales", SALES_FILE))

    assert import_file(cafe, "sales", SALES_FILE)["summary"]["addedCount"] == 2


def test_only_sales_can_be_undone(cafe):
    record = import_file(cafe, "menu", MENU_FILE)

    assert read_error(post_undo(cafe, record)) == (409, "import_not_undoable")


def test_the_history_marks_the_import_that_can_be_undone(cafe):
    for content in (SALES_FILE, LATER_SALES_FILE):
        import_file(cafe, "sales", content)
    import_file(cafe, "menu", MENU_FILE)

    history = read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/imports"))["items"]

    assert [item["canUndo"] for item in history] == [False, True, False]
