from tests.support.cafe import Cafe
from tests.support.responses import read_json


def get_home(cafe, client=None):
    return read_json((client or cafe.owner).get(f"/stores/{cafe.store.id}/home"))


def test_revenue_counts_only_the_completed_orders_of_this_store(cafe):
    cafe.sell()
    cafe.check_out()
    cafe.cancel(cafe.check_out())
    cafe.sell(storeId=cafe.add_store().id)

    home = get_home(cafe)

    assert (home["sales"]["revenue"], home["orderCount"], home["openOrderCount"]) == (900, 1, 1)


def test_the_average_of_no_orders_is_null(cafe):
    assert get_home(cafe)["sales"]["averageOrderValue"] is None


def test_today_is_the_date_of_the_store(server, clock):
    cafe = Cafe(server, timezone="America/Mexico_City")
    cafe.sell()
    clock.set("2026-03-11T01:30Z")

    home = get_home(cafe)

    assert (home["localDate"], home["sales"]["revenue"]) == ("2026-03-10", 900)


def test_the_comparison_stops_at_the_same_time_last_week(cafe, clock):
    for sale_time in ["2026-03-03T11:00Z", "2026-03-03T15:00Z"]:
        clock.set(sale_time)
        cafe.sell()
    clock.set("2026-03-10T12:00Z")

    assert get_home(cafe)["sales"]["previousRevenue"] == 900


def test_the_hours_hold_the_whole_day_of_last_week(cafe, clock):
    clock.set("2026-03-03T15:00Z")
    cafe.sell()
    clock.set("2026-03-10T12:00Z")

    hours = get_home(cafe)["sales"]["hours"]

    assert hours[15] == {"hour": 15, "revenue": 0, "previousRevenue": 900}


def test_top_sellers_rank_by_quantity(cafe):
    cafe.sell([(cafe.latte, 1), (cafe.add_item("Cookie", price=100), 3)])

    top_sellers = get_home(cafe)["sales"]["topSellers"]

    assert [(item["name"], item["qty"]) for item in top_sellers] == [("Cookie", 3), ("Latte", 1)]


def test_an_order_left_open_overnight_is_flagged(cafe, clock):
    cafe.check_out()
    clock.advance(days=1)
    cafe.check_out()

    assert get_home(cafe)["earlierOpenOrderCount"] == 1


def test_the_kitchen_sees_no_sales(cafe):
    assert "sales" not in get_home(cafe, cafe.kitchen)


def test_the_checklist_follows_the_set_up(cafe):
    cafe.add_table()

    assert get_home(cafe)["setup"] == {"hasMenuItem": False, "hasTable": True, "hasStaff": False}


def test_the_checklist_ends_with_the_first_sale(cafe):
    cafe.check_out()

    assert "setup" not in get_home(cafe)
