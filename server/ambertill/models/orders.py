from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ambertill.models.base import BrandRecord, JsonObject, Money, SmallInt, StoreRecord
from ambertill.models.members import FOLD_TEXT_SQL, Member
from ambertill.models.refunds import Refund
from ambertill.models.stores import PaymentMethod, TaxMode


class OrderType(StrEnum):
    DINE_IN = "dine_in"
    TAKEOUT = "takeout"
    PICKUP = "pickup"


class OrderStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class OrderEventKind(StrEnum):
    CREATED = "created"
    STARTED = "started"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    TENDER_CORRECTED = "tender_corrected"


class OrderPart(BrandRecord):
    __abstract__ = True

    # The order's foreign key covers the brand; a second check would slow checkout and imports.
    brand_id: Mapped[UUID] = mapped_column(sort_order=-2)
    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class OrderLine(OrderPart):
    __tablename__ = "order_lines"

    position: Mapped[int]
    menu_item_id: Mapped[UUID] = mapped_column(ForeignKey("menu_items.id"))
    category_id_snapshot: Mapped[UUID]
    name_snapshot: Mapped[str]
    unit_price: Mapped[Money]
    unit_cost: Mapped[Money]
    qty: Mapped[int]
    # [{"group", "choice", "price_delta"}]
    options: Mapped[list[JsonObject]] = mapped_column(default=list, server_default="[]")
    note: Mapped[str] = mapped_column(default="", server_default="")
    # Amounts of the whole line. `discount` and `tax` are its shares of the order's.
    subtotal: Mapped[Money]
    discount: Mapped[Money]
    total: Mapped[Money] = mapped_column(Computed("subtotal - discount", persisted=True))
    cost: Mapped[Money]
    tax_rate: Mapped[Decimal] = mapped_column(Numeric(6, 3), default=Decimal(0), server_default="0")
    tax: Mapped[Money] = mapped_column(default=0, server_default="0")


class Tender(OrderPart):
    __tablename__ = "tenders"
    __table_args__ = (
        Index(None, "shift_id", postgresql_where=text("shift_id IS NOT NULL")),
        Index(None, "repayment_shift_id", postgresql_where=text("repayment_shift_id IS NOT NULL")),
        CheckConstraint(
            "amount > 0 AND change = tendered - amount AND change >= 0", name="amounts"
        ),
    )

    method: Mapped[PaymentMethod]
    amount: Mapped[Money]
    tendered: Mapped[Money]
    change: Mapped[Money]
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"))
    # Cancelling the order repays `amount` by the same method.
    repaid_at: Mapped[datetime | None]
    repayment_shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"))


class OrderEvent(OrderPart):
    """One entry of an order's timeline."""

    __tablename__ = "order_events"

    # The order's revision after the event, which sorts the timeline.
    revision: Mapped[int] = mapped_column(BigInteger)
    kind: Mapped[OrderEventKind]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    user_name: Mapped[str]
    # Sent to the app as it is, so its keys are camelCase.
    details: Mapped[JsonObject] = mapped_column(default=dict)
    at: Mapped[datetime]


# Written as SQL, because the planner matches a partial index only to a literal predicate.
IS_OPEN = text("status IN ('pending', 'in_progress')")
IS_COMPLETED = text("status = 'completed'")
IS_MEMBER_SALE = text("status = 'completed' AND member_id IS NOT NULL")
# The indexes that serve the list include these, so that a search reads no row of the table.
LIST_FILTER_COLUMNS = ["status", "type", "table_id", "local_date"]


