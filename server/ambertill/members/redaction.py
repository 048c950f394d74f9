"""Removes a member's name and phone from text that staff typed."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, func

REDACTION = "…"
# A shorter word of a name, such as "de", is too likely to be an ordinary word of a note.
MIN_NAME_WORD_LENGTH = 3
# The Unicode blocks from Basic Latin to Latin Extended-B, and Latin Extended Additional.
LATIN_LETTERS = [
    chr(code) for code in [*range(0x250), *range(0x1E00, 0x1F00)] if chr(code).isalpha()
]


def get_base_letter(character: str) -> str:
    return unicodedata.normalize("NFD", character)[0].lower()


def build_character_pattern(character: str) -> str:
    """Return a pattern for `character` with any accent or none."""
    base_letter = get_base_letter(character)
    variants = "".join(letter for letter in LATIN_LETTERS if get_base_letter(letter) == base_letter)
    return f"[{variants}]" if variants else re.escape(character)


def build_personal_data_pattern(name: str, phone_digits: str) -> str:
    """Return a PostgreSQL regular expression for the name, its words and the phone."""
    name = unicodedata.normalize("NFC", name)
    words = [word for word in re.findall(r"\w+", name) if len(word) >= MIN_NAME_WORD_LENGTH]
    names = "|".join("".join(map(build_character_pattern, text)) for text in [name, *words])
    phone = r"\W{0,2}".join(phone_digits)
    return rf"(?<!\w)(?:{names})(?!\w)|{phone}"


def redact_text(column: SQLColumnExpression[str | None], pattern: str) -> ColumnElement[str]:
    return func.regexp_replace(column, pattern, REDACTION, "gi")
