import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import Text from "../ui/Text";

const OFFSET = 12;

/** The values of the selected point, on the side of `x` that has more room. */
export default function ChartTooltip({ x, chartWidth, title, value, details = [] }) {
	const styles = useStyles(createStyles);
	const position = x > chartWidth / 2 ? { right: chartWidth - x + OFFSET } : { left: x + OFFSET };

	return (
		<View style={[styles.tooltip, position]}>
			<Text variant="tiny" tone="secondary">
				{title}
			</Text>
			{value ? (
				<Text weight="bold" tabular>
					{value}
				</Text>
			) : null}
			{details.map((detail) => (
				<Text key={detail} variant="tiny" tone="secondary" tabular>
					{detail}
				</Text>
			))}
		</View>
	);
}

const createStyles = ({ colors, radius }) => ({
	tooltip: {
		position: "absolute",
		top: 0,
		paddingHorizontal: 10,
		paddingVertical: 6,
		borderRadius: radius.small,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
		boxShadow: `0 4px 12px ${colors.shadow}`,
	},
});
