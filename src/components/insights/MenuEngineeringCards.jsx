import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCountFormatter from "../../hooks/useCountFormatter";
import useFormatters from "../../hooks/useFormatters";
import useReport from "../../hooks/useReport";
import useRoutes from "../../hooks/useRoutes";
import MenuItemImage from "../menu/MenuItemImage";
import FigureList from "../reports/FigureList";
import FigureTable from "../reports/FigureTable";
import ChoiceTile from "../ui/ChoiceTile";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Text from "../ui/Text";
import InsightCard from "./InsightCard";
import InsightSummary from "./InsightSummary";
import MENU_CLASS_TONES from "./menuClassTones";
import MenuMatrix from "./MenuMatrix";

const FIRST_ROW_COUNT = 4;

/** Returns a function that gives the FigureList row of an item, which opens its editor. */
function useItemRow() {
	const formatCount = useCountFormatter("reports");
	const { openRoute } = useRoutes();

	return ({ id, name, qty }) => ({
		key: id,
		label: name,
		detail: formatCount("soldCount", qty),
		leading: <MenuItemImage id={id} name={name} />,
		onPress: () => openRoute("MenuItemEditor", { itemId: id }),
	});
}

export default function MenuEngineeringCards({ scope }) {
	const { t } = useTranslation("insights");
	const query = useReport("menu-engineering", scope);
	const describeItem = useItemRow();

	return (
		<>
			<InsightCard testID="menu-engineering" title={t("menu.title")} query={query}>
				{(insight) => <MenuClasses insight={insight} />}
			</InsightCard>
			{query.data?.uncostedItems.length > 0 && (
				<FigureTable
					title={t("menu.uncosted")}
					caption={t("menu.uncostedCaption")}
					records={query.data.uncostedItems}
					firstRowCount={FIRST_ROW_COUNT}
					describeRow={(item) => ({
						...describeItem(item),
						value: t("menu.addCost"),
						tone: "primary",
					})}
				/>
			)}
		</>
	);
}

function MenuClasses({ insight }) {
	const { t } = useTranslation("insights");
	const { formatMoney, formatPercent } = useFormatters();
	const describeItem = useItemRow();
	const listItems = (name) => insight.items.filter(({ menuClass }) => menuClass === name);
	const starCount = listItems("star").length;
	const [selectedClass, setSelectedClass] = useState(
		starCount > 0 ? "star" : insight.items[0].menuClass,
	);

	return (
		<>
			<InsightSummary
				finding={t("menu.finding", { count: starCount })}
				detail={t("menu.thresholds", {
					share: formatPercent(insight.popularityThreshold, 1),
					amount: formatMoney(insight.averageUnitMargin),
				})}
			/>
			<MenuMatrix insight={insight} selectedClass={selectedClass} />
			<Row wrap align="stretch" role="radiogroup" aria-label={t("menu.classLabel")}>
				{Object.keys(MENU_CLASS_TONES).map((name) => (
					<ChoiceTile
						key={name}
						label={t(`menu.classes.${name}.name`)}
						detail={t("menu:itemCount", { count: listItems(name).length })}
						selected={name === selectedClass}
						onPress={() => setSelectedClass(name)}
						style={styles.tile}
					/>
				))}
			</Row>
			<Notice
				icon="bulb-outline"
				tone={MENU_CLASS_TONES[selectedClass]}
				title={t(`menu.classes.${selectedClass}.meaning`)}
				message={t(`menu.classes.${selectedClass}.action`)}
			/>
			<FigureList
				key={selectedClass}
				records={listItems(selectedClass)}
				firstRowCount={FIRST_ROW_COUNT}
				describeRow={(item) => ({
					...describeItem(item),
					value: formatMoney(item.unitMargin),
					badge: (
						<Text variant="caption" tone="secondary">
							{t("menu.perUnit")}
						</Text>
					),
					tone: item.unitMargin < 0 ? "danger" : undefined,
				})}
			/>
		</>
	);
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: "45%" } });
