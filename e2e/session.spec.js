const { expect, setApiReachable, test } = require("./support/fixtures");

const OFFLINE_BANNER = "Offline — orders can't be saved";

test("a session and its store survive a restart", async ({ shop, openApp }) => {
	await shop.api.post(`/brands/${shop.brand.id}/stores`, { name: "Old Town", timezone: "UTC" });
	const page = await openApp(null);
	await page.getByRole("textbox", { name: "E-mail" }).fill(shop.owner.email);
	await page.getByRole("textbox", { name: "Password" }).fill(shop.owner.password);
	await page.getByRole("button", { name: "Sign in" }).click();
	await page.getByRole("button", { name: "Old Town" }).click();
	await expect(page.getByText("Revenue today")).toBeVisible();

	await page.reload();

	await expect(page.getByText("Revenue today")).toBeVisible();
	await expect(page.getByText("Old Town")).toBeVisible();
});

test("a token that was signed out elsewhere returns to Sign in", async ({ shop, openApp }) => {
	const page = await openApp(shop.owner);
	await expect(page.getByText("Revenue today")).toBeVisible();

	await shop.api.post("/auth/logout");

	await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
});

test("Home opens offline from the cache, and catches up on reconnection", async ({
	shop,
	openApp,
}) => {
	const item = await shop.addItem();
	await shop.addOrder({ item, qty: 2, status: "completed" });
	const page = await openApp(shop.owner);
	await page.waitForFunction(() =>
		localStorage.getItem("ambertill.cache")?.includes('"revenue":900'),
	);

	await setApiReachable(page, false);
	await page.reload();
	await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
	await expect(page.getByTestId("revenue-today")).toContainText("$9.00");

	await shop.addOrder({ item, status: "completed" });
	await setApiReachable(page, true);
	await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
	await expect(page.getByTestId("revenue-today")).toContainText("$13.50");
});
