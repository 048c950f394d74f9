import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import Row from "../ui/Row";
import Text from "../ui/Text";

const MAX_INLINE_VALUE_LENGTH = 6;

/** The text of a bar or legend entry: one line, or `label` above its figures on a compact screen. */
export default function ItemFigures({ label, valueText, detail }) {
	const { isCompact } = useLayout();
	const isStacked = isCompact && (Boolean(detail) || valueText.length > MAX_INLINE_VALUE_LENGTH);
	const labelElement = (
		<Text weight="semibold" style={!isStacked && styles.label}>
			{label}
		</Text>
	);
	const valueElement = (
		<Text weight="semibold" tabular>
			{valueText}
		</Text>
	);
	const detailElement = detail ? (
		<Text variant="caption" tone="secondary" tabular>
			{detail}
		</Text>
	) : null;

	if (isStacked) {
		return (
			<View>
				{labelElement}
				<Row wrap align="baseline" justify="space-between" style={styles.figures}>
					{valueElement}
					{detailElement}
				</Row>
			</View>
		);
	}
	return (
		<Row align="baseline">
			{labelElement}
			{detailElement}
			{valueElement}
		</Row>
	);
}

const styles = StyleSheet.create({ label: { flex: 1 }, figures: { rowGap: 0 } });
