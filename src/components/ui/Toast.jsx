import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useStyles from "../../hooks/useStyles";
import useToastStore, { hideToast } from "../../stores/useToastStore";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

const ICONS = { success: "checkmark-circle", danger: "alert-circle", primary: "warning" };

/** Shows the toast of `showToast` below the header, clear of Back, the keyboard and the main action. */
export default function Toast() {
	const styles = useStyles(createStyles);
	const insets = useSafeAreaInsets();
	const toast = useToastStore((state) => state.toast);

	useEffect(() => {
		if (!toast) {
			return undefined;
		}
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timeoutId = setTimeout(hideToast, toast.durationMs);
		return () => clearTimeout(timeoutId);
	}, [toast]);

	if (!toast) {
		return null;
	}

	function handleAction() {
		hideToast();
		toast.action.onPress();
	}

	return (
		<View style={[styles.container, !toast.action && styles.passThrough, { top: insets.top }]}>
			<Animated.View
				key={toast.id}
				entering={FadeInUp.duration(180)}
				role="status"
				style={styles.toast}
			>
				<Icon name={ICONS[toast.tone] ?? "information-circle"} size={22} tone={toast.tone} />
				<Text weight="semibold" size={14} style={styles.message}>
					{toast.message}
				</Text>
				{toast.action && (
					<Button variant="ghost" size="small" label={toast.action.label} onPress={handleAction} />
				)}
			</Animated.View>
		</View>
	);
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
	container: {
		position: "absolute",
		left: 0,
		right: 0,
		alignItems: "center",
		paddingHorizontal: spacing.lg,
		paddingTop: sizes.touchTarget + 2 * spacing.md,
		pointerEvents: "box-none",
	},
	passThrough: { pointerEvents: "none" },
	toast: {
		width: "100%",
		maxWidth: 480,
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingLeft: 14,
		paddingRight: spacing.sm,
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
		boxShadow: `0 8px 24px ${colors.shadow}`,
	},
	message: { flex: 1, paddingVertical: spacing.md },
});
