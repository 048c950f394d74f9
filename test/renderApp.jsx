import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import App from "../src/app/App";
import ROUTES from "../src/app/routes";
import useSessionStore from "../src/stores/useSessionStore";
import { api } from "./api";
import { buildUser } from "./factories";

const FIXTURE_ROUTE_NAME = "Fixture";

const isNavigationReady = () => useSessionStore.getState().isLaunchHandled;
const isRecoveryShown = () => screen.queryByRole("button", { name: "Back to Home" }) !== null;

function createServices(token) {
	let storedToken = token;
	return {
		tokenStorage: {
			getToken: async () => storedToken,
			setToken: async (value) => (storedToken = value),
			clearToken: async () => (storedToken = null),
		},
		cacheStorage: AsyncStorage,
		sharing: { shareFile: jest.fn(async () => {}) },
		printing: { printHtml: jest.fn(async () => {}) },
		files: {
			downloadFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
			pickDocument: jest.fn(async () => null),
			createFormPart: jest.fn(async ({ name }) => name),
		},
		// Choose a value with `fireEvent(screen.getByTestId("date-picker"), "select", value)`.
		DatePicker: (props) => <View testID="date-picker" {...props} />,
	};
}

/**
 * Renders the whole app at `route`, signed in as `role`; `role: null` starts signed out.
 * `store` and `brand` override the factories' fields, and `currentUser` replaces `/auth/me`.
 * Returns Testing Library's `user` and the device `services`.
 */
export async function renderApp({
	role = "owner",
	route,
	params,
	store,
	brand,
	permissions,
	currentUser = buildUser({ role: role ?? "owner", store, brand, permissions }),
	services: serviceOverrides,
} = {}) {
	const services = { ...createServices(role && "test-token"), ...serviceOverrides };
	api.onGet("/auth/me").reply(200, currentUser);
	useSessionStore.setState({
		pendingRoute: route ? { name: route, params } : null,
		isLaunchHandled: false,
	});

	await render(<App apiUrl="http://api.test" services={services} />);
	await waitFor(() => expect(isNavigationReady() || isRecoveryShown()).toBe(true));
	return { user: userEvent.setup(), services };
}

/** Renders `element` as a screen of the app, with the options of `renderApp`. */
export function renderInApp(element, options) {
	const Fixture = () => element;
	const index = ROUTES.findIndex(({ name }) => name === FIXTURE_ROUTE_NAME);
	ROUTES[index === -1 ? ROUTES.length : index] = {
		name: FIXTURE_ROUTE_NAME,
		getComponent: () => Fixture,
		phases: ["signedOut", "inStore"],
	};
	return renderApp({ ...options, route: FIXTURE_ROUTE_NAME });
}

export function setOnline(isOnline) {
	return act(async () => onlineManager.setOnline(isOnline));
}

/** Polls at once, as the app does when it returns to the foreground. */
export function pollNow() {
	return act(async () => {
		focusManager.setFocused(false);
		focusManager.setFocused(true);
	});
}
