import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

import { UNDO_DURATION_MS } from "../../hooks/useKitchenActions";
import useStyles from "../../hooks/useStyles";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** Stands in for Finish while it can be undone, with a bar that counts the time down. */
export default function UndoBar({ pickupNumber, onUndo }) {
	const { t } = useTranslation("kitchen");
	const styles = useStyles(createStyles);
	const remainingRatio = useSharedValue(1);
	const countdownStyle = useAnimatedStyle(() => ({
		transform: [{ scaleX: remainingRatio.get() }],
	}));

	useEffect(() => {
		remainingRatio.set(withTiming(0, { duration: UNDO_DURATION_MS, easing: Easing.linear }));
	}, [remainingRatio]);

	return (
		<View style={styles.bar}>
			<Icon name="checkmark-circle" tone="success" />
			<Text weight="semibold" tone="success" aria-live="polite" style={styles.label}>
				{t("finishing")}
			</Text>
			<Button
				variant="secondary"
				size="small"
				icon="arrow-undo"
				label={t("common:actions.undo")}
				aria-label={t("undoOrder", { number: pickupNumber })}
				onPress={onUndo}
			/>
			<Animated.View style={[styles.countdown, countdownStyle]} />
		</View>
	);
}

const createStyles = ({ radius, sizes, spacing, tones }) => ({
	bar: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingLeft: spacing.md,
		paddingRight: spacing.xs,
		borderRadius: radius.control,
		overflow: "hidden",
		backgroundColor: tones.success.tint,
	},
	label: { flex: 1 },
	countdown: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		height: 3,
		transformOrigin: "left",
		backgroundColor: tones.success.fill,
	},
});
