import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import AmountRow from "../ui/AmountRow";
import Card from "../ui/Card";
import Divider from "../ui/Divider";

/** Leads from sales to net revenue, and lists the tax and tips, where there are any. */
export default function NetRevenueCard({ report }) {
	const { t } = useTranslation("reports");
	const { formatMoney } = useFormatters();
	const { revenue, discountTotal, refundCount, refundTotal } = report;
	const otherRows = [
		["tax", report.taxTotal],
		["refundedTax", -report.refundedTax],
		["tips", report.tipTotal],
		["refundedTips", -report.refundedTips],
	].filter(([, amount]) => amount !== 0);

	return (
		<Card title={t("overview.summary")} testID="net-revenue">
			{discountTotal > 0 && (
				<>
					<AmountRow label={t("grossSales")} value={formatMoney(revenue + discountTotal)} />
					<AmountRow label={t("discounts")} value={formatMoney(-discountTotal)} />
				</>
			)}
			<AmountRow label={t("revenue")} value={formatMoney(revenue)} />
			<AmountRow
				label={t("overview.refunds", { number: refundCount })}
				value={formatMoney(0 - refundTotal)}
			/>
			<AmountRow emphasis label={t("overview.netRevenue")} value={formatMoney(report.netRevenue)} />
			{otherRows.length > 0 && <Divider />}
			{otherRows.map(([name, amount]) => (
				<AmountRow key={name} label={t(`overview.${name}`)} value={formatMoney(amount)} />
			))}
		</Card>
	);
}
