from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date
from ambertill.idempotency import claim_key
from ambertill.members.points import add_points_entry
from ambertill.models.members import Member, PointsReason
from ambertill.models.orders import Order, OrderEventKind
from ambertill.models.refunds import Refund, RefundLine
from ambertill.orders.changes import lock_order, record_order_change
from ambertill.orders.tenders import check_method_enabled
from ambertill.refunds.planning import plan_refund
from ambertill.refunds.schemas import RefundCreate, RefundLineRead

SELECT_WHOLE_ORDER = select(Order).options(
    joinedload(Order.member),
    joinedload(Order.lines),
    selectinload(Order.tenders),
    selectinload(Order.refunds).joinedload(Refund.lines),
)


async def load_order(session: AsyncSession, order_id: UUID) -> Order:
    """Return the current state of an authorized order, with its relationships."""
    statement = SELECT_WHOLE_ORDER.where(Order.id == order_id)
    result = await session.scalars(statement.execution_options(populate_existing=True))
    return result.unique().one()


def build_refund_lines(order: Order, amounts: Sequence[RefundLineRead]) -> list[RefundLine]:
    tax_rates = {line.id: line.tax_rate for line in order.lines}
    return [
        RefundLine(
            brand_id=order.brand_id,
            tax_mode=order.tax_mode,
            tax_rate=tax_rates[line.order_line_id],
            **line.model_dump(),
        )
        for line in amounts
    ]


async def debit_member(context: Context, member: Member, order: Order, refund: Refund) -> None:
    """Lower the member's spend and points. The order still counts as a visit."""
    await context.lock(member)
    member.total_spend -= refund.total
    add_points_entry(
        context, member, -refund.points_reversed, PointsReason.REVERSAL, order_id=order.id
    )


async def create_refund(
    context: Context, order_id: UUID, idempotency_key: str, body: RefundCreate
) -> Refund:
    session = context.session
    await context.get_authorized(Order, order_id, Permission.CORRECT_ORDERS)
    claim = await claim_key(context, order_id, idempotency_key, body)
    if claim.is_replay:
        return await session.get_one(
            Refund, claim.resource_id, options=[selectinload(Refund.lines)]
        )

    locked = await lock_order(context, order_id, Permission.CORRECT_ORDERS)
    order, store = await load_order(session, order_id), locked.store
    amounts = plan_refund(order, body)
    # Money can go back the way it came, even if the store has since turned that method off.
    if all(tender.method is not body.method for tender in order.tenders):
        check_method_enabled(store, body.method, "method")

    refund = Refund(
        id=claim.resource_id,
        brand_id=order.brand_id,
        store_id=store.id,
        shift_id=store.open_shift_id,
        method=body.method,
        reason=body.reason,
        local_date=get_local_date(context.now, store.timezone),
        created_by=context.caller.user_id,
        created_by_name=context.caller.name,
        created_at=context.now,
        lines=build_refund_lines(order, amounts.lines),
        **amounts.model_dump(exclude={"lines"}),
    )
    order.refunds.append(refund)
    if order.member is not None:
        await debit_member(context, order.member, order, refund)
    details = {
        "refundId": str(refund.id),
        "amount": refund.amount,
        "method": refund.method,
        "reason": refund.reason,
    }
    record_order_change(context, locked, OrderEventKind.REFUNDED, details)
    await session.flush()
    return refund
