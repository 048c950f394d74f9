import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor, within } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";

import { api } from "../../test/api";
import { buildStore, buildUser } from "../../test/factories";
import { pollNow, renderApp, renderInApp, setOnline } from "../../test/renderApp";

const OLD_TOWN = buildStore({ id: "store-2", name: "Old Town" });
const TWO_STORE_USER = buildUser({ stores: [buildStore(), OLD_TOWN] });

const readCache = async () => (await AsyncStorage.getItem("ambertill.cache")) ?? "";

test.each([
	["owner", ["Home", "POS", "Orders", "Reports", "More"]],
	["cashier", ["Home", "POS", "Orders", "Members", "More"]],
	["kitchen", ["Home", "Kitchen", "Orders", "More"]],
])("the %s role has its own tabs", async (role, labels) => {
	await renderApp({ role });

	expect(screen.getByTestId("tab-bar")).toHaveTextContent(labels.join(""));
});

test("More lists only what the role may open", async () => {
	await renderApp({ role: "cashier", route: "More" });

	const entries = within(await screen.findByTestId("more-entries"));
	expect(entries.getByRole("button", { name: "Account" })).toBeOnTheScreen();
	expect(entries.queryByRole("button", { name: "Staff" })).not.toBeOnTheScreen();
});

test("a user with several stores chooses one and lands on its Home", async () => {
	const { user } = await renderApp({ currentUser: TWO_STORE_USER });

	await user.press(screen.getByRole("button", { name: "Old Town" }));

	expect(await screen.findByTestId("tab-bar")).toBeOnTheScreen();
	expect(screen.getByText("Old Town")).toBeOnTheScreen();
});

test("losing access to the store leaves it", async () => {
	await renderApp();
	await screen.findByText("Revenue today");
	api.onGet("/auth/me").reply(200, buildUser({ stores: [] }));
	api.onGet("/orders").reply(403, { code: "forbidden" });

	await pollNow();

	expect(await screen.findByText("No stores yet")).toBeOnTheScreen();
});

test("a 401 returns to Sign in and clears the token and the cache", async () => {
	const { services } = await renderApp();
	await waitFor(async () => expect(await readCache()).toContain("Harbor Street"));
	api.onGet("/orders").reply(401, { code: "unauthorized" });

	await pollNow();

	expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
	expect(await services.tokenStorage.getToken()).toBeNull();
	await waitFor(async () => expect(await readCache()).not.toContain("Harbor Street"));
});

test("the next user sees nothing that was cached for the previous one", async () => {
	const { user } = await renderApp();
	await screen.findByText("Revenue today");
	api.onGet("/orders").reply(401, { code: "unauthorized" });
	await pollNow();
	api.onPost("/auth/login").reply(200, { accessToken: "next-token" });
	api.onGet("/auth/me").reply(500, { code: "internal_error" });

	await user.paste(await screen.findByLabelText("E-mail"), "sam@example.com");
	await user.paste(screen.getByLabelText("Password"), "correct horse");
	await user.press(screen.getByRole("button", { name: "Sign in" }));

	expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
	expect(screen.queryByText("Harbor Street")).not.toBeOnTheScreen();
});

test("signing out works without a connection", async () => {
	api.onPost("/auth/logout").networkError();
	const { user } = await renderApp({ currentUser: TWO_STORE_USER });
	await setOnline(false);

	await user.press(screen.getByRole("button", { name: "Sign out" }));

	expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a link opens its screen on a cold start, above Home", async () => {
	getLinkingURL.mockReturnValueOnce("ambertill://stores");
	const { user } = await renderApp();
	await screen.findByText("Choose a store");

	await user.press(screen.getByRole("button", { name: "Back" }));

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
});

test("a render error shows the recovery screen, which leads back to Home", async () => {
	function BrokenScreen() {
		throw new Error("Render error of the test");
	}
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	const { user } = await renderInApp(<BrokenScreen />);

	await user.press(await screen.findByRole("button", { name: "Back to Home" }));

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
	consoleError.mockRestore();
});
