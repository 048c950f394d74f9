import { useState } from "react";
import useCountFormatter from "../../../hooks/useCountFormatter";
import useRoutes from "../../../hooks/useRoutes";
import ItemPairsCard from "../../insights/ItemPairsCard";
import { useTranslation } from "react-i18next";

import useFormatters from "../../../hooks/useFormatters";
import { calculateShare, rankRows, sumField } from "../../../utils/reportFigures";
import { joinDetails } from "../../../utils/text";
import RankedBars from "../../charts/RankedBars";
import MenuItemImage from "../../menu/MenuItemImage";
import SegmentedControl from "../../ui/SegmentedControl";
import SplitColumns from "../../ui/SplitColumns";
import ComparisonTable from "../ComparisonTable";
import FindingCard from "../FindingCard";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";

const CHART_ITEM_COUNT = 5;
const VIEWS = {
	qty: { field: "qty", previousField: "previousQty" },
	revenue: { field: "revenue", previousField: "previousRevenue" },
	slow: { field: "qty", previousField: "previousQty" },
};

export default function MenuRankingTab({ scope }) {
	const [view, setView] = useState("qty");

	return (
		<ReportView name="menu-ranking" params={scope}>
			{(report) => <Ranking report={report} scope={scope} view={view} onViewChange={setView} />}
		</ReportView>
	);
}

function Ranking({ report, scope, view, onViewChange }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatPercent } = useFormatters();
	const formatCount = useCountFormatter("reports");
	const { openRoute } = useRoutes();
	const { field, previousField } = VIEWS[view];
	const items = view === "slow" ? report.slowMovers : rankRows(report.bestSellers, field);
	const hasItems = items.length > 0;
	const formatQty = (count) => formatCount("soldCount", count);

	function describeFinding() {
		const [{ name, qty, revenue }] = items;
		if (view === "revenue") {
			const share = formatPercent(calculateShare(revenue, sumField(items, "revenue")));
			return t("revenueShare", { name, share });
		}
		if (qty === 0) {
			return t("ranking.unsold", { count: items.filter((item) => item.qty === 0).length });
		}
		return t(view === "slow" ? "ranking.slowest" : "ranking.best", { name, sold: formatQty(qty) });
	}

	/** Returns the ranked figure's text, then the other one's. */
	function formatFigures(item) {
		const texts = [formatQty(item.qty), formatMoney(item.revenue)];
		return field === "qty" ? texts : texts.reverse();
	}

	function describeBar(item) {
		return {
			key: item.id,
			label: item.name,
			value: item[field],
			valueText: formatFigures(item)[0],
			leading: <MenuItemImage id={item.id} name={item.name} />,
		};
	}

	function describeRow(item, index) {
		const [value, otherFigure] = formatFigures(item);
		return {
			key: item.id,
			label: `${index + 1}. ${item.name}`,
			detail: joinDetails(item.categoryName, otherFigure),
			value,
			current: item[field],
			previous: item[previousField],
			// Slow movers are all on the menu, where they can be repriced or delisted.
			onPress: view === "slow" ? () => openRoute("MenuItemEditor", { itemId: item.id }) : undefined,
		};
	}

	return (
		<SplitColumns
			secondary={
				hasItems && (
					<ComparisonTable
						key={view}
						title={t(view === "slow" ? "ranking.slowTable" : "ranking.bestTable")}
						previousRange={report.previousRange}
						records={items}
						describeRow={describeRow}
					/>
				)
			}
		>
			<SegmentedControl
				label={t("ranking.viewLabel")}
				options={Object.keys(VIEWS).map((value) => ({ value, label: t(`ranking.views.${value}`) }))}
				value={view}
				onChange={onViewChange}
			/>
			{hasItems ? (
				<FindingCard finding={describeFinding()}>
					<RankedBars
						tone={view === "slow" ? "danger" : "primary"}
						items={items.slice(0, CHART_ITEM_COUNT).map(describeBar)}
					/>
				</FindingCard>
			) : (
				<NoSalesCard />
			)}
			{hasItems && view !== "slow" && <ItemPairsCard scope={scope} />}
		</SplitColumns>
	);
}
