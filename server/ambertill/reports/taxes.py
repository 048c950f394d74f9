from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.models.refunds import Refund, RefundLine
from ambertill.models.rollups import TaxRateRollup
from ambertill.models.stores import TaxMode
from ambertill.reports.refunds import REFUND_FILTER, build_refund_parameters
from ambertill.reports.schemas import TaxRateSales
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import build_sum, load_sums

INCLUSIVE_TAX = case((RefundLine.tax_mode == TaxMode.INCLUSIVE, RefundLine.tax), else_=0)
SELECT_REFUNDS_BY_RATE = (
    select(
        RefundLine.tax_rate,
        build_sum(RefundLine.total - INCLUSIVE_TAX, "taxable_amount"),
        build_sum(RefundLine.tax, "tax"),
    )
    .join_from(Refund, RefundLine)
    .where(REFUND_FILTER, RefundLine.tax_mode != TaxMode.NONE)
    .group_by(RefundLine.tax_rate)
)


async def list_tax_rates(session: AsyncSession, scope: ReportScope) -> list[TaxRateSales]:
    """Return the sales and refunds of each rate, highest rate first."""
    rates = {
        row.tax_rate: TaxRateSales(
            rate=row.tax_rate, taxable_amount=row.taxable_amount, tax=row.tax
        )
        for row in await load_sums(session, scope, TaxRateRollup, ["tax_rate"])
    }
    refunds = await fetch_rows(session, SELECT_REFUNDS_BY_RATE, build_refund_parameters(scope))
    for rate, taxable_amount, tax in refunds:
        rate_sales = rates.setdefault(rate, TaxRateSales(rate=rate))
        rate_sales.refunded_taxable_amount = taxable_amount
        rate_sales.refunded_tax = tax
    return [rates[rate] for rate in sorted(rates, reverse=True)]
