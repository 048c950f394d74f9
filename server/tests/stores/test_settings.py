import pytest

from tests.support.cafe import Cafe
from tests.support.responses import read_error, read_field_errors, read_json

PERIOD_NAMES = ["breakfast", "lunch", "afternoon_tea", "dinner", "late_night"]
DEFAULT_STARTS = ["06:00", "10:30", "14:00", "17:00", "21:00"]


def build_periods(starts, ends=None):
    ends = ends or starts[1:] + starts[:1]
    return [
        {"name": name, "start": start, "end": end}
        for name, start, end in zip(PERIOD_NAMES, starts, ends, strict=True)
    ]


def patch_store(cafe, **fields):
    return cafe.owner.patch(f"/stores/{cafe.store.id}", fields)


def list_stores(cafe, client=None):
    [membership] = read_json((client or cafe.owner).get("/auth/me"))["memberships"]
    return membership["stores"]


def test_every_setting_is_saved(cafe):
    settings = {
        "name": "Pier",
        "contactLine": "1 Pier Road",
        "timezone": "Europe/Madrid",
        "openingHours": [{"day": "friday", "start": "18:00", "end": "02:00"}],
        "periods": build_periods(["07:00", "12:00", "16:00", "20:00", "01:00"]),
        "paymentMethods": ["cash"],
        "taxMode": "exclusive",
        "taxRate": "8.875",
        "categoryTaxRates": {str(cafe.drinks.id): "0"},
        "taxId": "B-12345678",
        "tipsEnabled": True,
        "tipPercentages": [5, 10],
    }

    store = read_json(patch_store(cafe, **settings))

    assert {name: store[name] for name in settings} == settings
    assert list_stores(cafe) == [store]


@pytest.mark.parametrize(
    "periods",
    [
        build_periods(DEFAULT_STARTS, ["10:00", "14:00", "17:00", "21:00", "06:00"]),
        build_periods(DEFAULT_STARTS, ["11:00", "14:00", "17:00", "21:00", "06:00"]),
        build_periods(["06:00", "10:30", "10:30", "17:00", "21:00"]),
        build_periods(["06:00", "17:00", "10:30", "21:00", "14:00"]),
        build_periods(["06:00"] * 5),
        build_periods(DEFAULT_STARTS)[:4],
        [period | {"name": "lunch"} for period in build_periods(DEFAULT_STARTS)],
    ],
    ids=["gap", "overlap", "empty", "several days", "all equal", "missing", "repeated name"],
)
def test_periods_must_cover_the_day_once(cafe, periods):
    assert read_field_errors(patch_store(cafe, periods=periods)) == {"periods": "invalid_periods"}


def test_a_boundary_edit_regroups_past_sales(cafe):
    cafe.sell()

    patch_store(cafe, periods=build_periods(["06:00", "12:30", "14:00", "17:00", "21:00"]))

    scope = {"brandId": cafe.brand_id, "from": "2026-03-10", "to": "2026-03-10"}
    periods = read_json(cafe.owner.get("/reports/time-periods", params=scope))["items"]
    assert [period["name"] for period in periods if period["orderCount"]] == ["breakfast"]


@pytest.mark.parametrize(
    ("fields", "errors"),
    [
        ({"name": None}, {"name": "required"}),
        ({"timezone": "Mars/Olympus"}, {"timezone": "invalid"}),
        ({"contactLine": "\x00"}, {"contactLine": "invalid_character"}),
        (
            {"openingHours": [{"day": "monday", "start": "8:00", "end": "24:00"}]},
            {"openingHours.0.start": "invalid", "openingHours.0.end": "invalid"},
        ),
        ({"paymentMethods": []}, {"paymentMethods": "required"}),
        ({"paymentMethods": ["cash", "cash"]}, {"paymentMethods": "duplicate"}),
        ({"taxRate": "-1"}, {"taxRate": "too_small"}),
        ({"taxRate": "100.001"}, {"taxRate": "too_large"}),
        ({"taxRate": "8.8755"}, {"taxRate": "invalid"}),
        ({"taxRate": "NaN"}, {"taxRate": "invalid"}),
        ({"tipPercentages": [0]}, {"tipPercentages.0": "too_small"}),
        ({"tipPercentages": [5, 10, 15, 20, 25]}, {"tipPercentages": "too_long"}),
    ],
)
def test_bad_input_is_reported_at_its_field(cafe, fields, errors):
    assert read_field_errors(patch_store(cafe, **fields)) == errors


@pytest.mark.parametrize(("text", "expected"), [("10.500", "10.5"), ("-0", "0"), ("0E+99", "0")])
def test_a_tax_rate_is_returned_in_its_plain_form(cafe, text, expected):
    assert read_json(patch_store(cafe, taxRate=text))["taxRate"] == expected


def test_a_category_rate_replaces_the_default_rate_at_checkout(cafe):
    patch_store(cafe, taxMode="exclusive", taxRate="20", categoryTaxRates={cafe.drinks.id: "10"})

    assert cafe.check_out(amount_due=990)["taxTotal"] == 90


def test_a_rate_for_a_foreign_category_gives_404(server, cafe):
    response = patch_store(cafe, categoryTaxRates={Cafe(server).drinks.id: "5"})

    assert read_error(response) == (404, "not_found")


def test_the_rate_of_a_deleted_category_does_not_block_a_save(cafe):
    cafe.owner.delete(f"/categories/{cafe.drinks.id}")

    assert patch_store(cafe, categoryTaxRates={cafe.drinks.id: "5"}).status_code == 200


def test_a_new_store_is_open_to_the_owner_only(cafe):
    manager = cafe.manager

    cafe.owner.post(f"/brands/{cafe.brand_id}/stores", {"name": "Pier", "timezone": "UTC"})

    assert (len(list_stores(cafe)), len(list_stores(cafe, manager))) == (2, 1)


def test_a_store_reports_its_next_pickup_number(cafe):
    cafe.check_out()

    [store] = list_stores(cafe)

    assert (store["pickupDate"], store["nextPickupNumber"]) == ("2026-03-10", 2)
