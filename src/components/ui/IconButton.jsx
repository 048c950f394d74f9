import { ActivityIndicator, View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A square button. `label` is its accessible name; `count` adds a counter to its corner. */
export default function IconButton({
	icon,
	label,
	tone,
	plain = false,
	active = false,
	loading = false,
	count = 0,
	style,
	...touchableProps
}) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);

	return (
		<Touchable
			aria-label={label}
			busy={loading}
			style={[styles.button, !plain && styles.filled, active && styles.active, style]}
			{...touchableProps}
		>
			{loading ? (
				<ActivityIndicator color={colors.text} aria-hidden />
			) : (
				<Icon name={icon} size={21} tone={active ? "primary" : tone} />
			)}
			{count > 0 && (
				<View style={styles.counter}>
					<Text variant="tiny" weight="bold" color={colors.onPrimary}>
						{count}
					</Text>
				</View>
			)}
		</Touchable>
	);
}

const createStyles = ({ colors, radius, sizes, spacing, tones }) => ({
	button: {
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.control,
	},
	filled: { backgroundColor: colors.elevated },
	active: {
		backgroundColor: tones.primary.tint,
		borderWidth: 1,
		borderColor: tones.primary.border,
	},
	counter: {
		position: "absolute",
		top: -spacing.xs,
		right: -spacing.xs,
		minWidth: 18,
		minHeight: 18,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.primaryFill,
	},
});
