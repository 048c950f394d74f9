import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import SectionLabel from "./SectionLabel";
import Touchable from "./Touchable";

/** A bordered surface. `title` and `accessory` form its header; `tone` colours its border. */
export default function Card({
	title,
	accessory,
	tone,
	elevated = false,
	onPress,
	style,
	children,
	...containerProps
}) {
	const { tones } = useTheme();
	const styles = useStyles(createStyles);
	const Container = onPress ? Touchable : View;

	return (
		<Container
			onPress={onPress}
			style={[
				styles.card,
				elevated && styles.elevated,
				tone && { borderColor: tones[tone].border },
				style,
			]}
			{...containerProps}
		>
			{title ? <SectionLabel accessory={accessory}>{title}</SectionLabel> : null}
			{children}
		</Container>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	card: {
		gap: spacing.md,
		padding: 14,
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	elevated: { backgroundColor: colors.elevated, borderColor: colors.elevated },
});
