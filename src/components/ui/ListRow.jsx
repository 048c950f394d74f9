import { View } from "react-native";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A row of a list. It is bare inside a RowGroup, and `card` gives it a surface of its own.
 * `trailing` is part of the pressable area; `action` is a separate control beside it.
 */
export default function ListRow({
	title,
	subtitle,
	icon,
	tone = "primary",
	titleTone,
	leading,
	value,
	trailing,
	action,
	onPress,
	chevron = Boolean(onPress) && !trailing && !action,
	card = false,
	style,
	...containerProps
}) {
	const styles = useStyles(createStyles);
	const { isCompact } = useLayout();
	const hasIcon = Boolean(icon) && !(isCompact && (action || trailing));
	const Container = onPress ? Touchable : View;

	return (
		<View style={[styles.row, card && styles.card, style]}>
			<Container onPress={onPress} style={styles.content} {...containerProps}>
				{leading ?? (hasIcon && <IconTile icon={icon} tone={tone} size={40} />)}
				<View style={styles.texts}>
					<Text weight="semibold" tone={titleTone}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="caption" tone="secondary">
							{subtitle}
						</Text>
					) : null}
				</View>
				{value !== undefined && (
					<Text tone="secondary" align="right" tabular style={styles.value}>
						{value}
					</Text>
				)}
				{trailing}
				{chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
			</Container>
			{action ? <View style={styles.action}>{action}</View> : null}
		</View>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	row: { flexDirection: "row", alignItems: "center" },
	card: {
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	content: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		padding: spacing.md,
	},
	texts: { flex: 1 },
	value: { maxWidth: "45%" },
	action: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
});
