from tests.support.responses import read_error, read_json, run_concurrently


def discard_checkout(cafe, key):
    body = {"storeId": cafe.store.id, "idempotencyKey": key}
    return read_json(cafe.owner.post("/orders/discard", body))["order"]


def test_concurrent_and_later_replays_all_return_one_order(cafe):
    body = cafe.build_checkout(type="dine_in", tableId=cafe.add_table().id)

    def send_checkout():
        return read_json(cafe.owner.post("/orders", body, key="key-1"))

    replies = [*run_concurrently(send_checkout, send_checkout), send_checkout()]

    assert replies == cafe.list_orders()["items"] * 3


def test_a_replay_succeeds_after_the_menu_changed(server, cafe):
    order = cafe.check_out(key="key-1")
    server.update(cafe.latte, price=500, listed=False)

    assert cafe.check_out(key="key-1") == order


def test_a_key_with_another_body_is_refused(cafe):
    cafe.check_out(key="key-1")

    response = cafe.post_checkout([(cafe.latte, 1)], key="key-1")

    assert read_error(response) == (409, "idempotency_key_reused")


def test_a_failed_checkout_leaves_its_key_unused(cafe):
    cafe.post_checkout(total=1, key="key-1")

    assert cafe.post_checkout(key="key-1").status_code == 201


def test_a_key_is_unique_only_within_its_store(cafe):
    first_order = cafe.check_out(key="key-1")

    assert cafe.check_out(key="key-1", storeId=cafe.add_store().id)["id"] != first_order["id"]


def test_a_replay_is_authorized_like_the_first_request(cafe):
    cafe.check_out(key="key-1")

    assert read_error(cafe.post_checkout(key="key-1", client=cafe.kitchen)) == (403, "forbidden")


def test_checkout_requires_a_key(cafe):
    response = cafe.owner.post("/orders", cafe.build_checkout(), headers={"Idempotency-Key": ""})

    assert response.json()["fields"].keys() == {"Idempotency-Key"}


def test_discard_returns_the_order_if_it_exists(cafe):
    order = cafe.check_out(key="key-1")

    assert discard_checkout(cafe, "key-1") == order


def test_a_checkout_that_arrives_after_its_discard_is_refused(cafe):
    assert discard_checkout(cafe, "key-1") is None
    assert read_error(cafe.post_checkout(key="key-1")) == (409, "idempotency_key_discarded")


def test_a_discard_that_races_its_checkout_reports_the_true_outcome(cafe):
    body = cafe.build_checkout()

    _, discarded_order = run_concurrently(
        lambda: cafe.owner.post("/orders", body, key="key-1"),
        lambda: discard_checkout(cafe, "key-1"),
    )

    assert cafe.list_orders()["items"] == ([discarded_order] if discarded_order else [])
