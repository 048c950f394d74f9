"""What checkout reads from a store, under the store's lock."""

from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.idempotency import INSERT_RECORD
from ambertill.models.base import JsonObject
from ambertill.models.stores import Store, TaxMode
from ambertill.prepared_query import PreparedQuery
from ambertill.stores.locking import SELECT_LOCKED_STORE


class StoreState(NamedTuple):
    id: UUID
    brand_id: UUID
    timezone: str
    payment_methods: list[str]
    tax_mode: TaxMode
    tax_rate: Decimal
    category_tax_rates: JsonObject
    pickup_date: date | None
    next_daily_sequence: int
    open_shift_id: UUID | None
    revision: int


IS_KEY_CLAIMED = select(INSERT_RECORD.cte("claim")).exists()
STATE_COLUMNS = [getattr(Store, name) for name in StoreState._fields]
CLAIM_KEY_AND_LOCK_STORE = PreparedQuery(
    SELECT_LOCKED_STORE.with_only_columns(*STATE_COLUMNS).where(IS_KEY_CLAIMED)
)


async def claim_key_and_lock_store(
    session: AsyncSession, store_id: UUID, idempotency_record: dict[str, Any]
) -> StoreState | None:
    """Like `claim_key` and then `lock_store`, in one round trip. Return None for a repeated key."""
    parameters = {**idempotency_record, "store_id": store_id}
    rows = await CLAIM_KEY_AND_LOCK_STORE.fetch_rows(session, parameters)
    return StoreState(*rows[0]) if rows else None
