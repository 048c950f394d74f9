"""Keeps the JSON of recently polled orders, because every device of a store asks for the same."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from cachetools import FIFOCache
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.reading import SELECT_DOCUMENTS_BY_ID, read_orders, serialize_order

MAX_CACHE_BYTES = 8 * 1024 * 1024


class OrderVersion(NamedTuple):
    """Everything that an order's JSON depends on, so that a cached copy is never stale."""

    id: UUID
    revision: int | None
    member_name: str | None


SELECT_ORDER_VERSIONS = select(
    Order.id, Order.revision, select(Member.name).where(Member.id == Order.member_id).label("name")
)

# The second part says whether the JSON has the cost fields.
CacheKey = tuple[OrderVersion, bool]

cache: FIFOCache[CacheKey, bytes] = FIFOCache(MAX_CACHE_BYTES, getsizeof=len)


async def get_documents(
    session: AsyncSession, versions: Sequence[OrderVersion], membership: Membership
) -> list[bytes]:
    """Return the JSON of each authorized order, at the given version or a later one."""
    has_costs = membership.has_permission(Permission.VIEW_PROFIT)
    documents = {version.id: cache.get((version, has_costs)) for version in versions}
    if missing_ids := [order_id for order_id, document in documents.items() if document is None]:
        orders = await read_orders(
            session, SELECT_DOCUMENTS_BY_ID, membership, order_ids=missing_ids
        )
        for order in orders:
            document = documents[order.id] = serialize_order(order)
            version = OrderVersion(order.id, order.revision, order.member_name)
            if len(document) <= MAX_CACHE_BYTES:
                cache[version, has_costs] = document
    return [document for document in documents.values() if document]
