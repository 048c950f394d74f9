import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const PROBE_TIMEOUT_MS = 5000;
const OFFLINE_PROBE_INTERVAL_MS = 3000;

/**
 * Drives react-query's online and focus state. "Online" means that `healthUrl` answers, so a
 * store network with no internet access is online when the API is on it.
 */
export function startConnectivityMonitor(healthUrl) {
	NetInfo.configure({
		reachabilityUrl: healthUrl,
		reachabilityMethod: "GET",
		reachabilityTest: async (response) => response.ok,
		reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
		reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
		useNativeReachability: false,
	});
	onlineManager.setEventListener((setOnline) =>
		NetInfo.addEventListener(({ isInternetReachable }) => {
			// The value is null while a probe is in flight.
			if (typeof isInternetReachable === "boolean") {
				setOnline(isInternetReachable);
			}
		}),
	);
	focusManager.setEventListener((setFocused) => {
		const subscription = AppState.addEventListener("change", (state) =>
			setFocused(state !== "background"),
		);
		return () => subscription.remove();
	});
}

/** Probes the API at once when a request's outcome contradicts the current online state. */
export function reportReachability(isReachable) {
	if (isReachable !== onlineManager.isOnline()) {
		NetInfo.refresh();
	}
}
