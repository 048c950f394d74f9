import { scaleLinear, scaleSqrt } from "d3-scale";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Rect } from "react-native-svg";

import useCountFormatter from "../../hooks/useCountFormatter";
import useFormatters from "../../hooks/useFormatters";
import useTheme from "../../hooks/useTheme";
import AxisText from "../charts/AxisText";
import ChartFrame from "../charts/ChartFrame";
import { AXIS_FONT_SIZE } from "../charts/chartLayout";
import useChartSelection from "../charts/useChartSelection";
import MENU_CLASS_TONES from "./menuClassTones";

const HEIGHT = 272;
const AXIS_SIZE = 18;
const PLOT_BOTTOM = HEIGHT - AXIS_SIZE;
const INSET = 14;
const LABEL_INSET = 9;
const LABEL_HEIGHT = 16;
const QUADRANT_GAP = 1.5;
const MIN_QUADRANT_SHARE = 0.25;

/** Returns the extent of `values`, widened so that each side of `threshold` has room. */
function calculateDomain(values, threshold) {
	const [min, max] = [Math.min(...values), Math.max(...values)];
	const padding = (max - min || 1) * MIN_QUADRANT_SHARE;
	return [Math.min(min, threshold - padding), Math.max(max, threshold + padding)];
}

/** Plots each item's share of the units against its unit margin, over the four classes. */
export default function MenuMatrix({ insight, selectedClass }) {
	const { t } = useTranslation("insights");
	const { colors, tones } = useTheme();
	const { formatMoney } = useFormatters();
	const formatCount = useCountFormatter("insights");
	const [width, setWidth] = useState(0);
	const { items, popularityThreshold, averageUnitMargin } = insight;

	// A few items take most of the sales, and a linear axis would crowd the rest together.
	const getX = scaleSqrt(
		[0, Math.max(popularityThreshold * 2, ...items.map(({ share }) => share))],
		[AXIS_SIZE + INSET, width - INSET],
	);
	const margins = items.map(({ unitMargin }) => unitMargin);
	const getY = scaleLinear(calculateDomain(margins, averageUnitMargin), [
		PLOT_BOTTOM - INSET - LABEL_HEIGHT,
		INSET + LABEL_HEIGHT,
	]);
	const points = items.map((item) => ({ ...item, x: getX(item.share), y: getY(item.unitMargin) }));
	const { selectedIndex, selectionProps } = useChartSelection(points.length, (touch) => {
		const distances = points.map(({ x, y }) =>
			Math.hypot(x - touch.locationX, y - touch.locationY),
		);
		return distances.indexOf(Math.min(...distances));
	});
	const columnEdges = [AXIS_SIZE, getX(popularityThreshold), width];
	const rowEdges = [0, getY(averageUnitMargin), PLOT_BOTTOM];

	function renderQuadrant([name, tone], index) {
		const [left, right] = columnEdges.slice(index % 2);
		const [top, bottom] = rowEdges.slice(Math.floor(index / 2));
		const isLeft = index % 2 === 0;
		return (
			<G key={name}>
				<Rect
					x={left + QUADRANT_GAP}
					y={top + QUADRANT_GAP}
					width={right - left - 2 * QUADRANT_GAP}
					height={bottom - top - 2 * QUADRANT_GAP}
					rx={8}
					fill={tones[tone].fill}
					fillOpacity={name === selectedClass ? 0.18 : 0.07}
					stroke={name === selectedClass ? tones[tone].border : "none"}
				/>
				<AxisText
					x={isLeft ? left + LABEL_INSET : right - LABEL_INSET}
					y={index < 2 ? top + LABEL_INSET + AXIS_FONT_SIZE - 2 : bottom - LABEL_INSET}
					fill={tones[tone].color}
					textAnchor={isLeft ? "start" : "end"}
				>
					{t(`menu.classes.${name}.name`)}
				</AxisText>
			</G>
		);
	}

	function describeTooltip({ x, name, unitMargin, qty, menuClass }) {
		return {
			x,
			title: name,
			value: t("menu.unitMargin", { amount: formatMoney(unitMargin) }),
			details: [formatCount("reports:soldCount", qty), t(`menu.classes.${menuClass}.name`)],
		};
	}

	return (
		<ChartFrame
			label={t("menu.chart")}
			width={width}
			height={HEIGHT}
			onWidthChange={setWidth}
			selectionProps={selectionProps}
			tooltip={selectedIndex !== null && describeTooltip(points[selectedIndex])}
		>
			{() => (
				<>
					{Object.entries(MENU_CLASS_TONES).map(renderQuadrant)}
					<AxisText x={(AXIS_SIZE + width) / 2} y={HEIGHT - 3} textAnchor="middle">
						{t("menu.popularityAxis")}
					</AxisText>
					<AxisText
						x={-PLOT_BOTTOM / 2}
						y={AXIS_FONT_SIZE}
						transform="rotate(-90)"
						textAnchor="middle"
					>
						{t("menu.marginAxis")}
					</AxisText>
					{points.map(({ id, x, y, menuClass }, index) => (
						<Circle
							key={id}
							cx={x}
							cy={y}
							r={index === selectedIndex ? 7 : 5}
							fill={tones[MENU_CLASS_TONES[menuClass]].fill}
							stroke={index === selectedIndex ? colors.text : colors.card}
							strokeWidth={1.5}
						/>
					))}
				</>
			)}
		</ChartFrame>
	);
}
