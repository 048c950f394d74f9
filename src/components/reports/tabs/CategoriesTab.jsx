import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCountFormatter from "../../../hooks/useCountFormatter";
import useFormatters from "../../../hooks/useFormatters";
import useTheme from "../../../hooks/useTheme";
import { calculateShare, sumField } from "../../../utils/reportFigures";
import { joinDetails } from "../../../utils/text";
import DonutChart from "../../charts/DonutChart";
import Card from "../../ui/Card";
import ChipStrip from "../../ui/ChipStrip";
import SplitColumns from "../../ui/SplitColumns";
import ComparisonTable from "../ComparisonTable";
import FindingCard from "../FindingCard";
import MoneyChart from "../MoneyChart";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";
import useIntervalLabels from "../useIntervalLabels";

export default function CategoriesTab({ scope }) {
	return (
		<ReportView name="categories" params={scope}>
			{(report) => (report.items.length > 0 ? <Categories report={report} /> : <NoSalesCard />)}
		</ReportView>
	);
}

function Categories({ report }) {
	const { t } = useTranslation("reports");
	const { chartColors } = useTheme();
	const { formatMoney, formatPercent } = useFormatters();
	const formatCount = useCountFormatter("reports");
	const { items } = report;
	const total = sumField(items, "revenue");
	const formatShare = ({ revenue }) => formatPercent(calculateShare(revenue, total));

	// Each slice has its own colour, so the smallest categories share the last one.
	const sliceCount = items.length > chartColors.length ? chartColors.length - 1 : items.length;
	const slices = items
		.slice(0, sliceCount)
		.map(({ id, name, revenue }) => ({ key: id, label: name, value: revenue }));
	if (items.length > sliceCount) {
		const value = sumField(items.slice(sliceCount), "revenue");
		slices.push({ key: "rest", label: t("categories.rest"), value });
	}

	function describeCategory(category) {
		return {
			key: category.id,
			label: category.name,
			detail: joinDetails(formatCount("soldCount", category.qty), formatShare(category)),
			value: formatMoney(category.revenue),
			current: category.revenue,
			previous: category.previousRevenue,
		};
	}

	return (
		<SplitColumns
			secondary={
				<ComparisonTable
					title={t("categories.table")}
					previousRange={report.previousRange}
					records={items}
					describeRow={describeCategory}
				/>
			}
		>
			<FindingCard
				finding={t("revenueShare", { name: items[0].name, share: formatShare(items[0]) })}
			>
				<DonutChart
					items={slices}
					label={t("categories.chart")}
					totalLabel={t("revenue")}
					formatValue={formatMoney}
					emptyMessage={t("empty.chart")}
				/>
			</FindingCard>
			{report.trendRanges.length > 1 && <CategoryTrend report={report} />}
		</SplitColumns>
	);
}

function CategoryTrend({ report: { items, trendInterval, trendRanges } }) {
	const { t } = useTranslation("reports");
	const getLabels = useIntervalLabels(trendInterval);
	const [selectedId, setSelectedId] = useState(null);
	const category = items.find(({ id }) => id === selectedId) ?? items[0];

	return (
		<Card title={t(`categories.trend.${trendInterval}`)} style={styles.trend}>
			<ChipStrip
				label={t("category")}
				options={items.map(({ id, name }) => ({ value: id, label: name }))}
				value={category.id}
				onChange={setSelectedId}
			/>
			<MoneyChart
				label={t("categories.trendChart", { name: category.name })}
				data={trendRanges.map((range, index) => ({
					...getLabels(range),
					value: category.trend[index],
				}))}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({ trend: { overflow: "hidden" } });
