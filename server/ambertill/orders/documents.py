"""The SQL that writes an order as the JSON of `OrderRead`.

It takes one round trip and one snapshot, and a list sends its result without parsing it.
"""

from collections.abc import Set
from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func, literal_column, select

from ambertill.json_documents import build_row_array, label_fields, rename_json_keys
from ambertill.menu.schemas import OptionRead
from ambertill.models.members import Member
from ambertill.models.orders import Order, OrderEvent, OrderLine, Tender
from ambertill.models.refunds import Refund, RefundLine
from ambertill.orders.schemas import OrderEventRead, OrderLineRead, OrderRead, TenderRead
from ambertill.refunds.schemas import RefundLineRead, RefundRead

MEMBER_NAME = select(Member.name).where(Member.id == Order.member_id).correlate(Order)


def build_taxes_sql(order_table: str, line_table: str) -> str:
    """Return the array of `TaxRead` for the current row of `order_table`, lowest rate first."""
    return f"""ARRAY(
        SELECT taxes FROM (
            SELECT trim_scale(tax_rate)::text AS rate,
                sum(total - CASE {order_table}.tax_mode WHEN 'inclusive' THEN tax ELSE 0 END)
                    AS "taxableAmount",
                sum(tax) AS tax
            FROM {line_table} WHERE order_id = {order_table}.id AND tax_rate > 0
            GROUP BY tax_rate ORDER BY tax_rate
        ) AS taxes
    )"""


def build_refund_array() -> ColumnElement[Any]:
    lines = (
        select(*label_fields(RefundLineRead, RefundLine))
        .where(RefundLine.refund_id == Refund.id)
        .order_by(RefundLine.id)
        .correlate(Refund)
    )
    return build_row_array(
        select(*label_fields(RefundRead, Refund, {"lines": build_row_array(lines)}))
        .where(Refund.order_id == Order.id)
        .order_by(Refund.id)
        .correlate(Order)
    )


def build_order_document(omitted_fields: Set[str]) -> ColumnElement[str]:
    """Return the JSON for the current row of `orders`. `omitted_fields` applies to lines too."""
    options = rename_json_keys(OrderLine.options, OptionRead)
    lines = (
        select(*label_fields(OrderLineRead, OrderLine, {"options": options}, omitted_fields))
        .where(OrderLine.order_id == Order.id)
        .order_by(OrderLine.position)
    )
    tenders = (
        select(*label_fields(TenderRead, Tender))
        .where(Tender.order_id == Order.id)
        .order_by(Tender.id)
    )
    timeline = (
        select(*label_fields(OrderEventRead, OrderEvent))
        .where(OrderEvent.order_id == Order.id)
        .order_by(OrderEvent.revision)
    )
    computed_fields = {
        "imported": Order.import_id.is_not(None),
        "member_name": MEMBER_NAME.scalar_subquery(),
        "lines": build_row_array(lines.correlate(Order)),
        "tenders": build_row_array(tenders.correlate(Order)),
        "timeline": build_row_array(timeline.correlate(Order)),
        "refunds": build_refund_array(),
        "taxes": literal_column(build_taxes_sql("orders", "order_lines")),
    }
    fields = label_fields(OrderRead, Order, computed_fields, omitted_fields)
    document = select(*fields).correlate(Order).subquery()
    return select(cast(func.row_to_json(document.table_valued()), Text)).scalar_subquery()
