import { View } from "react-native";

import useSheetStore from "../../stores/useSheetStore";

/**
 * Hides its content from TalkBack while a sheet other than `sheetId` is on top. Android ignores
 * `accessibilityViewIsModal`, which does this on iOS. A dialog has a window of its own on both.
 */
export default function AccessibilityLayer({ sheetId, ...viewProps }) {
	const isCovered = useSheetStore(
		({ sheetIds }) => sheetIds.length > 0 && sheetIds.at(-1) !== sheetId,
	);

	// A collapsable view is created only while covered, which would reparent its native children.
	return (
		<View
			collapsable={false}
			importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
			{...viewProps}
		/>
	);
}
