import { useTranslation } from "react-i18next";

import useCountFormatter from "../../hooks/useCountFormatter";
import useFormatters from "../../hooks/useFormatters";
import useReport from "../../hooks/useReport";
import { findLargest, sumField } from "../../utils/reportFigures";
import LineChart from "../charts/LineChart";
import MenuItemImage from "../menu/MenuItemImage";
import FigureList from "../reports/FigureList";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Text from "../ui/Text";
import InsightCard from "./InsightCard";
import InsightSummary from "./InsightSummary";

const PREP_ROW_COUNT = 5;

/** The week after today, whatever the dates of `scope`. With `showOrders`, the chart is of orders. */
export default function ForecastCards({ scope, showOrders }) {
	const { t } = useTranslation("insights");
	const today = useFormatters(scope.storeId).getToday();
	const query = useReport("forecast", { ...scope, from: today, to: today });

	return (
		<>
			<InsightCard testID="forecast" title={t("forecast.title")} query={query}>
				{(forecast) => (
					<>
						<ForecastChart forecast={forecast} showOrders={showOrders} />
						<ForecastDays days={forecast.items} />
						<ForecastNotes forecast={forecast} />
					</>
				)}
			</InsightCard>
			{query.data?.items.length > 0 && <PrepList forecast={query.data} />}
		</>
	);
}

function ForecastChart({ forecast: { items }, showOrders }) {
	const { t } = useTranslation("insights");
	const { formatCompactMoney, formatCompactNumber, formatDate, formatNumber, formatWholeMoney } =
		useFormatters();
	const formatCount = useCountFormatter("insights");
	const orderCount = sumField(items, "orderCount");

	function describePoint(day) {
		const [value, low, high] = showOrders
			? [day.orderCount, day.orderLowerBound, day.orderUpperBound]
			: [day.revenue, day.lowerBound, day.upperBound];
		const label = formatDate(day.date, "weekdayShort");
		return { label, title: formatDate(day.date, "weekdayDate"), value, low, high };
	}

	return (
		<>
			<InsightSummary
				finding={formatCount("forecast.finding", orderCount, {
					amount: formatWholeMoney(sumField(items, "revenue")),
				})}
				detail={t("forecast.busiest", {
					weekday: formatDate(findLargest(items, "orderCount").date, "weekday"),
				})}
			/>
			<LineChart
				filled={false}
				tone={showOrders ? "info" : "primary"}
				label={t(showOrders ? "forecast.orderChart" : "forecast.revenueChart")}
				data={items.map(describePoint)}
				formatValue={showOrders ? formatNumber : formatWholeMoney}
				formatAxisValue={showOrders ? formatCompactNumber : formatCompactMoney}
			/>
		</>
	);
}

function ForecastDays({ days }) {
	const { t } = useTranslation("insights");
	const { formatDate, formatNumber, formatWholeMoney } = useFormatters();
	const formatCount = useCountFormatter("insights");

	function describeDay(day) {
		const row = { key: day.date, label: formatDate(day.date, "weekdayDate") };
		if (day.isClosed) {
			return { ...row, value: t("forecast.closed"), tone: "secondary" };
		}
		return {
			...row,
			detail: formatCount("forecast.orders", day.orderCount, {
				low: formatNumber(day.orderLowerBound),
				high: formatNumber(day.orderUpperBound),
			}),
			value: formatWholeMoney(day.revenue),
			badge: (
				<Text variant="caption" tone="secondary" tabular>
					{`${formatWholeMoney(day.lowerBound)} – ${formatWholeMoney(day.upperBound)}`}
				</Text>
			),
		};
	}

	return <FigureList records={days} describeRow={describeDay} />;
}

function ForecastNotes({ forecast: { accuracy, excludedStoreNames, rangeCoverage } }) {
	const { t } = useTranslation("insights");
	const { formatPercent } = useFormatters();
	const accuracyText = accuracy
		? t("forecast.accuracy", {
				days: accuracy.dayCount,
				error: formatPercent(accuracy.error),
				baselineError: formatPercent(accuracy.baselineError),
			})
		: t("forecast.noAccuracy");

	return (
		<>
			{excludedStoreNames.length > 0 && (
				<Notice message={t("forecast.excluded", { names: excludedStoreNames.join(", ") })} />
			)}
			<Text variant="caption" tone="secondary">
				{`${t("forecast.range", { days: Math.round(rangeCoverage * 10) })} ${accuracyText}`}
			</Text>
		</>
	);
}

function PrepList({ forecast: { items, prepList } }) {
	const { t } = useTranslation("insights");
	const { formatDate, formatNumber } = useFormatters();
	const [tomorrow] = items;
	const captionKey = prepList.length > 0 ? "prep.caption" : "prep.empty";

	return (
		<Card testID="prep-list" title={t("prep.title")}>
			<Text variant="caption" tone="secondary">
				{t(tomorrow.isClosed ? "prep.closed" : captionKey, {
					date: formatDate(tomorrow.date, "full"),
				})}
			</Text>
			{prepList.length > 0 && (
				<FigureList
					records={prepList}
					firstRowCount={PREP_ROW_COUNT}
					describeRow={({ id, name, qty }) => ({
						key: id,
						label: name,
						value: `${formatNumber(qty)}×`,
						leading: <MenuItemImage id={id} name={name} />,
					})}
				/>
			)}
		</Card>
	);
}
