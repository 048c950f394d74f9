from types import SimpleNamespace

import pytest

from tests.support.cafe import Cafe
from tests.support.menu import encode_image, get_menu, post_item, put_photo
from tests.support.responses import read_error, read_field_errors, read_json

SMALL = {"group": "Size", "choice": "Small", "priceDelta": 0}
LARGE = {"group": "Size", "choice": "Large", "priceDelta": 100}
OAT_MILK = {"group": "Milk", "choice": "Oat", "priceDelta": 60}


def build_group(name, minimum, maximum):
    return {"name": name, "minSelections": minimum, "maxSelections": maximum}


def patch_item(cafe, item_id, **fields):
    return cafe.owner.patch(f"/menu-items/{item_id}", fields)


def test_a_new_item_is_listed_and_not_featured(cafe):
    item = read_json(post_item(cafe))

    assert (item["listed"], item["featured"], item["photoUrl"]) == (True, False, None)
    assert get_menu(cafe)["items"] == [item]


def test_the_menu_sorts_items_by_name_and_includes_delisted_ones(cafe):
    cafe.add_item("Mocha", 500)
    cafe.add_item("americano", 350, listed=False)

    assert [item["name"] for item in get_menu(cafe)["items"]] == ["americano", "Mocha"]


@pytest.mark.parametrize(
    ("role", "has_cost"), [("manager", True), ("cashier", False), ("kitchen", False)]
)
def test_only_those_who_edit_the_menu_see_costs(cafe, role, has_cost):
    post_item(cafe)

    [item] = get_menu(cafe, getattr(cafe, role))["items"]

    assert ("cost" in item) is has_cost


@pytest.mark.parametrize(
    ("fields", "errors"),
    [
        ({"name": "  "}, {"name": "required"}),
        ({"name": "x" * 61}, {"name": "too_long"}),
        ({"name": "La\x00tte"}, {"name": "invalid_character"}),
        ({"price": -1}, {"price": "too_small"}),
        ({"price": 10_000_000}, {"price": "too_large"}),
        ({"price": 4.5}, {"price": "invalid"}),
        ({"cost": -1}, {"cost": "too_small"}),
        ({"options": [SMALL | {"choice": "\x00"}]}, {"options.0.choice": "invalid_character"}),
        ({"options": [SMALL, SMALL]}, {"options.1.choice": "duplicate"}),
        ({"optionGroups": [build_group("Size", 0, 1)]}, {"optionGroups.0.name": "invalid"}),
        (
            {"options": [SMALL], "optionGroups": [build_group("Size", 0, 1)] * 2},
            {"optionGroups.1.name": "duplicate"},
        ),
        (
            {"options": [SMALL, LARGE], "optionGroups": [build_group("Size", 2, 1)]},
            {"optionGroups.0.minSelections": "too_large"},
        ),
        (
            {"options": [SMALL], "optionGroups": [build_group("Size", 2, 2)]},
            {"optionGroups.0.minSelections": "too_large"},
        ),
        (
            {"options": [SMALL | {"group": f"Group {index}"} for index in range(21)]},
            {"optionGroups": "too_long"},
        ),
    ],
)
def test_bad_input_is_reported_at_its_field(cafe, fields, errors):
    assert read_field_errors(post_item(cafe, **fields)) == errors


def test_an_undeclared_group_gets_the_default_limits(cafe):
    groups = [build_group("Size", 1, 1)]

    item = read_json(post_item(cafe, options=[OAT_MILK, SMALL], optionGroups=groups))

    assert item["optionGroups"] == [build_group("Size", 1, 1), build_group("Milk", 0, 1)]


def test_replacing_options_keeps_the_limits_of_the_groups_that_remain(cafe):
    groups = [build_group("Size", 1, 1), build_group("Milk", 1, 1)]
    item = read_json(post_item(cafe, options=[SMALL, OAT_MILK], optionGroups=groups))

    updated = read_json(patch_item(cafe, item["id"], options=[SMALL, LARGE]))

    assert updated["optionGroups"] == [build_group("Size", 1, 1)]


def test_a_patch_changes_only_its_fields_and_the_update_time(cafe, clock):
    item = read_json(post_item(cafe, options=[SMALL]))
    clock.advance(hours=1)

    updated = read_json(patch_item(cafe, item["id"], price=500))

    assert updated == item | {"price": 500, "updatedAt": "2026-03-10T13:00:00Z"}


def test_a_refused_patch_changes_nothing(cafe):
    item = read_json(post_item(cafe))

    patch_item(cafe, item["id"], price=500, options=[SMALL, SMALL])

    assert get_menu(cafe)["items"] == [item]


def test_an_item_cannot_be_created_in_a_foreign_category(server, cafe):
    assert read_error(post_item(cafe, categoryId=Cafe(server).drinks.id)) == (404, "not_found")


def test_an_item_cannot_move_to_a_foreign_category(server, cafe):
    response = patch_item(cafe, cafe.latte.id, categoryId=Cafe(server).drinks.id)

    assert read_error(response) == (404, "not_found")


def test_a_duplicate_has_everything_but_the_name_and_the_featured_flag(cafe):
    item = read_json(post_item(cafe, featured=True, options=[SMALL, LARGE]))

    copy = read_json(cafe.owner.post(f"/menu-items/{item['id']}/duplicate", {"name": "Mocha"}))

    assert copy == item | {"id": copy["id"], "name": "Mocha", "featured": False}
    assert len(get_menu(cafe)["items"]) == 2


def test_past_orders_outlive_a_deleted_item(cafe):
    order = cafe.sell()

    cafe.owner.delete(f"/menu-items/{cafe.latte.id}")

    assert get_menu(cafe)["items"] == []
    assert cafe.get_order(order)["lines"] == order["lines"]


def test_a_deleted_item_cannot_be_edited(cafe):
    cafe.owner.delete(f"/menu-items/{cafe.latte.id}")

    assert read_error(patch_item(cafe, cafe.latte.id, price=1)) == (404, "not_found")


@pytest.mark.parametrize("microseconds", [0, 120_000])
def test_the_menu_has_an_item_as_its_own_response_does(cafe, clock, microseconds):
    clock.advance(microseconds=microseconds)
    options = [
        {"group": '"price_delta": \\', "choice": choice, "priceDelta": -50}
        for choice in ["大", "Ñ"]
    ]
    item_id = read_json(post_item(cafe, name="Café </b>", options=options))["id"]
    item = read_json(put_photo(cafe, SimpleNamespace(id=item_id), encode_image()))

    assert get_menu(cafe)["items"] == [item]
