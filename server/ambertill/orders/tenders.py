"""Checks a checkout's tenders, and computes their change."""

from collections.abc import Sequence
from uuid import UUID

from ambertill.errors import InvalidFieldError
from ambertill.models.orders import Tender
from ambertill.models.stores import PaymentMethod, Store
from ambertill.orders.schemas import TenderCreate


def check_method_enabled(store: Store, method: PaymentMethod, field_path: str) -> None:
    if method not in store.payment_methods:
        message = f"Payment method {method} is not enabled in this store"
        raise InvalidFieldError(field_path, "payment_method_disabled", message)


def build_tender(store: Store, payment: TenderCreate, index: int, shift_id: UUID | None) -> Tender:
    check_method_enabled(store, payment.method, f"tenders.{index}.method")
    tendered = payment.amount if payment.tendered is None else payment.tendered
    tendered_path = f"tenders.{index}.tendered"
    if tendered < payment.amount:
        message = f"tendered {tendered} is less than amount {payment.amount}"
        raise InvalidFieldError(tendered_path, "tendered_too_small", message)
    if tendered > payment.amount and payment.method is not PaymentMethod.CASH:
        message = f"Payment method {payment.method} gives no change"
        raise InvalidFieldError(tendered_path, "change_not_allowed", message)

    return Tender(
        brand_id=store.brand_id,
        method=payment.method,
        amount=payment.amount,
        tendered=tendered,
        change=tendered - payment.amount,
        shift_id=shift_id,
    )


def build_tenders(
    store: Store, payments: Sequence[TenderCreate], amount_due: int, shift_id: UUID | None
) -> list[Tender]:
    amount_paid = sum(payment.amount for payment in payments)
    if amount_paid != amount_due:
        message = f"Tenders sum to {amount_paid}, but amountDue is {amount_due}"
        raise InvalidFieldError("tenders", "tenders_mismatch", message, amountDue=amount_due)
    return [build_tender(store, payment, index, shift_id) for index, payment in enumerate(payments)]
