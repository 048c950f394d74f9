import "@testing-library/react-native/dont-cleanup-after-each";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";

import "../src/locales/i18n";
import { recordServerTime } from "../src/services/serverClock";
import { resetApi } from "./api";
import { createdStores } from "./zustandMock";

jest.mock("zustand", () => require("./zustandMock"));

configure({ asyncUtilTimeout: 10_000 });

// react-query's timers outlive the app. Garbage collection would keep it in memory for five
// minutes, and the throttled persister would write its cache into the next test's storage.
const queryTimers = new Set();

function trackTimer(timer) {
	queryTimers.add(timer);
	return timer;
}

timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delay) => trackTimer(setTimeout(callback, delay)),
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delay) => trackTimer(setInterval(callback, delay)),
	clearInterval: (timer) => clearInterval(timer),
});

// Testing Library's own cleanup first yields to the event loop, where the timers of the tab
// navigator and the lists would update the app outside act().
afterEach(async () => {
	await cleanup();
	queryTimers.forEach((timer) => clearTimeout(timer));
	queryTimers.clear();
});

beforeEach(async () => {
	for (const store of createdStores) {
		store.setState(store.getInitialState(), true);
	}
	onlineManager.setOnline(true);
	focusManager.setFocused(true);
	recordServerTime(new Date().toISOString());
	resetApi();
	await AsyncStorage.clear();
});
