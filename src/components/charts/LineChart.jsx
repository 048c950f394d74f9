import { area, curveMonotoneX, line } from "d3-shape";
import { useId } from "react";
import { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import CartesianChart from "./CartesianChart";

/**
 * An area chart of `data`, `[{label, value, title?, comparison?, low?, high?}]`. `comparison` is
 * drawn dashed, `low` and `high` as a band, and a null value as a gap.
 */
export default function LineChart({ data, tone = "primary", filled = true, ...chartProps }) {
	const { colors, tones } = useTheme();
	const gradientId = useId();
	const color = tones[tone].fill;
	const lastIndex = data.findLastIndex((point) => Number.isFinite(point.value));

	function renderPlot({ getX, getY, selectedIndex }) {
		const configure = (generator, key) =>
			generator
				.defined((point) => Number.isFinite(point[key]))
				.x((_, index) => getX(index))
				.curve(curveMonotoneX);
		const createLine = (key) => configure(line(), key).y((point) => getY(point[key]))(data) ?? "";
		const createArea = (key, getBase) =>
			configure(area(), key)
				.y0((point) => getY(getBase(point)))
				.y1((point) => getY(point[key]))(data) ?? "";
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
				<Path d={createArea("high", (point) => point.low)} fill={color} fillOpacity={0.18} />
				{filled && <Path d={createArea("value", () => 0)} fill={`url(#${gradientId})`} />}
				<Path
					d={createLine("comparison")}
					fill="none"
					stroke={colors.textSecondary}
					strokeOpacity={0.7}
					strokeWidth={1.5}
					strokeDasharray="4 4"
				/>
				<Path
					d={createLine("value")}
					fill="none"
					stroke={color}
					strokeWidth={2.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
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
