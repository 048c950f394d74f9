import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { spacing } from "../../styles/tokens";
import Chip from "./Chip";

// Part of the previous chip stays visible, to show that the strip scrolls.
const SCROLL_OFFSET = 96;

/**
 * A single-choice row of chips that scrolls to the edges of the screen and keeps the selected
 * chip in view. `options` is `[{value, label, icon?}]`.
 */
export default function ChipStrip({ options, value, onChange, label, style }) {
	const scrollView = useRef(null);
	const [offsets, setOffsets] = useState({});
	const isMotionReduced = useReducedMotion();
	const selectedOffset = offsets[value];

	useEffect(() => {
		if (selectedOffset !== undefined) {
			scrollView.current?.scrollTo({
				x: Math.max(0, selectedOffset - SCROLL_OFFSET),
				animated: !isMotionReduced,
			});
		}
	}, [selectedOffset, isMotionReduced]);

	function recordOffset(optionValue, { x }) {
		setOffsets((current) => ({ ...current, [optionValue]: x }));
	}

	return (
		<View role="radiogroup" aria-label={label} style={[styles.strip, style]}>
			<ScrollView
				ref={scrollView}
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			>
				{options.map((option) => (
					<Chip
						key={String(option.value)}
						label={option.label}
						icon={option.icon}
						selected={option.value === value}
						onPress={() => onChange(option.value)}
						onLayout={(event) => recordOffset(option.value, event.nativeEvent.layout)}
					/>
				))}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { marginHorizontal: -spacing.lg },
	content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
