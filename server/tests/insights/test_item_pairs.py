from uuid import uuid4

import pytest

from ambertill.insights.item_pairs import rank_pairs
from ambertill.rollups.definitions import MAX_PAIRED_ITEM_COUNT
from tests.support.insights import TODAY, build_order_rows, import_orders
from tests.support.reports import get_report, load_rollups, select_fields

LATTE, CAKE = uuid4(), uuid4()
NAMES = {LATTE: "Latte", CAKE: "Cake"}


def rank_one_pair(latte_count, cake_count, pair_count, order_count):
    counts = [(LATTE, LATTE, latte_count), (CAKE, CAKE, cake_count), (LATTE, CAKE, pair_count)]
    return rank_pairs(counts, order_count, NAMES)


def test_a_pair_has_support_confidence_and_lift_from_its_rarer_item():
    [pair] = rank_one_pair(latte_count=40, cake_count=25, pair_count=20, order_count=200)

    assert (pair.item_name, pair.support, pair.confidence, pair.lift) == ("Cake", 0.1, 0.8, 4)


@pytest.mark.parametrize(
    "counts",
    [
        pytest.param((9, 9, 9, 1000), id="below the minimum count"),
        pytest.param((100, 100, 15, 1000), id="within chance of the expected 10"),
        pytest.param((5000, 5000, 2750, 10_000), id="a lift of 1.1"),
    ],
)
def test_a_chance_pair_stays_out(counts):
    assert rank_one_pair(*counts) == []


def test_too_few_orders_give_no_pairs(cafe):
    cafe.sell()

    assert get_report(cafe, "item-pairs")["shortfall"] == {"unit": "orders", "count": 49}


def test_orders_count_once_in_the_stores_of_the_scope(cafe):
    cake, tea = cafe.add_item("Cake", 500), cafe.add_item("Tea", 300)
    baskets = [[(cafe.latte, 2), (cake, 1), (cake, 3)]] * 10 + [[(tea, 1)]] * 40
    import_orders(cafe, [build_order_rows(TODAY, basket) for basket in baskets])
    import_orders(
        cafe, [build_order_rows(TODAY, [(cafe.latte, 1)]) for _ in range(10)], cafe.add_store()
    )

    store_pairs = get_report(cafe, "item-pairs", storeId=cafe.store.id)["items"]
    brand_pairs = get_report(cafe, "item-pairs")["items"]

    assert select_fields(store_pairs, "itemName", "orderCount", "lift") == [("Cake", 10, 5)]
    assert select_fields(brand_pairs, "itemName", "orderCount", "lift") == [("Cake", 10, 3)]


def test_a_bulk_order_forms_no_pairs(cafe):
    items = [cafe.add_item(f"Item {index}", 100) for index in range(MAX_PAIRED_ITEM_COUNT + 1)]
    cafe.sell([(item, 1) for item in items])

    rows = load_rollups(cafe)["item_pair_rollups"]

    pairs = {(row.first_item_id, row.second_item_id) for row in rows}
    assert pairs == {(item.id, item.id) for item in items}
