import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { renderApp } from "../../../test/renderApp";

const RESET_URL = "/auth/reset-password";

async function submitFromLink(role) {
	const { user } = await renderApp({ role, route: "ResetPassword", params: { token: "abc" } });
	await user.paste(screen.getByLabelText("New password"), "long enough");
	await user.press(screen.getByRole("button", { name: "Save new password" }));
}

test("Forgot password requests the e-mail in the app's language and asks for its code", async () => {
	api.onPost("/auth/forgot-password").reply(204);
	const params = { email: "maya@example.com" };
	const { user } = await renderApp({ role: null, route: "ForgotPassword", params });

	await user.press(screen.getByRole("button", { name: "Send reset e-mail" }));

	expect(await screen.findByText(/^If maya@example.com has an account/)).toBeOnTheScreen();
	expect(getRequestBodies("post", "/auth/forgot-password")).toEqual([
		{ ...params, language: "en" },
	]);
});

test.each([
	["signed out", null],
	["signed in", "owner"],
])("a reset from the link ends on Sign in when %s", async (_description, role) => {
	api.onPost(RESET_URL).reply(204);

	await submitFromLink(role);

	expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
	expect(getRequestBodies("post", RESET_URL)).toEqual([{ token: "abc", password: "long enough" }]);
});

test("an expired code gets an error at its field, and the password is kept", async () => {
	const fields = { token: { code: "reset_code_invalid" } };
	api.onPost(RESET_URL).reply(422, { code: "validation_failed", fields });

	await submitFromLink(null);

	expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
	expect(screen.getByLabelText("New password")).toHaveDisplayValue("long enough");
});
