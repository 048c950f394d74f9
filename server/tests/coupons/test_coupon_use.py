from datetime import date
from functools import partial

from tests.support.loyalty import get_coupon, list_issue_statuses
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently


def issue_coupon(cafe, coupon):
    """Return a new member who holds `coupon`, and the checkout fields that spend it."""
    member = cafe.add_member()
    issue = cafe.add_coupon_issue(member, coupon)
    return member, {"memberId": member.id, "couponIssueId": issue.id}


def test_a_percent_discount_rounds_down_on_the_order_and_its_line(cafe):
    _, fields = issue_coupon(cafe, cafe.add_coupon("percent", 5))

    order = cafe.check_out([(cafe.add_item("Espresso", 230), 1)], total=219, **fields)

    assert (order["discount"], order["total"], order["lines"][0]["total"]) == (11, 219, 219)


def test_a_coupon_above_the_subtotal_makes_a_free_order_without_tenders(cafe):
    _, fields = issue_coupon(cafe, cafe.add_coupon("amount", 1000))

    order = cafe.sell(total=0, **fields)

    assert (order["discount"], order["total"], order["tenders"]) == (900, 0, [])


def test_two_stores_cannot_spend_one_issue(cafe):
    _, fields = issue_coupon(cafe, cafe.add_coupon())
    post_checkout = partial(cafe.post_checkout, [(cafe.latte, 2)], total=810, **fields)
    stores = [cafe.store, cafe.add_store()]

    responses = run_concurrently(*[partial(post_checkout, storeId=store.id) for store in stores])

    assert sorted(map(read_error, responses)) == [(201, None), (409, "coupon_already_used")]


def test_another_members_issue_is_refused_and_stays_issued(cafe):
    holder, fields = issue_coupon(cafe, cafe.add_coupon())

    response = cafe.post_checkout(total=810, **fields | {"memberId": cafe.add_member().id})

    assert read_field_errors(response) == {"couponIssueId": "coupon_wrong_member"}
    assert list_issue_statuses(cafe, holder) == ["issued"]


def test_an_issue_of_a_deactivated_coupon_stays_valid(cafe):
    member, fields = issue_coupon(cafe, cafe.add_coupon(active=False))

    cafe.check_out(total=810, **fields)

    assert list_issue_statuses(cafe, member) == ["used"]


def test_an_issue_expires_when_its_last_day_has_ended_in_every_store(cafe, clock):
    cafe.add_store(timezone="America/Mexico_City")
    member, _ = issue_coupon(cafe, cafe.add_coupon(valid_to=date(2026, 3, 10)))

    clock.set("2026-03-11T05:59Z")
    assert list_issue_statuses(cafe, member) == ["issued"]
    clock.set("2026-03-11T06:00Z")
    assert list_issue_statuses(cafe, member) == ["expired"]


def test_an_issue_returned_after_its_last_day_is_expired(cafe, clock):
    member, fields = issue_coupon(cafe, cafe.add_coupon(valid_to=date(2026, 3, 10)))
    order = cafe.check_out(total=810, **fields)
    clock.advance(days=1)

    cafe.cancel(order)

    assert list_issue_statuses(cafe, member) == ["expired"]


def test_statistics_count_issues_and_sum_completed_orders(cafe, clock):
    coupon = cafe.add_coupon(valid_to=date(2026, 3, 10))
    cafe.sell(total=810, **issue_coupon(cafe, coupon)[1])
    cafe.check_out(total=810, **issue_coupon(cafe, coupon)[1])
    cafe.cancel(cafe.check_out(total=810, **issue_coupon(cafe, coupon)[1]))
    clock.advance(days=1)

    actual = get_coupon(cafe, coupon)

    assert (actual["issuedCount"], actual["usedCount"], actual["expiredCount"]) == (3, 2, 1)
    assert (actual["discountTotal"], actual["revenue"]) == (90, 810)


def test_a_manager_sees_the_revenue_of_their_own_stores(cafe):
    coupon = cafe.add_coupon()
    cafe.sell(total=810, **issue_coupon(cafe, coupon)[1])
    cafe.sell(total=810, storeId=cafe.add_store().id, **issue_coupon(cafe, coupon)[1])

    assert read_json(cafe.manager.get(f"/coupons/{coupon.id}"))["revenue"] == 810


def test_reports_show_the_same_rounded_total_as_the_order(cafe):
    _, fields = issue_coupon(cafe, cafe.add_coupon("percent", 5))
    cafe.sell([(cafe.add_item("Espresso", 230), 1)], total=219, **fields)
    params = {"brandId": cafe.brand_id, "from": "2026-03-10", "to": "2026-03-10"}

    def get_report(name):
        return read_json(cafe.owner.get(f"/reports/{name}", params=params))

    for name in ["time-periods", "categories", "trends"]:
        assert sum(item["revenue"] for item in get_report(name)["items"]) == 219
    assert get_report("overview")["revenue"] == get_report("profit")["revenue"] == 219
    assert get_report("menu-ranking")["bestSellers"][0]["revenue"] == 219
    assert get_report("profit")["discount"] == 11
