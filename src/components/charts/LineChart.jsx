import { area, curveMonotoneX, line } from "d3-shape";
import { useId } from "react";
import { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import CartesianChart from "./CartesianChart";

/**
 * An area chart of `data`, `[{label, value, title?, comparison?, low?, high?, isPartial?}]`.
 * `comparison` is drawn dashed, `low` and `high` as a band, and a null value as a gap. A dotted line
 * leads to a last point that `isPartial`, so that a day in progress does not read as a fall.
 */
export default function LineChart({ data, tone = "primary", filled = true, ...chartProps }) {
	const { colors, tones } = useTheme();
	const gradientId = useId();
	const color = tones[tone].fill;
	const lastIndex = data.findLastIndex((point) => Number.isFinite(point.value));
	const hasPartialEnd = lastIndex > 1 && Boolean(data[lastIndex].isPartial);
	const completePoints = hasPartialEnd ? data.slice(0, lastIndex) : data;

	function renderPlot({ getX, getY, selectedIndex }) {
		const configureShape = (generator, key) =>
			generator
				.defined((point) => Number.isFinite(point[key]))
				.x((_, index) => getX(index))
				.curve(curveMonotoneX);
		const createLine = (key, points) =>
			configureShape(line(), key).y((point) => getY(point[key]))(points) ?? "";
		const createArea = (key, getBase, points) =>
			configureShape(area(), key)
				.y0((point) => getY(getBase(point)))
				.y1((point) => getY(point[key]))(points) ?? "";
		const markerIndex = selectedIndex ?? lastIndex;
		const markerValue = data[markerIndex]?.value;
		const [bottom, top] = getY.range();

		return (
			<>
				<Defs>
					<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
						<Stop offset="0" stopColor={color} stopOpacity={0.36} />
						<Stop offset="1" stopColor={color} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Path d={createArea("high", (point) => point.low, data)} fill={color} fillOpacity={0.18} />
				{filled && (
					<Path d={createArea("value", () => 0, completePoints)} fill={`url(#${gradientId})`} />
				)}
				<Path
					d={createLine("comparison", data)}
					fill="none"
					stroke={colors.textSecondary}
					strokeOpacity={0.7}
					strokeWidth={1.5}
					strokeDasharray="4 4"
				/>
				<Path
					d={createLine("value", completePoints)}
					fill="none"
					stroke={color}
					strokeWidth={2.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				{hasPartialEnd && Number.isFinite(data[lastIndex - 1].value) && (
					<Line
						testID="partial-segment"
						x1={getX(lastIndex - 1)}
						y1={getY(data[lastIndex - 1].value)}
						x2={getX(lastIndex)}
						y2={getY(data[lastIndex].value)}
						stroke={color}
						strokeWidth={2.5}
						strokeLinecap="round"
						strokeDasharray="0.1 6"
					/>
				)}
				{selectedIndex !== null && (
					<Line
						x1={getX(selectedIndex)}
						x2={getX(selectedIndex)}
						y1={top}
						y2={bottom}
						stroke={colors.textSecondary}
						strokeOpacity={0.5}
					/>
				)}
				{Number.isFinite(markerValue) && (
					<Circle
						cx={getX(markerIndex)}
						cy={getY(markerValue)}
						r={5.5}
						fill={color}
						stroke={colors.card}
						strokeWidth={2}
					/>
				)}
			</>
		);
	}

	return (
		<CartesianChart data={data} {...chartProps}>
			{renderPlot}
		</CartesianChart>
	);
}
