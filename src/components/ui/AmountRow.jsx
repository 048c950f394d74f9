import { StyleSheet } from "react-native";

import Row from "./Row";
import Text from "./Text";

/** A `label` with its formatted `value` at the end of the line. `emphasis` marks a total. */
export default function AmountRow({ label, value, tone, color, emphasis = false, style }) {
	const textProps = { tone, color, size: emphasis ? 20 : undefined };
	return (
		<Row accessible wrap={emphasis} gap="md" align="flex-start" style={[styles.row, style]}>
			<Text {...textProps} weight={emphasis ? "bold" : "regular"} style={styles.label}>
				{label}
			</Text>
			<Text
				{...textProps}
				weight={emphasis ? "bold" : "semibold"}
				align="right"
				tabular
				style={[styles.value, !emphasis && styles.limitedValue]}
			>
				{value}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { rowGap: 0 },
	label: { flexShrink: 1 },
	value: { marginLeft: "auto" },
	limitedValue: { maxWidth: "70%" },
});
