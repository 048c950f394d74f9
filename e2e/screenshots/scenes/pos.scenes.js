const { createShop } = require("../../support/accounts");
const { pressButton, setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { fillCart, openLatteOptions, openPos, showCart, waitForSheet } = require("../posSteps");
const { scene } = require("../scene");

async function openHoldSheet(page, t) {
	await fillCart(page, t);
	await showCart(page, t, 2);
	await pressButton(page, t("pos:hold.action"));
	await page.getByRole("dialog", { name: t("pos:hold.title") }).waitFor();
	await waitForSheet(page, t);
}

scene("pos", {}, ({ page, t }) => fillCart(page, t));

scene("pos-options", {}, async ({ page, t }) => {
	await openLatteOptions(page, t);
	await waitForSheet(page, t);
});

scene("pos-cart", {}, async ({ page, t }) => {
	await fillCart(page, t);
	await showCart(page, t, 2);
});

scene("pos-tables", {}, async ({ page, t }) => {
	await openPos(page, t);
	await page.getByRole("radio", { name: t("common:orderType.dine_in") }).click();
	await page.getByRole("dialog").getByRole("radio").first().waitFor();
	await waitForSheet(page, t);
});

scene("pos-offline", {}, async ({ page, t }) => {
	await fillCart(page, t);
	await setApiReachable(page, false);
	await page.getByRole("alert").waitFor();
});

scene(
	"pos-empty",
	{ createAccount: async () => (await createShop()).owner },
	async ({ page, t }) => {
		await openPos(page, t);
		await page.getByText(t("pos:empty.categoryTitle")).waitFor();
	},
);

scene("pos-hold", {}, ({ page, t }) => openHoldSheet(page, t));

scene("pos-held-carts", {}, async ({ page, t }) => {
	await openHoldSheet(page, t);
	await pressButton(page.getByRole("dialog", { name: t("pos:hold.title") }), t("pos:hold.action"));
	await pressButton(page, t("pos:held.open", { count: 1 }));
	await page.getByRole("dialog", { name: t("pos:held.title") }).waitFor();
	await waitForSheet(page, t);
});

scene("pos-search", {}, async ({ page, t }) => {
	await openPos(page, t);
	await pressButton(page, t("pos:search.label"));
	await page.getByRole("searchbox").fill("tea");
});

scene("pos-rotated", { isRotated: true }, ({ page, t }) => fillCart(page, t));

scene("pos-options-rotated", { isRotated: true }, async ({ page, t }) => {
	await openLatteOptions(page, t);
	await waitForSheet(page, t);
});

startupStateScenes("pos", { request: /\/menu$/ }, ({ page, t }) => openPos(page, t));
