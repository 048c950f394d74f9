"""Reading the points ledger, and the entries that staff post: adjustments and redemptions."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.errors import ConflictError
from ambertill.members.points import add_points_entry
from ambertill.members.schemas import PointsEntryRead
from ambertill.members.service import lock_unerased_member
from ambertill.models.members import Member, PointsEntry, PointsReason
from ambertill.pagination import PageQuery, decode_cursor, split_page
from ambertill.schemas import Page

ENTRY_KEY = TypeAdapter(tuple[AwareDatetime, UUID])


async def list_points_entries(
    session: AsyncSession, member: Member, query: PageQuery
) -> Page[PointsEntryRead]:
    statement = (
        select(PointsEntry)
        .where(PointsEntry.member_id == member.id)
        .order_by(PointsEntry.at.desc(), PointsEntry.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_key = decode_cursor(query.cursor, ENTRY_KEY)
        statement = statement.where(tuple_(PointsEntry.at, PointsEntry.id) < last_key)
    rows = (await session.scalars(statement)).all()
    entries, next_cursor = split_page(rows, query.limit, lambda entry: (entry.at, entry.id))
    items = [PointsEntryRead.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)


async def post_staff_entry(
    context: Context, member: Member, *, entry_id: UUID, delta: int, reason: PointsReason, note: str
) -> None:
    """Change the balance by `delta` in the caller's name. A deduction cannot pass zero."""
    await lock_unerased_member(context, member)
    if delta < 0 and member.points + delta < 0:
        raise ConflictError(
            "insufficient_points",
            f"Cannot deduct {-delta} points from a balance of {member.points}",
            balance=member.points,
            required=-delta,
        )
    add_points_entry(
        context, member, delta, reason, id=entry_id, note=note, user_name=context.caller.name
    )
    await context.session.flush()
