import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import ProgressBar from "../ui/ProgressBar";
import Touchable from "../ui/Touchable";
import ChartEmpty from "./ChartEmpty";
import ItemFigures from "./ItemFigures";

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
							<ItemFigures label={label} valueText={valueText} detail={detail} />
							<ProgressBar value={maxValue > 0 ? value / maxValue : 0} tone={tone} color={color} />
						</View>
						{onPress && <Icon name="chevron-forward" size={16} tone="secondary" />}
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
});
