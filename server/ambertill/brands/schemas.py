from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, computed_field

from ambertill.brands.currencies import get_currency_codes, get_currency_exponent
from ambertill.schemas import Name, PatchSchema, RequestSchema, Schema
from ambertill.stores.schemas import StoreCreate, StoreRead


def check_currency(code: str) -> str:
    if code not in get_currency_codes():
        raise ValueError("currency is not an ISO 4217 code in use")
    return code


CurrencyCode = Annotated[str, AfterValidator(check_currency)]


class BrandCreate(RequestSchema):
    name: Name
    currency: CurrencyCode
    store: StoreCreate


class BrandUpdate(PatchSchema):
    name: Name | None = None
    currency: CurrencyCode | None = None


class BrandRead(Schema):
    id: UUID
    name: str
    owner_user_id: UUID
    currency: str
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def currency_exponent(self) -> int:
        return get_currency_exponent(self.currency)


class BrandWithStoresRead(BrandRead):
    stores: list[StoreRead] = []


class BrandSettingsRead(BrandRead):
    currency_locked: bool = False


class CurrencyRead(Schema):
    code: str
    name: str
    exponent: int
