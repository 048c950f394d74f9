const { readFile } = require("node:fs/promises");

const { addToCart, expectReceipt, getConfirmButton, openPayment } = require("./support/counter");
const { expect, openTab, test } = require("./support/fixtures");

/** Returns a time zone in which it is now between `hour`:00 and `hour`:59. */
function findTimeZone(hour) {
	const offset = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
	// The names of these zones have the opposite sign of their offsets.
	return `Etc/GMT${offset > 0 ? "-" : "+"}${Math.abs(offset)}`;
}

async function openReport(page, name) {
	await openTab(page, "Reports");
	await page.getByRole("radio", { name }).click();
}

function getRow(page, label) {
	return page.getByTestId("figure-row").filter({ hasText: label });
}

test("orders at 08:00 and 12:00 store time are one breakfast and one lunch", async ({
	shop,
	openApp,
}) => {
	const item = await shop.addItem();
	const setTimeZone = (timezone) => shop.api.patch(`/stores/${shop.store.id}`, { timezone });
	for (const hour of [8, 12]) {
		await setTimeZone(findTimeZone(hour));
		await shop.addOrder({ item, status: "completed" });
	}
	// No zone has a later date, so a range that ends today contains both orders.
	await setTimeZone("Pacific/Kiritimati");
	const page = await openApp(shop.owner);

	await openReport(page, "Time periods");

	await expect(getRow(page, "Breakfast")).toContainText("1 order");
	await expect(getRow(page, "Lunch")).toContainText("1 order");
	await expect(getRow(page, "Dinner")).toContainText("0 orders");
});

test("two lattes sold at the counter make a profit of 6.60 once completed", async ({
	shop,
	openApp,
}) => {
	await shop.addItem({ name: "Latte", price: 450, cost: 120 });
	const page = await openApp(shop.owner);
	await openTab(page, "POS");
	await addToCart(page, "Latte", 2);
	await openPayment(page);
	await getConfirmButton(page).click();
	await expectReceipt(page, 1);
	const [order] = (await shop.api.get(`/orders?storeId=${shop.store.id}`)).items;
	const statusPath = `/orders/${order.id}/status`;
	await shop.api.post(statusPath, { status: "in_progress", expectedStatus: "pending" });
	await shop.api.post(statusPath, { status: "completed", expectedStatus: "in_progress" });
	await page.goto("/");

	await openReport(page, "Profit");

	await expect(page.getByTestId("report-headline")).toContainText("$6.60");
});

test("the lines of a range are exported as CSV with no formula", async ({ shop, openApp }) => {
	const item = await shop.addItem({ name: "=Latte" });
	await shop.addOrder({ item, qty: 2, status: "completed" });
	const page = await openApp(shop.owner, { path: "/reports" });

	await page.getByRole("button", { name: "Export as CSV" }).click();
	const downloadPromise = page.waitForEvent("download");
	await page.getByRole("button", { name: "Items sold" }).click();
	const download = await downloadPromise;

	expect(download.suggestedFilename()).toMatch(/^lines-.*\.csv$/);
	expect(await readFile(await download.path(), "utf8")).toContain("Drinks,'=Latte,,2,4.50,9.00,");
});
