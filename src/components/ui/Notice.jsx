import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import useTheme from "../../hooks/useTheme";
import { radius, spacing } from "../../styles/tokens";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const ICONS = {
	danger: "alert-circle-outline",
	primary: "warning-outline",
	success: "checkmark-circle-outline",
};

/** An inline banner. `action` is `{label, onPress}`. The "danger" tone is announced as an alert. */
export default function Notice({ message, title, tone = "info", icon, action, style }) {
	const { tones } = useTheme();
	useAnnouncement(tone === "danger" ? message : null);

	return (
		<View
			role={tone === "danger" ? "alert" : "status"}
			aria-live="polite"
			style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
		>
			<Icon name={icon ?? ICONS[tone] ?? "information-circle-outline"} tone={tone} />
			<View style={styles.texts}>
				{title ? (
					<Text weight="semibold" tone={tone}>
						{title}
					</Text>
				) : null}
				<Text
					variant="caption"
					weight={title ? "regular" : "semibold"}
					tone={title ? undefined : tone}
				>
					{message}
				</Text>
			</View>
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text
						variant="caption"
						weight="bold"
						tone={tone}
						align="center"
						style={styles.actionLabel}
					>
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		minHeight: 44,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 14,
		borderRadius: radius.control,
	},
	texts: { flex: 1, gap: 2, paddingVertical: 10 },
	action: {
		minHeight: 44,
		minWidth: 44,
		maxWidth: "40%",
		justifyContent: "center",
		paddingLeft: spacing.xs,
	},
	actionLabel: { textDecorationLine: "underline" },
});
