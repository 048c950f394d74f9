import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import StoreName from "../ui/StoreName";
import Text from "../ui/Text";

/** White paper with a heading. `ref` reaches the view to capture for sharing. */
export default function Ticket({ ref, title, subtitle, children }) {
	const { paper } = useTheme();
	const styles = useStyles(createStyles);

	return (
		<View ref={ref} collapsable={false} style={styles.frame}>
			<View style={styles.paper}>
				<View>
					<StoreName
						name={title}
						size={22}
						color={paper.text}
						align="center"
						role="heading"
						aria-level={2}
					/>
					{subtitle ? (
						<Text variant="caption" color={paper.textSecondary} align="center">
							{subtitle}
						</Text>
					) : null}
				</View>
				{children}
			</View>
		</View>
	);
}

const createStyles = ({ colors, isDark, paper, radius, spacing }) => ({
	frame: { width: "100%", maxWidth: 420, alignSelf: "center" },
	paper: {
		gap: spacing.md,
		padding: spacing.xl,
		overflow: "hidden",
		borderRadius: radius.card,
		borderWidth: isDark ? 0 : 1,
		borderColor: colors.border,
		backgroundColor: paper.background,
	},
});
