from datetime import date

import pytest

from ambertill.orders import search
from tests.support.cafe import Cafe
from tests.support.responses import read_field_errors


def find_pickup_numbers(cafe, **params):
    return [order["pickupNumber"] for order in cafe.list_orders(**params)["items"]]


@pytest.fixture
def busy_cafe(cafe):
    cafe.check_out(memberId=cafe.add_member("Ana Ruiz").id)
    cafe.sell(type="pickup", customerName="Sam")
    cafe.cancel(cafe.check_out())
    return cafe


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, [3, 2, 1]),
        ({"search": "2"}, [2]),
        ({"search": "#2"}, [2]),
        ({"search": "0003"}, [3]),
        ({"search": "260310-0001"}, [1]),
        ({"search": "260310"}, [3, 2, 1]),
        ({"search": "ruiz"}, [1]),
        ({"search": "ána"}, [1]),
        ({"search": "SAM"}, [2]),
        ({"search": "sám"}, [2]),
        ({"search": "a"}, [2, 1]),
        ({"search": "a", "type": "pickup"}, [2]),
        ({"search": "ruiz", "active": True}, [1]),
        ({"search": "a%"}, []),
        ({"search": "a\N{FULLWIDTH PERCENT SIGN}"}, []),
        ({"search": "_"}, []),
        ({"status": "cancelled"}, [3]),
        ({"type": "pickup"}, [2]),
        ({"status": "pending", "type": "pickup"}, []),
    ],
    ids=str,
)
def test_search_and_filters_select_orders(busy_cafe, params, expected):
    assert find_pickup_numbers(busy_cafe, **params) == expected


def test_a_customer_name_is_found_without_its_accents(cafe):
    cafe.check_out(type="pickup", customerName="José Peña")

    assert find_pickup_numbers(cafe, search="jose pena") == [1]


def test_an_order_that_matches_by_both_names_is_listed_once(cafe):
    cafe.check_out(memberId=cafe.add_member("Ana Ruiz").id, type="pickup", customerName="Ana")

    assert find_pickup_numbers(cafe, search="ana") == [1]


@pytest.mark.parametrize("lookup_count", [1, 2, 3, 4])
def test_the_orders_of_every_matching_member_are_found(cafe, monkeypatch, lookup_count):
    monkeypatch.setattr(search, "MAX_MEMBER_LOOKUP_COUNT", lookup_count)
    for name in ["Ana Ruiz", "Ben Okafor", "Eva Ruiz", "Leo Ruiz"]:
        cafe.check_out(memberId=cafe.add_member(name).id)

    assert find_pickup_numbers(cafe, search="ruiz") == [4, 3, 1]


def test_a_search_leaves_out_the_members_orders_in_other_stores(cafe):
    cafe.check_out(storeId=cafe.add_store().id, memberId=cafe.add_member("Ana Ruiz").id)

    assert find_pickup_numbers(cafe, search="ruiz") == []


def test_the_pages_of_a_search_interleave_members_and_customers(cafe):
    member = cafe.add_member("Ana Ruiz")
    for _ in range(3):
        cafe.check_out(memberId=member.id)
        cafe.check_out(type="pickup", customerName="Anabel")

    cursor = cafe.list_orders(search="ana", limit=2)["nextCursor"]

    assert find_pickup_numbers(cafe, search="ana", limit=3, cursor=cursor) == [4, 3, 2]


def test_a_sequence_above_999_finds_only_its_order(cafe):
    cafe.check_out()
    cafe.update_store(pickup_date=date(2026, 3, 10), next_daily_sequence=1000)
    order = cafe.check_out()

    assert cafe.list_orders(search="1000")["items"] == [order]


def test_the_table_filter_selects_that_table(cafe):
    tables = [cafe.add_table("T1"), cafe.add_table("T2")]
    for table in tables:
        cafe.check_out(type="dine_in", tableId=table.id)

    assert find_pickup_numbers(cafe, tableId=tables[1].id) == [2]


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_a_date_range_includes_both_local_dates(server, clock, timezone):
    cafe = Cafe(server, timezone=timezone)
    dates = []
    for _ in range(8):
        dates.append(cafe.check_out()["localDate"])
        clock.advance(hours=12)

    page = cafe.list_orders(**{"from": "2026-03-11", "to": "2026-03-12"})

    expected = [day for day in reversed(dates) if "2026-03-11" <= day <= "2026-03-12"]
    assert [order["localDate"] for order in page["items"]] == expected


def test_pages_continue_past_a_new_order(busy_cafe):
    cursor = busy_cafe.list_orders(limit=2)["nextCursor"]
    busy_cafe.check_out()

    assert find_pickup_numbers(busy_cafe, limit=2, cursor=cursor) == [1]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"limit": 201}, {"limit": "too_large"}),
        ({"cursor": "not a cursor"}, {"cursor": "invalid"}),
        ({"search": "a\x00"}, {"search": "invalid_character"}),
        ({"from": "2026-03-11", "to": "2026-03-10"}, {"to": "range_reversed"}),
    ],
)
def test_an_invalid_parameter_is_reported_at_its_field(cafe, params, expected):
    response = cafe.owner.get("/orders", params={"storeId": cafe.store.id, **params})

    assert read_field_errors(response) == expected
