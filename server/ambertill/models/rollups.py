"""Sums of Completed orders, from which reports read. `rollups.definitions` fills them.

They are derived data and have no foreign keys, which would slow every completion.
"""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Numeric, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from ambertill.models.base import Base, Money
from ambertill.models.orders import OrderType
from ambertill.models.stores import PaymentMethod, PeriodName


class Rollup(Base):
    """`scope_id` is a store's id, or the brand's id in the rows that sum all of its stores."""

    __abstract__ = True

    scope_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    local_date: Mapped[date] = mapped_column(primary_key=True, sort_order=-2)
    brand_id: Mapped[UUID] = mapped_column(sort_order=1)


class OrderRollup(Rollup):
    __abstract__ = True

    order_count: Mapped[int]
    revenue: Mapped[Money]


class LineRollup(Rollup):
    """`revenue` is after `discount`, and contains `inclusive_tax`."""

    __abstract__ = True

    qty: Mapped[int] = mapped_column(BigInteger)
    revenue: Mapped[Money]
    discount: Mapped[Money]
    cost: Mapped[Money]
    inclusive_tax: Mapped[Money]
    # The units that were sold with a cost of zero.
    uncosted_qty: Mapped[int] = mapped_column(BigInteger)


class TotalsRollup(OrderRollup):
    __abstract__ = True

    discount: Mapped[Money]
    cost: Mapped[Money]
    inclusive_tax: Mapped[Money]
    tax_total: Mapped[Money]
    tip_total: Mapped[Money]
    member_order_count: Mapped[int]
    member_revenue: Mapped[Money]


class DayRollup(TotalsRollup):
    __tablename__ = "day_rollups"


class HourRollup(OrderRollup):
    __tablename__ = "hour_rollups"

    hour: Mapped[int] = mapped_column(SmallInteger, primary_key=True)


class PeriodRollup(OrderRollup):
    """It has no brand rows, so that a boundary edit rewrites the rows of one store only."""

    __tablename__ = "period_rollups"

    period: Mapped[PeriodName] = mapped_column(primary_key=True)


class OrderTypeRollup(OrderRollup):
    __tablename__ = "order_type_rollups"

    order_type: Mapped[OrderType] = mapped_column(primary_key=True)


class PaymentMethodRollup(Rollup):
    """`amount` is what was tendered less change, so it contains exclusive tax and tips."""

    __tablename__ = "payment_method_rollups"

    method: Mapped[PaymentMethod] = mapped_column(primary_key=True)
    tender_count: Mapped[int]
    amount: Mapped[Money]


class TaxRateRollup(Rollup):
    """The lines of orders that had a tax mode. `taxable_amount` never contains tax."""

    __tablename__ = "tax_rate_rollups"

    tax_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3), primary_key=True)
    line_count: Mapped[int]
    taxable_amount: Mapped[Money]
    tax: Mapped[Money]


class CategoryRollup(LineRollup):
    """`category_id` is the category that the item had when it was sold."""

    __tablename__ = "category_rollups"

    category_id: Mapped[UUID] = mapped_column(primary_key=True)


class ItemRollup(LineRollup):
    __tablename__ = "item_rollups"

    menu_item_id: Mapped[UUID] = mapped_column(primary_key=True)


class ItemPairRollup(Rollup):
    """The orders that have both items. An item paired with itself counts all of its orders.

    It has no store rows, which would be as many as the order lines.
    """

    __tablename__ = "item_pair_rollups"

    # Never greater than `second_item_id`.
    first_item_id: Mapped[UUID] = mapped_column(primary_key=True)
    second_item_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_count: Mapped[int]


# The rows of a whole month, whose first day is `local_date`.


class MonthRollup(TotalsRollup):
    __tablename__ = "month_rollups"


class PeriodMonthRollup(OrderRollup):
    __tablename__ = "period_month_rollups"

    period: Mapped[PeriodName] = mapped_column(primary_key=True)


class CategoryMonthRollup(LineRollup):
    __tablename__ = "category_month_rollups"

    category_id: Mapped[UUID] = mapped_column(primary_key=True)


class ItemMonthRollup(LineRollup):
    __tablename__ = "item_month_rollups"

    menu_item_id: Mapped[UUID] = mapped_column(primary_key=True)
