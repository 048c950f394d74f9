from typing import Literal

from babel.numbers import get_currency_name
from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.brands import service
from ambertill.brands.currencies import get_currency_codes, get_currency_exponent
from ambertill.brands.schemas import BrandCreate, BrandWithStoresRead, CurrencyRead
from ambertill.schemas import Collection
from ambertill.stores.schemas import StoreRead

router = APIRouter(tags=["brands"])


@router.post("/brands", status_code=201)
async def create_brand(context: ContextDep, body: BrandCreate) -> BrandWithStoresRead:
    brand, store = await service.create_brand(context, body)
    stores = [StoreRead.model_validate(store)]
    return BrandWithStoresRead.model_validate(brand).model_copy(update={"stores": stores})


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
