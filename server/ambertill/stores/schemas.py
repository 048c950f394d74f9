from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field
from pydantic_core import PydanticCustomError

from ambertill.models.stores import PaymentMethod, PeriodName, TaxMode
from ambertill.orders.numbering import get_pickup_number
from ambertill.schemas import (
    MAX_NAME_LENGTH,
    DecimalText,
    Name,
    Note,
    PatchSchema,
    RequestSchema,
    Schema,
    TrimmedText,
    normalize_decimal,
)
from ambertill.stores.time_zones import get_time_zone_names

MAX_OPENING_INTERVAL_COUNT = 21
MAX_CATEGORY_TAX_RATE_COUNT = 1000
MAX_TIP_PERCENTAGE_COUNT = 4

T = TypeVar("T")

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Weekday(StrEnum):
    MONDAY = "monday"
    TUESDAY = "tuesday"
    WEDNESDAY = "wednesday"
    THURSDAY = "thursday"
    FRIDAY = "friday"
    SATURDAY = "saturday"
    SUNDAY = "sunday"


class OpeningInterval(RequestSchema):
    """An `end` at or before `start` falls on the next day. A day with no interval is closed."""

    day: Weekday
    start: ClockTime
    end: ClockTime


class Period(RequestSchema):
    name: PeriodName
    start: ClockTime
    end: ClockTime


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timezone is not an IANA time zone name")
    return name


def check_unique(values: list[T]) -> list[T]:
    if len(set(values)) < len(values):
        raise PydanticCustomError("duplicate", "The list repeats a value")
    return values


def normalize_periods(periods: list[Period]) -> list[Period]:
    """Check that `periods` cover each minute of the day once; return them breakfast first."""
    if sorted(period.name for period in periods) != sorted(PeriodName):
        raise PydanticCustomError("invalid_periods", "periods must have each of the five names")
    by_start = sorted(periods, key=lambda period: period.start)
    for period, next_period in zip(by_start, by_start[1:] + by_start[:1], strict=True):
        if period.end != next_period.start or period.start == period.end:
            raise PydanticCustomError(
                "invalid_periods",
                "periods must cover 24 hours with no gap, overlap or empty period",
            )
    return sorted(periods, key=lambda period: list(PeriodName).index(period.name))


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
OpeningHours = Annotated[list[OpeningInterval], Field(max_length=MAX_OPENING_INTERVAL_COUNT)]
Periods = Annotated[
    list[Period], Field(max_length=len(PeriodName)), AfterValidator(normalize_periods)
]
PaymentMethods = Annotated[list[PaymentMethod], Field(min_length=1), AfterValidator(check_unique)]
TaxRate = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=3), AfterValidator(normalize_decimal)
]
CategoryTaxRates = Annotated[dict[UUID, TaxRate], Field(max_length=MAX_CATEGORY_TAX_RATE_COUNT)]
TaxId = Annotated[TrimmedText, Field(max_length=MAX_NAME_LENGTH)]
TipPercentages = Annotated[
    list[Annotated[int, Field(strict=True, ge=1, le=100)]],
    Field(min_length=1, max_length=MAX_TIP_PERCENTAGE_COUNT),
    AfterValidator(check_unique),
]


class StoreCreate(RequestSchema):
    name: Name
    timezone: TimeZoneName


class StoreUpdate(PatchSchema):
    name: Name | None = None
    contact_line: Note | None = None
    timezone: TimeZoneName | None = None
    opening_hours: OpeningHours | None = None
    periods: Periods | None = None
    payment_methods: PaymentMethods | None = None
    tax_mode: TaxMode | None = None
    tax_rate: TaxRate | None = None
    category_tax_rates: CategoryTaxRates | None = None
    tax_id: TaxId | None = None
    tips_enabled: bool | None = None
    tip_percentages: TipPercentages | None = None


class StoreRead(Schema):
    id: UUID
    brand_id: UUID
    name: str
    contact_line: str
    timezone: str
    opening_hours: list[OpeningInterval]
    periods: list[Period]
    payment_methods: list[PaymentMethod]
    tax_mode: TaxMode
    tax_rate: DecimalText
    category_tax_rates: dict[UUID, DecimalText]
    tax_id: str
    tips_enabled: bool
    tip_percentages: list[int]
    pickup_date: date | None
    next_daily_sequence: Annotated[int, Field(exclude=True)]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def next_pickup_number(self) -> int:
        """The pickup number of the next order on `pickup_date`. Any later date starts at 1."""
        return get_pickup_number(self.next_daily_sequence)
