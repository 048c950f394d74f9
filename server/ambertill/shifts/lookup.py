from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.shifts import Shift

SELECT_OPEN_SHIFT_ID = select(Shift.id).where(
    Shift.store_id == bindparam("store_id"), Shift.closed_at.is_(None)
)


async def get_open_shift_id(session: AsyncSession, store_id: UUID) -> UUID | None:
    """Return the id of the store's open shift. A caller that writes holds the store lock."""
    connection = await session.connection()
    shift_id: UUID | None = await connection.scalar(SELECT_OPEN_SHIFT_ID, {"store_id": store_id})
    return shift_id
