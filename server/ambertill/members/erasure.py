"""Erasing a member's personal data. The row, its figures and its orders stay."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.members.redaction import build_personal_data_pattern, redact_text
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.models.members import Member, PointsEntry
from ambertill.models.orders import Order, OrderEvent, OrderLine
from ambertill.models.refunds import Refund
from ambertill.models.stores import Store
from ambertill.orders.listing import build_active_condition
from ambertill.stores.locking import lock_brand_stores

# The number of a store's newest orders that each device keeps for offline reading.
CACHED_ORDER_COUNT = 200


async def delete_import_previews(session: AsyncSession, brand_id: UUID) -> None:
    """Delete the previews that can name members. Committing one would enrol the member again."""
    await session.execute(
        delete(Import).where(
            Import.brand_id == brand_id,
            Import.status == ImportStatus.PREVIEW,
            Import.kind != ImportKind.MENU,
        )
    )


async def redact_member_records(session: AsyncSession, member_id: UUID, pattern: str) -> None:
    """Clear the customer name of the member's orders, and redact what staff typed about them."""
    # Imported orders have no typed text, and an undo may hold their rows.
    is_members_order = (Order.member_id == member_id) & Order.import_id.is_(None)
    order_ids = select(Order.id).where(is_members_order)
    event_reason = OrderEvent.details["reason"].astext
    redacted_details = func.jsonb_build_object("reason", redact_text(event_reason, pattern))
    statements = [
        update(Order)
        .where(is_members_order)
        .values(customer_name=None, cancel_reason=redact_text(Order.cancel_reason, pattern)),
        update(OrderLine)
        .where(OrderLine.order_id.in_(order_ids), OrderLine.note != "")
        .values(note=redact_text(OrderLine.note, pattern)),
        update(OrderEvent)
        .where(OrderEvent.order_id.in_(order_ids), event_reason.is_not(None))
        .values(details=OrderEvent.details.concat(redacted_details)),
        update(Refund)
        .where(Refund.order_id.in_(order_ids))
        .values(reason=redact_text(Refund.reason, pattern)),
        update(PointsEntry)
        .where(PointsEntry.member_id == member_id, PointsEntry.note != "")
        .values(note=redact_text(PointsEntry.note, pattern)),
    ]
    for statement in statements:
        await session.execute(statement, execution_options={"synchronize_session": False})


async def republish_cached_orders(context: Context, member: Member, store: Store) -> None:
    """Give the orders that devices hold a new revision, so that their next poll drops the name."""
    newest_order_ids = (
        select(Order.id)
        .where(Order.store_id == store.id)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(CACHED_ORDER_COUNT)
    )
    orders = await context.session.scalars(
        select(Order).where(
            Order.member_id == member.id,
            Order.store_id == store.id,
            Order.import_id.is_(None),
            build_active_condition(context.now) | Order.id.in_(newest_order_ids),
        )
    )
    for order in orders:
        store.revision += 1
        order.revision = store.revision


async def erase_member(context: Context, member: Member) -> None:
    session = context.session
    await delete_import_previews(session, member.brand_id)
    # The store locks guard the orders, and keep a checkout from attaching the member meanwhile.
    stores = await lock_brand_stores(session, member.brand_id)
    await context.lock(member)
    if member.name is None or member.phone_digits is None:
        return

    pattern = build_personal_data_pattern(member.name, member.phone_digits)
    await redact_member_records(session, member.id, pattern)
    for store in stores:
        await republish_cached_orders(context, member, store)
    member.name = member.phone = member.phone_digits = None
    member.erased_at = context.now
    await session.flush()
