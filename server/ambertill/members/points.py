"""How a Completed order changes its member's points, spend and visits."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.models.members import Level, Member, PointsEntry, PointsReason
from ambertill.models.orders import Order

MINOR_UNITS_PER_POINT = 100


def calculate_points(total: int, multiplier: Decimal) -> int:
    return int(total // MINOR_UNITS_PER_POINT * multiplier)


async def get_points_multiplier(session: AsyncSession, member: Member) -> Decimal:
    multipliers = await session.scalars(
        select(Level.points_multiplier)
        .where(Level.brand_id == member.brand_id, Level.min_spend <= member.total_spend)
        .order_by(Level.min_spend.desc())
        .limit(1)
    )
    return multipliers.one()


def add_points_entry(
    context: Context, member: Member, delta: int, reason: PointsReason, **columns: object
) -> None:
    """Change the balance of a locked `member` and add a ledger entry, with more `columns`."""
    if delta == 0:
        return
    member.points += delta
    context.session.add(
        PointsEntry(
            brand_id=member.brand_id,
            member_id=member.id,
            delta=delta,
            reason=reason,
            at=context.now,
            **columns,
        )
    )


async def credit_completed_order(context: Context, member: Member, order: Order) -> None:
    """Credit `order` to `member`, at the level that the member holds before it."""
    await context.lock(member)
    order.points_multiplier = await get_points_multiplier(context.session, member)
    order.points_earned = calculate_points(order.total, order.points_multiplier)
    add_points_entry(context, member, order.points_earned, PointsReason.EARN, order_id=order.id)

    member.total_spend += order.total
    member.visits += 1
    # Orders may complete in another sequence than the one in which they were placed.
    member.first_visit_at = min(member.first_visit_at or order.created_at, order.created_at)
    member.last_visit_at = max(member.last_visit_at or order.created_at, order.created_at)
    member.first_visit_date = min(member.first_visit_date or order.local_date, order.local_date)
    member.last_visit_date = max(member.last_visit_date or order.local_date, order.local_date)
