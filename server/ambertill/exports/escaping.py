"""Keeps text as text in a spreadsheet. CSV has no types, so such a cell gets an apostrophe."""

import re

MONTH_NAMES = (
    "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre "
    "january february march april may june july august september october november december sept"
)
MONTH = "|".join({spelling for name in MONTH_NAMES.split() for spelling in (name, name[:3])})

FORMULA = r"[\t\r\n]|\s*[=+\-@＝＋－＠]"
BOOLEAN = r"(?:true|false|verdadero|falso)\Z"
VALUE_PART = rf"[\d\s.,:/()%$€£¥+-]|(?<=\d)e(?!\Z)|[ap]m|{MONTH}"
# No number or date has `123-456` in it, which spares order numbers and many phones.
NUMBER_OR_DATE = rf"(?=(?:{VALUE_PART})+\Z)(?!.*\d{{3}}-\d{{3}})\D*\d"
# Leading apostrophes match too, so that `unescape_text` restores every text exactly.
CONVERTIBLE_TEXT = re.compile(rf"'*(?:{FORMULA}|{BOOLEAN}|{NUMBER_OR_DATE})", re.IGNORECASE)


def escape_text(text: str) -> str:
    """Put an apostrophe before `text` if a spreadsheet could read it as a formula or a value."""
    return f"'{text}" if CONVERTIBLE_TEXT.match(text) else text


def unescape_text(text: str) -> str:
    """Invert `escape_text`."""
    return text[1:] if text.startswith("'") and CONVERTIBLE_TEXT.match(text) else text
