"""The queries of the exports that have one row per record. A column's label is its header."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    Numeric,
    SQLColumnExpression,
    Text,
    Time,
    cast,
    func,
    literal_column,
    select,
)

from ambertill.exports.csv_writer import convert_to_major_units
from ambertill.exports.schemas import ExportName
from ambertill.models.members import Member
from ambertill.models.menu import Category
from ambertill.models.orders import Order, OrderLine, Tender
from ambertill.models.refunds import Refund
from ambertill.models.stores import Store
from ambertill.reports.refunds import REFUND_FILTER, build_refund_parameters
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import RowQuery

TIME_OF_DAY = func.make_interval(0, 0, 0, 0, 0, Order.local_minute)
ORDER_COLUMNS: list[Label[Any]] = [
    Store.name.label("Store"),
    Order.number.label("Order number"),
    Order.local_date.label("Date"),
    func.to_char(TIME_OF_DAY, "HH24:MI", type_=Time).label("Time"),
]
CUSTOMER_COLUMNS: list[Label[Any]] = [
    Order.type.label("Order type"),
    # Subqueries, because a join is planned as a scan of all members for each batch.
    select(Member.name).where(Member.id == Order.member_id).label("Member name"),
    select(Member.phone).where(Member.id == Order.member_id).label("Member phone"),
    select(func.string_agg(Tender.method, " + ", type_=Text).aggregate_order_by(Tender.id))
    .where(Tender.order_id == Order.id)
    .scalar_subquery()
    .label("Payment method"),
]
OPTION_CHOICES: ColumnElement[str] = literal_column(
    "(SELECT string_agg(option ->> 'choice', ', ')"
    " FROM jsonb_array_elements(order_lines.options) AS option)"
)
ORDER_SORT_KEYS = [Order.local_date, Order.local_minute, Order.id]


@dataclass(frozen=True)
class RecordQueries:
    currency_exponent: int

    def select_orders(self, scope: ReportScope) -> RowQuery:
        query = select(
            *ORDER_COLUMNS,
            *CUSTOMER_COLUMNS,
            Order.table_label.label("Table"),
            Order.customer_name.label("Customer name"),
            Order.coupon_title.label("Coupon"),
            self._label_money(Order.subtotal, "Subtotal"),
            self._label_money(Order.discount, "Discount"),
            self._label_money(Order.total, "Total"),
            Order.tax_mode.label("Tax mode"),
            self._label_money(Order.tax_total, "Tax"),
            self._label_money(Order.tip, "Tip"),
            self._label_money(Order.amount_due, "Amount paid"),
        )
        if scope.can_view_profit:
            query = query.add_columns(self._label_money(Order.cost_total, "Cost"))
        return filter_orders(query, scope)

    def select_lines(self, scope: ReportScope) -> RowQuery:
        # As a sorted subquery, an order's columns are computed once and not for each line.
        order_columns = [*ORDER_COLUMNS, *CUSTOMER_COLUMNS]
        orders = filter_orders(select(*order_columns, *ORDER_SORT_KEYS), scope).subquery().c
        query = select(
            *[orders[column.name] for column in order_columns],
            Category.name.label("Category"),
            OrderLine.name_snapshot.label("Item"),
            OPTION_CHOICES.label("Options"),
            OrderLine.qty.label("Quantity"),
            self._label_money(OrderLine.unit_price, "Unit price"),
            self._label_money(OrderLine.subtotal, "Line subtotal"),
            self._label_money(OrderLine.discount, "Line discount"),
            self._label_money(OrderLine.total, "Line total"),
            OrderLine.tax_rate.label("Tax rate"),
            self._label_money(OrderLine.tax, "Tax"),
        )
        if scope.can_view_profit:
            query = query.add_columns(self._label_money(OrderLine.cost, "Line cost"))
        return (
            query.select_from(OrderLine)
            .join(Category, Category.id == OrderLine.category_id_snapshot)
            .where(OrderLine.order_id == orders.id)
            .order_by(*[orders[key.key] for key in ORDER_SORT_KEYS], OrderLine.position)
        )

    def select_tenders(self, scope: ReportScope) -> RowQuery:
        query = select(
            *ORDER_COLUMNS,
            Tender.method.label("Payment method"),
            self._label_money(Tender.amount, "Amount"),
            self._label_money(Tender.tendered, "Tendered"),
            self._label_money(Tender.change, "Change"),
        )
        return (
            filter_orders(query, scope)
            .join(Tender, Tender.order_id == Order.id)
            .order_by(Tender.id)
        )

    def select_refunds(self, scope: ReportScope) -> RowQuery:
        return (
            select(
                Store.name.label("Store"),
                Order.number.label("Order number"),
                Refund.local_date.label("Date"),
                Order.local_date.label("Order date"),
                Refund.method.label("Payment method"),
                Refund.reason.label("Reason"),
                Refund.created_by_name.label("Refunded by"),
                self._label_money(Refund.total, "Total"),
                self._label_money(Refund.tax_total, "Tax"),
                self._label_money(Refund.tip, "Tip"),
                self._label_money(Refund.amount, "Amount returned"),
            )
            .select_from(Refund)
            .join(Store, Store.id == Refund.store_id)
            .join(Order, Order.id == Refund.order_id)
            .where(REFUND_FILTER)
            .params(build_refund_parameters(scope))
            .order_by(Refund.local_date, Refund.created_at, Refund.id)
        )

    def _label_money(self, amount: SQLColumnExpression[int], header: str) -> Label[Any]:
        """Convert `amount` to major units. The product keeps the currency's number of decimals."""
        minor_unit = convert_to_major_units(1, self.currency_exponent)
        return (cast(amount, Numeric) * minor_unit).label(header)


def filter_orders(query: RowQuery, scope: ReportScope) -> RowQuery:
    return (
        query.select_from(Order)
        .join(Store, Store.id == Order.store_id)
        .where(scope.build_order_filter())
        .order_by(*ORDER_SORT_KEYS)
    )


RECORD_EXPORTS: dict[ExportName, Callable[[RecordQueries, ReportScope], RowQuery]] = {
    ExportName.ORDERS: RecordQueries.select_orders,
    ExportName.LINES: RecordQueries.select_lines,
    ExportName.TENDERS: RecordQueries.select_tenders,
    ExportName.REFUNDS: RecordQueries.select_refunds,
}
