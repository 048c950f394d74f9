"""Refunds in reports. A refund counts on the store-local date on which it was made."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.refunds import Refund
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import SumRow, build_sum


def build_refund_filter(scope: ReportScope) -> ColumnElement[bool]:
    return Refund.store_id.in_(scope.store_ids) & Refund.local_date.between(
        scope.start_date, scope.end_date
    )


async def load_refunds_by_method(session: AsyncSession, scope: ReportScope) -> Sequence[SumRow]:
    query = select(
        Refund.method,
        func.count().label("refund_count"),
        build_sum(Refund.total, "total"),
        build_sum(Refund.tax_total, "tax_total"),
        build_sum(Refund.tip, "tip"),
        build_sum(Refund.amount, "amount"),
    )
    rows = await session.execute(query.where(build_refund_filter(scope)).group_by(Refund.method))
    return rows.all()
