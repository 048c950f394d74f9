import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { startConnectivityMonitor } from "./connectivity";

jest.useFakeTimers();

const WIFI = { type: "wifi", isConnected: true, isInternetReachable: true };

function emitNetworkState(state) {
	const [listener] = NetInfo.addEventListener.mock.lastCall;
	return listener(state);
}

beforeEach(() => {
	globalThis.fetch = jest.fn(async () => ({ ok: true }));
	startConnectivityMonitor("http://api.test/health");
});

test("a network with no internet access is online while the API answers", async () => {
	onlineManager.setOnline(false);

	await emitNetworkState({ ...WIFI, isInternetReachable: false });

	expect(onlineManager.isOnline()).toBe(true);
});

test("a network with internet access is offline while the API does not answer", async () => {
	fetch.mockRejectedValue(new TypeError("Network request failed"));

	await emitNetworkState(WIFI);

	expect(onlineManager.isOnline()).toBe(false);
});

test("the app goes online again with no network event once the API answers", async () => {
	fetch.mockResolvedValueOnce({ ok: false });
	await emitNetworkState(WIFI);

	await jest.advanceTimersToNextTimerAsync();

	expect(onlineManager.isOnline()).toBe(true);
});

test("the late failure of a superseded probe is ignored", async () => {
	let resolveFirstResponse;
	fetch.mockReturnValueOnce(new Promise((resolve) => (resolveFirstResponse = resolve)));
	const firstProbe = emitNetworkState(WIFI);
	await emitNetworkState(WIFI);

	resolveFirstResponse({ ok: false });
	await firstProbe;

	expect(onlineManager.isOnline()).toBe(true);
});

test("returning from the background reads the network state again", () => {
	const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
	NetInfo.refresh.mockClear();

	handleAppStateChange("active");

	expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
