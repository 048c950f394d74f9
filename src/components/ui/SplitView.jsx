import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Column from "./Column";

/** Shows `start` beside `end` in a window with room for two columns, and otherwise above it. */
export default function SplitView({ start, end, ...viewProps }) {
	const { hasTwoColumns } = useLayout();

	return (
		<Column style={hasTwoColumns && styles.columns} {...viewProps}>
			<Column fill={hasTwoColumns}>{start}</Column>
			<Column fill={hasTwoColumns}>{end}</Column>
		</Column>
	);
}

const styles = StyleSheet.create({ columns: { flexDirection: "row", gap: spacing.lg } });
