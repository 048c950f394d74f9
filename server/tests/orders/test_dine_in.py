import pytest

from tests.support.cafe import Cafe
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


@pytest.fixture
def table(cafe):
    return cafe.add_table("T1")


def post_dine_in(cafe, table):
    return cafe.post_checkout(type="dine_in", tableId=table.id)


def test_dine_in_requires_a_table(cafe):
    assert read_field_errors(cafe.post_checkout(type="dine_in")) == {"tableId": "required"}


def test_an_occupied_table_takes_no_second_order(cafe, table):
    post_dine_in(cafe, table)

    assert read_error(post_dine_in(cafe, table)) == (409, "table_occupied")


def test_one_of_two_parallel_checkouts_gets_the_table(cafe, table):
    body = cafe.build_checkout(type="dine_in", tableId=table.id)

    responses = run_concurrently(*[lambda: cafe.owner.post("/orders", body)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("close_order", [Cafe.complete, Cafe.cancel])
def test_closing_the_order_frees_the_table(cafe, table, close_order):
    close_order(cafe, read_json(post_dine_in(cafe, table)))

    assert post_dine_in(cafe, table).status_code == 201


def test_a_table_of_another_store_is_refused(cafe):
    table = cafe.add_table(store=cafe.add_store())

    assert read_field_errors(post_dine_in(cafe, table)) == {"tableId": "invalid"}


@pytest.mark.parametrize("order_type", ["dine_in", "takeout"])
def test_a_table_of_another_brand_is_not_found(server, cafe, order_type):
    response = cafe.post_checkout(type=order_type, tableId=Cafe(server).add_table().id)

    assert read_error(response) == (404, "not_found")


def test_a_takeout_order_occupies_no_table(cafe, table):
    assert cafe.check_out(tableId=table.id)["tableId"] is None


def test_an_order_keeps_the_label_of_a_deleted_table(server, cafe, table, clock):
    order = cafe.complete(read_json(post_dine_in(cafe, table)))

    server.update(table, deleted_at=clock())

    assert cafe.get_order(order)["tableLabel"] == "T1"
