"""The paged member list: by name, with a search's best matches first."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Result, SQLColumnExpression, select, tuple_

from ambertill.auth.context import Context
from ambertill.levels.thresholds import build_level_filter, load_levels
from ambertill.members.schemas import MemberQuery, MemberRead
from ambertill.members.search import build_best_match_filter, build_search_filter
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

NAME_KEY: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[str, UUID])
SEARCH_KEY: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[bool, str, UUID])


async def list_members(context: Context, brand_id: UUID, query: MemberQuery) -> Page[MemberRead]:
    levels = await load_levels(context.session, brand_id)
    conditions = [Member.brand_id == brand_id, IS_NOT_ERASED]
    if query.level_id:
        level = await context.get_in_brand(Level, query.level_id, brand_id)
        conditions.append(build_level_filter(levels, level))
    if query.segment is Segment.NEW and query.from_date and query.to_date:
        conditions.append(build_new_member_filter(query.from_date, query.to_date))
    elif query.segment:
        today = await get_brand_today(context.session, brand_id, context.now)
        conditions.append(build_segment_filter(query.segment, today))

    sort_key: list[SQLColumnExpression[Any]] = [Member.folded_name, Member.id]
    if query.search:
        conditions.append(build_search_filter(query.search))
        sort_key.insert(0, ~build_best_match_filter(query.search))
    if query.cursor:
        last_key = decode_cursor(query.cursor, SEARCH_KEY if query.search else NAME_KEY)
        conditions.append(tuple_(*sort_key) > last_key)

    # The ids are selected apart, so that a broad search does not sort whole rows.
    page_ids = select(Member.id).where(*conditions).order_by(*sort_key).limit(query.limit + 1)
    result: Result[*tuple[Any, ...]] = await context.session.execute(
        select(Member, *[column.label(None) for column in sort_key])
        .where(Member.id.in_(page_ids))
        .order_by(*sort_key)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: tuple(row[1:]))
    items = build_member_reads([row.Member for row in rows], levels)
    return Page(items=items, next_cursor=next_cursor)
