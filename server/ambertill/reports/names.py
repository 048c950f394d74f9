"""The current names of a brand's items and categories, deleted ones included."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.models.menu import Category, MenuItem

SELECT_NAMES = {
    model: select(model.id, model.name).where(model.brand_id == bindparam("brand_id"))
    for model in (Category, MenuItem)
}


async def load_names(
    session: AsyncSession, model: type[Category] | type[MenuItem], brand_id: UUID
) -> dict[UUID, str]:
    rows = await fetch_rows(session, SELECT_NAMES[model], {"brand_id": brand_id})
    return {row.id: row.name for row in rows}
