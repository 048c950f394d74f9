import { StyleSheet } from "react-native";

import Row from "./Row";
import Text from "./Text";

/** An upper-case heading, with an optional `accessory` element at the end of its line. */
export default function SectionLabel({ accessory, style, children }) {
	return (
		<Row justify="space-between" wrap style={style}>
			<Text variant="label" tone="secondary" role="heading" aria-level={2} style={styles.label}>
				{children}
			</Text>
			{accessory}
		</Row>
	);
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
