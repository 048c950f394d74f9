const {
	addToCart,
	expectReceipt,
	getCartBar,
	getConfirmButton,
	openPayment,
	typeAmount,
} = require("./support/counter");
const { expect, openTab, setApiReachable, pressButton, test } = require("./support/fixtures");
const { stack } = require("./support/stack");

async function openPos(openApp, shop) {
	const page = await openApp(shop.owner);
	await openTab(page, "POS");
	return page;
}

async function fetchOrders(shop) {
	return (await shop.api.get(`/orders?storeId=${shop.store.id}`)).items;
}

/** Lets the next checkout reach the server, and drops its response. */
function dropCheckoutResponse(page) {
	return page.route(
		`${stack.apiUrl}/orders`,
		async (route) => {
			await route.fetch();
			await route.abort("connectionreset");
		},
		{ times: 1 },
	);
}

test("a dine-in order paid in cash gives change and occupies its table", async ({
	shop,
	openApp,
}) => {
	await shop.addItem();
	await shop.addTable({ label: "T1" });
	const page = await openPos(openApp, shop);

	await page.getByRole("radio", { name: "Dine-in" }).click();
	await page.getByRole("radio", { name: /^T1/ }).click();
	await addToCart(page, "Latte", 2);
	await openPayment(page);
	await typeAmount(page, "1000");
	await expect(page.getByRole("status", { name: "Change $1.00" })).toBeVisible();
	await getConfirmButton(page).click();

	await expect(page.getByRole("heading", { name: "Change due $1.00" })).toBeVisible();
	await expectReceipt(page, 1);
	expect(await fetchOrders(shop)).toMatchObject([
		{
			status: "pending",
			tableLabel: "T1",
			tenders: [{ amount: 900, tendered: 1000, change: 100 }],
		},
	]);
	await pressButton(page, "New order");
	await page.getByRole("radio", { name: "Dine-in" }).click();
	await expect(page.getByRole("radio", { name: "T1 Occupied" })).toBeDisabled();
});

test("Confirm stays disabled until the tenders reach the total", async ({ shop, openApp }) => {
	await shop.addItem();
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte", 2);
	await openPayment(page);

	await pressButton(page, "Split");
	await typeAmount(page, "500");
	await pressButton(page, "Add $5.00");
	await page.getByRole("radio", { name: "Card" }).click();
	await typeAmount(page, "300");
	await pressButton(page, "Add $3.00");

	await expect(page.getByRole("status", { name: "Left to collect $1.00" })).toBeVisible();
	await expect(getConfirmButton(page)).toBeDisabled();

	await page.getByRole("radio", { name: "Cash" }).click();
	await getConfirmButton(page).click();
	await expectReceipt(page, 1);
});

test("offline, Checkout is disabled and cached orders stay readable", async ({ shop, openApp }) => {
	await shop.addOrder({ item: await shop.addItem(), qty: 3 });
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte");
	await page.waitForFunction(() =>
		['"menu"', '"feed"'].every((text) => localStorage.getItem("ambertill.cache")?.includes(text)),
	);

	await setApiReachable(page, false);
	await page.goto("/");
	await openTab(page, "POS");

	await expect(page.getByRole("alert")).toHaveText(/Offline — orders can't be saved/);
	await expect(page.getByRole("button", { name: "Checkout" })).toBeDisabled();
	await expect(page.getByRole("button", { name: /^Quick pay/ })).toBeDisabled();
	await openTab(page, "Orders");
	await page.getByRole("button", { name: /\$13\.50/ }).click();
	await expect(page.getByText("3 × Latte")).toBeVisible();
});

test("a stale price creates no order, and shows what is left to collect", async ({
	shop,
	openApp,
}) => {
	const latte = await shop.addItem();
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte");
	await openPayment(page);
	await page.getByRole("radio", { name: "Card" }).click();

	await shop.api.patch(`/menu-items/${latte.id}`, { price: 500 });
	await getConfirmButton(page).click();

	await expect(page.getByText("The total changed from $4.50 to $5.00.")).toBeVisible();
	await expect(page.getByRole("status", { name: "Left to collect $0.50" })).toBeVisible();
	expect(await fetchOrders(shop)).toEqual([]);

	await pressButton(page, "Back");
	await expect(getCartBar(page)).toHaveAccessibleName("Open cart, 1 item, $5.00");
	await pressButton(page, "Checkout");
	await page.getByRole("radio", { name: "Cash" }).click();
	await getConfirmButton(page).click();
	await expectReceipt(page, 1);
	expect(await fetchOrders(shop)).toMatchObject([
		{ total: 500, tenders: [{ amount: 450 }, { amount: 50 }] },
	]);
});

test("a lost checkout response is recovered after a restart, as the same order", async ({
	shop,
	openApp,
}) => {
	await shop.addItem();
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte");
	await dropCheckoutResponse(page);
	await page.getByRole("button", { name: /^Quick pay/ }).click();
	await expect(page.getByRole("heading", { name: "Payment not confirmed" })).toBeVisible();
	const [savedOrder] = await fetchOrders(shop);

	await page.goto("/");
	await openTab(page, "POS");
	await pressButton(page, "Retry");

	await expect(page.getByText(`Order ${savedOrder.number}`)).toBeVisible();
	expect(await fetchOrders(shop)).toMatchObject([
		{ id: savedOrder.id, tenders: [{ amount: 450 }] },
	]);
});

test("a held cart is resumed after a restart, at the current price", async ({ shop, openApp }) => {
	const latte = await shop.addItem();
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte", 2);
	await getCartBar(page).click();
	await pressButton(page, "Hold cart");
	const holdSheet = page.getByRole("dialog", { name: "Hold this cart" });
	await holdSheet.getByLabel("Name").fill("Blue coat");
	await pressButton(holdSheet, "Hold cart");
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expect(getCartBar(page)).toBeHidden();

	await shop.api.patch(`/menu-items/${latte.id}`, { price: 500 });
	await page.goto("/");
	await openTab(page, "POS");
	await pressButton(page, "Held carts: 1");
	await page.getByRole("button", { name: /^Blue coat/ }).click();

	await expect(getCartBar(page)).toHaveAccessibleName("Open cart, 2 items, $10.00");
});

test("the receipt is shared as an image", async ({ shop, openApp }) => {
	await shop.addItem();
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte");
	await page.getByRole("button", { name: /^Quick pay/ }).click();

	const download = page.waitForEvent("download");
	await pressButton(page, "Share");

	expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test("Checkout from the cart asks for the missing table of a dine-in order", async ({
	shop,
	openApp,
}) => {
	await shop.addItem();
	await shop.addTable({ label: "T1" });
	const page = await openPos(openApp, shop);
	await addToCart(page, "Latte");
	await page.getByRole("radio", { name: "Dine-in" }).click();
	await pressButton(page.getByRole("dialog"), "Close");

	await getCartBar(page).click();
	await pressButton(page.getByRole("dialog", { name: "Cart" }), "Checkout");
	await page.getByRole("radio", { name: /^T1/ }).click();

	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expect(page.getByRole("button", { name: "Table, T1" })).toBeVisible();
});
