import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import Row from "./Row";
import Text from "./Text";

const MAX_SHORT_LABEL_LENGTH = 12;

/** A `label` with its formatted `value` at the end of the line. `emphasis` marks a total. */
export default function AmountRow({ label, value, tone, color, emphasis = false, style }) {
	const { isCompact } = useLayout();
	const canWrap = emphasis || isCompact;
	const emphasisSize = isCompact ? 17 : 20;
	const textProps = { tone, color, size: emphasis ? emphasisSize : undefined };
	return (
		<Row accessible wrap={canWrap} gap="md" align="flex-start" style={[styles.row, style]}>
			<Text
				{...textProps}
				weight={emphasis ? "bold" : "regular"}
				style={[
					styles.label,
					isCompact && !emphasis && label.length > MAX_SHORT_LABEL_LENGTH && styles.longLabel,
				]}
			>
				{label}
			</Text>
			<Text
				{...textProps}
				weight={emphasis ? "bold" : "semibold"}
				align="right"
				tabular
				style={[styles.value, !canWrap && styles.limitedValue]}
			>
				{value}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { rowGap: 0 },
	label: { flexShrink: 1 },
	// The value moves to a line of its own only when it leaves the label less than this basis.
	longLabel: { flexGrow: 1, flexBasis: 130 },
	value: { maxWidth: "100%", marginLeft: "auto" },
	limitedValue: { maxWidth: "70%" },
});
