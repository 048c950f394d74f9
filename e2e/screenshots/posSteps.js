const { addToCart } = require("../support/counter");
const { openTab } = require("../support/fixtures");

const TABLET_WIDTH = 600;

/** A sheet is still moving until its Close button can be pressed. */
function waitForSheet(page, t) {
	return page
		.getByRole("dialog")
		.last()
		.getByRole("button", { name: t("common:actions.close") })
		.click({ trial: true });
}

function openPos(page, t) {
	return openTab(page, t("common:tabs.Pos"));
}

async function openLatteOptions(page, t) {
	await openPos(page, t);
	await addToCart(page, "Croissant");
	await addToCart(page, "Latte");
	await page.getByRole("radio", { name: /Medium/ }).click();
}

async function submitOptions(page) {
	await page.getByRole("dialog").getByRole("button", { name: / · / }).click();
	await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function fillCart(page, t) {
	await openLatteOptions(page, t);
	await submitOptions(page);
}

/** Opens the cart sheet, unless the window is wide enough to show the cart beside the menu. */
async function showCart(page, t, itemCount) {
	if (page.viewportSize().width < TABLET_WIDTH) {
		await page.getByRole("button", { name: t("pos:cart.itemCount", { count: itemCount }) }).click();
		await waitForSheet(page, t);
	}
}

async function openPayment(page, t) {
	await page
		.getByRole("button", { name: t("pos:checkout"), exact: true })
		.last()
		.click();
	await page.getByRole("button", { name: t("payment:confirm") }).click({ trial: true });
}

module.exports = {
	fillCart,
	openLatteOptions,
	openPayment,
	openPos,
	showCart,
	submitOptions,
	waitForSheet,
};
