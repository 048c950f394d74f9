"""Removes names and phones from text that staff typed."""

import re
import string
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from ambertill.members.phones import get_phone_digits

REDACTION = "…"
# A phone is recognised by its end, because staff type it with and without its prefixes.
PHONE_SUFFIX_LENGTH = 7
DIGIT_RUN = re.compile(r"[+(]*\d(?:\W{0,4}\d)*")
WORD_SEPARATOR = re.compile(rf"[\s{re.escape(string.punctuation)}’・]+")
# Digits, and folded Latin, Greek and Cyrillic. Other scripts attach particles to a name.
ALPHANUMERIC = r"[0-9a-z\u00df-\u052f]"
WORD_BOUNDARY = rf"(?!(?<={ALPHANUMERIC}){ALPHANUMERIC})"
# Such a word of a name, like "de", is too likely to be an ordinary word of a note.
SHORT_WORD = re.compile(rf"{ALPHANUMERIC}{{0,2}}")


@cache
def fold_character(character: str) -> str:
    """Return `character` in lower case without its accents, as exactly one character."""
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    folded = "".join(part for part in decomposed if not unicodedata.combining(part))
    return folded if len(folded) == 1 else character.lower()[0]


def fold_characters(text: str) -> str:
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def split_name(name: str) -> list[str]:
    folded_name = fold_characters(unicodedata.normalize("NFC", name))
    return [word for word in WORD_SEPARATOR.split(folded_name) if word]


@dataclass(frozen=True)
class Redactor:
    """`name_pattern` matches folded text."""

    name_pattern: re.Pattern[str] | None
    phone_suffixes: frozenset[str]

    def redact_text(self, text: str) -> str:
        normalized = unicodedata.normalize("NFC", text)
        redacted = self._redact_names(DIGIT_RUN.sub(self._redact_digit_run, normalized))
        return text if redacted == normalized else redacted

    def _redact_digit_run(self, match: re.Match[str]) -> str:
        digits = get_phone_digits(match[0])
        return REDACTION if any(suffix in digits for suffix in self.phone_suffixes) else match[0]

    def _redact_names(self, text: str) -> str:
        if self.name_pattern:
            for match in reversed(list(self.name_pattern.finditer(fold_characters(text)))):
                text = text[: match.start()] + REDACTION + text[match.end() :]
        return text


def build_redactor(phrases: Iterable[list[str]], phones: Iterable[str]) -> Redactor:
    """`phrases` are sequences of folded words, and `phones` are digits."""
    patterns = {WORD_SEPARATOR.pattern.join(map(re.escape, words)) for words in phrases if words}
    alternatives = "|".join(sorted(patterns, key=len, reverse=True))
    return Redactor(
        re.compile(f"{WORD_BOUNDARY}(?:{alternatives}){WORD_BOUNDARY}") if patterns else None,
        frozenset(digits[-PHONE_SUFFIX_LENGTH:] for digits in phones),
    )


def build_broad_redactor(names: Iterable[str], phones: Iterable[str]) -> Redactor:
    """Return the redactor for text about one person, which also removes each word of `names`."""
    phrases = [split_name(name) for name in names]
    words = [[word] for phrase in phrases for word in phrase if not SHORT_WORD.fullmatch(word)]
    return build_redactor(phrases + words, phones)


def build_narrow_redactor(names: Iterable[str], phones: Iterable[str]) -> Redactor:
    """Return the redactor for text about anyone, where one word or a few digits identify nobody."""
    return build_redactor(
        [phrase for phrase in map(split_name, names) if len(phrase) > 1],
        [digits for digits in phones if len(digits) >= PHONE_SUFFIX_LENGTH],
    )
