const { createShop } = require("../../support/accounts");
const { loadStateScenes } = require("../loadStates");
const { scene } = require("../scene");

/** Returns an owner with one balanced shift, one that is short, and an open one. */
async function createAccountWithShifts() {
	const shop = await createShop();
	const { api, store } = shop;
	const item = await shop.addItem();

	async function openShift() {
		const shift = await api.post(`/stores/${store.id}/shifts`, { openingCash: 15000 });
		const movement = { kind: "cash_out", amount: 1850, reason: "Milk delivery" };
		await api.post(`/shifts/${shift.id}/cash-movements`, movement);
		await shop.addOrder({ item, qty: 12, status: "completed" });
		await shop.addOrder({ item });
		return shift;
	}

	for (const countedCash of [19000, 18880]) {
		await api.post(`/shifts/${(await openShift()).id}/close`, { countedCash });
	}
	await openShift();
	return shop.owner;
}

const withShifts = { path: "/shifts", createAccount: createAccountWithShifts };

scene(
	"shifts-empty",
	{ path: "/shifts", createAccount: async () => (await createShop()).owner },
	({ page, t }) => page.getByText(t("shifts:history.emptyMessage")).waitFor(),
);

scene("shifts", withShifts, ({ page, t }) =>
	page.getByText(t("shifts:current.badge"), { exact: true }).waitFor(),
);

scene("shift-close", withShifts, async ({ page, t }) => {
	await page.getByRole("button", { name: t("shifts:close.action") }).click();
	await page.getByLabel(t("shifts:report.countedCash")).fill("190");
	await page.getByRole("button", { name: t("shifts:close.submit") }).click({ trial: true });
});

scene("shift-summary", withShifts, async ({ page, t }) => {
	await page.getByRole("button", { name: t("shifts:reportNumber", { number: 2 }) }).click();
	await page.getByRole("button", { name: t("common:actions.print") }).waitFor();
});

scene("shift-cash-out", withShifts, async ({ page, t }) => {
	await page.getByRole("button", { name: t("shifts:movement.cash_out.title") }).click();
	await page.getByRole("button", { name: t("shifts:movement.cash_out.action") }).click();
	await page.getByRole("alert").first().waitFor();
});

loadStateScenes("shifts", { request: /\/shifts/ }, ({ page, t }) =>
	page.getByRole("button", { name: t("shifts:title") }).click(),
);
