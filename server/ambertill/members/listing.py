"""The paged member list: by name, with a search's best matches first."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_

from ambertill.auth.context import Context
from ambertill.levels.thresholds import build_level_filter, load_levels
from ambertill.members.schemas import MemberQuery, MemberRead
from ambertill.members.search import build_rank_filters
from ambertill.members.segments import (
    Segment,
    build_new_member_filter,
    build_segment_filter,
    get_brand_today,
)
from ambertill.members.service import build_member_reads
from ambertill.models.members import IS_NOT_ERASED, Level, Member
from ambertill.pagination import decode_cursor, split_page
from ambertill.schemas import Page

CURSOR_KEY = TypeAdapter(tuple[int, str, UUID])


class RankedMember(NamedTuple):
    rank: int
    member: Member

    def get_sort_key(self) -> tuple[int, str | None, UUID]:
        return self.rank, self.member.folded_name, self.member.id


async def build_conditions(
    context: Context, brand_id: UUID, query: MemberQuery, levels: Sequence[Level]
) -> list[ColumnElement[bool]]:
    conditions = [Member.brand_id == brand_id, IS_NOT_ERASED]
    if query.level_id:
        level = await context.get_in_brand(Level, query.level_id, brand_id)
        conditions.append(build_level_filter(levels, level))
    if query.segment is Segment.NEW and query.from_date and query.to_date:
        conditions.append(build_new_member_filter(query.from_date, query.to_date))
    elif query.segment:
        today = await get_brand_today(context.session, brand_id, context.now)
        conditions.append(build_segment_filter(query.segment, today))
    return conditions


async def load_ranked_members(
    context: Context, conditions: list[ColumnElement[bool]], query: MemberQuery
) -> list[RankedMember]:
    """Return up to `limit + 1` members. A rank is read only if the better ones leave room."""
    rank_filters = await build_rank_filters(context.session, query.search)
    last_key = decode_cursor(query.cursor, CURSOR_KEY) if query.cursor else None
    rows: list[RankedMember] = []
    for rank, rank_filter in enumerate(rank_filters):
        if len(rows) > query.limit or (last_key and rank < last_key[0]):
            continue
        statement = (
            select(Member)
            .where(*conditions, rank_filter)
            .order_by(Member.folded_name, Member.id)
            .limit(query.limit + 1 - len(rows))
        )
        if last_key and rank == last_key[0]:
            statement = statement.where(tuple_(Member.folded_name, Member.id) > last_key[1:])
        rows += [RankedMember(rank, member) for member in await context.session.scalars(statement)]
    return rows


async def list_members(context: Context, brand_id: UUID, query: MemberQuery) -> Page[MemberRead]:
    levels = await load_levels(context.session, brand_id)
    conditions = await build_conditions(context, brand_id, query, levels)
    rows = await load_ranked_members(context, conditions, query)
    page, next_cursor = split_page(rows, query.limit, RankedMember.get_sort_key)
    items = build_member_reads([row.member for row in page], levels)
    return Page(items=items, next_cursor=next_cursor)
