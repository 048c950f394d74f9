from tests.support.loyalty import get_member
from tests.support.responses import read_json


def get_analytics(cafe, member):
    return read_json(cafe.owner.get(f"/members/{member.id}/analytics"))


def list_orders(client, member, **params):
    return read_json(client.get(f"/members/{member.id}/orders", params=params))


def test_the_profile_names_the_current_and_the_next_level(cafe):
    cafe.add_level("Silver", 1000, 1)
    cafe.add_level("Gold", 5000, 2)

    member = get_member(cafe, cafe.add_member(total_spend=1000))

    assert (member["level"]["name"], member["nextLevel"]["name"]) == ("Silver", "Gold")


def test_a_member_without_orders_has_no_average_segment_or_favorites(cafe):
    analytics = get_analytics(cafe, cafe.add_member())

    assert analytics["averageOrderValue"] is None
    assert analytics["segment"] is None
    assert analytics["favoriteItems"] == []


def test_the_average_order_is_spend_over_visits(cafe):
    member = cafe.add_member()
    cafe.sell([(cafe.latte, 1)], memberId=member.id)
    cafe.sell([(cafe.latte, 2)], memberId=member.id)

    assert get_analytics(cafe, member)["averageOrderValue"] == 675


def test_favorites_rank_completed_orders_by_quantity(cafe):
    member, bagel = cafe.add_member(), cafe.add_item("Bagel", 300)
    cafe.sell([(cafe.latte, 3), (bagel, 1)], memberId=member.id)
    cafe.cancel(cafe.check_out([(bagel, 9)], memberId=member.id))

    favorites = get_analytics(cafe, member)["favoriteItems"]

    assert [(item["name"], item["qty"]) for item in favorites] == [("Latte", 3), ("Bagel", 1)]


def test_monthly_spend_covers_twelve_months_with_zero_months(cafe, clock):
    member = cafe.add_member()
    for time in [
        "2025-03-31T12:00Z",
        "2025-04-01T12:00Z",
        "2026-03-01T12:00Z",
        "2026-03-10T12:00Z",
    ]:
        clock.set(time)
        cafe.sell(memberId=member.id)

    months = get_analytics(cafe, member)["monthlySpend"]

    assert months[0]["month"] == "2025-04-01"
    assert [month["spend"] for month in months] == [900, *[0] * 10, 1800]


def test_a_member_becomes_at_risk_after_30_days(cafe, clock):
    member = cafe.add_member()
    cafe.sell(memberId=member.id)

    clock.advance(days=31)

    assert get_analytics(cafe, member)["segment"] == "at_risk"


def test_order_history_lists_only_the_callers_stores(cafe):
    member = cafe.add_member()
    own_order = cafe.check_out(memberId=member.id)
    cafe.check_out(memberId=member.id, storeId=cafe.add_store().id)

    orders = list_orders(cafe.cashier, member)["items"]

    assert [order["id"] for order in orders] == [own_order["id"]]


def test_order_history_omits_costs_for_a_cashier(cafe):
    member = cafe.add_member()
    cafe.check_out(memberId=member.id)

    [order] = list_orders(cafe.cashier, member)["items"]

    assert "costTotal" not in order


def test_order_history_pages_newest_first(cafe):
    member = cafe.add_member()
    for _ in range(3):
        cafe.check_out(memberId=member.id)

    first_page = list_orders(cafe.owner, member, limit=2)
    second_page = list_orders(cafe.owner, member, limit=2, cursor=first_page["nextCursor"])

    orders = first_page["items"] + second_page["items"]
    assert [order["pickupNumber"] for order in orders] == [3, 2, 1]


def test_a_refund_lowers_the_month_of_its_order(cafe, clock):
    member = cafe.add_member()
    order = cafe.sell(memberId=member.id)
    clock.set("2026-04-02T12:00Z")
    lines = [{"orderLineId": order["lines"][0]["id"], "qty": 1}]
    body = {"lines": lines, "method": "cash", "reason": "Cold"}
    read_json(cafe.owner.post(f"/orders/{order['id']}/refunds", body))

    months = get_analytics(cafe, member)["monthlySpend"]

    assert [month["spend"] for month in months[-2:]] == [450, 0]
