"""Reads member rows."""

import math
import re
from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from ambertill.imports.parsing.problems import CellError, RowError
from ambertill.imports.parsing.rows import RowReader
from ambertill.members.phones import get_phone_digits, is_valid_phone
from ambertill.models.base import generate_id

MAX_POINTS = 1_000_000_000
EMAIL_ADDRESS = re.compile(r"[^\s,;@]{1,64}@[^\s,;]+")
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
FLOAT_IDENTIFIER = re.compile(r"(\d+)[.,]00?")
SEVERAL_PHONES = re.compile(r"(\d\D{0,3}){7}[,;/]\D{0,3}\d")
MAX_CONTACT_LENGTH = 320


class Phone(NamedTuple):
    text: str
    digits: str


class MemberRecord(NamedTuple):
    id: UUID
    phone_digits: str
    phone: str
    name: str
    points: int


def parse_identifier(text: str) -> str:
    """Undo what a numeric column does to an identifier: `101.0` is `101`, and `5E+17` is lost."""
    if ROUNDED_NUMBER.fullmatch(text):
        raise CellError("rounded_identifier", "A spreadsheet rounded the value's digits away")
    match = FLOAT_IDENTIFIER.fullmatch(text)
    return match[1] if match else text


def parse_phone(text: str) -> Phone | None:
    """Return the phone in a contact cell, or None if the cell has only an e-mail address."""
    text = EMAIL_ADDRESS.sub("", parse_identifier(text)[:MAX_CONTACT_LENGTH]).strip(" ,;")
    if not text:
        return None
    digits = get_phone_digits(text)
    # The digits of two numbers in one cell must not be joined into a third.
    if not is_valid_phone(digits) or SEVERAL_PHONES.search(text):
        raise CellError("invalid_phone", "The value is not one phone number")
    return Phone(text if is_valid_phone(text) else digits, digits)


def read_points(reader: RowReader) -> int:
    points = reader.read_number("points", MAX_POINTS) or 0
    whole_points = max(math.floor(points), 0)
    if whole_points != points:
        message = f"points is not a whole number of at least 0; imported as {whole_points}"
        reader.warn("points", "points_adjusted", message, points=whole_points)
    return whole_points


def read_member(reader: RowReader, row_numbers_by_digits: dict[str, int]) -> MemberRecord:
    reader.check_cell_count()
    phone = reader.read_value("phone", parse_phone)
    if phone is None:
        raise reader.build_error("phone", "phone_missing", "The row has no phone")
    if first_row := row_numbers_by_digits.get(phone.digits):
        message = f"Row {first_row} has the same phone"
        raise reader.build_error("phone", "duplicate_phone", message, firstRow=first_row)
    points = read_points(reader)
    name = f"{reader.get_text('name')} {reader.get_text('lastName')}".strip()
    if not name:
        reader.warn("name", "name_missing", "The row has no name; a new member is named by phone")
    name = reader.limit_name_length("name", name)
    return MemberRecord(generate_id(), phone.digits, phone.text, name, points)


def read_members(reader: RowReader) -> Iterator[MemberRecord]:
    row_numbers_by_digits: dict[str, int] = {}
    for row_number in reader.iterate_rows():
        try:
            member = read_member(reader, row_numbers_by_digits)
        except RowError as error:
            reader.log.reject_row(error)
        else:
            row_numbers_by_digits[member.phone_digits] = row_number
            yield member
