import { useTranslation } from "react-i18next";

import useCountFormatter from "../../../hooks/useCountFormatter";
import KitchenSpeedCard from "../../insights/KitchenSpeedCard";
import useFormatters from "../../../hooks/useFormatters";
import { buildHeatmap, calculateShare, findLargest, sumField } from "../../../utils/reportFigures";
import { joinDetails } from "../../../utils/text";
import Heatmap from "../../charts/Heatmap";
import Card from "../../ui/Card";
import SplitColumns from "../../ui/SplitColumns";
import Text from "../../ui/Text";
import ComparisonTable from "../ComparisonTable";
import FindingCard from "../FindingCard";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";
import ShareBars from "../ShareBars";

export default function TimePeriodsTab({ scope }) {
	return (
		<ReportView name="time-periods" params={scope}>
			{(report) => <Periods report={report} scope={scope} />}
		</ReportView>
	);
}

function Periods({ report: { items, heatmap, previousRange }, scope }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatPercent } = useFormatters();
	const formatCount = useCountFormatter("reports");
	const getLabel = ({ name }) => t(`common:period.${name}`);
	const best = findLargest(items, "revenue");
	const share = formatPercent(calculateShare(best.revenue, sumField(items, "revenue")));

	function describePeriod(period) {
		const { orderCount, averageOrderValue } = period;
		return {
			key: period.name,
			label: getLabel(period),
			detail: joinDetails(
				formatCount("orderCount", orderCount),
				orderCount > 0 && t("average", { amount: formatMoney(averageOrderValue) }),
			),
			value: formatMoney(period.revenue),
			current: period.revenue,
			previous: period.previousRevenue,
		};
	}

	return (
		<SplitColumns
			secondary={
				<>
					{heatmap.length > 0 && <KitchenSpeedCard scope={scope} />}
					<ComparisonTable
						title={t("periods.table")}
						previousRange={previousRange}
						records={items}
						describeRow={describePeriod}
					/>
				</>
			}
		>
			{heatmap.length > 0 ? (
				<>
					<FindingCard finding={t("periods.finding", { name: getLabel(best), share })}>
						<ShareBars
							items={items.map((item) => ({ label: getLabel(item), value: item.revenue }))}
						/>
					</FindingCard>
					<BusiestHours cells={heatmap} />
				</>
			) : (
				<NoSalesCard />
			)}
		</SplitColumns>
	);
}

function BusiestHours({ cells }) {
	const { t } = useTranslation("reports");
	const { formatClockTime, formatHour, formatWeekday } = useFormatters();
	const formatCount = useCountFormatter("reports");
	const { hours, values } = buildHeatmap(cells, "orderCount");
	const peak = findLargest(cells, "orderCount");

	return (
		<Card title={t("periods.busiestHours")}>
			<Heatmap
				label={t("periods.heatmap")}
				values={values}
				rowLabels={values.map((_, weekday) => formatWeekday(weekday))}
				columnLabels={hours.map((hour) => formatHour(hour))}
				formatValue={(count) => formatCount("orderCount", count)}
			/>
			<Text variant="caption" tone="secondary">
				{t("periods.peak", {
					weekday: formatWeekday(peak.weekday, "weekday"),
					hour: formatClockTime(`${String(peak.hour).padStart(2, "0")}:00`),
				})}
			</Text>
		</Card>
	);
}
