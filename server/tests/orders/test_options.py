import pytest

from tests.support.responses import read_field_errors, read_json


@pytest.fixture
def mocha(cafe):
    return cafe.add_item(
        "Mocha",
        price=450,
        options=[
            {"group": "Size", "choice": "Small", "price_delta": 0},
            {"group": "Size", "choice": "Large", "price_delta": 100},
            {"group": "Extras", "choice": "Oat milk", "price_delta": 60},
            {"group": "Extras", "choice": "Vanilla", "price_delta": 50},
        ],
        option_groups=[
            {"name": "Size", "min_selections": 1, "max_selections": 1},
            {"name": "Extras", "min_selections": 0, "max_selections": 2},
        ],
    )


def post_with_options(cafe, item, selections, total=450):
    options = [{"group": group, "choice": choice} for group, choice in selections]
    line = {"menuItemId": item.id, "qty": 1, "options": options}
    return cafe.post_checkout(lines=[line], total=total)


def test_the_unit_price_includes_the_deltas(cafe, mocha):
    selections = [("Size", "Large"), ("Extras", "Oat milk"), ("Extras", "Vanilla")]

    order = read_json(post_with_options(cafe, mocha, selections, total=660))

    assert order["lines"][0]["unitPrice"] == 660


def test_the_line_keeps_its_options_in_menu_sequence(cafe, mocha):
    selections = [("Extras", "Vanilla"), ("Size", "Small")]

    order = read_json(post_with_options(cafe, mocha, selections, total=500))

    assert order["lines"][0]["options"] == [
        {"group": "Size", "choice": "Small", "priceDelta": 0},
        {"group": "Extras", "choice": "Vanilla", "priceDelta": 50},
    ]


@pytest.mark.parametrize(
    ("selections", "expected_code"),
    [
        ([], "option_count"),
        ([("Size", "Small"), ("Size", "Large")], "option_count"),
        ([("Size", "Huge")], "unknown_option"),
        ([("Size", "Small"), ("Extras", "Vanilla"), ("Extras", "Vanilla")], "unknown_option"),
    ],
)
def test_an_invalid_selection_is_refused(cafe, mocha, selections, expected_code):
    errors = read_field_errors(post_with_options(cafe, mocha, selections))

    assert errors == {"lines.0.options": expected_code}
