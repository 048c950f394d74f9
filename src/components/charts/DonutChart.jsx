import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DonutChart as Donut } from "react-native-chart-kit/v2";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useTheme from "../../hooks/useTheme";
import { typography } from "../../styles/tokens";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";
import ChartEmpty from "./ChartEmpty";
import ItemFigures from "./ItemFigures";

const SIZE = 220;
const CENTER_WIDTH = 120;
const SWATCH_SIZE = 10;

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
	const { textScale } = useLayout();
	const swatchOffset = (typography.body.lineHeight * textScale - SWATCH_SIZE) / 2;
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
					<Row key={slice.key ?? slice.label} accessible align="flex-start">
						<View
							style={[styles.swatch, { marginTop: swatchOffset, backgroundColor: slice.color }]}
						/>
						<Column fill>
							<ItemFigures
								label={slice.label}
								valueText={formatValue(slice.value)}
								detail={formatPercent(slice.value / total)}
							/>
						</Column>
					</Row>
				))}
		</Column>
	);
}

const styles = StyleSheet.create({
	chart: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
	center: { position: "absolute", width: CENTER_WIDTH, pointerEvents: "none" },
	swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3 },
});
