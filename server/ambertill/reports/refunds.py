"""Refunds in reports. A refund counts on the store-local date on which it was made."""

from collections.abc import Sequence

from sqlalchemy import and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.refunds import Refund
from ambertill.prepared_query import PreparedQuery
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import SumRow, build_sum

# Takes the parameters of `build_refund_parameters`.
REFUND_FILTER = and_(
    Refund.store_id == any_(bindparam("store_ids")),
    Refund.local_date.between(bindparam("start_date"), bindparam("end_date")),
)
SELECT_REFUNDS_BY_METHOD = PreparedQuery(
    select(
        Refund.method,
        func.count().label("refund_count"),
        build_sum(Refund.total, "total"),
        build_sum(Refund.tax_total, "tax_total"),
        build_sum(Refund.tip, "tip"),
        build_sum(Refund.amount, "amount"),
    )
    .where(REFUND_FILTER)
    .group_by(Refund.method)
)


def build_refund_parameters(scope: ReportScope) -> dict[str, object]:
    return {
        "store_ids": scope.store_ids,
        "start_date": scope.start_date,
        "end_date": scope.end_date,
    }


async def load_refunds_by_method(session: AsyncSession, scope: ReportScope) -> Sequence[SumRow]:
    return await SELECT_REFUNDS_BY_METHOD.fetch_rows(session, build_refund_parameters(scope))
