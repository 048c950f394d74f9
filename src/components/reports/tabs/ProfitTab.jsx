import { useState } from "react";
import MenuEngineeringCards from "../../insights/MenuEngineeringCards";
import { useTranslation } from "react-i18next";

import useFormatters from "../../../hooks/useFormatters";
import useRoutes from "../../../hooks/useRoutes";
import { joinDetails } from "../../../utils/text";
import AmountRow from "../../ui/AmountRow";
import Badge from "../../ui/Badge";
import Card from "../../ui/Card";
import Divider from "../../ui/Divider";
import Notice from "../../ui/Notice";
import SegmentedControl from "../../ui/SegmentedControl";
import SplitColumns from "../../ui/SplitColumns";
import Text from "../../ui/Text";
import FigureTable from "../FigureTable";
import HeadlineCard from "../HeadlineCard";
import MoneyChart from "../MoneyChart";
import NoSalesCard from "../NoSalesCard";
import ReportView from "../ReportView";
import useIntervalLabels from "../useIntervalLabels";

const GROUPINGS = ["items", "categories", "days"];
const NAMED_ITEM_COUNT = 3;

/** Every figure is the one excluding tax, which is plain gross profit without inclusive tax. */
export default function ProfitTab({ scope }) {
	return (
		<ReportView name="profit" params={scope}>
			{(report) => (
				<SplitColumns
					secondary={
						report.items.length > 0 ? (
							<>
								<MenuEngineeringCards scope={scope} />
								<ProfitTables report={report} />
							</>
						) : (
							<NoSalesCard />
						)
					}
				>
					<ProfitHeadline report={report} />
					<MissingCostNotice items={report.items.filter((item) => item.uncostedQty > 0)} />
					{report.items.length > 0 && <ProfitStatement report={report} />}
				</SplitColumns>
			)}
		</ReportView>
	);
}

function ProfitHeadline({ report }) {
	const { t } = useTranslation("reports");
	const { formatMoney } = useFormatters();
	const getLabels = useIntervalLabels();

	return (
		<HeadlineCard
			title={t(report.inclusiveTax > 0 ? "profit.excludingTax" : "profit.gross")}
			value={report.profitExcludingTax}
			previousValue={report.previous.profitExcludingTax}
			previousRange={report.previousRange}
			formatValue={formatMoney}
		>
			{report.days.length > 1 && (
				<MoneyChart
					tone="success"
					label={t("profit.chart")}
					data={report.days.map((day) => ({ ...getLabels(day), value: day.profitExcludingTax }))}
				/>
			)}
		</HeadlineCard>
	);
}

function MissingCostNotice({ items }) {
	const { t } = useTranslation("reports");
	const { openRoute } = useRoutes();

	if (items.length === 0) {
		return null;
	}
	const menuAction = { label: t("profit.openMenu"), onPress: () => openRoute("Menu") };
	const editAction = {
		label: t("insights:menu.addCost"),
		onPress: () => openRoute("MenuItemEditor", { itemId: items[0].id }),
	};
	const names = items.slice(0, NAMED_ITEM_COUNT).map(({ name }) => name);
	return (
		<Notice
			tone="primary"
			title={t("profit.missingCost", { count: items.length })}
			message={t("profit.missingCostDetail", {
				names: [...names, ...(items.length > names.length ? ["…"] : [])].join(", "),
			})}
			action={items.length === 1 ? editAction : menuAction}
		/>
	);
}

function ProfitStatement({ report }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatPercent } = useFormatters();
	const { revenue, discount, cost, inclusiveTax } = report;

	return (
		<Card title={t("profit.statement")}>
			<AmountRow label={t("grossSales")} value={formatMoney(revenue + discount)} />
			<AmountRow label={t("discounts")} value={formatMoney(0 - discount)} />
			<Divider />
			<AmountRow label={t("revenue")} value={formatMoney(revenue)} />
			<AmountRow label={t("profit.cost")} value={formatMoney(0 - cost)} />
			<Divider />
			<AmountRow
				emphasis={inclusiveTax === 0}
				label={t("profit.gross")}
				value={formatMoney(report.profit)}
			/>
			{inclusiveTax > 0 && (
				<>
					<AmountRow label={t("profit.includedTax")} value={formatMoney(-inclusiveTax)} />
					<AmountRow
						emphasis
						label={t("profit.excludingTax")}
						value={formatMoney(report.profitExcludingTax)}
					/>
				</>
			)}
			<AmountRow label={t("profit.margin")} value={formatPercent(report.marginExcludingTax, 1)} />
			<Text variant="caption" tone="secondary">
				{t("profit.note")}
			</Text>
		</Card>
	);
}

function ProfitTables({ report }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatPercent } = useFormatters();
	const getLabels = useIntervalLabels();
	const [grouping, setGrouping] = useState(GROUPINGS[0]);

	function describeGroup(group) {
		const margin = formatPercent(group.marginExcludingTax);
		const deductions = joinDetails(
			t("profit.rowCost", { amount: formatMoney(group.cost) }),
			group.discount > 0 && t("profit.rowDiscount", { amount: formatMoney(group.discount) }),
		);
		return {
			key: group.id ?? group.date,
			label: group.name ?? getLabels(group).title,
			detail: `${t("profit.rowRevenue", { amount: formatMoney(group.revenue) })}\n${deductions}`,
			value: formatMoney(group.profitExcludingTax),
			tone: group.profitExcludingTax < 0 ? "danger" : undefined,
			badge:
				group.uncostedQty > 0 ? (
					<Badge tone="primary" label={t("profit.costMissing")} />
				) : (
					<Badge tone="neutral" label={t("profit.rowMargin", { margin })} />
				),
		};
	}

	return (
		<>
			<SegmentedControl
				label={t("profit.groupingLabel")}
				options={GROUPINGS.map((value) => ({ value, label: t(`profit.groupings.${value}`) }))}
				value={grouping}
				onChange={setGrouping}
			/>
			<FigureTable
				key={grouping}
				title={t(`profit.tables.${grouping}`)}
				records={grouping === "days" ? [...report.days].reverse() : report[grouping]}
				describeRow={describeGroup}
			/>
		</>
	);
}
