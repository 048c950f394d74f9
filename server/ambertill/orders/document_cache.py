"""Keeps the JSON of recently polled orders, because every device of a store asks for the same."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from cachetools import FIFOCache
from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.models.members import Member
from ambertill.models.orders import Order
from ambertill.orders.reading import read_orders, serialize_order

MAX_CACHE_BYTES = 4 * 1024 * 1024


class OrderVersion(NamedTuple):
    """Everything that an order's JSON depends on, so that a cached copy is never stale."""

    # Text, because hashing a UUID takes longer than the rest of a cache lookup.
    id: str
    revision: int | None
    member_name: str | None


SELECT_ORDER_VERSIONS = select(
    cast(Order.id, Text),
    Order.revision,
    select(Member.name).where(Member.id == Order.member_id).label("member_name"),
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
    if missing_ids := [UUID(key) for key, document in documents.items() if document is None]:
        for order in await read_orders(session, missing_ids, membership):
            version = OrderVersion(str(order.id), order.revision, order.member_name)
            document = documents[version.id] = serialize_order(order)
            if len(document) <= MAX_CACHE_BYTES:
                cache[version, has_costs] = document
    return [document for document in documents.values() if document]
