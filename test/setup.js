import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import "../src/locales/i18n";
import { recordServerTime } from "../src/services/serverClock";
import { resetApi } from "./api";
import { createdStores } from "./zustandMock";

jest.mock("zustand", () => require("./zustandMock"));

configure({ asyncUtilTimeout: 10_000 });

// react-query's garbage collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delay) => setInterval(callback, delay).unref(),
	clearInterval: (timer) => clearInterval(timer),
});

// The whole app runs on real timers, so responses, list layout and tab transitions update it
// between the steps of a test. Only Testing Library's own scopes are act environments.
beforeAll(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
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
