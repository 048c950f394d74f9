from datetime import date

import pytest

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
        ({"search": "a%"}, []),
        ({"search": "_"}, []),
        ({"status": "cancelled"}, [3]),
        ({"type": "pickup"}, [2]),
        ({"status": "pending", "type": "pickup"}, []),
    ],
    ids=str,
)
def test_search_and_filters_select_orders(busy_cafe, params, expected):
    assert find_pickup_numbers(busy_cafe, **params) == expected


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
