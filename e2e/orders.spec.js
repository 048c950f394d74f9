const { expect, openTab, setApiReachable, test } = require("./support/fixtures");

function getOrderRows(page) {
	return page.getByRole("button", { name: /\$\d/ });
}

/** Sells three orders: 1 to a member, 2 at a table, and 3, which is completed. */
async function addThreeOrders(shop) {
	const item = await shop.addItem();
	const table = await shop.addTable();
	const member = await shop.api.post(`/brands/${shop.brand.id}/members`, {
		name: "Ana Ruiz",
		phone: "5550001",
	});
	return [
		await shop.addOrder({ item, memberId: member.id }),
		await shop.addOrder({ item, qty: 2, type: "dine_in", tableId: table.id }),
		await shop.addOrder({ item, qty: 3, status: "completed" }),
	];
}

test("a cashier is not offered Cancel once the order is in progress", async ({ shop, openApp }) => {
	const order = await shop.addOrder({ item: await shop.addItem() });
	const page = await openApp(await shop.addStaff("cashier"));
	await openTab(page, "Orders");
	await getOrderRows(page).click();
	const cancelButton = page.getByRole("button", { name: "Cancel order" });
	await expect(cancelButton).toBeVisible();

	await shop.api.post(`/orders/${order.id}/status`, {
		status: "in_progress",
		expectedStatus: "pending",
	});

	await expect(page.getByText("Preparation started")).toBeVisible({ timeout: 15_000 });
	await expect(cancelButton).toBeHidden();
});

test("orders are found by number, member name and filters", async ({ shop, openApp }) => {
	const [, , completedOrder] = await addThreeOrders(shop);
	const page = await openApp(shop.owner, { path: "/orders" });
	const search = page.getByRole("searchbox");
	const rows = getOrderRows(page);
	await expect(rows).toHaveCount(3);

	await search.fill("ruiz");
	await expect(rows).toHaveText([/Ana Ruiz/]);
	await search.fill("2");
	await expect(rows).toHaveText([/\$9\.00/]);
	await search.fill(completedOrder.number);
	await expect(rows).toHaveText([/\$13\.50/]);

	await search.clear();
	await page.getByRole("radio", { name: "Pending" }).click();
	await expect(rows).toHaveCount(2);

	await page.getByRole("button", { name: "Filters" }).click();
	await page.getByRole("radio", { name: "Dine-in" }).click();
	await page.getByRole("button", { name: /^Table/ }).click();
	await page.getByRole("dialog", { name: "Table" }).getByText("T1").click();
	await page.getByRole("button", { name: "Show orders" }).click();
	await expect(rows).toHaveText([/Dine-in · T1/]);

	await page.getByRole("button", { name: "Filters" }).click();
	await page.getByRole("radio", { name: "Yesterday" }).click();
	await page.getByRole("button", { name: "Show orders" }).click();
	await expect(page.getByText("No orders match")).toBeVisible();
});

test("saved orders can be searched and opened after a cold start offline", async ({
	shop,
	openApp,
}) => {
	await addThreeOrders(shop);
	const page = await openApp(shop.owner, { path: "/orders" });
	await page.waitForFunction(() => localStorage.getItem("ambertill.cache")?.includes("Ana Ruiz"));
	await setApiReachable(page, false);
	await page.reload();

	await expect(page.getByText(/^Saved at/)).toBeVisible();
	await page.getByRole("searchbox").fill("ana");
	await expect(getOrderRows(page)).toHaveCount(1);
	await getOrderRows(page).click();

	await expect(page.getByText("1 × Latte")).toBeVisible();
	await expect(page.getByRole("button", { name: "Cancel order" })).toBeDisabled();
});
