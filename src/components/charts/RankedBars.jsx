import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import Column from "../ui/Column";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ChartEmpty from "./ChartEmpty";

/**
 * Labelled horizontal bars, scaled to the largest value.
 * `items` is `[{key?, label, value, valueText, detail?, color?, leading?, onPress?}]`.
 */
export default function RankedBars({ items, tone, emptyMessage }) {
	if (items.length === 0) {
		return <ChartEmpty message={emptyMessage} />;
	}
	const maxValue = Math.max(...items.map((item) => item.value));

	return (
		<Column>
			{items.map(({ key, label, value, valueText, detail, color, leading, onPress }) => {
				const Container = onPress ? Touchable : View;
				return (
					<Container
						key={key ?? label}
						accessible
						onPress={onPress}
						style={[styles.row, onPress && styles.pressable]}
					>
						{leading}
						<View style={styles.content}>
							<Row wrap align="baseline" style={styles.texts}>
								<Text weight="semibold" numberOfLines={2} style={styles.label}>
									{label}
								</Text>
								<Row align="baseline" wrap justify="flex-end" style={styles.figures}>
									{detail ? (
										<Text variant="caption" tone="secondary" tabular>
											{detail}
										</Text>
									) : null}
									<Text weight="semibold" tabular>
										{valueText}
									</Text>
								</Row>
							</Row>
							<ProgressBar value={maxValue > 0 ? value / maxValue : 0} tone={tone} color={color} />
						</View>
					</Container>
				);
			})}
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	pressable: { minHeight: 44 },
	content: { flex: 1, gap: spacing.xs },
	texts: { rowGap: 0 },
	label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
	figures: { marginLeft: "auto", maxWidth: "100%", rowGap: 0 },
});
