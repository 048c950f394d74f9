"""Erasing a member's personal data. The row, its figures and its orders stay."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import ColumnElement, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from ambertill.auth.context import Context
from ambertill.database import acquire_advisory_lock, fetch_rows
from ambertill.members.redaction import Redactor, build_broad_redactor, build_narrow_redactor
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.models.members import Member, PointsEntry
from ambertill.models.orders import Order, OrderEvent, OrderLine
from ambertill.models.refunds import Refund
from ambertill.models.shifts import CashMovement, Shift
from ambertill.models.stores import Store
from ambertill.orders.listing import build_active_condition
from ambertill.stores.locking import lock_brand_stores

# The number of a store's newest orders that each device keeps for offline reading.
CACHED_ORDER_COUNT = 200


def get_names(member: Member) -> set[str]:
    return {name for name in [member.name, *member.former_names] if name}


def get_phones(member: Member) -> set[str]:
    return {digits for digits in [member.phone_digits, *member.former_phone_digits] if digits}


def build_order_filter(member: Member) -> ColumnElement[bool]:
    # Imported orders have no typed text, and an undo may hold their rows.
    return (Order.member_id == member.id) & Order.import_id.is_(None)


async def delete_import_previews(session: AsyncSession, brand_id: UUID) -> None:
    """Delete the previews that can name members. Committing one would enrol the member again."""
    await session.execute(
        delete(Import).where(
            Import.brand_id == brand_id,
            Import.status == ImportStatus.PREVIEW,
            Import.kind != ImportKind.MENU,
        )
    )


async def redact_column(
    session: AsyncSession,
    column: InstrumentedAttribute[Any],
    condition: ColumnElement[bool],
    redactor: Redactor,
) -> None:
    model: Any = column.class_
    rows = await fetch_rows(session, select(model.id, column).where(condition, column != ""))
    changes = await to_thread.run_sync(
        lambda: [
            {"id": row_id, column.key: redacted_text}
            for row_id, text in rows
            if (redacted_text := redactor.redact_text(text)) != text
        ]
    )
    if changes:
        await session.execute(update(model), changes)


async def clear_customer_names(session: AsyncSession, member: Member) -> set[str]:
    """Return the names that the member gave for their orders, which notes may repeat."""
    has_name = build_order_filter(member) & Order.customer_name.is_not(None)
    names = await session.scalars(select(Order.customer_name).where(has_name))
    await session.execute(update(Order).where(has_name).values(customer_name=None))
    return {name for name in names if name}


async def redact_member_records(session: AsyncSession, member: Member, redactor: Redactor) -> None:
    is_member_order = build_order_filter(member)
    order_ids = select(Order.id).where(is_member_order)
    await redact_column(session, Order.cancel_reason, is_member_order, redactor)
    await redact_column(session, OrderLine.note, OrderLine.order_id.in_(order_ids), redactor)
    await redact_column(session, Refund.reason, Refund.order_id.in_(order_ids), redactor)
    await redact_column(session, PointsEntry.note, PointsEntry.member_id == member.id, redactor)
    events = await session.scalars(
        select(OrderEvent).where(
            OrderEvent.order_id.in_(order_ids), OrderEvent.details.has_key("reason")
        )
    )
    for event in events:
        event.details = {**event.details, "reason": redactor.redact_text(event.details["reason"])}


async def redact_shift_records(session: AsyncSession, member: Member) -> None:
    """Read the brand's whole history of notes. They are never edited, so no store is locked."""
    brand_id = member.brand_id
    # Two erasures must not overwrite each other's redaction of one note.
    await acquire_advisory_lock(session, f"erasures:{brand_id}")
    redactor = build_narrow_redactor(get_names(member), get_phones(member))
    await redact_column(session, Shift.closing_note, Shift.brand_id == brand_id, redactor)
    await redact_column(session, CashMovement.reason, CashMovement.brand_id == brand_id, redactor)


async def republish_cached_orders(
    context: Context, member: Member, stores: Sequence[Store]
) -> None:
    """Give the orders that devices hold a new revision, so that their next poll drops the name."""
    newest_orders = (
        select(Order.id)
        .where(Order.store_id == Store.id)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(CACHED_ORDER_COUNT)
        .lateral()
    )
    newest_order_ids = (
        select(newest_orders.c.id)
        .join_from(Store, newest_orders, true())
        .where(Store.brand_id == member.brand_id)
    )
    orders = await context.session.scalars(
        select(Order).where(
            build_order_filter(member),
            build_active_condition(context.now) | Order.id.in_(newest_order_ids),
        )
    )
    stores_by_id = {store.id: store for store in stores}
    for order in orders:
        store = stores_by_id[order.store_id]
        store.revision += 1
        order.revision = store.revision


async def erase_member(context: Context, member: Member) -> None:
    session = context.session
    await redact_shift_records(session, member)
    await delete_import_previews(session, member.brand_id)
    # The store locks guard the orders, and keep a checkout from attaching the member meanwhile.
    stores = await lock_brand_stores(session, member.brand_id)
    await context.lock(member)
    if member.erased_at is not None:
        return

    names = get_names(member) | await clear_customer_names(session, member)
    await redact_member_records(session, member, build_broad_redactor(names, get_phones(member)))
    await republish_cached_orders(context, member, stores)
    member.name = member.phone = member.phone_digits = None
    member.former_names, member.former_phone_digits = [], []
    member.erased_at = context.now
    await session.flush()
