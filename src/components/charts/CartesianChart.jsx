import { scaleLinear } from "d3-scale";
import { Fragment, useState } from "react";
import { Line } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import AxisText from "./AxisText";
import ChartEmpty from "./ChartEmpty";
import ChartFrame from "./ChartFrame";
import { estimateLabelWidth, selectLabelIndexes } from "./chartLayout";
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
	const { colors } = useTheme();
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

	function getLabelX(index) {
		const halfWidth = estimateLabelWidth([data[index].label]) / 2 + PADDING.labelEdge;
		return Math.min(Math.max(getX(index), halfWidth), width - halfWidth);
	}

	function describeTooltip(index) {
		const { title, value, comparison, low, high } = data[index];
		return {
			x: getX(index),
			title: title ?? data[index].label,
			value: Number.isFinite(value) ? formatValue(value) : null,
			details: [
				Number.isFinite(low) && `${formatValue(low)} – ${formatValue(high)}`,
				Number.isFinite(comparison) &&
					[comparisonLabel, formatValue(comparison)].filter(Boolean).join(": "),
			].filter(Boolean),
		};
	}

	return (
		<ChartFrame
			label={label}
			width={width}
			height={height}
			onWidthChange={setWidth}
			selectionProps={selectionProps}
			tooltip={selectedIndex !== null && describeTooltip(selectedIndex)}
		>
			{() => (
				<>
					{ticks.map((tick) => (
						<Fragment key={tick}>
							<Line
								x1={left}
								x2={width}
								y1={getY(tick)}
								y2={getY(tick)}
								stroke={colors.border}
								strokeDasharray="3 4"
							/>
							<AxisText x={0} y={getY(tick) + 4}>
								{formatAxisValue(tick)}
							</AxisText>
						</Fragment>
					))}
					{selectLabelIndexes(data.length, step, labelWidth).map((index) => (
						<AxisText key={index} x={getLabelX(index)} y={height - 4} textAnchor="middle">
							{data[index].label}
						</AxisText>
					))}
					{children({ getX, getY, step, selectedIndex })}
				</>
			)}
		</ChartFrame>
	);
}
