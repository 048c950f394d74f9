"""Base classes and field types that every feature's schemas share."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated, Any, ClassVar, Generic, TypeVar

from email_validator import EmailNotValidError, ValidatedEmail, validate_email
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 200
MAX_LINE_COUNT = 200
MAX_LINE_QTY = 999
MAX_PRICE = 9_999_999
# Above the largest possible order, and below JavaScript's largest safe integer.
MAX_AMOUNT = 10**15
MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2199, 12, 31)

# PostgreSQL stores neither NUL nor lone surrogates.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

T = TypeVar("T")


def check_characters(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise PydanticCustomError("invalid_character", "Text has a NUL or a lone surrogate")
    return text


def parse_email(address: str) -> ValidatedEmail:
    """Check the syntax only. Domains under `.test` pass, for a staging server's local inbox."""
    return validate_email(address, check_deliverability=False, test_environment=True)


def normalize_email(address: str) -> str:
    try:
        return parse_email(address).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "Not a valid e-mail address") from error


def normalize_decimal(value: Decimal) -> Decimal:
    """Drop what range checks ignore: the sign of `-0`, and any number of trailing zeros."""
    return (value + 0).normalize()


def format_decimal(value: Decimal) -> str:
    """Return `value` without trailing zeros or an exponent: `1.5`, `10`."""
    return f"{value.normalize():f}"


def is_none(value: object) -> bool:
    return value is None


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
Name = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Note = Annotated[TrimmedText, Field(max_length=MAX_NOTE_LENGTH)]
Reason = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_NOTE_LENGTH)]
SearchText = Annotated[TrimmedText, Field(max_length=100), AfterValidator(check_characters)]
Email = Annotated[TrimmedText, Field(min_length=1, max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, Field(min_length=8, max_length=128)]
# An existing password is checked against its hash, whatever the rules for a new one.
CurrentPassword = Annotated[str, Field(min_length=1, max_length=128)]
Price = Annotated[int, Field(strict=True, ge=0, le=MAX_PRICE)]
Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
PositiveAmount = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT)]
LocalDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
DecimalText = Annotated[Decimal, PlainSerializer(format_decimal, return_type=str, when_used="json")]
# A response field that only some roles see. Leave it None and the JSON omits it.
Restricted = Annotated[T | None, Field(exclude_if=is_none)]


class Schema(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    """A request body or a set of query parameters."""

    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def check_text_characters(cls, value: Any) -> Any:
        return check_characters(value) if isinstance(value, str) else value


class PatchSchema(RequestSchema):
    """A PATCH body. Its fields default to None; only `nullable_fields` accept an explicit null."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: Any, info: ValidationInfo) -> Any:
        if value is None and info.field_name not in cls.nullable_fields:
            raise PydanticCustomError("required", "The field cannot be null")
        return value

    def apply_to(self, record: object, exclude: set[str] | None = None) -> None:
        """Copy the fields that the request set, less `exclude`, to `record`."""
        for name in self.model_fields_set - (exclude or set()):
            setattr(record, name, self.model_dump(include={name})[name])


class Collection(Schema, Generic[T]):
    items: list[T]


class Page(Collection[T], Generic[T]):
    next_cursor: str | None


class FieldErrorRead(Schema):
    code: str
    message: str
    params: dict[str, Any] = {}


class ErrorRead(FieldErrorRead):
    fields: dict[str, FieldErrorRead] | None = None
