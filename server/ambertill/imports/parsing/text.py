"""Normalizes cell text."""

import hashlib
import re
import unicodedata

from ambertill.exports.escaping import unescape_text
from ambertill.schemas import MAX_NAME_LENGTH

WHITESPACE_AND_CONTROLS = re.compile("[\\s\x00-\x1f\x7f-\x9f\ud800-\udfff\u200b\ufeff]+")
NON_KEYWORD_CHARACTERS = re.compile(r"[^\w#]+|_")
NULL_LITERALS = frozenset({"none", "null"})
NAME_HASH_LENGTH = 5
DEFAULT_CATEGORY_NAME = "Uncategorized"


def clean_text(text: str) -> str:
    """Return `text` in NFC on one line, with single spaces and no control characters."""
    text = WHITESPACE_AND_CONTROLS.sub(" ", unicodedata.normalize("NFC", text)).strip()
    return unescape_text(text)


def clean_cell(text: str) -> str:
    """Return the cleaned `text`, or an empty string for a literal `None` or `NULL`."""
    text = clean_text(text)
    return "" if text.lower() in NULL_LITERALS else text


def fold_keyword(text: str) -> str:
    """Return `text` without case, accents or punctuation: `Categoría:` -> `categoria`."""
    letters = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return " ".join(NON_KEYWORD_CHARACTERS.sub(" ", unaccented).split())


def fold_name(name: str) -> str:
    """Return the key by which category, item and option names are matched."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


def shorten_name(name: str) -> str:
    """Fit `name` into `MAX_NAME_LENGTH`. A hash of the full name keeps long names distinct."""
    if len(name) <= MAX_NAME_LENGTH:
        return name
    digest = hashlib.sha256(name.casefold().encode()).hexdigest()[:NAME_HASH_LENGTH]
    return f"{name[: MAX_NAME_LENGTH - NAME_HASH_LENGTH - 1]}…{digest}"
