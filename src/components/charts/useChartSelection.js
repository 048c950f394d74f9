import { useState } from "react";

/**
 * Tracks the point under the finger. `getIndex(nativeEvent)` maps a touch to a point index. The
 * selection stays after the touch ends, and a second tap on the same point clears it.
 */
export default function useChartSelection(pointCount, getIndex) {
	const [selectedIndex, setSelectedIndex] = useState(null);
	const getClampedIndex = (event) =>
		Math.min(pointCount - 1, Math.max(0, getIndex(event.nativeEvent)));

	return {
		selectedIndex: selectedIndex < pointCount ? selectedIndex : null,
		selectionProps: {
			onStartShouldSetResponder: () => true,
			onResponderGrant: (event) => {
				const index = getClampedIndex(event);
				setSelectedIndex(index === selectedIndex ? null : index);
			},
			onResponderMove: (event) => setSelectedIndex(getClampedIndex(event)),
			onResponderTerminate: () => setSelectedIndex(null),
		},
	};
}
