import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onPress` in place of the default action of Android's back button, while mounted. */
export default function useBackButton(onPress) {
	const handlePress = useEffectEvent(onPress);

	useEffect(() => {
		if (Platform.OS !== "android") {
			return undefined;
		}
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handlePress();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
