const { expect, test } = require("./support/fixtures");

test("an added table is occupied by an order, which its tile opens", async ({ shop, openApp }) => {
	const item = await shop.addItem();
	const page = await openApp(shop.owner, { path: "/tables" });
	await page.getByRole("button", { name: "Add table" }).click();
	await page.getByLabel("Area name").fill("Terrace");
	await page.getByRole("button", { name: "Save" }).click();
	await expect(page.getByRole("button", { name: /^T1 · Free/ })).toBeVisible();

	const { items: tables } = await shop.api.get(`/stores/${shop.store.id}/tables`);
	const order = await shop.addOrder({ item, type: "dine_in", tableId: tables[0].id });
	await page.getByRole("button", { name: /^T1 · Occupied/ }).click();

	await expect(page.getByText(order.number)).toBeVisible();
});

test("tax, a period boundary and the currency are saved from the settings", async ({
	shop,
	openApp,
}) => {
	const { categoryId } = await shop.addItem();
	const page = await openApp(shop.owner, { path: "/store-settings" });
	const saveButton = page.getByRole("button", { name: "Save" });

	await page.getByRole("button", { name: /^Tax/ }).click();
	await page.getByRole("radio", { name: "Added" }).click();
	await page.getByLabel("Tax rate").fill("8,875");
	await page.getByLabel("Drinks rate").fill("4");
	await saveButton.click();
	await page.getByRole("button", { name: /^Time periods/ }).click();
	await page.getByRole("button", { name: /^Lunch starts/ }).click();
	await page.getByTestId("date-picker").fill("11:15");
	await page.getByTestId("date-picker").press("Enter");
	await saveButton.click();
	await page.getByRole("button", { name: /^Brand and currency/ }).click();
	await page.getByRole("button", { name: /^Currency/ }).click();
	await page.getByRole("searchbox").fill("JPY");
	await page.getByRole("radio", { name: /JPY/ }).click();
	await saveButton.click();
	await page.getByRole("button", { name: "Change currency" }).click();

	await expect(page.getByText("Harbor Coffee · JPY")).toBeVisible();
	const { memberships } = await shop.api.get("/auth/me");
	expect(memberships[0].stores[0]).toMatchObject({
		taxMode: "exclusive",
		taxRate: "8.875",
		categoryTaxRates: { [categoryId]: "4" },
		periods: expect.arrayContaining([{ name: "breakfast", start: "06:00", end: "11:15" }]),
	});
});

test("the owner adds a second store and opens it", async ({ shop, openApp }) => {
	const page = await openApp({ token: shop.owner.token }, { path: "/store-settings" });

	await page.getByRole("button", { name: /^Add a store/ }).click();
	await page.getByLabel("Store name").fill("Old Town");
	await page.getByRole("button", { name: "Add store" }).click();
	await page.getByRole("button", { name: "Open", exact: true }).click();

	await expect(page.getByRole("button", { name: /Old Town/ })).toBeVisible();
});
