import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { renderApp } from "../../../test/renderApp";

async function submitCredentials(user, email = "maya@example.com") {
	await user.paste(screen.getByLabelText("E-mail"), email);
	await user.paste(screen.getByLabelText("Password"), " secret password ");
	await user.press(screen.getByRole("button", { name: "Sign in" }));
}

test("signing in opens Home and stores the token", async () => {
	api.onPost("/auth/login").reply(200, { accessToken: "new-token" });
	const { user, services } = await renderApp({ role: null });

	await submitCredentials(user);

	expect(await screen.findByText("Harbor Street")).toBeOnTheScreen();
	expect(await services.tokenStorage.getToken()).toBe("new-token");
});

test("the e-mail is trimmed and the password is sent as typed", async () => {
	api.onPost("/auth/login").reply(401, { code: "invalid_credentials" });
	const { user } = await renderApp({ role: null });

	await submitCredentials(user, "maya@example.com ");

	await screen.findByText("The e-mail or password is incorrect.");
	expect(getRequestBodies("post", "/auth/login")).toEqual([
		{ email: "maya@example.com", password: " secret password " },
	]);
});

test.each([
	["networkError", "Can't reach the server. Check your connection and try again."],
	["timeout", "The server took too long to answer. Try again."],
])("a %s shows an error and keeps the form", async (failure, message) => {
	api.onPost("/auth/login")[failure]();
	const { user } = await renderApp({ role: null });

	await submitCredentials(user);

	expect(await screen.findByText(message)).toBeOnTheScreen();
	expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("maya@example.com");
});

test("a malformed e-mail is refused at its field without a request", async () => {
	const { user } = await renderApp({ role: null });

	await submitCredentials(user, "maya");

	expect(await screen.findByText("Enter a valid e-mail address")).toBeOnTheScreen();
	expect(api.history.post).toEqual([]);
});
