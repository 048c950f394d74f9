from uuid import uuid4

from ambertill.insights.menu_engineering import SoldItem, classify_items
from ambertill.insights.schemas import Shortfall
from tests.support.reports import get_report, select_fields


def build_item(name, qty, unit_margin):
    return SoldItem(uuid4(), name, qty, None if unit_margin is None else qty * unit_margin)


def get_classes(*items):
    return {item.name: item.menu_class for item in classify_items(items).items}


def test_items_fall_into_the_four_classes():
    # Popular from 17.5 of the 100 units. The weighted average margin is 290.
    classes = get_classes(
        build_item("Latte", 40, 400),
        build_item("Tea", 40, 150),
        build_item("Cake", 10, 600),
        build_item("Water", 10, 100),
    )

    assert classes == {"Latte": "star", "Tea": "plowhorse", "Cake": "puzzle", "Water": "dog"}


def test_an_item_on_both_thresholds_is_a_star():
    assert get_classes(build_item("Latte", 65, 300), build_item("Tea", 35, 300))["Tea"] == "star"


def test_an_item_without_a_cost_moves_no_threshold():
    items = [build_item("Latte", 30, 400), build_item("Tea", 10, 200), build_item("Pie", 99, None)]

    result = classify_items(items)

    assert (result.popularity_threshold, result.average_unit_margin) == (0.35, 350)
    assert [item.name for item in result.uncosted_items] == ["Pie"]


def test_too_few_units_give_no_classes():
    result = classify_items([build_item("Latte", 20, 400), build_item("Tea", 6, 200)])

    assert (result.shortfall, result.items) == (Shortfall(unit="units", count=4), [])


def test_two_items_need_a_cost():
    result = classify_items([build_item("Latte", 50, 400), build_item("Tea", 50, None)])

    assert result.shortfall == Shortfall(unit="costed_items", count=1)


def test_the_unit_margin_excludes_inclusive_tax(cafe):
    cafe.update_store(tax_mode="inclusive", tax_rate=10)
    cafe.sell([(cafe.add_item("Mocha", 550, 100), 20), (cafe.add_item("Tea", 330, 50), 10)])

    items = get_report(cafe, "menu-engineering")["items"]

    assert select_fields(items, "name", "unitMargin") == [("Mocha", 400), ("Tea", 250)]


def test_units_sold_without_a_cost_take_the_current_cost(cafe):
    tea = cafe.add_item("Tea", 300)
    cafe.sell([(cafe.latte, 20), (tea, 10)])
    cafe.server.update(tea, cost=50)

    items = get_report(cafe, "menu-engineering")["items"]

    assert select_fields(items, "name", "unitMargin") == [("Latte", 330), ("Tea", 250)]
