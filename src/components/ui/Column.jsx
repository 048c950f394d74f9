import { View } from "react-native";

import { spacing } from "../../styles/tokens";

/** A vertical flex container. `gap` is a key of `spacing`; `fill` takes the remaining space. */
export default function Column({ gap = "md", align, fill = false, style, ...viewProps }) {
	return (
		<View
			style={[{ gap: spacing[gap] ?? 0, alignItems: align }, fill && { flex: 1 }, style]}
			{...viewProps}
		/>
	);
}
