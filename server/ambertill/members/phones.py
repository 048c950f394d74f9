"""Phone numbers are stored as typed, and compared and searched by their digits."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from ambertill.schemas import TrimmedText

MIN_PHONE_DIGITS = 4
MAX_PHONE_DIGITS = 20
MAX_PHONE_LENGTH = 32

LETTER = re.compile(r"[^\W\d_]")


def get_phone_digits(phone: str) -> str:
    """Return the decimal digits of `phone`, in any script, as ASCII: `555-00 01` -> `5550001`."""
    return "".join(str(unicodedata.decimal(digit)) for digit in phone if digit.isdecimal())


def is_phone_fragment(text: str) -> bool:
    """Return whether `text` has digits and no letters."""
    return bool(get_phone_digits(text)) and not LETTER.search(text)


def is_valid_phone(phone: str) -> bool:
    return (
        len(phone) <= MAX_PHONE_LENGTH
        and is_phone_fragment(phone)
        and MIN_PHONE_DIGITS <= len(get_phone_digits(phone)) <= MAX_PHONE_DIGITS
    )


def check_phone(phone: str) -> str:
    if not is_valid_phone(phone):
        raise PydanticCustomError(
            "invalid_phone",
            "phone must have {min} to {max} digits and no letters",
            {"min": MIN_PHONE_DIGITS, "max": MAX_PHONE_DIGITS},
        )
    return phone


Phone = Annotated[
    TrimmedText, Field(min_length=1, max_length=MAX_PHONE_LENGTH), AfterValidator(check_phone)
]
