import { scaleLinear } from "d3-scale";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Text as SvgText } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import ChartEmpty from "./ChartEmpty";
import ChartTooltip from "./ChartTooltip";
import { AXIS_FONT_SIZE, estimateLabelWidth, selectLabelIndexes } from "./chartLayout";
import useChartSelection from "./useChartSelection";

const PADDING = { top: 10, bottom: 24, side: 7, axisGap: 8, labelEdge: 3 };
const TICK_COUNT = 3;

/**
 * The axes, grid, touch selection and tooltip of the line and bar charts. `children` receives
 * `{getX(index), getY(value), step, selectedIndex}` and returns SVG elements. With `banded`, each
 * point takes the middle of an equal band; otherwise the points run from edge to edge.
 */
export default function CartesianChart({
	data,
	label,
	height = 180,
	banded = false,
	showYAxis = true,
	formatValue = String,
	formatAxisValue = formatValue,
	comparisonLabel,
	emptyMessage,
	children,
}) {
	const { colors, fonts } = useTheme();
	const [width, setWidth] = useState(0);

	const values = data
		.flatMap((point) => [point.value, point.comparison, point.low, point.high])
		.filter(Number.isFinite);
	const getY = scaleLinear(
		[Math.min(0, ...values), Math.max(0, ...values)],
		[height - PADDING.bottom, PADDING.top],
	);
	const ticks = showYAxis ? getY.nice(TICK_COUNT).ticks(TICK_COUNT).filter(Number.isInteger) : [];
	const left = showYAxis
		? estimateLabelWidth(ticks.map((tick) => formatAxisValue(tick))) + PADDING.axisGap
		: PADDING.side;
	const plotWidth = width - left - PADDING.side;
	const isBanded = banded || data.length === 1;
	const step = plotWidth / (isBanded ? data.length : data.length - 1);
	const getX = (index) => left + step * (isBanded ? index + 0.5 : index);
	const { selectedIndex, selectionProps } = useChartSelection(data.length, ({ locationX }) =>
		Math.round((locationX - getX(0)) / step),
	);

	if (values.every((value) => value === 0)) {
		return <ChartEmpty message={emptyMessage} />;
	}

	const labelWidth = estimateLabelWidth(data.map((point) => point.label));
	const axisText = {
		fill: colors.textSecondary,
		fontFamily: fonts.regular,
		fontSize: AXIS_FONT_SIZE,
	};
	const selectedPoint = data[selectedIndex];

	function getLabelX(index) {
		const halfWidth = estimateLabelWidth([data[index].label]) / 2 + PADDING.labelEdge;
		return Math.min(Math.max(getX(index), halfWidth), width - halfWidth);
	}

	function describePoint({ comparison, low, high }) {
		return [
			Number.isFinite(low) && `${formatValue(low)} – ${formatValue(high)}`,
			Number.isFinite(comparison) &&
				[comparisonLabel, formatValue(comparison)].filter(Boolean).join(": "),
		].filter(Boolean);
	}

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
						{ticks.map((tick) => (
							<Line
								key={tick}
								x1={left}
								x2={width}
								y1={getY(tick)}
								y2={getY(tick)}
								stroke={colors.border}
								strokeDasharray="3 4"
							/>
						))}
						{ticks.map((tick) => (
							<SvgText key={tick} x={0} y={getY(tick) + 4} {...axisText}>
								{formatAxisValue(tick)}
							</SvgText>
						))}
						{selectLabelIndexes(data.length, step, labelWidth).map((index) => (
							<SvgText
								key={index}
								x={getLabelX(index)}
								y={height - 4}
								textAnchor="middle"
								{...axisText}
							>
								{data[index].label}
							</SvgText>
						))}
						{children({ getX, getY, step, selectedIndex })}
					</Svg>
					{selectedPoint && (
						<ChartTooltip
							x={getX(selectedIndex)}
							chartWidth={width}
							title={selectedPoint.title ?? selectedPoint.label}
							value={Number.isFinite(selectedPoint.value) ? formatValue(selectedPoint.value) : null}
							details={describePoint(selectedPoint)}
						/>
					)}
				</View>
			)}
		</View>
	);
}

// Touches must land on the container, so that their location is relative to it.
const styles = StyleSheet.create({ canvas: { pointerEvents: "none" } });
