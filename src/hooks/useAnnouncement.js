import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read each new `message`. iOS ignores `aria-live`, which does this on Android. */
export default function useAnnouncement(message) {
	useEffect(() => {
		if (message && Platform.OS === "ios") {
			AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
		}
	}, [message]);
}
