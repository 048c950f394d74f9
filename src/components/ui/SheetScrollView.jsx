import { useRef } from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";

// Space kept below the focused input, for its error message.
const INPUT_CLEARANCE = 40;

/**
 * The scrolling body of a sheet, which shrinks when the keyboard opens. iOS scrolls to an input
 * when it takes the focus but not when the scroll view shrinks afterwards, so this does.
 */
export default function SheetScrollView({ isKeyboardOpen, contentStyle, children }) {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);

	function revealFocusedInput({ nativeEvent: { layout } }) {
		const input = isKeyboardOpen ? TextInput.State.currentlyFocusedInput() : null;
		input?.measureLayout(contentRef.current, (_x, top, _width, height) => {
			const offset = Math.min(top, top + height + INPUT_CLEARANCE - layout.height);
			scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
		});
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			style={styles.scrollView}
			onLayout={revealFocusedInput}
		>
			<View ref={contentRef} collapsable={false} style={contentStyle}>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 1, flexShrink: 1 } });
