from datetime import date, time, timedelta, timezone
from decimal import Decimal

import pytest

from ambertill.imports.parsing.dates import parse_date, parse_time, split_timestamp
from ambertill.imports.parsing.members import parse_phone
from ambertill.imports.parsing.numbers import parse_number
from ambertill.imports.parsing.problems import CellError
from ambertill.imports.parsing.text import shorten_name
from ambertill.models.imports import DateOrder, DecimalSeparator


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$1,149.00", "1149"),
        ("-$1.00", "-1"),
        ("($33.62)", "-33.62"),
        ("0.8", "0.8"),
        ("0,800", "0.8"),
        (".5", "0.5"),
        ("4,50 €", "4.5"),
        ("1.234,50", "1234.5"),
        ("1\u202f234,50", "1234.5"),
        ("1'234.50", "1234.5"),
        ("1,23,456.00", "123456"),
        ("1.234.567", "1234567"),
        ("USD 3", "3"),
        ("−2", "-2"),
        ("2-", "-2"),
        ("２", "2"),
        ("1.5E+01", "15"),
    ],
)
def test_a_number_with_one_reading_ignores_the_separator_setting(text, expected):
    number = parse_number(text, "USD")

    assert {number.get_value(separator) for separator in DecimalSeparator} == {Decimal(expected)}


@pytest.mark.parametrize(("text", "currency"), [("S/ 4.50", "PEN"), ("4,50 kr.", "DKK")])
def test_the_local_symbol_of_the_currency_is_accepted(text, currency):
    assert parse_number(text, currency).get_value(DecimalSeparator.POINT) == Decimal("4.5")


@pytest.mark.parametrize(
    "text", ["NaN", "inf", "#REF!", "about 2", "1.2.3", "4 50", "5%", "1e999", "2-3", "3k"]
)
def test_other_text_is_not_a_number(text):
    with pytest.raises(CellError):
        parse_number(text, "USD")


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-04",
        "2026/3/4",
        "20260304",
        "04/03/2026",
        "4.3.26",
        "Wed 04-03-2026",
        "4 Mar 2026",
        "04-Mar-26",
        "March 4, 2026",
        "4 de marzo de 2026",
        "46085",
    ],
)
def test_date_spellings_give_one_date(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2026, 3, 4)


@pytest.mark.parametrize("text", ["March 2026", "4 March", "2026", "31/02/2026", "7", "2026-13-01"])
def test_an_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(CellError, match="invalid_date"):
        parse_date(text, DateOrder.DAY_FIRST)


def test_day_and_month_are_never_swapped_to_fit():
    with pytest.raises(CellError, match="wrong_date_order"):
        parse_date("13/03/2026", DateOrder.MONTH_FIRST)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3/2/2026 11:38:36 AM", time(11, 38, 36)),
        ("3/2/2026, 12:05 a. m.", time(0, 5)),
        ("March 2, 2026 9pm", time(21)),
        ("2026-03-02 9:05", time(9, 5)),
        ("46085.75", time(18)),
        ("2026-03-02T10:15:50+02:00", time(10, 15, 50, tzinfo=timezone(timedelta(hours=2)))),
        ("2026-03-02 10:15 GMT+2", time(10, 15, tzinfo=timezone(timedelta(hours=2)))),
    ],
)
def test_the_time_of_a_timestamp_is_read(text, expected):
    assert parse_time(split_timestamp(text)[1]) == expected


@pytest.mark.parametrize("text", ["25:00", "noon", "12", "10:15 CST"])
def test_an_invalid_time_is_refused(text):
    with pytest.raises(CellError):
        parse_time(text)


@pytest.mark.parametrize(
    "text", ["555-0001", "ana7@example.com, 555 0001", "CARD-555-0001", "5550001.0"]
)
def test_a_phone_is_its_digits(text):
    assert parse_phone(text).digits == "5550001"


@pytest.mark.parametrize("text", ["5.55E+09", "12", "5550001 / 5550002", "555-0001, 555-0002"])
def test_a_rounded_short_or_double_phone_is_refused(text):
    with pytest.raises(CellError):
        parse_phone(text)


def test_long_names_with_one_prefix_stay_distinct():
    names = {shorten_name("Cake " * 20 + flavour) for flavour in ("lemon", "cherry")}

    assert [len(name) for name in names] == [60, 60]
