const { createShop } = require("../../support/accounts");
const { addToCart, typeAmount } = require("../../support/counter");
const { openTab, setApiReachable } = require("../../support/fixtures");
const { scene } = require("../scene");

const pressButton = (scope, name) => scope.getByRole("button", { name, exact: true }).click();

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

async function fillCart(page, t) {
	await openLatteOptions(page, t);
	await page.getByRole("dialog").getByRole("button", { name: / · / }).click();
	await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function openPayment(page, t) {
	await fillCart(page, t);
	await pressButton(page, t("pos:checkout"));
	await page.getByRole("button", { name: t("payment:confirm") }).click({ trial: true });
}

scene("pos", {}, ({ page, t }) => fillCart(page, t));

scene("pos-options", {}, async ({ page, t }) => {
	await openLatteOptions(page, t);
	await waitForSheet(page, t);
});

scene("pos-cart", {}, async ({ page, t }) => {
	await fillCart(page, t);
	if (page.viewportSize().width < 600) {
		await page.getByRole("button", { name: t("pos:cart.itemCount", { count: 2 }) }).click();
		await waitForSheet(page, t);
	}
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

scene("payment", {}, async ({ page, t }) => {
	await openPayment(page, t);
	await typeAmount(page, "2000");
});

scene("payment-card", {}, async ({ page, t }) => {
	await openPayment(page, t);
	await page.getByRole("radio", { name: t("common:paymentMethod.card_terminal") }).click();
});

scene("payment-split", {}, async ({ page, t }) => {
	await openPayment(page, t);
	await pressButton(page, t("payment:split.start"));
	await typeAmount(page, "500");
	await page.getByRole("button", { name: t("payment:split.add", { amount: "" }) }).click();
});

scene("payment-unresolved", {}, async ({ page, t }) => {
	await openPayment(page, t);
	await setApiReachable(page, false);
	await pressButton(page, t("payment:confirm"));
	await page.getByRole("heading", { name: t("payment:unresolved.title") }).waitFor();
});

scene("receipt", {}, async ({ page, t }) => {
	await openPayment(page, t);
	await typeAmount(page, "2000");
	await pressButton(page, t("payment:confirm"));
	await page.getByRole("button", { name: t("common:actions.share") }).click({ trial: true });
});
