import { useTranslation } from "react-i18next";

import useFormatters from "../../../hooks/useFormatters";
import { sumField } from "../../../utils/reportFigures";
import DeltaBadge from "../../charts/DeltaBadge";
import Card from "../../ui/Card";
import SplitColumns from "../../ui/SplitColumns";
import StatTile from "../../ui/StatTile";
import Text from "../../ui/Text";
import TileRow from "../../ui/TileRow";
import HeadlineCard from "../HeadlineCard";
import NetRevenueCard from "../NetRevenueCard";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";
import RevenueChart from "../RevenueChart";
import ShareBars from "../ShareBars";
import TaxRatesCard from "../TaxRatesCard";

const compareValues = (a, b) => b.value - a.value;

export default function OverviewTab({ scope }) {
	return (
		<ReportView name="overview" params={scope}>
			{(report) => (
				<SplitColumns
					secondary={
						<>
							{report.orderCount > 0 ? <Breakdowns report={report} /> : <NoSalesCard />}
							{report.orderCount + report.refundCount > 0 && <NetRevenueCard report={report} />}
							{report.taxTotal + report.refundedTax > 0 && <TaxRatesCard scope={scope} />}
						</>
					}
				>
					<Totals report={report} />
					{report.orderCount > 0 && report.stores.length > 1 && (
						<StoresCard stores={report.stores} />
					)}
				</SplitColumns>
			)}
		</ReportView>
	);
}

function Totals({ report }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatNumber } = useFormatters();
	const { orderCount, previousOrderCount, averageOrderValue, previousAverageOrderValue } = report;

	return (
		<>
			<HeadlineCard
				title={t("revenue")}
				value={report.revenue}
				previousValue={report.previousRevenue}
				previousRange={report.previousRange}
				formatValue={formatMoney}
			>
				<RevenueChart report={report} />
			</HeadlineCard>
			<TileRow>
				<StatTile
					label={t("orders")}
					value={formatNumber(orderCount)}
					accessory={
						<DeltaBadge current={orderCount} previous={previousOrderCount} showIcon={false} />
					}
				/>
				<StatTile
					label={t("averageOrder")}
					value={formatMoney(averageOrderValue)}
					accessory={
						<DeltaBadge
							current={averageOrderValue}
							previous={previousAverageOrderValue}
							showIcon={false}
						/>
					}
				/>
			</TileRow>
		</>
	);
}

function StoresCard({ stores }) {
	const { t } = useTranslation("reports");
	const items = stores.map(({ id, name, revenue }) => ({ key: id, label: name, value: revenue }));

	return (
		<Card title={t("overview.byStore")}>
			<ShareBars tone="primary" items={items} />
		</Card>
	);
}

function Breakdowns({ report }) {
	const { t } = useTranslation("reports");
	const orderTypes = report.orderTypes
		.filter(({ orderCount }) => orderCount > 0)
		.map(({ type, revenue }) => ({ label: t(`common:orderType.${type}`), value: revenue }));
	const methods = report.paymentMethods
		.filter(({ tenderCount }) => tenderCount > 0)
		.map(({ method, amount }) => ({ label: t(`common:paymentMethod.${method}`), value: amount }));

	return (
		<>
			<Card title={t("overview.byOrderType")}>
				<ShareBars tone="info" items={orderTypes.sort(compareValues)} />
			</Card>
			{methods.length > 0 && (
				<Card title={t("overview.byPaymentMethod")} testID="payment-methods">
					<ShareBars tone="success" items={methods.sort(compareValues)} />
					{sumField(methods, "value") !== report.revenue && (
						<Text variant="caption" tone="secondary">
							{t("overview.paymentNote")}
						</Text>
					)}
				</Card>
			)}
		</>
	);
}
