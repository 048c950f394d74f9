"""Checks a checkout's tenders, and computes their change."""

from collections.abc import Sequence

from ambertill.errors import InvalidFieldError
from ambertill.models.base import generate_id
from ambertill.models.stores import PaymentMethod, Store
from ambertill.orders.drafts import OrderDraft, TenderDraft
from ambertill.orders.schemas import TenderCreate
from ambertill.orders.store_state import StoreState


def check_method_enabled(store: Store | StoreState, method: PaymentMethod, field_path: str) -> None:
    if method not in store.payment_methods:
        message = f"Payment method {method} is not enabled in this store"
        raise InvalidFieldError(field_path, "payment_method_disabled", message)


def calculate_change(payment: TenderCreate, field_path: str) -> int:
    change = 0 if payment.tendered is None else payment.tendered - payment.amount
    if change < 0:
        message = f"tendered {payment.tendered} is less than amount {payment.amount}"
        raise InvalidFieldError(field_path, "tendered_too_small", message)
    if change > 0 and payment.method is not PaymentMethod.CASH:
        message = f"Payment method {payment.method} gives no change"
        raise InvalidFieldError(field_path, "change_not_allowed", message)
    return change


def add_tenders(store: StoreState, order: OrderDraft, payments: Sequence[TenderCreate]) -> None:
    amount_paid = sum(payment.amount for payment in payments)
    if amount_paid != order.amount_due:
        message = f"Tenders sum to {amount_paid}, but amountDue is {order.amount_due}"
        raise InvalidFieldError("tenders", "tenders_mismatch", message, amountDue=order.amount_due)

    for index, payment in enumerate(payments):
        check_method_enabled(store, payment.method, f"tenders.{index}.method")
        change = calculate_change(payment, f"tenders.{index}.tendered")
        order.tenders.append(
            TenderDraft(
                id=generate_id(),
                brand_id=order.brand_id,
                order_id=order.id,
                method=payment.method,
                amount=payment.amount,
                tendered=payment.amount + change,
                change=change,
                shift_id=store.open_shift_id,
            )
        )
