import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

function getLabelColor({ colors }, variant) {
	const colorsByVariant = { secondary: colors.text, ghost: colors.primary, danger: colors.danger };
	return colorsByVariant[variant] ?? colors.onPrimary;
}

/** `variant` is "primary", "secondary", "ghost", "success", "danger" or "destructive". */
export default function Button({
	label,
	icon,
	iconTone,
	trailingIcon,
	variant = "primary",
	size = "regular",
	loading = false,
	style,
	...touchableProps
}) {
	const theme = useTheme();
	const styles = useStyles(createStyles);
	const { isCompact } = useLayout();
	const color = getLabelColor(theme, variant);
	const isSmall = size === "small";

	return (
		<Touchable
			busy={loading}
			style={[
				styles.button,
				isSmall && styles.small,
				isCompact && styles.compact,
				styles[variant],
				style,
			]}
			{...touchableProps}
		>
			{variant === "primary" && (
				<LinearGradient
					colors={theme.gradients.primary}
					start={GRADIENT_START}
					end={GRADIENT_END}
					style={StyleSheet.absoluteFill}
				/>
			)}
			{loading && <ActivityIndicator color={color} aria-hidden />}
			{!loading && icon && (
				<Icon
					name={icon}
					tone={iconTone}
					color={iconTone ? undefined : color}
					style={styles.content}
				/>
			)}
			<Text
				weight={isSmall ? "semibold" : "bold"}
				size={isSmall || isCompact ? 14 : 16}
				color={color}
				align="center"
				style={[styles.content, styles.label]}
			>
				{label}
			</Text>
			{trailingIcon && <Icon name={trailingIcon} size={16} color={color} style={styles.content} />}
		</Touchable>
	);
}

const createStyles = ({ colors, radius, sizes, spacing, tones }) => ({
	button: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.xs,
		borderRadius: radius.control,
		overflow: "hidden",
	},
	small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
	compact: { paddingHorizontal: 10, gap: 6 },
	content: { position: "relative" },
	label: { flexShrink: 1 },
	primary: { backgroundColor: colors.primaryFill },
	secondary: { backgroundColor: colors.elevated, borderWidth: 1, borderColor: colors.border },
	success: { backgroundColor: colors.success },
	danger: { backgroundColor: tones.danger.tint },
	destructive: { backgroundColor: colors.danger },
});
