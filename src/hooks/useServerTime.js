import { useSyncExternalStore } from "react";

import { getServerNow } from "../services/serverClock";

const TICK_INTERVAL_MS = 1000;

const listeners = new Set();
let tickTime = 0;
let intervalId = null;

function advanceTick() {
	tickTime = getServerNow();
	listeners.forEach((listener) => listener());
}

function subscribeToTicks(listener) {
	if (listeners.size === 0) {
		intervalId = setInterval(advanceTick, TICK_INTERVAL_MS);
	}
	listeners.add(listener);
	return () => {
		listeners.delete(listener);
		if (listeners.size === 0) {
			clearInterval(intervalId);
		}
	};
}

function getTickTime() {
	// No tick runs while nothing subscribes, or while the app is suspended.
	if (Math.abs(getServerNow() - tickTime) > 2 * TICK_INTERVAL_MS) {
		tickTime = getServerNow();
	}
	return tickTime;
}

/**
 * Returns `select(now)`, a primitive derived from the server's time in epoch milliseconds. All
 * callers share one timer, and each re-renders only when its value changes.
 */
export default function useServerTime(select) {
	return useSyncExternalStore(subscribeToTicks, () => select(getTickTime()));
}
