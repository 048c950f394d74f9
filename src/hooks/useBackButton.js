import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onPress` in place of the default action of Android's back button, while `isEnabled`. */
export default function useBackButton(onPress, isEnabled = true) {
	const handlePress = useEffectEvent(() => onPress());

	useEffect(() => {
		if (!isEnabled || Platform.OS !== "android") {
			return undefined;
		}
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handlePress();
			return true;
		});
		return () => subscription.remove();
	}, [isEnabled]);
}
