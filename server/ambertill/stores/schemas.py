from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from ambertill.models.base import JsonObject
from ambertill.models.stores import PaymentMethod, PeriodName, TaxMode
from ambertill.schemas import DecimalText, Name, RequestSchema, Schema
from ambertill.stores.time_zones import get_time_zone_names


def check_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timezone is not an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]


class Period(RequestSchema):
    name: PeriodName
    start: str
    end: str


class StoreCreate(RequestSchema):
    name: Name
    timezone: TimeZoneName


class StoreRead(Schema):
    id: UUID
    brand_id: UUID
    name: str
    contact_line: str
    timezone: str
    opening_hours: list[JsonObject]
    periods: list[Period]
    payment_methods: list[PaymentMethod]
    tax_mode: TaxMode
    tax_rate: DecimalText
    category_tax_rates: dict[UUID, DecimalText]
    tax_id: str
    tips_enabled: bool
    tip_percentages: list[int]
