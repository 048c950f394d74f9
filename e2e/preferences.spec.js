const { expect, getButton, test } = require("./support/fixtures");

test("a change of the device's language applies without a restart", async ({ openApp }) => {
	const page = await openApp(null);
	await expect(getButton(page, "Sign in")).toBeVisible();

	await page.evaluate(() => {
		Object.defineProperty(navigator, "languages", { value: ["es-MX"] });
		globalThis.dispatchEvent(new Event("languagechange"));
	});

	await expect(getButton(page, "Iniciar sesión")).toBeVisible();
});

test("the System theme follows the device without a restart", async ({ openApp }) => {
	const page = await openApp(null, { preferences: { theme: "system" }, colorScheme: "dark" });
	const emailField = page.getByRole("textbox", { name: "E-mail" });
	await expect(emailField).toHaveCSS("color", "rgb(248, 250, 252)");

	await page.emulateMedia({ colorScheme: "light" });

	await expect(emailField).toHaveCSS("color", "rgb(15, 23, 42)");
});
