import { StyleSheet } from "react-native";

import Row from "./Row";
import Text from "./Text";

/** A `label` with its formatted `value` at the end of the line. `emphasis` marks a total. */
export default function AmountRow({ label, value, tone, color, emphasis = false, style }) {
	const textProps = { tone, color, size: emphasis ? 20 : undefined };
	return (
		<Row accessible gap="md" align="flex-start" justify="space-between" style={style}>
			<Text {...textProps} weight={emphasis ? "bold" : "regular"} style={styles.label}>
				{label}
			</Text>
			<Text
				{...textProps}
				weight={emphasis ? "bold" : "semibold"}
				align="right"
				tabular
				style={styles.value}
			>
				{value}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { maxWidth: "70%" } });
