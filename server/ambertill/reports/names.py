"""The current names of a brand's items and categories, deleted ones included."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.menu import Category, MenuItem
from ambertill.prepared_query import PreparedQuery

SELECT_NAMES = {
    model: PreparedQuery(
        select(model.id, model.name).where(model.brand_id == bindparam("brand_id"))
    )
    for model in (Category, MenuItem)
}


async def load_names(
    session: AsyncSession, model: type[Category] | type[MenuItem], brand_id: UUID
) -> dict[UUID, str]:
    rows = await SELECT_NAMES[model].fetch_rows(session, {"brand_id": brand_id})
    return {row.id: row.name for row in rows}
