"""Keeps the JSON of recently read orders, because every device of a store asks for the same."""

from collections.abc import Sequence
from uuid import UUID

from cachetools import FIFOCache
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.caller import Membership
from ambertill.auth.permissions import Permission
from ambertill.orders.reading import OrderVersion, read_documents

MAX_CACHE_BYTES = 4 * 1024 * 1024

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
        for version, document in (await read_documents(session, missing_ids, membership)).items():
            documents[version.id] = document
            if len(document) <= MAX_CACHE_BYTES:
                cache[version, has_costs] = document
    return [document for document in documents.values() if document]
