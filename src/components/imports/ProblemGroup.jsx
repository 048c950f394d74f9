import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import { spacing } from "../../styles/tokens";
import { joinDetails } from "../../utils/text";
import Badge from "../ui/Badge";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const INLINE_PROBLEM_COUNT = 3;

/** The first few of `problems`, and a sheet with all that the server listed of `totalCount`. */
export default function ProblemGroup({ title, tone, problems, totalCount }) {
	const { t } = useTranslation("imports");
	const { formatNumber } = useFormatters();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	if (totalCount === 0) {
		return null;
	}
	return (
		<>
			<RowGroup title={title} accessory={<Badge label={formatNumber(totalCount)} tone={tone} />}>
				{problems.slice(0, INLINE_PROBLEM_COUNT).map((problem, index) => (
					<ProblemRow key={index} problem={problem} tone={tone} />
				))}
				{totalCount > INLINE_PROBLEM_COUNT && (
					<ListRow
						title={t("problems.showAll")}
						titleTone="primary"
						onPress={() => setIsSheetOpen(true)}
					/>
				)}
			</RowGroup>
			<Sheet
				visible={isSheetOpen}
				title={title}
				subtitle={
					totalCount > problems.length &&
					t("problems.truncated", { listedCount: problems.length, totalCount })
				}
				scroll={false}
				fullHeight
				onClose={() => setIsSheetOpen(false)}
			>
				<FlashList
					data={problems}
					renderItem={({ item }) => (
						<ProblemRow problem={item} tone={tone} style={styles.sheetRow} />
					)}
					ItemSeparatorComponent={Divider}
					tabIndex={0}
				/>
			</Sheet>
		</>
	);
}

function ProblemRow({ problem, tone, style }) {
	const { t } = useTranslation("imports");
	const { row, column, value, code, params } = problem;

	return (
		<Column gap="xs" accessible style={[styles.row, style]}>
			<Text variant="caption" weight="semibold" tone={tone} numberOfLines={2}>
				{joinDetails(
					row ? t("problems.row", { row }) : t("problems.wholeFile"),
					column,
					value && t("problems.value", { value }),
				)}
			</Text>
			<Text>{t([`problemCodes.${code}`, "problemCodes.unknown"], { ...params })}</Text>
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { padding: spacing.md },
	sheetRow: { paddingHorizontal: 0 },
});
