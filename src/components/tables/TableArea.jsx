import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { sizes, spacing } from "../../styles/tokens";
import { countFreeTables } from "../../utils/tables";
import Column from "../ui/Column";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";
import TableTile from "./TableTile";

const MIN_TILE_WIDTH = 118;

/** The grid of one area's `tables`. `getPressHandler(table)` returns a tile's `onPress`, if any. */
export default function TableArea({ area, tables, showHeading, isEditing, getPressHandler }) {
	const { t } = useTranslation("tables");
	const { width, textScale } = useLayout();
	const gridWidth = Math.min(width, sizes.contentWidth) - 2 * spacing.lg;
	const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * textScale)));
	// Rounded down, so that rounding never wraps a row's last cell.
	const cellWidth = `${Math.floor(1000 / columnCount) / 10}%`;

	return (
		<Column gap="sm">
			{showHeading && (
				<SectionLabel
					style={styles.heading}
					accessory={
						<Text variant="caption" tone="secondary" style={styles.count}>
							{t("freeCount", { count: countFreeTables(tables), total: tables.length })}
						</Text>
					}
				>
					{area || t("noArea")}
				</SectionLabel>
			)}
			<View style={styles.grid}>
				{tables.map((table) => (
					<View key={table.id} style={[styles.cell, { width: cellWidth }]}>
						<TableTile table={table} isEditing={isEditing} onPress={getPressHandler(table)} />
					</View>
				))}
			</View>
		</Column>
	);
}

const styles = StyleSheet.create({
	heading: { flexWrap: "nowrap" },
	count: { flexShrink: 0 },
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
	cell: { padding: spacing.xs },
});
