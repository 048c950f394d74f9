from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.idempotency import IdempotencyKeyHeader
from ambertill.models.orders import Order
from ambertill.orders import checkout, listing, status
from ambertill.orders.reading import read_order
from ambertill.orders.schemas import (
    CancelRequest,
    CheckoutDiscardRead,
    CheckoutDiscardRequest,
    OrderCreate,
    OrderPage,
    OrderQuery,
    OrderRead,
    StatusChangeRequest,
)

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("", response_model=OrderPage)
async def list_orders(context: ContextDep, query: Annotated[OrderQuery, Query()]) -> Response:
    return Response(await listing.list_orders(context, query), media_type="application/json")


@router.post("", status_code=201)
async def check_out(
    context: ContextDep, body: OrderCreate, idempotency_key: IdempotencyKeyHeader
) -> OrderRead:
    return await checkout.check_out(context, body, idempotency_key)


@router.post("/discard")
async def discard_checkout(
    context: ContextDep, body: CheckoutDiscardRequest
) -> CheckoutDiscardRead:
    return CheckoutDiscardRead(order=await checkout.discard_checkout(context, body))


@router.get("/{order_id}")
async def get_order(context: ContextDep, order_id: UUID) -> OrderRead:
    _, membership = await context.get_authorized(Order, order_id, Permission.VIEW_ORDERS)
    return await read_order(context.session, order_id, membership)


@router.post("/{order_id}/status")
async def change_order_status(
    context: ContextDep, order_id: UUID, body: StatusChangeRequest
) -> OrderRead:
    return await status.change_status(context, order_id, body)


@router.post("/{order_id}/cancel")
async def cancel_order(context: ContextDep, order_id: UUID, body: CancelRequest) -> OrderRead:
    return await status.cancel_order(context, order_id, body.reason)
