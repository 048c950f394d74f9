import { StyleSheet } from "react-native";

import Card from "./Card";
import FittedText from "./FittedText";
import Row from "./Row";
import Text from "./Text";

/** A labelled figure. Tiles share the width of a `<Row align="stretch">` equally. */
export default function StatTile({ label, value, tone, accessory, caption, style, ...cardProps }) {
	return (
		<Card style={[styles.tile, style]} {...cardProps}>
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{label}
			</Text>
			<Row wrap gap="xs">
				<FittedText size={20} tone={tone} style={styles.value}>
					{value}
				</FittedText>
				{accessory}
			</Row>
			{caption ? (
				<Text variant="tiny" tone="secondary">
					{caption}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	tile: { flex: 1, gap: 2, justifyContent: "space-between" },
	value: { flexGrow: 1, flexShrink: 1, flexBasis: 72, justifyContent: "center" },
});
