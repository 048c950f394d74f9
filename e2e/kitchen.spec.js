const {
	expect,
	getButton,
	openFromMore,
	openTab,
	setApiReachable,
	test,
} = require("./support/fixtures");

const getBoardNumbers = (page, name) => page.getByRole("list", { name }).getByRole("listitem");

test("a finished order is Ready, frees its table and counts as revenue", async ({
	shop,
	openApp,
}) => {
	const table = await shop.addTable({ label: "T1" });
	const item = await shop.addItem();
	const kitchen = await openApp(await shop.addStaff("kitchen"));
	const counter = await openApp(shop.owner);
	await openTab(kitchen, "Kitchen");
	await openFromMore(counter, "Pickup board");
	await expect(kitchen.getByRole("heading", { name: "All caught up" })).toBeVisible();

	const order = await shop.addOrder({ item, qty: 2, type: "dine_in", tableId: table.id });
	await expect(kitchen.getByText("Dine-in · T1", { exact: true })).toBeVisible();
	await expect(getBoardNumbers(counter, "Preparing")).toHaveText(["1"]);

	await getButton(kitchen, "Start order 1").click();
	await expect(kitchen.getByRole("radio", { name: "In progress 1" })).toBeVisible();
	expect((await shop.api.get(`/orders/${order.id}`)).status).toBe("in_progress");

	await getButton(kitchen, "Finish order 1").click();
	await expect(kitchen.getByRole("heading", { name: "All caught up" })).toBeVisible();
	expect((await shop.api.get(`/orders/${order.id}`)).status).toBe("completed");
	await expect(getBoardNumbers(counter, "Ready")).toHaveText(["1"]);
	await expect(getBoardNumbers(counter, "Preparing")).toHaveCount(0);

	await getButton(counter, "Close the pickup board").click();
	await openFromMore(counter, "Tables");
	await expect(counter.getByRole("button", { name: /T1.*Free/ })).toBeVisible();
	await getButton(counter, "Back").click();
	await openTab(counter, "Home");
	await expect(counter.getByText("$9.00").first()).toBeVisible();
});

test("timers follow the server when the device's clock is a day ahead", async ({
	shop,
	openApp,
}) => {
	await shop.addOrder({ item: await shop.addItem() });
	const page = await openApp(shop.owner, { path: "/more" });
	await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);

	await page.goto("/kitchen");

	await expect(page.getByRole("timer")).toHaveText(/(^|\D)[0-4]:\d\d$/);
});

test("the queue says when it is stale, and catches up on a cancellation", async ({
	shop,
	openApp,
}) => {
	const order = await shop.addOrder({ item: await shop.addItem() });
	const page = await openApp(shop.owner, { path: "/kitchen" });
	await expect(getButton(page, "Start order 1")).toBeEnabled();

	await setApiReachable(page, false);
	await expect(page.getByText("Not updating.")).toBeVisible();
	await expect(getButton(page, "Start order 1")).toBeDisabled();
	await shop.api.post(`/orders/${order.id}/cancel`, { reason: "Customer left" });
	await setApiReachable(page, true);

	await expect(page.getByText("Order 1 was cancelled")).toBeVisible();
	await expect(page.getByText("Not updating.")).toBeHidden();
});
