import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const PROBE_TIMEOUT_MS = 5000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 3000;

async function probeApi(healthUrl) {
	const controller = new AbortController();
	const timeoutId = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
	try {
		return (await fetch(healthUrl, { signal: controller.signal })).ok;
	} catch {
		return false;
	} finally {
		clearTimeout(timeoutId);
	}
}

/** Probes on every NetInfo event and on a timer. Returns a function that stops probing. */
function subscribeToReachability(healthUrl, onResult) {
	let latestProbeId = 0;
	let timeoutId;

	function cancelProbe() {
		latestProbeId += 1;
		clearTimeout(timeoutId);
	}

	async function runProbe() {
		cancelProbe();
		const probeId = latestProbeId;
		const isReachable = await probeApi(healthUrl);
		if (probeId === latestProbeId) {
			const intervalMs = isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
			timeoutId = setTimeout(runProbe, intervalMs);
			onResult(isReachable);
		}
	}

	const unsubscribe = NetInfo.addEventListener(runProbe);
	return () => {
		unsubscribe();
		cancelProbe();
	};
}

/**
 * Drives react-query's online and focus state. "Online" means that `healthUrl` answers, so a
 * store network with no internet access is online when the API is on it.
 */
export function startConnectivityMonitor(healthUrl) {
	// NetInfo's own probe is off: on Android, each event replaces its result with the system's
	// internet check, even with `useNativeReachability: false`.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	onlineManager.setEventListener((setOnline) => subscribeToReachability(healthUrl, setOnline));
	focusManager.setEventListener((setFocused) => {
		const subscription = AppState.addEventListener("change", (state) => {
			setFocused(state !== "background");
			// iOS reports no network change to a suspended app.
			if (state === "active") {
				NetInfo.refresh();
			}
		});
		return () => subscription.remove();
	});
}

/** Probes the API at once when a request's outcome contradicts the current online state. */
export function reportReachability(isReachable) {
	if (isReachable !== onlineManager.isOnline()) {
		NetInfo.refresh();
	}
}
