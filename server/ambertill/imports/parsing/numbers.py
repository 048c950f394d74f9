"""Reads numbers and amounts as spreadsheets and point-of-sale exports spell them."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.core import get_global
from babel.numbers import get_currency_symbol, get_territory_currencies, parse_decimal

from ambertill.imports.parsing.problems import CellError
from ambertill.models.imports import DecimalSeparator

SEPARATOR_LOCALES = {DecimalSeparator.POINT: "en", DecimalSeparator.COMMA: "de"}
SPELLINGS = {
    DecimalSeparator.POINT: re.compile(
        r"(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?(e[+-]?\d\d?)?"
    ),
    DecimalSeparator.COMMA: re.compile(r"(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[+-]?\d\d?)?"),
}
DIGIT_RUN = re.compile(r"(?:(?<![a-z])[.,])?\d(?:[\d., '’]*\d)?(?:e[+-]?\d+)?", re.ASCII)
SPACE_GROUPING = re.compile(r"(?<=\d)[ '’](?=\d{3}(?!\d))")
SIGN_CHARACTERS = "+-() "
MAX_NUMBER_LENGTH = 40


@dataclass(frozen=True)
class Number:
    """A number's value under each decimal separator that its spelling allows."""

    values: dict[DecimalSeparator, Decimal]

    @property
    def is_ambiguous(self) -> bool:
        return len(set(self.values.values())) > 1

    def get_value(self, separator: DecimalSeparator) -> Decimal:
        """Return the value; `separator` matters only if the spelling is ambiguous."""
        return self.values.get(separator, next(iter(self.values.values())))


@cache
def get_currency_labels(currency: str) -> frozenset[str]:
    """Return the code of `currency` and its symbols where it is used, such as `kr` and `s/`."""
    labels = {currency}
    for territory in get_global("territory_currencies"):
        if currency in get_territory_currencies(territory):
            try:
                labels.add(get_currency_symbol(currency, Locale.parse(f"und_{territory}")))
            except UnknownLocaleError:
                continue
    return frozenset(label.casefold().rstrip(".") for label in labels)


def is_currency_label(label: str, currency: str) -> bool:
    """Return whether `label` is a currency sign, such as `€` or `us$`, or names `currency`."""
    is_sign = len(label) <= len("mxn$") and unicodedata.category(label[-1]) == "Sc"
    return is_sign or label.rstrip(".") in get_currency_labels(currency)


def parse_number(text: str, currency: str) -> Number:
    """Parse `$1,149.00`, `-$1.00`, `($33.62)`, `4,50 €`, `1 234,5` or `3-`."""
    error = CellError("invalid_number", "The value is not a number")
    text = unicodedata.normalize("NFKC", text).casefold().replace("−", "-").replace("–", "-")
    match = DIGIT_RUN.search(text)
    if match is None or len(text) > MAX_NUMBER_LENGTH:
        raise error
    prefix, suffix = text[: match.start()], text[match.end() :]
    labels = [affix.strip(SIGN_CHARACTERS) for affix in (prefix, suffix)]
    if any(label and not is_currency_label(label, currency) for label in labels):
        raise error

    is_negative = "-" in prefix + suffix or ("(" in prefix and ")" in suffix)
    digits = SPACE_GROUPING.sub("", match.group())
    values = {
        separator: parse_decimal(digits, SEPARATOR_LOCALES[separator]) * (-1 if is_negative else 1)
        for separator, spelling in SPELLINGS.items()
        if spelling.fullmatch(digits)
    }
    if not values:
        raise error
    return Number(values)
