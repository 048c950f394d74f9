const { createShop } = require("../../support/accounts");
const { addToCart, typeAmount } = require("../../support/counter");
const { pressButton, setApiReachable } = require("../../support/fixtures");
const { fillCart, openPayment, openPos } = require("../posSteps");
const { scene } = require("../scene");

async function openDemoPayment(page, t) {
	await fillCart(page, t);
	await openPayment(page, t);
}

async function payCash(page, t) {
	await openDemoPayment(page, t);
	await typeAmount(page, "2000");
	await pressButton(page, t("payment:confirm"));
	await page.getByText(t("payment:receipt.sent")).hover();
}

async function createOwnerWithTaxAndTips() {
	const shop = await createShop();
	const settings = { taxMode: "exclusive", taxRate: "8.875", tipsEnabled: true };
	await shop.api.patch(`/stores/${shop.store.id}`, settings);
	return { ...shop.owner, item: await shop.addItem() };
}

async function openTaxedPayment(page, t) {
	await openPos(page, t);
	await addToCart(page, "Latte", 3);
	await openPayment(page, t);
}

const taxedStore = { createAccount: createOwnerWithTaxAndTips };

scene("payment", {}, async ({ page, t }) => {
	await openDemoPayment(page, t);
	await typeAmount(page, "2000");
});

scene("payment-card", {}, async ({ page, t }) => {
	await openDemoPayment(page, t);
	await page.getByRole("radio", { name: t("common:paymentMethod.card_terminal") }).click();
});

scene("payment-split", {}, async ({ page, t }) => {
	await openDemoPayment(page, t);
	await pressButton(page, t("payment:split.start"));
	await typeAmount(page, "500");
	await page.getByRole("button", { name: t("payment:split.add", { amount: "" }) }).click();
});

scene("payment-unresolved", {}, async ({ page, t }) => {
	await openDemoPayment(page, t);
	await setApiReachable(page, false);
	await pressButton(page, t("payment:confirm"));
	await page.getByRole("heading", { name: t("payment:unresolved.title") }).waitFor();
});

scene("receipt", {}, ({ page, t }) => payCash(page, t));

scene("payment-tip", taxedStore, async ({ page, t }) => {
	await openTaxedPayment(page, t);
	await page.getByRole("radio", { name: /%/ }).nth(1).click();
});

scene("payment-price-changed", taxedStore, async ({ page, t, account }) => {
	await openTaxedPayment(page, t);
	await page.getByRole("radio", { name: t("common:paymentMethod.card_terminal") }).click();
	await page.route("**/orders", async (route) => {
		await account.api.patch(`/menu-items/${account.item.id}`, { price: 500 });
		await route.continue();
	});
	await pressButton(page, t("payment:confirm"));
	await page.getByText(t("payment:headline.collect")).waitFor();
});

scene("payment-rotated", { isRotated: true }, ({ page, t }) => openDemoPayment(page, t));

scene("receipt-rotated", { isRotated: true }, ({ page, t }) => payCash(page, t));
