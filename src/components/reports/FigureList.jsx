import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { sizes, spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const FIRST_ROW_COUNT = 10;
const MORE_ROW_COUNT = 30;

/**
 * Rows of `records`, of which many are shown in parts. `describeRow(record, index)` returns
 * `{ key, label, detail?, value, tone?, badge?, leading?, onPress? }`.
 */
export default function FigureList({ records, describeRow, firstRowCount = FIRST_ROW_COUNT }) {
	const { t } = useTranslation("reports");
	const [rowCount, setRowCount] = useState(firstRowCount);
	const rows = records.slice(0, rowCount).map(describeRow);

	return (
		<>
			<Column gap="sm">
				{rows.map(({ key, ...row }, index) => (
					<Fragment key={key}>
						{index > 0 && <Divider />}
						<FigureRow {...row} />
					</Fragment>
				))}
			</Column>
			{records.length > rowCount && (
				<Button
					variant="secondary"
					size="small"
					label={t("showMore", { number: records.length - rowCount })}
					onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)}
				/>
			)}
		</>
	);
}

function FigureRow({ label, detail, value, tone, badge, leading, onPress }) {
	const { isCompact } = useLayout();
	const isStacked = isCompact && Boolean(detail || badge);
	const Container = onPress ? Touchable : View;

	return (
		<Container accessible testID="figure-row" onPress={onPress} style={styles.row}>
			{leading}
			<View style={isStacked ? styles.stackedCells : styles.cells}>
				<View style={styles.texts}>
					<Text weight="semibold">{label}</Text>
					{detail ? (
						<Text variant="caption" tone="secondary" tabular>
							{detail}
						</Text>
					) : null}
				</View>
				<View style={isStacked ? styles.inlineFigures : styles.figures}>
					<Text weight="semibold" tone={tone} tabular>
						{value}
					</Text>
					{badge}
				</View>
			</View>
			{onPress && <Icon name="chevron-forward" size={16} tone="secondary" />}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 10 },
	cells: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
	stackedCells: { flex: 1, gap: spacing.xs },
	texts: { flexGrow: 1, flexShrink: 1 },
	figures: { alignItems: "flex-end", gap: 2 },
	inlineFigures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
