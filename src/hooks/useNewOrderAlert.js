import { useIsFocused } from "@react-navigation/native";
import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useEffectEvent, useRef } from "react";

import newOrderSound from "../../assets/sounds/new-order.wav";
import useKitchenStore from "../stores/useKitchenStore";

// The screen has its own mute button, and a kitchen's music keeps playing under the chime.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: "mixWithOthers" };

/** Plays a chime and a haptic when `openOrders`, null until it has loaded, gains an order. */
export default function useNewOrderAlert(openOrders) {
	const player = useAudioPlayer(newOrderSound);
	const isFocused = useIsFocused();
	const isMuted = useKitchenStore((state) => state.isMuted);
	const knownIdsRef = useRef(null);

	const playAlert = useEffectEvent(async () => {
		if (isFocused && !isMuted) {
			notificationAsync(NotificationFeedbackType.Warning);
			await setAudioModeAsync(AUDIO_MODE);
			await player.seekTo(0);
			player.play();
		}
	});

	useEffect(() => {
		const knownIds = knownIdsRef.current;
		knownIdsRef.current = openOrders && new Set(openOrders.map(({ id }) => id));
		if (knownIds && openOrders?.some(({ id }) => !knownIds.has(id))) {
			playAlert();
		}
	}, [openOrders]);
}
