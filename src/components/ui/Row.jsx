import { View } from "react-native";

import { spacing } from "../../styles/tokens";

/** A horizontal flex container. `gap` is a key of `spacing`, or "none". */
export default function Row({
	gap = "sm",
	align = "center",
	justify,
	wrap = false,
	style,
	...viewProps
}) {
	const rowStyle = {
		flexDirection: "row",
		flexWrap: wrap ? "wrap" : "nowrap",
		alignItems: align,
		justifyContent: justify,
		columnGap: spacing[gap] ?? 0,
		rowGap: spacing[gap] ?? 0,
	};
	return <View style={[rowStyle, style]} {...viewProps} />;
}
