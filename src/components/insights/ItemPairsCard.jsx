import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useReport from "../../hooks/useReport";
import ChartEmpty from "../charts/ChartEmpty";
import MenuItemImage from "../menu/MenuItemImage";
import FigureList from "../reports/FigureList";
import Row from "../ui/Row";
import Text from "../ui/Text";
import InsightCard from "./InsightCard";
import InsightSummary from "./InsightSummary";

const FIRST_ROW_COUNT = 4;
const IMAGE_SIZE = 30;

export default function ItemPairsCard({ scope }) {
	const { t } = useTranslation("insights");
	const query = useReport("item-pairs", scope);

	return (
		<InsightCard testID="item-pairs" title={t("pairs.title")} query={query}>
			{({ items, minOrderCount }) =>
				items.length > 0 ? (
					<Pairs pairs={items} />
				) : (
					<ChartEmpty message={t("pairs.empty", { number: minOrderCount })} />
				)
			}
		</InsightCard>
	);
}

function Pairs({ pairs }) {
	const { t } = useTranslation("insights");
	const { formatNumber, formatPercent } = useFormatters();
	const { isCompact } = useLayout();

	function formatPair({ itemName, companionName, orderCount, support, confidence }) {
		return {
			item: itemName,
			companion: companionName,
			number: formatNumber(orderCount),
			support: formatPercent(support, 1),
			confidence: formatPercent(confidence),
		};
	}

	function describePair(pair) {
		return {
			key: `${pair.itemId} ${pair.companionId}`,
			label: `${pair.itemName} + ${pair.companionName}`,
			detail: t("pairs.detail", formatPair(pair)),
			value: `${formatNumber(pair.lift, 1)}×`,
			tone: "success",
			leading: !isCompact && (
				<Row gap="xs">
					<MenuItemImage id={pair.itemId} name={pair.itemName} size={IMAGE_SIZE} />
					<MenuItemImage id={pair.companionId} name={pair.companionName} size={IMAGE_SIZE} />
				</Row>
			),
		};
	}

	return (
		<>
			<InsightSummary
				finding={t("pairs.finding", formatPair(pairs[0]))}
				detail={t("pairs.action")}
			/>
			<FigureList records={pairs} firstRowCount={FIRST_ROW_COUNT} describeRow={describePair} />
			<Text variant="caption" tone="secondary">
				{t("pairs.note")}
			</Text>
		</>
	);
}
