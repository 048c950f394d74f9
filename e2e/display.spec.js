const { expect, getButton, openTab, test } = require("./support/fixtures");

const LONG_ITEM_NAME = "Five-tier pistachio and raspberry wedding cake with marzipan";
const LARGE_TEXT = { textSize: "extraLarge" };

function expectNotTruncated(text) {
	return expect
		.poll(() => text.evaluate((node) => node.scrollHeight - node.clientHeight))
		.toBeLessThan(2);
}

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

test("a 60-character name is whole in its POS tile and its order row", async ({
	shop,
	openApp,
}) => {
	await shop.addOrder({ item: await shop.addItem({ name: LONG_ITEM_NAME }) });
	const page = await openApp(shop.owner, { preferences: LARGE_TEXT });
	const name = page.getByRole("button").getByText(LONG_ITEM_NAME, { exact: true });

	await openTab(page, "POS");
	await expectNotTruncated(name);

	await openTab(page, "Orders");
	await expectNotTruncated(name);
});

test("a small phone in landscape with large text shows a whole row of tiles", async ({
	shop,
	openApp,
}) => {
	await shop.addItem();
	const viewport = { width: 568, height: 320 };
	const page = await openApp(shop.owner, { preferences: LARGE_TEXT, viewport });

	await openTab(page, "POS");

	await expect(page.getByRole("button", { name: /^Latte,/ })).toBeInViewport({ ratio: 0.99 });
});
