"""Recomputes every brand's rollups from its orders. A brand cannot sell during its turn.

Usage: python -m ambertill.rollups.rebuild
"""

import asyncio

from sqlalchemy import select

from ambertill.config import Settings
from ambertill.database import SessionFactory, create_database_engine, create_session_factory
from ambertill.models.brands import Brand
from ambertill.rollups.service import rebuild_brand_rollups


async def rebuild_all_rollups(session_factory: SessionFactory) -> int:
    """Return the number of brands."""
    async with session_factory() as session:
        brand_ids = list(await session.scalars(select(Brand.id)))
    for brand_id in brand_ids:
        async with session_factory.begin() as session:
            await rebuild_brand_rollups(session, brand_id)
    return len(brand_ids)


async def main() -> None:
    engine = create_database_engine(Settings())  # type: ignore[call-arg]  # from the environment
    brand_count = await rebuild_all_rollups(create_session_factory(engine))
    await engine.dispose()
    print(f"Rebuilt the rollups of {brand_count} brands")


if __name__ == "__main__":
    asyncio.run(main())
