import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect, Text as SvgText } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import { joinDetails } from "../../utils/text";
import ChartEmpty from "./ChartEmpty";
import { AXIS_FONT_SIZE, estimateLabelWidth, selectLabelIndexes } from "./chartLayout";
import ChartTooltip from "./ChartTooltip";
import useChartSelection from "./useChartSelection";

const ROW_HEIGHT = 22;
const CELL_GAP = 3;
const AXIS_HEIGHT = 18;
const MIN_OPACITY = 0.07;

/** A grid whose cells are shaded by `values[rowIndex][columnIndex]`. */
export default function Heatmap({
	values,
	rowLabels,
	columnLabels,
	label,
	formatValue = String,
	emptyMessage,
}) {
	const { colors, fonts } = useTheme();
	const [width, setWidth] = useState(0);
	const cells = values.flat();
	const maxValue = Math.max(0, ...cells);
	const columnCount = columnLabels.length;
	const left = estimateLabelWidth(rowLabels) + 12;
	const step = (width - left) / columnCount;
	const height = rowLabels.length * ROW_HEIGHT + AXIS_HEIGHT;
	const { selectedIndex, selectionProps } = useChartSelection(
		cells.length,
		({ locationX, locationY }) => {
			const rowIndex = Math.min(rowLabels.length - 1, Math.floor(locationY / ROW_HEIGHT));
			const columnIndex = Math.min(
				columnCount - 1,
				Math.max(0, Math.floor((locationX - left) / step)),
			);
			return rowIndex * columnCount + columnIndex;
		},
	);

	if (maxValue === 0) {
		return <ChartEmpty message={emptyMessage} />;
	}

	const axisText = {
		fill: colors.textSecondary,
		fontFamily: fonts.regular,
		fontSize: AXIS_FONT_SIZE,
	};
	const labelWidth = estimateLabelWidth(columnLabels);
	const getCenterX = (index) => left + ((index % columnCount) + 0.5) * step;

	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={{ height }}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			{...selectionProps}
		>
			{width > 0 && (
				<View style={styles.canvas}>
					<Svg width={width} height={height}>
						{rowLabels.map((rowLabel, index) => (
							<SvgText key={index} x={0} y={index * ROW_HEIGHT + 14} {...axisText}>
								{rowLabel}
							</SvgText>
						))}
						{selectLabelIndexes(columnCount, step, labelWidth).map((index) => (
							<SvgText
								key={index}
								x={Math.min(getCenterX(index), width - labelWidth / 2)}
								y={height - 3}
								textAnchor="middle"
								{...axisText}
							>
								{columnLabels[index]}
							</SvgText>
						))}
						{cells.map((value, index) => (
							<Rect
								key={index}
								x={getCenterX(index) - (step - CELL_GAP) / 2}
								y={Math.floor(index / columnCount) * ROW_HEIGHT + 1}
								width={step - CELL_GAP}
								height={ROW_HEIGHT - CELL_GAP}
								rx={4}
								fill={colors.primaryFill}
								fillOpacity={MIN_OPACITY + ((1 - MIN_OPACITY) * value) / maxValue}
								stroke={colors.text}
								strokeWidth={index === selectedIndex ? 1.5 : 0}
							/>
						))}
					</Svg>
					{selectedIndex !== null && (
						<ChartTooltip
							x={getCenterX(selectedIndex)}
							chartWidth={width}
							title={joinDetails(
								rowLabels[Math.floor(selectedIndex / columnCount)],
								columnLabels[selectedIndex % columnCount],
							)}
							value={formatValue(cells[selectedIndex])}
						/>
					)}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ canvas: { pointerEvents: "none" } });
