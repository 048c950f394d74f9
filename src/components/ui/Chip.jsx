import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A pill. With a boolean `selected` its role is "radio", unless `role` says "checkbox". Chips with
 * `fill` share the width of their row.
 */
export default function Chip({
	label,
	icon,
	trailingIcon,
	selected,
	role,
	fill = false,
	style,
	...touchableProps
}) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const color = selected ? colors.onPrimary : colors.textSecondary;
	const chipRole = role ?? (selected === undefined ? "button" : "radio");

	return (
		<Touchable
			role={chipRole}
			aria-checked={chipRole === "button" ? undefined : Boolean(selected)}
			style={[styles.target, fill && styles.fillTarget, style]}
			{...touchableProps}
		>
			<View style={[styles.pill, fill && styles.fillPill, selected && styles.selected]}>
				{icon && <Icon name={icon} size={16} color={color} />}
				<Text weight="semibold" size={14} color={color} style={styles.label}>
					{label}
				</Text>
				{trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
			</View>
		</Touchable>
	);
}

const createStyles = ({ colors, sizes }) => ({
	target: {
		minHeight: sizes.touchTarget,
		minWidth: sizes.touchTarget,
		maxWidth: 280,
		justifyContent: "center",
	},
	pill: {
		minHeight: 40,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 14,
		paddingVertical: 2,
		borderRadius: sizes.touchTarget / 2,
		backgroundColor: colors.elevated,
	},
	fillTarget: { flexGrow: 1, maxWidth: "100%" },
	fillPill: { paddingHorizontal: 6 },
	selected: { backgroundColor: colors.primaryFill },
	label: { flexShrink: 1 },
});
