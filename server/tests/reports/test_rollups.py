from functools import partial

from sqlalchemy import update

from ambertill.models.orders import Order
from ambertill.models.rollups import DayRollup
from ambertill.rollups.rebuild import rebuild_all_rollups
from ambertill.rollups.service import remove_orders_from_rollups
from tests.support.reports import load_rollups, rebuild_rollups, run_in_transaction
from tests.support.responses import run_concurrently


def test_removing_an_order_restores_every_rollup(server, cafe, clock):
    cafe.sell()
    expected = load_rollups(cafe)
    clock.advance(hours=6)
    cafe.update_store(tax_mode="inclusive", tax_rate=10)
    items = [(cafe.latte, 1), (cafe.add_item("Tea", 300), 1)]
    order = cafe.sell(items, method="qr_wallet", memberId=cafe.add_member().id)

    run_in_transaction(server, remove_orders_from_rollups, Order.id == order["id"])

    assert load_rollups(cafe) == expected


def test_concurrent_completions_in_several_stores_match_a_rebuild(cafe):
    items = [(cafe.add_item(f"Item {index}", 100 + index), 1) for index in range(6)]
    stores = [cafe.add_store(f"Store {index}") for index in range(6)]
    orders = [
        cafe.start(cafe.check_out(items[index:] + items[:index], storeId=store.id))
        for index, store in enumerate(stores)
    ]

    run_concurrently(*(partial(cafe.complete, order) for order in orders))

    assert load_rollups(cafe) == rebuild_rollups(cafe)


def test_rebuilding_all_rollups_repairs_a_wrong_sum(server, cafe):
    cafe.sell()
    expected = load_rollups(cafe)
    with server.session_factory.begin() as session:
        session.execute(update(DayRollup).filter_by(brand_id=cafe.brand_id).values(revenue=1))

    server.run(partial(rebuild_all_rollups, server.resources.session_factory))

    assert load_rollups(cafe) == expected
