"""Erasing a member's personal data. The row, its figures and its orders stay."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.models.members import Member, PointsEntry
from ambertill.models.orders import Order, OrderEvent, OrderLine
from ambertill.models.refunds import Refund
from ambertill.models.stores import Store
from ambertill.orders.listing import build_active_condition
from ambertill.stores.locking import lock_store

REDACTION = "…"
# A shorter word of a name, such as "de", is too likely to be an ordinary word of a note.
MIN_NAME_WORD_LENGTH = 3


def build_personal_data_pattern(name: str, phone_digits: str) -> str:
    """Return a PostgreSQL regular expression for the name, its words and the phone."""
    words = [word for word in re.findall(r"\w+", name) if len(word) >= MIN_NAME_WORD_LENGTH]
    names = "|".join(re.escape(text) for text in [name, *words])
    phone = r"\W{0,2}".join(phone_digits)
    return rf"(?<!\w)(?:{names})(?!\w)|{phone}"


def redact_text(column: SQLColumnExpression[str | None], pattern: str) -> ColumnElement[str]:
    return func.regexp_replace(column, pattern, REDACTION, "gi")


async def redact_member_records(session: AsyncSession, member_id: UUID, pattern: str) -> None:
    """Clear the customer name of the member's orders, and redact what staff typed about them."""
    order_ids = select(Order.id).where(Order.member_id == member_id)
    event_reason = OrderEvent.details["reason"].astext
    redacted_details = func.jsonb_build_object("reason", redact_text(event_reason, pattern))
    statements = [
        update(Order)
        .where(Order.member_id == member_id)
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


async def republish_active_orders(context: Context, member: Member, store: Store) -> None:
    """Give the orders that devices hold a new revision, so that their next poll drops the name."""
    orders = await context.session.scalars(
        select(Order).where(
            Order.member_id == member.id,
            Order.store_id == store.id,
            build_active_condition(context.now),
        )
    )
    for order in orders:
        store.revision += 1
        order.revision = store.revision


async def erase_member(context: Context, member: Member) -> None:
    session = context.session
    # The store locks guard the orders, and keep a checkout from attaching the member meanwhile.
    store_ids = await session.scalars(
        select(Store.id).where(Store.brand_id == member.brand_id).order_by(Store.id)
    )
    stores = [await lock_store(session, store_id) for store_id in store_ids.all()]
    await context.lock(member)
    if member.name is None or member.phone_digits is None:
        return

    pattern = build_personal_data_pattern(member.name, member.phone_digits)
    await redact_member_records(session, member.id, pattern)
    for store in stores:
        await republish_active_orders(context, member, store)
    member.name = member.phone = member.phone_digits = None
    member.erased_at = context.now
    await session.flush()
