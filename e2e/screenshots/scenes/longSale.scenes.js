const { addToCart } = require("../../support/counter");
const { pressButton } = require("../../support/fixtures");
const { LONG_NAMES, createLongNameOwner, createLongNameShop } = require("../longNames");
const { openPayment, openPos, showCart, submitOptions, waitForSheet } = require("../posSteps");
const { scene } = require("../scene");

async function createOwnerWithOpenOrder() {
	const { owner, addOrder, item, table, member } = await createLongNameShop();
	await addOrder({ item, qty: 2, type: "dine_in", tableId: table.id, memberId: member.id });
	return owner;
}

async function openOptions(page, t) {
	await openPos(page, t);
	await addToCart(page, LONG_NAMES.item);
	await page.getByText(LONG_NAMES.choice).click();
	await waitForSheet(page, t);
}

async function chooseInSheet(page, name) {
	await page.getByRole("dialog").getByText(name).click();
	await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function fillCart(page, t) {
	await openOptions(page, t);
	await submitOptions(page);
	await page.getByRole("radio", { name: t("common:orderType.dine_in") }).click();
	await chooseInSheet(page, LONG_NAMES.table);
	await page
		.getByRole("button", { name: t("pos:member.add") })
		.first()
		.click();
	await chooseInSheet(page, LONG_NAMES.member);
}

async function openOrderList(page) {
	const row = page.getByRole("button", { name: LONG_NAMES.member }).first();
	await row.waitFor();
	return row;
}

const newSale = { createAccount: createLongNameOwner };
const openOrder = { createAccount: createOwnerWithOpenOrder };

scene("long-home", openOrder, ({ page, t }) => page.getByText(t("home:topSellers")).waitFor());

scene("long-pos-options", newSale, ({ page, t }) => openOptions(page, t));

scene("long-pos-tables", newSale, async ({ page, t }) => {
	await openPos(page, t);
	await page.getByRole("radio", { name: t("common:orderType.dine_in") }).click();
	await page.getByText(LONG_NAMES.table).hover();
});

scene("long-pos", newSale, ({ page, t }) => fillCart(page, t));

scene("long-pos-cart", newSale, async ({ page, t }) => {
	await fillCart(page, t);
	await showCart(page, t, 1);
});

scene("long-payment", newSale, async ({ page, t }) => {
	await fillCart(page, t);
	await openPayment(page, t);
});

scene("long-receipt", newSale, async ({ page, t }) => {
	await fillCart(page, t);
	await openPayment(page, t);
	await pressButton(page, t("payment:confirm"));
	await page.getByText(t("payment:receipt.sent")).hover();
});

scene("long-kitchen", { ...openOrder, path: "/kitchen" }, ({ page }) =>
	page.getByRole("timer").waitFor(),
);

scene("long-pickup-board", { ...openOrder, path: "/pickup-board" }, ({ page }) =>
	page.getByRole("listitem").first().waitFor(),
);

scene("long-orders", { ...openOrder, path: "/orders" }, ({ page }) => openOrderList(page));

scene("long-order-detail", { ...openOrder, path: "/orders" }, async ({ page, t }) => {
	await (await openOrderList(page)).click();
	await page.getByRole("button", { name: t("orders:detail.receipt") }).waitFor();
});

scene("long-refund", { ...newSale, path: "/orders" }, async ({ page, t }) => {
	await (await openOrderList(page)).click();
	await pressButton(page, t("orders:refund.action"));
	await pressButton(page, t("orders:refund.selectAll"));
});
