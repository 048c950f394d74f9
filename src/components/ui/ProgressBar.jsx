import { View } from "react-native";

import useTheme from "../../hooks/useTheme";

/** A bar filled to `value`, between 0 and 1. Without a `label` it is decorative. */
export default function ProgressBar({
	value,
	label,
	tone = "primary",
	color,
	trackColor,
	height = 6,
	style,
}) {
	const { colors, radius, tones } = useTheme();
	const percent = Math.min(100, Math.max(0, (value || 0) * 100));
	const accessibilityProps = label
		? {
				accessible: true,
				role: "progressbar",
				"aria-label": label,
				"aria-valuemin": 0,
				"aria-valuemax": 100,
				"aria-valuenow": Math.round(percent),
			}
		: { "aria-hidden": true };

	return (
		<View
			style={[
				{ height, borderRadius: radius.pill, backgroundColor: trackColor ?? colors.elevated },
				style,
			]}
			{...accessibilityProps}
		>
			<View
				style={{
					height,
					width: `${percent}%`,
					minWidth: percent > 0 ? height : 0,
					borderRadius: radius.pill,
					backgroundColor: color ?? tones[tone].fill,
				}}
			/>
		</View>
	);
}
