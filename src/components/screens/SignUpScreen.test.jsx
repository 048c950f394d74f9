import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { buildUser } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";

async function submitSignUp({ name = "Maya Ortiz", password = "long enough" } = {}) {
	const currentUser = buildUser({ memberships: [] });
	const { user } = await renderApp({ role: null, route: "SignUp", currentUser });
	await user.paste(screen.getByLabelText("Your name"), name);
	await user.paste(screen.getByLabelText("E-mail"), "maya@example.com");
	await user.paste(screen.getByLabelText("Password"), password);
	await user.press(screen.getByRole("button", { name: "Create account" }));
}

test("a new account continues to Create brand", async () => {
	api.onPost("/auth/signup").reply(201, { accessToken: "new-token" });

	await submitSignUp();

	expect(await screen.findByText("Set up your business")).toBeOnTheScreen();
});

test.each([
	["a blank name", { name: "   " }, "Required"],
	["a 61-character name", { name: "a".repeat(61) }, "Use at most 60 characters"],
	["a NUL character", { name: "Ma\0ya" }, "Contains a character that can't be saved"],
	["a 7-character password", { password: "1234567" }, "Use at least 8 characters"],
])("%s is refused at its field", async (_, values, message) => {
	await submitSignUp(values);

	expect(await screen.findByText(message)).toBeOnTheScreen();
	expect(api.history.post).toEqual([]);
});

test("a name of 60 emoji is within the limit", async () => {
	api.onPost("/auth/signup").reply(201, { accessToken: "new-token" });

	await submitSignUp({ name: "🥐".repeat(60) });

	await screen.findByText("Set up your business");
	expect(getRequestBodies("post", "/auth/signup")).toHaveLength(1);
});

test("a 422 lands on its field and keeps what was typed", async () => {
	const fields = { email: { code: "duplicate" } };
	api.onPost("/auth/signup").reply(422, { code: "validation_failed", fields });

	await submitSignUp();

	expect(await screen.findByText("Already in use")).toBeOnTheScreen();
	expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Maya Ortiz");
});

test("a 422 for a field that the form lacks is still shown", async () => {
	const fields = { other: { code: "invalid" } };
	api.onPost("/auth/signup").reply(422, { code: "validation_failed", fields });

	await submitSignUp();

	expect(await screen.findByText(/Some details are not valid/)).toBeOnTheScreen();
});
