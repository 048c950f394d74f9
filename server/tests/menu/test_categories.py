from functools import partial

from tests.support.cafe import Cafe
from tests.support.menu import get_menu, post_item
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def post_category(cafe, name):
    return cafe.owner.post(f"/brands/{cafe.brand_id}/categories", {"name": name})


def add_categories(cafe, *names):
    return [read_json(post_category(cafe, name))["id"] for name in names]


def put_order(cafe, category_ids):
    return cafe.owner.put(f"/brands/{cafe.brand_id}/category-order", {"categoryIds": category_ids})


def get_category_names(cafe):
    return [category["name"] for category in get_menu(cafe)["categories"]]


def test_a_new_category_comes_last(cafe):
    add_categories(cafe, "Tea", "Bakery", "Coffee")

    assert get_category_names(cafe) == ["Tea", "Bakery", "Coffee"]


def test_a_name_in_use_is_refused_in_any_case(cafe):
    add_categories(cafe, "Tea")

    assert read_field_errors(post_category(cafe, " TEA ")) == {"name": "duplicate"}


def test_concurrent_requests_create_one_category_of_a_name(cafe):
    run_concurrently(*[partial(post_category, cafe, "Tea")] * 4)

    assert get_category_names(cafe) == ["Tea"]


def test_a_category_can_be_renamed_to_another_case_of_its_own_name(cafe):
    [tea_id] = add_categories(cafe, "tea")

    cafe.owner.patch(f"/categories/{tea_id}", {"name": "Tea"})

    assert get_category_names(cafe) == ["Tea"]


def test_categories_missing_from_a_new_order_follow_it(cafe):
    tea_id, _, coffee_id = add_categories(cafe, "Tea", "Bakery", "Coffee")

    put_order(cafe, [coffee_id, tea_id])

    assert get_category_names(cafe) == ["Coffee", "Tea", "Bakery"]


def test_an_order_with_a_foreign_category_gives_404(server, cafe):
    assert read_error(put_order(cafe, [Cafe(server).drinks.id])) == (404, "not_found")


def test_a_category_with_a_delisted_item_cannot_be_deleted(cafe):
    cafe.add_item("Latte", 450, listed=False)

    response = cafe.owner.delete(f"/categories/{cafe.drinks.id}")

    assert read_error(response) == (409, "category_not_empty")


def test_a_category_can_be_deleted_after_its_items(cafe):
    cafe.owner.delete(f"/menu-items/{cafe.latte.id}")

    cafe.owner.delete(f"/categories/{cafe.drinks.id}")

    assert get_menu(cafe) == {"categories": [], "items": []}


def test_the_name_of_a_deleted_category_is_free(cafe):
    cafe.owner.delete(f"/categories/{cafe.drinks.id}")

    assert post_category(cafe, "Drinks").status_code == 201


def test_an_item_cannot_enter_a_category_that_is_being_deleted(cafe):
    url = f"/categories/{cafe.drinks.id}"

    responses = run_concurrently(partial(cafe.owner.delete, url), partial(post_item, cafe))

    assert [response.status_code for response in responses] in ([204, 404], [409, 201])
