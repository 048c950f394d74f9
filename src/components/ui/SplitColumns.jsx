import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import Column from "./Column";

/**
 * Shows `children` beside `secondary` when `useLayout().hasTwoColumns` is true, and above it
 * otherwise.
 */
export default function SplitColumns({ secondary, children, ...viewProps }) {
	const { hasTwoColumns } = useLayout();

	return (
		<Column style={hasTwoColumns && styles.row} {...viewProps}>
			<Column fill={hasTwoColumns}>{children}</Column>
			{secondary ? <Column fill={hasTwoColumns}>{secondary}</Column> : null}
		</Column>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
