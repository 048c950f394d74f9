from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.database import flush_unique
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.levels.schemas import LevelCreate, LevelUpdate, LevelWithCountRead
from ambertill.levels.thresholds import build_level_filter, load_levels
from ambertill.models.members import IS_NOT_ERASED, Level, Member

MAX_LEVEL_COUNT = 20


async def list_levels(session: AsyncSession, brand_id: UUID) -> list[LevelWithCountRead]:
    levels = await load_levels(session, brand_id)
    counts = [func.count().filter(build_level_filter(levels, level)) for level in levels]
    result = await session.execute(
        select(*counts).where(Member.brand_id == brand_id, IS_NOT_ERASED)
    )
    return [
        LevelWithCountRead.model_validate(level).model_copy(update={"member_count": member_count})
        for level, member_count in zip(levels, result.one(), strict=True)
    ]


async def flush_level(session: AsyncSession) -> None:
    message = "Another level has this minSpend"
    await flush_unique(session, InvalidFieldError("minSpend", "duplicate_threshold", message))


async def create_level(session: AsyncSession, brand_id: UUID, body: LevelCreate) -> Level:
    if len(await load_levels(session, brand_id)) >= MAX_LEVEL_COUNT:
        message = f"A brand has at most {MAX_LEVEL_COUNT} levels"
        raise ConflictError("too_many_levels", message, limit=MAX_LEVEL_COUNT)
    level = Level(brand_id=brand_id, **body.model_dump())
    session.add(level)
    await flush_level(session)
    return level


def build_base_level_error() -> ConflictError:
    return ConflictError(
        "base_level_fixed", "The base level must exist, with minSpend 0 and pointsMultiplier 1"
    )


async def update_level(context: Context, level: Level, body: LevelUpdate) -> None:
    await context.lock(level)
    is_base_level = level.min_spend == 0
    body.apply_to(level)
    if is_base_level and (level.min_spend != 0 or level.points_multiplier != 1):
        raise build_base_level_error()
    await flush_level(context.session)


async def delete_level(context: Context, level: Level) -> None:
    """Delete `level`. Its members then read as the level below."""
    await context.lock(level)
    if level.min_spend == 0:
        raise build_base_level_error()
    await context.session.delete(level)
    await context.session.flush()
