"""What every change of an order does: lock its store, then take a revision and a timeline entry."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.errors import ConflictError
from ambertill.models.base import JsonObject, generate_id
from ambertill.models.orders import Order, OrderEvent, OrderEventKind
from ambertill.models.refunds import Refund
from ambertill.models.stores import Store
from ambertill.orders.reading import present_order
from ambertill.stores.locking import lock_store

SELECT_WHOLE_ORDER = select(Order).options(
    joinedload(Order.member),
    joinedload(Order.lines),
    selectinload(Order.tenders),
    selectinload(Order.timeline),
    selectinload(Order.refunds).joinedload(Refund.lines),
)


@dataclass(frozen=True)
class LockedOrder:
    order: Order
    store: Store
    membership: Membership


class StatusConflictError(ConflictError):
    """The order's current status does not allow the change. The body holds the order."""

    def __init__(self, locked: LockedOrder) -> None:
        order = locked.order
        message = f"Order {order.number} has status {order.status}"
        super().__init__("status_conflict", message, status=order.status)
        self.order = present_order(order, locked.membership)

    def build_body(self) -> dict[str, Any]:
        return {**super().build_body(), "order": self.order}


async def load_order(session: AsyncSession, order_id: UUID) -> Order:
    """Return the current state of an authorized order, with all of its relationships."""
    statement = SELECT_WHOLE_ORDER.where(Order.id == order_id)
    result = await session.scalars(statement.execution_options(populate_existing=True))
    return result.unique().one()


async def lock_order(context: Context, order_id: UUID, permission: Permission) -> LockedOrder:
    """Authorize the caller, lock the order's store, and read the whole order under that lock."""
    order, membership = await context.get_authorized(Order, order_id, permission)
    store = await lock_store(context.session, order.store_id)
    return LockedOrder(await load_order(context.session, order_id), store, membership)


def record_order_change(
    context: Context,
    store: Store,
    order: Order,
    kind: OrderEventKind,
    details: JsonObject | None = None,
) -> None:
    """Publish a change of `order` to polling devices, and add it to the timeline.

    The store lock makes revisions commit in their own sequence, so a poll cannot skip one.
    """
    store.revision += 1
    order.revision = store.revision
    order.timeline.append(
        OrderEvent(
            id=generate_id(),
            brand_id=order.brand_id,
            order_id=order.id,
            revision=store.revision,
            kind=kind,
            user_id=context.caller.user_id,
            user_name=context.caller.name,
            details=details or {},
            at=context.now,
        )
    )
