import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DonutChart as Donut } from "react-native-chart-kit/v2";

import useFormatters from "../../hooks/useFormatters";
import useTheme from "../../hooks/useTheme";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";
import ChartEmpty from "./ChartEmpty";

const SIZE = 196;
const CENTER_WIDTH = 100;

/**
 * Shares of a whole. `items` is `[{key?, label, value, color?}]`. The centre shows the total under
 * `totalLabel`, or the touched slice.
 */
export default function DonutChart({
	items,
	label,
	totalLabel,
	formatValue = String,
	showLegend = true,
	emptyMessage,
}) {
	const { chartColors, colors, fonts } = useTheme();
	const { formatPercent } = useFormatters();
	const [selectedIndex, setSelectedIndex] = useState(undefined);
	const slices = items.map((item, index) => ({
		...item,
		color: item.color ?? chartColors[index % chartColors.length],
	}));
	const total = slices.reduce((sum, slice) => sum + slice.value, 0);
	const center = slices[selectedIndex] ?? { label: totalLabel, value: total };

	if (total <= 0) {
		return <ChartEmpty message={emptyMessage} />;
	}

	return (
		<Column>
			<View accessible role="img" aria-label={label} style={styles.chart}>
				<View aria-hidden>
					<Donut
						data={slices}
						valueKey="value"
						labelKey="label"
						colorKey="color"
						width={SIZE}
						height={SIZE}
						innerRadiusRatio={0.7}
						legend={false}
						centerLabel=""
						theme={{
							background: "transparent",
							plotBackground: "transparent",
							typography: { fontFamily: fonts.regular },
						}}
						sliceSeparator={{ visible: true, color: colors.card, width: 3 }}
						activeSlice={{
							strokeColor: colors.card,
							inactiveOpacity: selectedIndex === undefined ? 1 : 0.4,
							activeOffset: 0,
						}}
						selectedIndex={selectedIndex ?? -1}
						interaction={{
							mode: "tap",
							onSelect: ({ index }) =>
								setSelectedIndex(index === selectedIndex ? undefined : index),
							onDeselect: () => setSelectedIndex(undefined),
						}}
					/>
				</View>
				<View style={styles.center}>
					<Text variant="tiny" tone="secondary" align="center" numberOfLines={2}>
						{center.label}
					</Text>
					<FittedText size={20} align="center">
						{formatValue(center.value)}
					</FittedText>
				</View>
			</View>
			{showLegend &&
				slices.map((slice) => (
					<Row
						key={slice.key ?? slice.label}
						accessible
						wrap
						justify="flex-end"
						style={styles.legendRow}
					>
						<View style={[styles.swatch, { backgroundColor: slice.color }]} />
						<Text weight="semibold" numberOfLines={2} style={styles.label}>
							{slice.label}
						</Text>
						<Text variant="caption" tone="secondary" tabular>
							{formatPercent(slice.value / total)}
						</Text>
						<Text weight="semibold" tabular>
							{formatValue(slice.value)}
						</Text>
					</Row>
				))}
		</Column>
	);
}

const styles = StyleSheet.create({
	chart: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
	center: { position: "absolute", width: CENTER_WIDTH, pointerEvents: "none" },
	swatch: { width: 10, height: 10, borderRadius: 3 },
	legendRow: { rowGap: 0 },
	label: { flexGrow: 1, flexShrink: 1, maxWidth: "88%" },
});
