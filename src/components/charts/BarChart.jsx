import { Rect } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import CartesianChart from "./CartesianChart";

const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.68;

/** Vertical bars of `data`, `[{label, value, title?, color?}]`. */
export default function BarChart({ data, tone = "primary", ...chartProps }) {
	const { tones } = useTheme();

	function renderBars({ getX, getY, step, selectedIndex }) {
		const width = Math.min(MAX_BAR_WIDTH, step * BAR_WIDTH_RATIO);
		return data.map(({ value, color }, index) => (
			<Rect
				key={index}
				x={getX(index) - width / 2}
				y={getY(Math.max(0, value))}
				width={width}
				height={Math.abs(getY(value ?? 0) - getY(0))}
				rx={Math.min(5, width / 3)}
				fill={color ?? tones[tone].fill}
				opacity={selectedIndex === null || selectedIndex === index ? 1 : 0.4}
			/>
		));
	}

	return (
		<CartesianChart banded data={data} {...chartProps}>
			{renderBars}
		</CartesianChart>
	);
}
