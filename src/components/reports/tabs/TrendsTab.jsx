import { useState } from "react";
import useLayout from "../../../hooks/useLayout";
import ForecastCards from "../../insights/ForecastCards";
import { useTranslation } from "react-i18next";

import useFormatters from "../../../hooks/useFormatters";
import { addDays, countDaysBetween } from "../../../utils/dates";
import { joinDetails } from "../../../utils/text";
import LineChart from "../../charts/LineChart";
import SegmentedControl from "../../ui/SegmentedControl";
import SplitColumns from "../../ui/SplitColumns";
import ComparisonTable from "../ComparisonTable";
import HeadlineCard from "../HeadlineCard";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";
import useIntervalLabels from "../useIntervalLabels";

const INTERVALS = ["day", "week", "month"];
const METRICS = {
	revenue: { field: "revenue", previousField: "previousRevenue", isMoney: true, tone: "primary" },
	orders: { field: "orderCount", previousField: "previousOrderCount", tone: "info" },
	averageOrder: {
		field: "averageOrderValue",
		previousField: "previousAverageOrderValue",
		isMoney: true,
		tone: "accent",
	},
};

/** The screen owns `interval`, because the export follows it. */
export default function TrendsTab({ scope, interval, onIntervalChange }) {
	const [metric, setMetric] = useState("revenue");

	return (
		<ReportView name="trends" params={{ ...scope, interval }}>
			{(report) => (
				<Trend
					report={report}
					scope={scope}
					metric={metric}
					onMetricChange={setMetric}
					onIntervalChange={onIntervalChange}
				/>
			)}
		</ReportView>
	);
}

function Trend({ report, scope, metric, onMetricChange, onIntervalChange }) {
	const { t } = useTranslation("reports");
	const { formatCompactMoney, formatCompactNumber, formatMoney, formatNumber, getToday } =
		useFormatters();
	const { hasTwoColumns } = useLayout();
	const { interval, items, previousRange } = report;
	const getLabels = useIntervalLabels(interval);
	const { field, previousField, isMoney, tone } = METRICS[metric];
	const formatValue = isMoney ? formatMoney : formatNumber;

	function describePoint(point) {
		const offset = countDaysBetween(items[0].date, previousRange.from);
		const previousDates = {
			date: addDays(point.date, offset),
			endDate: addDays(point.endDate, offset),
		};
		// A day still in progress would look like a fall beside a whole one.
		const isIncomplete = point.endDate >= getToday() && !previousRange.isPartialDay;
		return {
			key: point.date,
			label: joinDetails(getLabels(point).title, isIncomplete && t("trends.soFar")),
			detail: `${getLabels(previousDates).title}: ${formatValue(point[previousField])}`,
			value: formatValue(point[field]),
			current: point[field],
			previous: isIncomplete ? null : point[previousField],
		};
	}

	const table =
		report.orderCount > 0 ? (
			<ComparisonTable
				title={t(`trends.tables.${interval}`)}
				previousRange={previousRange}
				records={[...items].reverse()}
				describeRow={describePoint}
			/>
		) : (
			<NoSalesCard />
		);
	const forecast = <ForecastCards scope={scope} showOrders={metric === "orders"} />;

	return (
		<SplitColumns secondary={hasTwoColumns ? forecast : table}>
			<SegmentedControl
				label={t("trends.metricLabel")}
				options={Object.keys(METRICS).map((value) => ({ value, label: t(value) }))}
				value={metric}
				onChange={onMetricChange}
			/>
			<HeadlineCard
				title={t(metric)}
				value={report[field]}
				previousValue={report[previousField]}
				previousRange={previousRange}
				formatValue={formatValue}
			>
				{scope.from !== scope.to && (
					<>
						<LineChart
							tone={tone}
							label={t("trends.chart", { metric: t(metric) })}
							data={items.map((point) => ({
								...getLabels(point),
								value: point[field],
								comparison: point[previousField],
							}))}
							formatValue={formatValue}
							formatAxisValue={isMoney ? formatCompactMoney : formatCompactNumber}
							comparisonLabel={t("comparison.previous")}
							emptyMessage={t("empty.chart")}
						/>
						<SegmentedControl
							label={t("trends.intervalLabel")}
							options={INTERVALS.map((value) => ({ value, label: t(`trends.intervals.${value}`) }))}
							value={interval}
							onChange={onIntervalChange}
						/>
					</>
				)}
			</HeadlineCard>
			{hasTwoColumns ? table : forecast}
		</SplitColumns>
	);
}
