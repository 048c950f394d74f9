from functools import partial

import pytest
from sqlalchemy import select

from ambertill.brands.currency_change import rescale_amount
from ambertill.models.coupons import Coupon
from ambertill.models.imports import Import
from ambertill.models.members import Level
from ambertill.schemas import MAX_AMOUNT
from tests.support.menu import get_menu, post_item
from tests.support.responses import read_error, read_json, run_concurrently
from tests.support.shifts import open_shift


def patch_brand(cafe, **fields):
    return cafe.owner.patch(f"/brands/{cafe.brand_id}", fields)


def get_brand(cafe):
    return read_json(cafe.owner.get(f"/brands/{cafe.brand_id}"))


@pytest.mark.parametrize(
    ("amount", "exponent_change", "expected"),
    [(450, 1, 4500), (450, -2, 5), (449, -2, 4), (-150, -2, -2), (5634, -1, 563)],
)
def test_rescaling_rounds_half_away_from_zero(amount, exponent_change, expected):
    assert rescale_amount(amount, exponent_change) == expected


@pytest.mark.parametrize(
    ("currency", "expected"),
    [("EUR", (450, 120, 60)), ("KWD", (4500, 1200, 600)), ("JPY", (5, 1, 1))],
)
def test_menu_amounts_keep_their_face_value(cafe, currency, expected):
    post_item(cafe, options=[{"group": "Milk", "choice": "Oat", "priceDelta": 60}])

    assert read_json(patch_brand(cafe, currency=currency))["currency"] == currency

    [item] = get_menu(cafe)["items"]
    assert (item["price"], item["cost"], item["options"][0]["priceDelta"]) == expected


def test_coupon_amounts_are_rescaled_and_percentages_are_not(server, cafe):
    cafe.add_coupon("amount", 200, min_spend=500)
    cafe.add_coupon("percent", 10, min_spend=900)

    patch_brand(cafe, currency="KWD")

    query = select(Coupon.value, Coupon.min_spend).where(Coupon.brand_id == cafe.brand_id)
    assert set(server.query(query)) == {(2000, 5000), (10, 9000)}


@pytest.mark.parametrize(
    ("currency", "thresholds", "expected"),
    [("KWD", [1000, 10_000], {0, 10_000, 100_000}), ("JPY", [100, 10_000], {0, 1, 100})],
)
def test_a_level_may_take_the_previous_threshold_of_another(
    server, cafe, currency, thresholds, expected
):
    for threshold in thresholds:
        cafe.add_level(f"Level {threshold}", threshold, 2)

    patch_brand(cafe, currency=currency)

    rows = server.query(select(Level.min_spend).where(Level.brand_id == cafe.brand_id))
    assert {row.min_spend for row in rows} == expected


def test_levels_that_would_round_to_one_threshold_refuse_the_change(cafe):
    cafe.add_level("Silver", 40, 2)

    assert read_error(patch_brand(cafe, currency="JPY")) == (409, "currency_levels_collide")


def test_a_price_that_would_exceed_the_limit_changes_nothing(cafe):
    cafe.add_item("Americano", 350)
    cafe.add_item("Banquet", 1_000_000)

    assert read_error(patch_brand(cafe, currency="KWD")) == (409, "currency_price_too_large")
    assert get_brand(cafe)["currency"] == "USD"
    assert [item["price"] for item in get_menu(cafe)["items"]] == [350, 1_000_000]


def test_a_coupon_value_that_would_exceed_the_limit_refuses_the_change(cafe):
    cafe.add_coupon("amount", 1_000_000)

    assert read_error(patch_brand(cafe, currency="KWD")) == (409, "currency_price_too_large")


def test_a_threshold_that_would_exceed_the_limit_refuses_the_change(cafe):
    cafe.add_level("Unreachable", MAX_AMOUNT, 2)

    assert read_error(patch_brand(cafe, currency="KWD")) == (409, "currency_price_too_large")


def test_even_a_cancelled_order_locks_the_currency(cafe):
    cafe.cancel(cafe.check_out())

    assert read_error(patch_brand(cafe, currency="EUR")) == (409, "currency_locked")


def test_the_brand_reports_when_its_currency_is_locked(cafe):
    assert get_brand(cafe)["currencyLocked"] is False
    cafe.check_out()
    assert get_brand(cafe)["currencyLocked"] is True


def test_a_locked_brand_can_be_renamed_with_its_currency_repeated(cafe):
    cafe.check_out()

    assert read_json(patch_brand(cafe, name="Pier", currency="USD"))["name"] == "Pier"


def test_a_cash_shift_locks_the_exponent(cafe):
    open_shift(cafe)

    assert read_error(patch_brand(cafe, currency="JPY")) == (409, "currency_locked_by_shift")


def test_a_running_import_locks_the_currency(cafe, clock):
    cafe.add(
        Import,
        kind="menu",
        status="running",
        file_name="menu.csv",
        currency="USD",
        timezone="UTC",
        created_by=cafe.owner.user.id,
        created_at=clock(),
    )

    assert read_error(patch_brand(cafe, currency="JPY")) == (409, "currency_locked_by_import")


def test_a_checkout_and_a_rescale_cannot_both_succeed(cafe):
    responses = run_concurrently(
        partial(cafe.post_checkout, [(cafe.latte, 1)]), partial(patch_brand, cafe, currency="KWD")
    )

    assert [response.status_code for response in responses] in ([201, 409], [409, 200])
