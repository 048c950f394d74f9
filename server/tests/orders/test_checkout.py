from datetime import date
from decimal import Decimal
from unittest.mock import patch
from uuid import uuid4

import pytest
from psycopg import AsyncCursor

from ambertill.models.menu import SoldOutMark
from tests.support.cafe import Cafe
from tests.support.responses import read_error, read_field_errors, read_json


def spy_on_cursor(method_name):
    method = getattr(AsyncCursor, method_name)
    return patch.object(AsyncCursor, method_name, autospec=True, side_effect=method)


def count_checkout_statements(cafe, items):
    with spy_on_cursor("execute") as execute, spy_on_cursor("executemany") as execute_many:
        cafe.check_out(items)
    return execute.call_count + sum(len(call.args[2]) for call in execute_many.call_args_list)


def test_checkout_creates_a_pending_order(cafe):
    order = cafe.check_out()

    assert (order["status"], order["total"], order["amountDue"]) == ("pending", 900, 900)


def test_the_response_equals_the_stored_order(cafe):
    order = cafe.check_out(memberId=cafe.add_member().id)

    assert cafe.get_order(order) == order


def test_a_cashiers_taxed_response_equals_the_stored_order(cafe):
    cafe.update_store(tax_mode="inclusive", tax_rate=Decimal("8.875"))

    order = cafe.check_out(client=cafe.cashier)

    assert cafe.cashier.get(f"/orders/{order['id']}").json() == order


def test_text_is_stored_as_it_was_typed(cafe):
    note = """'); DROP TABLE orders; -- "50%" \\ :name ☕ 🥐"""

    order = cafe.check_out(lines=[{"menuItemId": cafe.latte.id, "qty": 2, "note": note}])

    assert cafe.get_order(order)["lines"][0]["note"] == note


def test_a_menu_edit_leaves_past_orders_unchanged(server, cafe):
    order = cafe.check_out()

    server.update(cafe.latte, name="Flat white", price=500, cost=200, listed=False)

    assert cafe.get_order(order) == order


def test_a_stale_price_is_refused_with_the_current_total(server, cafe):
    server.update(cafe.latte, price=500)

    response = cafe.post_checkout([(cafe.latte, 1)], total=450)

    assert read_error(response) == (409, "price_changed")
    assert response.json()["params"]["total"] == 500
    assert cafe.list_orders()["items"] == []


@pytest.mark.parametrize("change", [{"listed": False}, {"deleted_at": "2026-03-01T00:00Z"}])
def test_an_item_that_left_the_menu_is_refused(server, cafe, change):
    server.update(cafe.latte, **change)

    assert read_error(cafe.post_checkout()) == (409, "item_unavailable")


def mark_latte_sold_out(cafe, store, local_date):
    cafe.add(SoldOutMark, store_id=store.id, menu_item_id=cafe.latte.id, local_date=local_date)


def test_a_sold_out_item_is_refused(cafe):
    mark_latte_sold_out(cafe, cafe.store, date(2026, 3, 10))

    assert read_error(cafe.post_checkout()) == (409, "item_unavailable")


def test_an_item_sold_out_yesterday_sells_today(cafe):
    mark_latte_sold_out(cafe, cafe.store, date(2026, 3, 9))

    assert cafe.post_checkout().status_code == 201


def test_an_item_sold_out_in_another_store_sells_here(cafe):
    mark_latte_sold_out(cafe, cafe.add_store(), date(2026, 3, 10))

    assert cafe.post_checkout().status_code == 201


def test_an_item_of_another_brand_is_not_found(server, cafe):
    assert read_error(cafe.post_checkout([(Cafe(server).latte, 1)])) == (404, "not_found")


def test_an_unknown_member_is_not_found(cafe):
    assert read_error(cafe.post_checkout(memberId=uuid4())) == (404, "not_found")


def test_an_erased_member_is_refused(cafe, clock):
    member = cafe.add_member(erased_at=clock())

    errors = read_field_errors(cafe.post_checkout(memberId=member.id))

    assert errors == {"memberId": "member_erased"}


def test_an_empty_cart_is_refused(cafe):
    assert read_field_errors(cafe.post_checkout(lines=[])) == {"lines": "required"}


@pytest.mark.parametrize(
    ("line_fields", "expected"),
    [
        ({"qty": 0}, {"lines.0.qty": "too_small"}),
        ({"qty": 1000}, {"lines.0.qty": "too_large"}),
        ({"qty": 1.5}, {"lines.0.qty": "invalid"}),
        ({"note": "n" * 201}, {"lines.0.note": "too_long"}),
        ({"note": "a\x00b"}, {"lines.0.note": "invalid_character"}),
    ],
)
def test_an_invalid_line_is_reported_at_its_field(cafe, line_fields, expected):
    line = {"menuItemId": cafe.latte.id, "qty": 2, **line_fields}

    assert read_field_errors(cafe.post_checkout(lines=[line])) == expected


def test_more_than_200_lines_are_refused(cafe):
    assert read_field_errors(cafe.post_checkout([(cafe.latte, 1)] * 201)) == {"lines": "too_long"}


def test_the_largest_order_keeps_its_exact_total(cafe):
    banquet = cafe.add_item("Banquet", price=9_999_999)

    assert cafe.sell([(banquet, 999)] * 200)["total"] == 9_999_999 * 999 * 200


def test_the_statement_count_does_not_grow_with_the_lines(cafe):
    items = [(cafe.add_item(f"Item {index}", price=100), 1) for index in range(30)]
    cafe.check_out()

    assert count_checkout_statements(cafe, items) == count_checkout_statements(cafe, items[:1]) > 0


def test_costs_are_omitted_without_profit_access(cafe):
    order = cafe.check_out(client=cafe.manager)

    assert not {"costTotal", "unitCost", "cost"} & {*order, *order["lines"][0]}


def test_a_manager_with_profit_access_sees_costs(cafe):
    manager = cafe.add_staff("manager", can_see_profit=True)

    order = read_json(manager.get(f"/orders/{cafe.check_out()['id']}"))

    assert (order["costTotal"], order["lines"][0]["unitCost"]) == (240, 120)
