from typing import Literal
from uuid import UUID

from babel.numbers import get_currency_name
from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.brands import service, settings
from ambertill.brands.currencies import get_currency_codes, get_currency_exponent
from ambertill.brands.schemas import (
    BrandCreate,
    BrandSettingsRead,
    BrandUpdate,
    BrandWithStoresRead,
    CurrencyRead,
)
from ambertill.schemas import Collection
from ambertill.stores.schemas import StoreRead

router = APIRouter(tags=["brands"])


@router.post("/brands", status_code=201)
async def create_brand(context: ContextDep, body: BrandCreate) -> BrandWithStoresRead:
    brand, store = await service.create_brand(context, body)
    stores = [StoreRead.model_validate(store)]
    return BrandWithStoresRead.model_validate(brand).model_copy(update={"stores": stores})


@router.get("/brands/{brand_id}")
async def get_brand(context: ContextDep, brand_id: UUID) -> BrandSettingsRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    return await settings.get_brand_settings(context.session, brand_id)


@router.patch("/brands/{brand_id}")
async def update_brand(context: ContextDep, brand_id: UUID, body: BrandUpdate) -> BrandSettingsRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    await settings.update_brand(context, brand_id, body)
    return await settings.get_brand_settings(context.session, brand_id)


@router.get("/currencies")
async def list_currencies(
    context: ContextDep, language: Literal["en", "es"] = "en"
) -> Collection[CurrencyRead]:
    return Collection(
        items=[
            CurrencyRead(
                code=code,
                name=get_currency_name(code, locale=language),
                exponent=get_currency_exponent(code),
            )
            for code in sorted(get_currency_codes())
        ]
    )
