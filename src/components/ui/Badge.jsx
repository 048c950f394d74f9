import { StyleSheet, View } from "react-native";

import useTheme from "../../hooks/useTheme";
import { radius, spacing } from "../../styles/tokens";
import Icon from "./Icon";
import Text from "./Text";

export default function Badge({ label, tone = "neutral", icon, style, ...viewProps }) {
	const { tones } = useTheme();
	return (
		<View style={[styles.badge, { backgroundColor: tones[tone].tint }, style]} {...viewProps}>
			{icon && <Icon name={icon} size={14} tone={tone} />}
			<Text weight="semibold" size={12} tone={tone} tabular numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		minHeight: 24,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: 10,
		paddingVertical: 3,
		borderRadius: radius.pill,
	},
	label: { flexShrink: 1 },
});
