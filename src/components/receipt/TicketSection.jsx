import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import AmountRow from "../ui/AmountRow";
import Column from "../ui/Column";
import Text from "../ui/Text";

const NOTCH_SIZE = 22;

/**
 * A dashed rule, then `rows`, `[{key, label, value, details?, tone?, emphasis?}]`, and `children`.
 * `notched` cuts a half circle into the paper at each end of the rule.
 */
export default function TicketSection({ title, rows = [], notched = false, children }) {
	const { paper } = useTheme();
	const styles = useStyles(createStyles);

	if (rows.length === 0 && !children) {
		return null;
	}

	return (
		<Column gap="sm">
			<View aria-hidden style={styles.rule}>
				<Svg width="100%" height={2}>
					<Line x1="0" x2="100%" y1={1} y2={1} stroke={paper.rule} strokeDasharray="4 3" />
				</Svg>
				{notched && <View style={[styles.notch, styles.leftNotch]} />}
				{notched && <View style={[styles.notch, styles.rightNotch]} />}
			</View>
			{title ? (
				<Text variant="label" color={paper.textSecondary}>
					{title}
				</Text>
			) : null}
			{rows.map(({ key, label, value, details = [], tone, emphasis }) => (
				<View key={key ?? label}>
					<AmountRow
						label={label}
						value={value}
						emphasis={emphasis}
						color={tone === "secondary" ? paper.textSecondary : (paper[tone] ?? paper.text)}
					/>
					{details.map((detail, index) => (
						<Text key={index} variant="caption" color={paper.textSecondary}>
							{detail}
						</Text>
					))}
				</View>
			))}
			{children}
		</Column>
	);
}

const createStyles = ({ colors, isDark, spacing }) => ({
	rule: { justifyContent: "center", marginBottom: spacing.xs },
	notch: {
		position: "absolute",
		width: NOTCH_SIZE,
		height: NOTCH_SIZE,
		borderRadius: NOTCH_SIZE / 2,
		borderWidth: isDark ? 0 : 1,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	leftNotch: { left: -spacing.xl - NOTCH_SIZE / 2 },
	rightNotch: { right: -spacing.xl - NOTCH_SIZE / 2 },
});
