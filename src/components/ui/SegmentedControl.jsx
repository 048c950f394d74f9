import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const INSET = 4;
const DENSE_SEGMENT_WIDTH = 76;
const SPRING = { duration: 260, dampingRatio: 0.85 };

/** A single choice among two to four `options`, `[{value, label, icon?}]`. */
export default function SegmentedControl({ options, value, onChange, label, disabled, style }) {
	const styles = useStyles(createStyles);
	const { isCompact, textScale } = useLayout();
	const [width, setWidth] = useState(0);
	const selectedIndex = options.findIndex((option) => option.value === value);
	const segmentWidth = (width - 2 * INSET) / options.length;
	const isDense = isCompact || (width > 0 && segmentWidth / textScale < DENSE_SEGMENT_WIDTH);

	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.track, style]}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
		>
			{width > 0 && selectedIndex >= 0 && (
				<Indicator width={segmentWidth} offset={selectedIndex * segmentWidth} />
			)}
			{options.map((option, index) => {
				const tone = index === selectedIndex ? "primary" : "secondary";
				return (
					<Touchable
						key={String(option.value)}
						role="radio"
						aria-checked={index === selectedIndex}
						disabled={disabled}
						onPress={() => onChange(option.value)}
						style={styles.segment}
					>
						{option.icon && !isDense && <Icon name={option.icon} size={16} tone={tone} />}
						<Text
							weight="semibold"
							size={isDense ? 11.5 : 14}
							tone={tone}
							align="center"
							numberOfLines={2}
							style={styles.label}
						>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

function Indicator({ width, offset }) {
	const styles = useStyles(createStyles);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(offset, SPRING) }],
	}));
	return <Animated.View style={[styles.indicator, { width }, animatedStyle]} />;
}

const createStyles = ({ colors, radius, spacing, tones }) => ({
	track: {
		flexDirection: "row",
		paddingHorizontal: INSET,
		borderRadius: radius.control,
		backgroundColor: colors.elevated,
	},
	indicator: {
		position: "absolute",
		top: INSET,
		bottom: INSET,
		left: INSET,
		borderRadius: radius.control - 3,
		borderWidth: 1,
		borderColor: tones.primary.border,
		backgroundColor: tones.primary.tint,
	},
	segment: {
		flex: 1,
		minHeight: 46,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 2,
		paddingVertical: spacing.sm,
	},
	label: { flexShrink: 1 },
});
