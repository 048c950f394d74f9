import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

/** `action` and `secondaryAction` are Button props. `compact` fits a card or a sheet. */
export default function EmptyState({
	icon,
	tone,
	title,
	message,
	action,
	secondaryAction,
	compact = false,
}) {
	const { isCompact, isShort } = useLayout();
	const isSmall = compact || isCompact || isShort;

	return (
		<View
			style={[
				styles.container,
				!compact && styles.fill,
				!isSmall && styles.spacious,
				isCompact && styles.narrow,
			]}
		>
			<IconTile icon={icon} tone={tone} size={isSmall ? 56 : 96} style={styles.icon} />
			<Text variant={isSmall ? "heading" : "title"} align="center" role="heading" aria-level={2}>
				{title}
			</Text>
			{message ? (
				<Text tone="secondary" align="center" style={styles.message}>
					{message}
				</Text>
			) : null}
			{(action || secondaryAction) && (
				<View style={styles.actions}>
					{action && <Button {...action} />}
					{secondaryAction && <Button variant="secondary" {...secondaryAction} />}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		padding: spacing.lg,
	},
	fill: { flexGrow: 1 },
	spacious: { paddingVertical: spacing.xxl },
	narrow: { paddingHorizontal: 0 },
	icon: { marginBottom: spacing.sm },
	message: { maxWidth: 320 },
	actions: { width: "100%", maxWidth: 300, gap: 10, marginTop: spacing.md },
});
