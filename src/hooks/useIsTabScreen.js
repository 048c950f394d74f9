import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";

/** Returns whether the calling screen is shown above the tab bar. */
export default function useIsTabScreen() {
	return use(BottomTabBarHeightContext) !== undefined;
}
