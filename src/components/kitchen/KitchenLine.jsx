import { View } from "react-native";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import { describeOptions } from "../../utils/orderRows";
import Row from "../ui/Row";
import Text from "../ui/Text";

const QUANTITY_SIZE = 27;

export default function KitchenLine({ line }) {
	const styles = useStyles(createStyles);
	const quantitySize = QUANTITY_SIZE * useLayout().textScale;
	const optionsText = describeOptions(line);

	return (
		<Row gap="md" align="flex-start">
			<View style={[styles.quantity, { minWidth: quantitySize, minHeight: quantitySize }]}>
				<Text weight="bold" tone="primary" tabular>
					{line.qty}
				</Text>
			</View>
			<View style={styles.texts}>
				<Row align="baseline" wrap style={styles.name}>
					<Text variant="heading" style={styles.text}>
						{line.nameSnapshot}
					</Text>
					{optionsText ? (
						<Text tone="secondary" style={styles.text}>
							{optionsText}
						</Text>
					) : null}
				</Row>
				{line.note ? (
					<Text weight="semibold" tone="primary">
						{line.note}
					</Text>
				) : null}
			</View>
		</Row>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	quantity: {
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
		borderRadius: radius.small,
		backgroundColor: colors.elevated,
	},
	texts: { flex: 1, paddingTop: 2 },
	name: { rowGap: 0 },
	text: { flexShrink: 1 },
});
