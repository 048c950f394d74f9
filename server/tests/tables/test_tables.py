from functools import partial

import pytest

from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def post_table(cafe, label="T1", **fields):
    return cafe.owner.post(
        f"/stores/{cafe.store.id}/tables", {"label": label, "seats": 4, **fields}
    )


def list_tables(cafe):
    return read_json(cafe.owner.get(f"/stores/{cafe.store.id}/tables"))["items"]


def test_tables_are_sorted_by_area_and_then_by_the_number_in_their_label(cafe):
    for label, area in [("T1", "Terrace"), ("T10", "Hall"), ("T2", "Hall")]:
        post_table(cafe, label, area=area)

    assert [table["label"] for table in list_tables(cafe)] == ["T2", "T10", "T1"]


@pytest.mark.parametrize(
    ("fields", "errors"),
    [
        ({"label": " "}, {"label": "required"}),
        ({"seats": 0}, {"seats": "too_small"}),
        ({"seats": 100}, {"seats": "too_large"}),
        ({"area": "x" * 61}, {"area": "too_long"}),
    ],
)
def test_bad_input_is_reported_at_its_field(cafe, fields, errors):
    assert read_field_errors(post_table(cafe, **fields)) == errors


def test_a_label_is_unique_in_its_store(cafe):
    cafe.add_table("T1")

    assert read_field_errors(post_table(cafe, "t1")) == {"label": "duplicate"}


def test_another_store_may_use_the_same_label(cafe):
    cafe.add_table("T1", store=cafe.add_store())

    assert post_table(cafe, "T1").status_code == 201


def test_a_table_cannot_take_the_label_of_another(cafe):
    cafe.add_table("T1")

    response = cafe.owner.patch(f"/tables/{cafe.add_table('T2').id}", {"label": "T1"})

    assert read_field_errors(response) == {"label": "duplicate"}


def test_an_edit_may_repeat_the_tables_own_label(cafe):
    table = read_json(post_table(cafe))

    cafe.owner.patch(f"/tables/{table['id']}", {"label": "T1", "seats": 6, "area": "Patio"})

    assert list_tables(cafe) == [table | {"seats": 6, "area": "Patio"}]


def test_an_open_order_occupies_its_table(cafe):
    order = cafe.check_out(type="dine_in", tableId=cafe.add_table().id)

    [table] = list_tables(cafe)

    assert (table["occupiedOrderId"], table["occupiedPickupNumber"]) == (order["id"], 1)


@pytest.mark.parametrize("ending", ["complete", "cancel"])
def test_the_end_of_an_order_frees_its_table(cafe, ending):
    getattr(cafe, ending)(cafe.check_out(type="dine_in", tableId=cafe.add_table().id))

    assert list_tables(cafe)[0]["occupiedOrderId"] is None


def test_an_occupied_table_cannot_be_deleted(cafe):
    table = cafe.add_table()
    cafe.check_out(type="dine_in", tableId=table.id)

    assert read_error(cafe.owner.delete(f"/tables/{table.id}")) == (409, "table_has_open_order")


def test_past_orders_keep_the_label_of_a_deleted_table(cafe):
    table = cafe.add_table()
    order = cafe.sell(type="dine_in", tableId=table.id)

    cafe.owner.delete(f"/tables/{table.id}")

    assert list_tables(cafe) == []
    assert cafe.get_order(order)["tableLabel"] == "T1"


def test_a_checkout_and_a_deletion_cannot_both_take_a_table(cafe):
    table = cafe.add_table()

    responses = run_concurrently(
        partial(cafe.post_checkout, [(cafe.latte, 1)], type="dine_in", tableId=table.id),
        partial(cafe.owner.delete, f"/tables/{table.id}"),
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
