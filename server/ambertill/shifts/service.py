from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from ambertill.auth.context import Context
from ambertill.errors import ConflictError
from ambertill.idempotency import claim_key
from ambertill.models.shifts import CashMovement, Shift
from ambertill.models.stores import Store
from ambertill.pagination import PageQuery, decode_cursor, split_page
from ambertill.shifts.report import build_shift_report, calculate_expected_cash
from ambertill.shifts.schemas import CashMovementCreate, ShiftClose, ShiftOpen
from ambertill.stores.locking import lock_store

CURSOR_KEY = TypeAdapter(tuple[Annotated[int, Field(ge=1, lt=2**31)]])


async def load_shift(session: AsyncSession, shift_id: UUID) -> Shift:
    """Return the current state of an authorized shift, with its cash movements."""
    return await session.get_one(
        Shift, shift_id, options=[joinedload(Shift.cash_movements)], populate_existing=True
    )


async def load_open_shift(session: AsyncSession, store_id: UUID) -> Shift | None:
    shift_id = await session.scalar(select(Store.open_shift_id).where(Store.id == store_id))
    return await load_shift(session, shift_id) if shift_id else None


async def lock_open_shift(session: AsyncSession, shift: Shift) -> tuple[Store, Shift]:
    """Take the store lock and reload `shift`, which must still be open."""
    store = await lock_store(session, shift.store_id)
    shift = await load_shift(session, shift.id)
    if shift.closed_at is not None:
        raise ConflictError("shift_closed", f"Shift {shift.id} is already closed")
    return store, shift


async def open_shift(context: Context, store_id: UUID, body: ShiftOpen) -> Shift:
    session = context.session
    store = await lock_store(session, store_id)
    if store.open_shift_id:
        raise ConflictError("shift_already_open", f"Store {store_id} already has an open shift")

    last_number = await session.scalar(
        select(func.max(Shift.number)).where(Shift.store_id == store_id)
    )
    shift = Shift(
        brand_id=store.brand_id,
        store_id=store_id,
        number=(last_number or 0) + 1,
        opening_revision=store.revision,
        opening_cash=body.opening_cash,
        opened_by=context.caller.user_id,
        opened_by_name=context.caller.name,
        opened_at=context.now,
        cash_movements=[],
    )
    session.add(shift)
    await session.flush()
    store.open_shift_id = shift.id
    return shift


async def record_cash_movement(
    context: Context, shift: Shift, idempotency_key: str, body: CashMovementCreate
) -> CashMovement:
    claim = await claim_key(context, shift.id, idempotency_key, body)
    if claim.is_replay:
        return await context.session.get_one(CashMovement, claim.resource_id)

    _, shift = await lock_open_shift(context.session, shift)
    movement = CashMovement(
        id=claim.resource_id,
        brand_id=shift.brand_id,
        created_by=context.caller.user_id,
        created_by_name=context.caller.name,
        created_at=context.now,
        **body.model_dump(),
    )
    shift.cash_movements.append(movement)
    await context.session.flush()
    return movement


async def close_shift(context: Context, shift: Shift, body: ShiftClose) -> Shift:
    """Record the count, and store the closing report as a snapshot that nothing rewrites."""
    store, shift = await lock_open_shift(context.session, shift)
    report = await build_shift_report(context.session, store, shift)
    shift.report = report.model_dump(mode="json")
    shift.expected_cash = calculate_expected_cash(shift.opening_cash, report)
    shift.counted_cash = body.counted_cash
    shift.closing_note = body.note
    shift.closed_by = context.caller.user_id
    shift.closed_by_name = context.caller.name
    shift.closed_at = context.now
    store.open_shift_id = None
    await context.session.flush()
    return shift


async def list_closed_shifts(
    session: AsyncSession, store_id: UUID, query: PageQuery
) -> tuple[Sequence[Shift], str | None]:
    statement = (
        select(Shift)
        .where(Shift.store_id == store_id, Shift.closed_at.is_not(None))
        .order_by(Shift.number.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        (last_number,) = decode_cursor(query.cursor, CURSOR_KEY)
        statement = statement.where(Shift.number < last_number)
    shifts = (await session.scalars(statement)).all()
    return split_page(shifts, query.limit, lambda shift: (shift.number,))
