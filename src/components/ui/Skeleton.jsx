import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";

import useTheme from "../../hooks/useTheme";
import Row from "./Row";

const PULSE_DURATION_MS = 800;

/**
 * Pulsing blocks shown while data loads: `count` rows of `height`, or one per `heights`. Each row
 * has `columnCount` blocks.
 */
export default function Skeleton({ count = 1, height = 68, heights, columnCount = 1, style }) {
	const { t } = useTranslation("ui");
	const { colors, radius, spacing } = useTheme();
	const opacity = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	const blockStyle = { flex: 1, borderRadius: radius.card, backgroundColor: colors.skeleton };

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t("loading")}
			style={[{ gap: spacing.md }, animatedStyle, style]}
		>
			{(heights ?? Array(count).fill(height)).map((blockHeight, index) => (
				<Row key={index} gap="md">
					{Array.from({ length: columnCount }, (_, columnIndex) => (
						<View key={columnIndex} style={[blockStyle, { height: blockHeight }]} />
					))}
				</Row>
			))}
		</Animated.View>
	);
}
