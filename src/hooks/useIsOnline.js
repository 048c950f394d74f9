import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

/** Returns false while the API does not answer. */
export default function useIsOnline() {
	return useSyncExternalStore(subscribe, getSnapshot);
}