class Order(StoreRecord):
    __tablename__ = "orders"
    __table_args__ = (
        Index(
            None,
            "store_id",
            "created_at",
            "id",
            postgresql_include=["member_id", "number", *LIST_FILTER_COLUMNS],
        ),
        # Few orders are cancelled, so a search among them would read the whole index above.
        Index(
            "ix_orders_cancelled",
            "store_id",
            "created_at",
            "id",
            postgresql_include=["member_id", "number", *LIST_FILTER_COLUMNS],
            postgresql_where=text("status = 'cancelled'"),
        ),
        Index(
            "ix_orders_customer_names",
            "store_id",
            "created_at",
            "id",
            postgresql_include=["folded_customer_name", *LIST_FILTER_COLUMNS],
            postgresql_where=text("folded_customer_name IS NOT NULL"),
        ),
        Index(None, "store_id", "local_date", "daily_sequence", unique=True),
        Index(None, "store_id", "number"),
        Index(None, "store_id", "pickup_number", postgresql_where=text("import_id IS NULL")),
        Index(None, "store_id", "revision", postgresql_where=text("revision IS NOT NULL")),
        Index(None, "store_id", "completed_at", postgresql_where=text("revision IS NOT NULL")),
        Index(
            None,
            "member_id",
            "created_at",
            postgresql_include=["id", "store_id", *LIST_FILTER_COLUMNS],
            postgresql_where=text("member_id IS NOT NULL"),
        ),
        Index(None, "import_id", postgresql_where=text("import_id IS NOT NULL")),
        Index(
            "ix_orders_member_sales",
            "store_id",
            "local_date",
            postgresql_include=["member_id", "total"],
            postgresql_where=IS_MEMBER_SALE,
        ),
        # Over a long range, reading the orders already grouped by member is faster.
        Index(
            "ix_orders_sales_by_member",
            "brand_id",
            "member_id",
            postgresql_include=["store_id", "local_date", "total"],
            postgresql_where=IS_MEMBER_SALE,
        ),
        Index(
            "ix_orders_kitchen_times",
            "store_id",
            "local_date",
            postgresql_include=["local_minute", "created_at", "started_at", "completed_at"],
            postgresql_where=text("status = 'completed' AND import_id IS NULL"),
        ),
        Index("ix_orders_open_store", "store_id", postgresql_where=IS_OPEN),
        Index("uq_orders_open_table", "table_id", unique=True, postgresql_where=IS_OPEN),
        Index(
            "uq_orders_live_coupon_issue",
            "coupon_issue_id",
            unique=True,
            postgresql_where=text("coupon_issue_id IS NOT NULL AND status <> 'cancelled'"),
        ),
        CheckConstraint("total = subtotal - discount AND total >= 0", name="total"),
    )

    # No foreign key: every sale adds a version of the store's row, and an import's checks would
    # each read all the versions made since it began. Stores are never deleted.
    store_id: Mapped[UUID] = mapped_column(sort_order=-1)
    # The "C" collation lets the index serve prefix searches.
    number: Mapped[str] = mapped_column(Text(collation="C"))
    # An imported order has no sequence, pickup number or revision.
    daily_sequence: Mapped[int | None]
    pickup_number: Mapped[SmallInt | None]
    revision: Mapped[int | None] = mapped_column(BigInteger)
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("imports.id"))
    type: Mapped[OrderType]
    status: Mapped[OrderStatus]
    table_id: Mapped[UUID | None] = mapped_column(ForeignKey("dining_tables.id"))
    table_label: Mapped[str | None]
    customer_name: Mapped[str | None]
    folded_customer_name: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed(FOLD_TEXT_SQL.format("customer_name"), persisted=True)
    )
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    coupon_issue_id: Mapped[UUID | None] = mapped_column(ForeignKey("coupon_issues.id"))
    coupon_title: Mapped[str | None]
    subtotal: Mapped[Money]
    discount: Mapped[Money]
    total: Mapped[Money]
    cost_total: Mapped[Money]
    tax_mode: Mapped[TaxMode] = mapped_column(default=TaxMode.NONE, server_default="none")
    tax_total: Mapped[Money] = mapped_column(default=0, server_default="0")
    tip: Mapped[Money] = mapped_column(default=0, server_default="0")
    amount_due: Mapped[Money]
    # An estimate until completion, which stores the values that it credited.
    points_earned: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    points_multiplier: Mapped[Decimal | None] = mapped_column(Numeric(5, 2))
    cancel_reason: Mapped[str | None]
    # The store-local date and minute of day of `created_at`, by which reports group.
    local_date: Mapped[date]
    local_minute: Mapped[SmallInt]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    lines: Mapped[list[OrderLine]] = relationship(lazy="raise", order_by=OrderLine.position)
    tenders: Mapped[list[Tender]] = relationship(lazy="raise", order_by=Tender.id)
    refunds: Mapped[list[Refund]] = relationship(lazy="raise", order_by=Refund.id)
    member: Mapped[Member | None] = relationship(lazy="raise")

    @property
    def imported(self) -> bool:
        return self.import_id is not None
