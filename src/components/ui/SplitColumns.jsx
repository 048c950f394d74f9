import { StyleSheet } from "react-native";

import useIsSplitLayout from "../../hooks/useIsSplitLayout";
import Column from "./Column";

/**
 * Shows `children` beside `secondary` when `useIsSplitLayout()` is true, and above it otherwise.
 * Pass that value to the Screen as `wide`.
 */
export default function SplitColumns({ secondary, children }) {
	const isSplit = useIsSplitLayout();

	return (
		<Column style={isSplit && styles.row}>
			<Column fill={isSplit}>{children}</Column>
			{secondary ? <Column fill={isSplit}>{secondary}</Column> : null}
		</Column>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
