import pytest

from ambertill.insights.items import detect_direction
from tests.support.cafe import Cafe
from tests.support.insights import import_daily_orders, list_days_ago
from tests.support.reports import select_fields
from tests.support.responses import read_json


def get_suggestions(cafe, client=None):
    return read_json((client or cafe.owner).get(f"/brands/{cafe.brand_id}/featured-suggestions"))


def add_history(cafe, costs=(100, 400, 100, 100)):
    """Sell four items for four weeks. Mocha, the best seller, falls while Cake rises."""
    prices = {"Mocha": 500, "Tea": 500, "Pie": 900, "Cake": 400}
    items = [cafe.add_item(*item, cost) for item, cost in zip(prices.items(), costs, strict=True)]
    import_daily_orders(cafe, list_days_ago(28, 15), list(zip(items, [20, 10, 1, 1], strict=True)))
    import_daily_orders(cafe, list_days_ago(14), list(zip(items, [8, 10, 1, 6], strict=True)))
    return items


@pytest.mark.parametrize(
    ("quantities", "expected"),
    [
        pytest.param((60, 20, 1000, 1000), 1, id="a rise of 4.5 deviations"),
        pytest.param((20, 60, 1000, 1000), -1, id="a fall of 4.5 deviations"),
        pytest.param((6, 2, 1000, 1000), 0, id="too few units"),
        pytest.param((50, 100, 500, 1000), 0, id="the whole store halved"),
        pytest.param((100, 100, 500, 1000), 0, id="only the other items fell"),
        pytest.param((60, 0, 1000, 0), 0, id="a new store"),
    ],
)
def test_a_trend_is_a_clear_change_of_units_and_share(quantities, expected):
    assert detect_direction(*quantities) == expected


def test_each_reason_offers_its_best_item(cafe):
    add_history(cafe)

    items = get_suggestions(cafe)["items"]

    assert select_fields(items, "name", "reason") == [
        ("Pie", "high_margin"),
        ("Cake", "rising"),
        ("Mocha", "star"),
        ("Tea", "best_seller"),
    ]
    assert items[0]["unitMargin"] == 800


def test_featured_and_delisted_items_are_not_suggested(cafe):
    mocha, _, pie, _ = add_history(cafe)
    cafe.server.update(mocha, featured=True)
    cafe.server.update(pie, listed=False)

    assert {item["name"] for item in get_suggestions(cafe)["items"]} == {"Cake", "Tea"}


def test_too_few_units_give_no_suggestions(cafe):
    cafe.sell()

    assert get_suggestions(cafe) == {"shortfall": {"unit": "units", "count": 28}, "items": []}


def test_without_profit_access_costs_change_no_suggestion_or_finding(server):
    def list_replies(costs):
        cafe = Cafe(server)
        add_history(cafe, costs)
        findings = read_json(cafe.manager.get(f"/stores/{cafe.store.id}/findings"))["items"]
        suggestions = get_suggestions(cafe, cafe.manager)["items"]
        return [{**item, "id": None} for item in [*suggestions, *findings]]

    replies = list_replies(costs=(100, 400, 100, 100))

    assert [item["name"] for item in replies] == ["Cake", "Mocha", "Tea", "Mocha"]
    assert replies == list_replies(costs=(600, 10, 890, 0))
    assert not any("unitMargin" in item for item in replies)


def test_a_manager_gets_suggestions_from_their_own_stores_only(cafe):
    add_history(cafe)
    manager = cafe.add_staff("manager", stores=[cafe.add_store()])

    assert get_suggestions(cafe, manager)["items"] == []
