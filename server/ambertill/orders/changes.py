"""What every change of an order does: lock its store, then take a revision and a timeline entry."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.errors import ConflictError
from ambertill.models.base import JsonObject, generate_id
from ambertill.models.orders import Order, OrderEvent, OrderEventKind
from ambertill.models.stores import Store
from ambertill.orders.drafts import EventDraft, OrderDraft
from ambertill.orders.reading import read_order
from ambertill.orders.schemas import OrderRead
from ambertill.stores.locking import lock_store

RELOAD_ORDER = (
    select(Order).where(Order.id == bindparam("order_id")).execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class LockedOrder:
    order: Order
    store: Store
    membership: Membership


class StatusConflictError(ConflictError):
    """The order's current status does not allow the change. The body holds the order."""

    def __init__(self, order: OrderRead) -> None:
        message = f"Order {order.number} has status {order.status}"
        super().__init__("status_conflict", message, status=order.status)
        self.order = order

    def build_body(self) -> dict[str, Any]:
        return {**super().build_body(), "order": self.order}


async def lock_order(context: Context, order_id: UUID, permission: Permission) -> LockedOrder:
    """Authorize the caller, lock the order's store, and read the order's row under that lock."""
    order, membership = await context.get_authorized(Order, order_id, permission)
    store = await lock_store(context.session, order.store_id)
    orders = await context.session.scalars(RELOAD_ORDER, {"order_id": order_id})
    return LockedOrder(orders.one(), store, membership)


async def read_locked_order(context: Context, locked: LockedOrder) -> OrderRead:
    """Return the whole order, with the changes that the request has made."""
    await context.session.flush()
    return await read_order(context.session, locked.order.id, locked.membership)


def build_event(
    context: Context,
    order: Order | OrderDraft,
    revision: int,
    kind: OrderEventKind,
    details: JsonObject | None = None,
) -> EventDraft:
    return EventDraft(
        id=generate_id(),
        brand_id=order.brand_id,
        order_id=order.id,
        revision=revision,
        kind=kind,
        user_id=context.caller.user_id,
        user_name=context.caller.name,
        details=details or {},
        at=context.now,
    )


def record_order_change(
    context: Context, locked: LockedOrder, kind: OrderEventKind, details: JsonObject | None = None
) -> None:
    """Publish a change of the order to polling devices, and add it to the timeline.

    The store lock makes revisions commit in their own sequence, so a poll cannot skip one.
    """
    revision = locked.store.revision + 1
    locked.store.revision = locked.order.revision = revision
    event = build_event(context, locked.order, revision, kind, details)
    context.session.add(OrderEvent(**dict(event)))
