import { screen } from "@testing-library/react-native";

import createFakePush from "../../../dev/push.fake";
import { api } from "../../../test/api";
import { getButton } from "../../../test/queries";
import { renderApp } from "../../../test/renderApp";
import { THEMES } from "../../styles/themes";

const getRadio = (name) => screen.getByRole("radio", { name });

async function changePassword() {
	const { user } = await renderApp({ route: "Account" });
	await user.press(getButton("Change password"));
	await user.paste(screen.getByLabelText("Current password"), "old password");
	await user.paste(screen.getByLabelText("New password"), "new password");
	await user.press(getButton("Save new password"));
}

test("applies the theme and the text size at once", async () => {
	const { user } = await renderApp({ route: "Account" });

	await user.press(getRadio("Light"));
	await user.press(getRadio("Largest"));

	expect(screen.getByText("maya@example.com")).toHaveStyle({
		color: THEMES.light.colors.textSecondary,
		fontSize: 13 * 1.35,
	});
});

test("changes the language at once", async () => {
	const { user } = await renderApp({ route: "Account" });

	await user.press(getRadio("Español"));

	expect(await screen.findByRole("heading", { name: "Cuenta" })).toBeOnTheScreen();
});

test("changes the password", async () => {
	api.onPost("/auth/change-password").reply(204);

	await changePassword();

	expect(await screen.findByText("Password changed")).toBeOnTheScreen();
});

test("shows a wrong current password at its field", async () => {
	const fields = { currentPassword: { code: "wrong_password" } };
	api.onPost("/auth/change-password").reply(422, { code: "validation_failed", fields });

	await changePassword();

	expect(await screen.findByText("This isn't your current password")).toBeOnTheScreen();
});

test("signs out after a confirmation", async () => {
	const { user } = await renderApp({ route: "Account" });

	await user.press(getButton("Sign out"));
	await user.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

	expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("has no notification control without a push service", async () => {
	await renderApp({ route: "Account" });

	expect(screen.queryByText("Order notifications")).toBeNull();
});

test.each([
	["granted", /^New orders reach this device/],
	["denied", /The kitchen queue still updates/],
])("explains a notification permission that is %s", async (permission, expectedText) => {
	const services = { push: createFakePush({ permission }) };
	const { user } = await renderApp({ route: "Account", services });

	await user.press(getButton(/Order notifications/));

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
