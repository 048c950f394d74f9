from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.models.orders import Order, OrderLine
from ambertill.models.refunds import Refund, RefundLine
from ambertill.models.rollups import TaxRateRollup
from ambertill.models.stores import TaxMode
from ambertill.reports.refunds import build_refund_filter
from ambertill.reports.schemas import TaxRateSales
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_sum, load_sums


async def list_tax_rates(session: AsyncSession, scope: ReportScope) -> list[TaxRateSales]:
    """Return the sales and refunds of each rate, highest rate first."""
    rates = {
        row.tax_rate: TaxRateSales(
            rate=row.tax_rate, taxable_amount=row.taxable_amount, tax=row.tax
        )
        for row in await load_sums(session, scope, TaxRateRollup, ["tax_rate"])
    }
    inclusive_tax = case((Order.tax_mode == TaxMode.INCLUSIVE, RefundLine.tax), else_=0)
    refunds = await session.execute(
        select(
            OrderLine.tax_rate,
            build_sum(RefundLine.total - inclusive_tax, "taxable_amount"),
            build_sum(RefundLine.tax, "tax"),
        )
        .select_from(Refund)
        .join(Order, Order.id == Refund.order_id)
        .join(RefundLine, RefundLine.refund_id == Refund.id)
        .join(OrderLine, OrderLine.id == RefundLine.order_line_id)
        .where(build_refund_filter(scope), Order.tax_mode != TaxMode.NONE)
        .group_by(OrderLine.tax_rate)
    )
    for rate, taxable_amount, tax in refunds:
        rate_sales = rates.setdefault(rate, TaxRateSales(rate=rate))
        rate_sales.refunded_taxable_amount = taxable_amount
        rate_sales.refunded_tax = tax
    return [rates[rate] for rate in sorted(rates, reverse=True)]
