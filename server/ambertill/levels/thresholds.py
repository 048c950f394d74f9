"""Deriving a member's level from `total_spend`. `levels` is always sorted by `min_spend`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.members import Level, Member


async def load_levels(session: AsyncSession, brand_id: UUID) -> Sequence[Level]:
    statement = select(Level).where(Level.brand_id == brand_id).order_by(Level.min_spend)
    return (await session.scalars(statement)).all()


def find_level(levels: Sequence[Level], total_spend: int) -> Level:
    return next((level for level in reversed(levels) if level.min_spend <= total_spend), levels[0])


def find_next_level(levels: Sequence[Level], total_spend: int) -> Level | None:
    return next((level for level in levels if level.min_spend > total_spend), None)


def build_level_filter(levels: Sequence[Level], level: Level) -> ColumnElement[bool]:
    """Return the condition on `Member` that its level is `level`."""
    has_reached_level = Member.total_spend >= level.min_spend
    next_level = find_next_level(levels, level.min_spend)
    if next_level is None:
        return has_reached_level
    return has_reached_level & (Member.total_spend < next_level.min_spend)
