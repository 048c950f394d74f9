import { useState } from "react";
import { Rect } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import { joinDetails } from "../../utils/text";
import AxisText from "./AxisText";
import ChartEmpty from "./ChartEmpty";
import ChartFrame from "./ChartFrame";
import { estimateLabelWidth, selectLabelIndexes } from "./chartLayout";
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
	const { colors } = useTheme();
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

	const labelWidth = estimateLabelWidth(columnLabels);
	const getCenterX = (index) => left + ((index % columnCount) + 0.5) * step;

	function describeTooltip(index) {
		return {
			x: getCenterX(index),
			title: joinDetails(
				rowLabels[Math.floor(index / columnCount)],
				columnLabels[index % columnCount],
			),
			value: formatValue(cells[index]),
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
					{rowLabels.map((rowLabel, index) => (
						<AxisText key={index} x={0} y={index * ROW_HEIGHT + 14}>
							{rowLabel}
						</AxisText>
					))}
					{selectLabelIndexes(columnCount, step, labelWidth).map((index) => (
						<AxisText
							key={index}
							x={Math.min(getCenterX(index), width - labelWidth / 2)}
							y={height - 3}
							textAnchor="middle"
						>
							{columnLabels[index]}
						</AxisText>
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
				</>
			)}
		</ChartFrame>
	);
}
