import useStyles from "../../hooks/useStyles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A selectable tile with a `label`, and an `icon` above it or a `detail` below it. `inline`
 * puts the icon beside the label.
 */
export default function ChoiceTile({
	label,
	detail,
	icon,
	selected,
	inline = false,
	role = "radio",
	style,
	...touchableProps
}) {
	const styles = useStyles(createStyles);
	const unselectedTone = icon ? "secondary" : undefined;
	const tone = selected ? "primary" : unselectedTone;

	return (
		<Touchable
			role={role}
			aria-checked={selected}
			style={[styles.tile, inline && styles.inline, selected && styles.selected, style]}
			{...touchableProps}
		>
			{icon && <Icon name={icon} size={inline ? 20 : 24} tone={tone} />}
			<Text
				variant={icon ? "caption" : "body"}
				weight="semibold"
				tone={tone}
				align="center"
				style={styles.label}
			>
				{label}
			</Text>
			{detail ? (
				<Text variant="caption" tone="secondary" align="center">
					{detail}
				</Text>
			) : null}
		</Touchable>
	);
}

const createStyles = ({ colors, radius, sizes, spacing, tones }) => ({
	tile: {
		minHeight: 56,
		alignItems: "center",
		justifyContent: "center",
		gap: 1,
		paddingHorizontal: 6,
		paddingVertical: spacing.sm,
		borderRadius: radius.control,
		borderWidth: 1.5,
		borderColor: colors.elevated,
		backgroundColor: colors.elevated,
	},
	inline: { minHeight: sizes.touchTarget, flexDirection: "row", gap: 6 },
	label: { flexShrink: 1 },
	selected: { borderColor: tones.primary.border, backgroundColor: tones.primary.tint },
});
