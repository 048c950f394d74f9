"""Keeps text as text in a spreadsheet. CSV has no types, so such a cell gets an apostrophe."""

import re

from babel.dates import get_month_names

MONTH_NAMES = {
    name.rstrip(".")
    for language in ("en", "es")
    for width in ("wide", "abbreviated")
    for name in get_month_names(width, locale=language).values()
}

FORMULA = r"[\t\r\n]|\s*[=+\-@＝＋－＠]"
BOOLEAN = r"(?:true|false|verdadero|falso)\Z"
VALUE_PART = "|".join([r"[\d\s.,:/()%$€£¥+-]", r"(?<=\d)e(?!\Z)", "[ap]m", *sorted(MONTH_NAMES)])
# No number or date has `123-456` in it, which spares order numbers and many phones.
NUMBER_OR_DATE = rf"(?=\D*\d)(?!.*\d{{3}}-\d{{3}})(?:{VALUE_PART})+\Z"
# Leading apostrophes match too, so that `unescape_text` restores every text exactly.
CONVERTIBLE_TEXT = re.compile(rf"'*+(?:{FORMULA}|{BOOLEAN}|{NUMBER_OR_DATE})", re.IGNORECASE)


def escape_text(text: str) -> str:
    """Put an apostrophe before `text` if a spreadsheet could read it as a formula or a value."""
    return f"'{text}" if CONVERTIBLE_TEXT.match(text) else text


def unescape_text(text: str) -> str:
    """Invert `escape_text`."""
    return text[1:] if text.startswith("'") and CONVERTIBLE_TEXT.match(text) else text
