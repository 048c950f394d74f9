const { expect, test } = require("./support/fixtures");

test("a suggested item is featured with a tap", async ({ shop, openApp }) => {
	const latte = await shop.addItem({ name: "Latte", price: 450, cost: 120 });
	const cake = await shop.addItem({ name: "Cake", price: 900, cost: 200 });
	await shop.addOrder({ item: latte, qty: 40, status: "completed" });
	await shop.addOrder({ item: cake, qty: 2, status: "completed" });
	const page = await openApp(shop.owner, { path: "/menu" });

	await page.getByRole("button", { name: "What to feature" }).click();
	await expect(page.getByText("Earns you $7.00 each, but sold only 2")).toBeVisible();
	await page.getByRole("button", { name: "Feature Cake" }).click();

	await expect(page.getByRole("button", { name: "Stop featuring Cake" })).toBeVisible();
	const { items } = await shop.api.get(`/brands/${shop.brand.id}/menu`);
	expect(items.filter((item) => item.featured).map((item) => item.name)).toEqual(["Cake"]);
});
