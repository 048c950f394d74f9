from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.idempotency import IdempotencyKeyHeader
from ambertill.models.orders import Order
from ambertill.orders.schemas import OrderRead
from ambertill.refunds import service, tender_correction
from ambertill.refunds.planning import plan_refund
from ambertill.refunds.schemas import (
    RefundAmountsRead,
    RefundCreate,
    RefundRead,
    RefundSelection,
    TenderCorrection,
)

router = APIRouter(prefix="/orders/{order_id}", tags=["refunds"])


@router.post("/refunds", status_code=201)
async def create_refund(
    context: ContextDep, order_id: UUID, idempotency_key: IdempotencyKeyHeader, body: RefundCreate
) -> RefundRead:
    refund = await service.create_refund(context, order_id, idempotency_key, body)
    return RefundRead.model_validate(refund)


@router.post("/refunds/preview")
async def preview_refund(
    context: ContextDep, order_id: UUID, body: RefundSelection
) -> RefundAmountsRead:
    """Return the amounts that this refund would have now. Nothing is recorded."""
    await context.get_authorized(Order, order_id, Permission.CORRECT_ORDERS)
    return plan_refund(await service.load_order(context.session, order_id), body)


@router.patch("/tenders/{tender_id}")
async def correct_tender(
    context: ContextDep, order_id: UUID, tender_id: UUID, body: TenderCorrection
) -> OrderRead:
    return await tender_correction.correct_tender(context, order_id, tender_id, body.method)
