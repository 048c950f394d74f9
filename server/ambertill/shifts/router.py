from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.idempotency import IdempotencyKeyHeader
from ambertill.models.shifts import Shift
from ambertill.pagination import PageQuery
from ambertill.schemas import Page
from ambertill.shifts import service
from ambertill.shifts.schemas import (
    CashMovementCreate,
    CashMovementRead,
    ClosedShiftRead,
    CurrentShiftRead,
    ShiftClose,
    ShiftOpen,
    ShiftRead,
)

router = APIRouter(tags=["shifts"])


@router.post("/stores/{store_id}/shifts", status_code=201)
async def open_shift(context: ContextDep, store_id: UUID, body: ShiftOpen) -> ShiftRead:
    context.caller.authorize_store(store_id, Permission.CHECK_OUT)
    return ShiftRead.model_validate(await service.open_shift(context, store_id, body))


@router.get("/stores/{store_id}/shifts")
async def list_closed_shifts(
    context: ContextDep, store_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ClosedShiftRead]:
    """List the store's closed shifts, newest first."""
    context.caller.authorize_store(store_id, Permission.CHECK_OUT)
    shifts, next_cursor = await service.list_closed_shifts(context.session, store_id, query)
    items = [ClosedShiftRead.model_validate(shift) for shift in shifts]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/stores/{store_id}/shifts/current")
async def get_current_shift(context: ContextDep, store_id: UUID) -> CurrentShiftRead:
    context.caller.authorize_store(store_id, Permission.CHECK_OUT)
    shift = await service.load_open_shift(context.session, store_id)
    return CurrentShiftRead(shift=ShiftRead.model_validate(shift) if shift else None)


@router.get("/shifts/{shift_id}")
async def get_shift(context: ContextDep, shift_id: UUID) -> ShiftRead:
    await context.get_authorized(Shift, shift_id, Permission.CHECK_OUT)
    return ShiftRead.model_validate(await service.load_shift(context.session, shift_id))


@router.post("/shifts/{shift_id}/cash-movements", status_code=201)
async def record_cash_movement(
    context: ContextDep,
    shift_id: UUID,
    idempotency_key: IdempotencyKeyHeader,
    body: CashMovementCreate,
) -> CashMovementRead:
    shift, _ = await context.get_authorized(Shift, shift_id, Permission.CHECK_OUT)
    movement = await service.record_cash_movement(context, shift, idempotency_key, body)
    return CashMovementRead.model_validate(movement)


@router.post("/shifts/{shift_id}/close")
async def close_shift(context: ContextDep, shift_id: UUID, body: ShiftClose) -> ShiftRead:
    shift, _ = await context.get_authorized(Shift, shift_id, Permission.CHECK_OUT)
    return ShiftRead.model_validate(await service.close_shift(context, shift, body))
