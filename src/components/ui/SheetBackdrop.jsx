import { Pressable, StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import useTheme from "../../hooks/useTheme";

/** Dims the screen behind a sheet. Screen readers use the sheet's Close button instead. */
export default function SheetBackdrop({ animatedIndex, onPress }) {
	const { colors } = useTheme();
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], "clamp"),
	}));

	return (
		<Animated.View
			style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }, animatedStyle]}
		>
			<Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
		</Animated.View>
	);
}
