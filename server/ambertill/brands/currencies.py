"""The currencies that a brand can use."""

from functools import cache
from uuid import UUID

from babel.core import get_global
from babel.numbers import get_currency_precision, get_territory_currencies
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.brands import Brand


@cache
def get_currency_codes() -> frozenset[str]:
    """Return the ISO 4217 codes that are legal tender somewhere."""
    territories = get_global("territory_currencies")
    return frozenset(
        code for territory in territories for code in get_territory_currencies(territory)
    )


def get_currency_exponent(currency: str) -> int:
    """Return the number of decimals in `currency`: 2 for USD, 0 for JPY, 3 for KWD."""
    return get_currency_precision(currency)


async def load_currency_exponent(session: AsyncSession, brand_id: UUID) -> int:
    return get_currency_exponent((await session.get_one(Brand, brand_id)).currency)
