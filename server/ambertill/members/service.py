from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.database import flush_unique
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.levels.schemas import LevelRead
from ambertill.levels.thresholds import find_level, find_next_level, load_levels
from ambertill.members.phones import get_phone_digits
from ambertill.members.schemas import MemberCreate, MemberRead, MemberRecordRead, MemberUpdate
from ambertill.models.members import Level, Member


def build_member_reads(members: Sequence[Member], levels: Sequence[Level]) -> list[MemberRead]:
    level_reads = {level: LevelRead.model_validate(level) for level in levels}
    member_reads = []
    for member in members:
        level = find_level(levels, member.total_spend)
        next_level = find_next_level(levels, member.total_spend)
        member_reads.append(
            MemberRead(
                **vars(MemberRecordRead.model_validate(member, by_alias=False, by_name=True)),
                level_id=level.id,
                level=level_reads[level],
                next_level=level_reads[next_level] if next_level else None,
            )
        )
    return member_reads


async def read_member(session: AsyncSession, member: Member) -> MemberRead:
    [member_read] = build_member_reads([member], await load_levels(session, member.brand_id))
    return member_read


async def lock_unerased_member(context: Context, member: Member) -> None:
    await context.lock(member)
    if member.erased_at is not None:
        raise ConflictError("member_erased", f"Member {member.id} is erased")


async def flush_member(session: AsyncSession) -> None:
    message = "Another member's phone has the same digits"
    await flush_unique(session, InvalidFieldError("phone", "duplicate_phone", message))


async def create_member(context: Context, brand_id: UUID, body: MemberCreate) -> Member:
    member = Member(
        brand_id=brand_id,
        name=body.name,
        phone=body.phone,
        phone_digits=get_phone_digits(body.phone),
        created_at=context.now,
    )
    context.session.add(member)
    await flush_member(context.session)
    return member


def add_former_value(former_values: list[str], value: str | None) -> list[str]:
    return former_values if value is None or value in former_values else [*former_values, value]


async def update_member(context: Context, member: Member, body: MemberUpdate) -> None:
    await lock_unerased_member(context, member)
    if body.name is not None:
        member.former_names = add_former_value(member.former_names, member.name)
    if body.phone is not None:
        former_digits = add_former_value(member.former_phone_digits, member.phone_digits)
        member.former_phone_digits = former_digits
        member.phone_digits = get_phone_digits(body.phone)
    body.apply_to(member)
    await flush_member(context.session)
