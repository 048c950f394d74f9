from uuid import UUID

from pydantic.alias_generators import to_camel

from ambertill.auth.context import Context
from ambertill.coupons.schemas import CouponCreate, CouponUpdate
from ambertill.errors import FieldError, ValidationFailedError
from ambertill.models.coupons import Coupon, CouponKind
from ambertill.schemas import MAX_PRICE

FROZEN_FIELDS = ("kind", "value", "min_spend")


def find_value_error(kind: CouponKind, value: int) -> FieldError | None:
    if kind is CouponKind.PERCENT and not 1 <= value <= 100:
        return FieldError("invalid_percent", "value must be 1 to 100 when kind is percent")
    if value < 1:
        return FieldError("too_small", "value must be at least 1", {"limit": 1})
    if value > MAX_PRICE:
        return FieldError("too_large", f"value must be at most {MAX_PRICE}", {"limit": MAX_PRICE})
    return None


def check_coupon(coupon: Coupon) -> None:
    """Check the rules that involve more than one field."""
    errors = {}
    if value_error := find_value_error(coupon.kind, coupon.value):
        errors["value"] = value_error
    if coupon.valid_to < coupon.valid_from:
        errors["validTo"] = FieldError("reversed_dates", "validTo is before validFrom")
    if coupon.max_issue is not None and coupon.max_issue < coupon.issued_count:
        errors["maxIssue"] = FieldError(
            "below_issued_count",
            f"maxIssue is below issuedCount {coupon.issued_count}",
            {"limit": coupon.issued_count},
        )
    if errors:
        raise ValidationFailedError(errors)


def check_frozen_fields(coupon: Coupon, body: CouponUpdate) -> None:
    errors = {
        to_camel(name): FieldError("frozen", f"{to_camel(name)} is fixed once the coupon is issued")
        for name in FROZEN_FIELDS
        if getattr(body, name) not in (None, getattr(coupon, name))
    }
    if errors:
        raise ValidationFailedError(errors)


async def create_coupon(context: Context, brand_id: UUID, body: CouponCreate) -> Coupon:
    coupon = Coupon(brand_id=brand_id, issued_count=0, created_at=context.now, **body.model_dump())
    check_coupon(coupon)
    context.session.add(coupon)
    await context.session.flush()
    return coupon


async def update_coupon(context: Context, coupon: Coupon, body: CouponUpdate) -> None:
    await context.lock(coupon)
    if coupon.issued_count:
        check_frozen_fields(coupon, body)
    body.apply_to(coupon)
    check_coupon(coupon)
    await context.session.flush()
