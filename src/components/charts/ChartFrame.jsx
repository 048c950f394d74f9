import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import ChartTooltip from "./ChartTooltip";

/**
 * A chart's drawing area, which a screen reader reads as one image named `label`. It reports its
 * width to `onWidthChange`, and calls `children()` for the SVG elements once `width` is known.
 * `selectionProps` come from `useChartSelection`, and `tooltip` holds the props of a ChartTooltip.
 */
export default function ChartFrame({
	label,
	width,
	height,
	onWidthChange,
	selectionProps,
	tooltip,
	children,
}) {
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={{ height }}
			onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
			{...selectionProps}
		>
			{width > 0 && (
				<View style={styles.canvas}>
					<Svg width={width} height={height}>
						{children()}
					</Svg>
					{tooltip && <ChartTooltip chartWidth={width} {...tooltip} />}
				</View>
			)}
		</View>
	);
}

// Touches must land on the container, so that their location is relative to it.
const styles = StyleSheet.create({ canvas: { pointerEvents: "none" } });
