"""The current names of a brand's items and categories, deleted ones included."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.menu import Category, MenuItem


async def load_names(
    session: AsyncSession, model: type[Category] | type[MenuItem], brand_id: UUID
) -> dict[UUID, str]:
    rows = await session.execute(select(model.id, model.name).where(model.brand_id == brand_id))
    return {row.id: row.name for row in rows}
