import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";

const NOTCH_SIZE = 18;
// The padding and border of a Card.
const CARD_INSET = 15;

/** A dashed rule that ends in a notch at each edge of its Card. */
export default function Perforation() {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);

	return (
		<View aria-hidden style={styles.row}>
			<View style={styles.notch} />
			<View style={styles.rule}>
				<Svg width="100%" height={2}>
					<Line
						x1="0"
						x2="100%"
						y1={1}
						y2={1}
						stroke={colors.border}
						strokeWidth={2}
						strokeDasharray="5 5"
					/>
				</Svg>
			</View>
			<View style={[styles.notch, styles.mirrored]} />
		</View>
	);
}

const createStyles = ({ colors, spacing }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: CARD_INSET - NOTCH_SIZE / 2,
		marginHorizontal: -CARD_INSET,
		marginVertical: -spacing.sm,
	},
	mirrored: { transform: [{ scaleX: -1 }] },
	rule: { flex: 1 },
	notch: {
		width: NOTCH_SIZE / 2,
		height: NOTCH_SIZE,
		borderTopRightRadius: NOTCH_SIZE / 2,
		borderBottomRightRadius: NOTCH_SIZE / 2,
		borderWidth: 1,
		borderLeftWidth: 0,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
});
