"""SQLAlchemy tables, one module per area. Importing the package registers all of them."""

from ambertill.models import (  # noqa: F401
    accounts,
    brands,
    coupons,
    idempotency,
    imports,
    mail,
    members,
    menu,
    orders,
    refunds,
    rollups,
    shifts,
    staff,
    stores,
)
