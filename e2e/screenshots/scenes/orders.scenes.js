const { randomUUID } = require("node:crypto");

const { createShop } = require("../../support/accounts");
const { pressButton, setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { scene } = require("../scene");

const ORDER_ROW_NAME = /\$/;

/** Returns an owner whose one order has a member, exclusive tax, a tip and a split payment. */
function createAccountWithOrder(status, { isPartlyRefunded = false } = {}) {
	return async () => {
		const shop = await createShop();
		const { api, brand, store } = shop;
		const taxSettings = { taxMode: "exclusive", taxRate: "10", taxId: "12-3456789" };
		await api.patch(`/stores/${store.id}`, { ...taxSettings, tipsEnabled: true });
		const latte = await shop.addItem();
		const toast = await shop.addItem({ name: "Avocado toast with poached egg", price: 1100 });
		const member = { name: "Ana Ruiz", phone: "555 0142" };
		const order = await shop.addOrder({
			item: latte,
			status,
			type: "dine_in",
			tableId: (await shop.addTable({ label: "T4" })).id,
			memberId: (await api.post(`/brands/${brand.id}/members`, member)).id,
			lines: [
				{ menuItemId: latte.id, qty: 2 },
				{ menuItemId: toast.id, qty: 1, note: "No chilli" },
			],
			expectedTotal: 2000,
			tip: 300,
			tenders: [
				{ method: "card_terminal", amount: 1700 },
				{ method: "cash", amount: 800, tendered: 1000 },
			],
		});
		if (isPartlyRefunded) {
			const lines = [{ orderLineId: order.lines[0].id, qty: 1 }];
			await api.post(`/orders/${order.id}/refunds`, { lines, method: "cash", reason: "Spilled" });
		}
		return shop.owner;
	};
}

async function openFirstOrder(page, t) {
	await page.getByRole("button", { name: ORDER_ROW_NAME }).first().click();
	await page.getByRole("button", { name: t("orders:detail.receipt") }).waitFor();
}

async function fillRefund(page, t) {
	await openFirstOrder(page, t);
	await pressButton(page, t("orders:refund.action"));
	await pressButton(page, t("orders:refund.selectAll"));
	await pressButton(page, t("orders:reasons.quality"));
	await page.getByText(t("orders:refund.total")).waitFor();
}

const demoOrders = { path: "/orders" };
const pendingOrder = { path: "/orders", createAccount: createAccountWithOrder("pending") };
const completedOrder = { path: "/orders", createAccount: createAccountWithOrder("completed") };
const refundedOrder = {
	path: "/orders",
	createAccount: createAccountWithOrder("completed", { isPartlyRefunded: true }),
};

const waitForRows = ({ page }) =>
	page.getByRole("button", { name: ORDER_ROW_NAME }).first().waitFor();

scene("orders", demoOrders, waitForRows);

scene("orders-rotated", { ...demoOrders, isRotated: true }, waitForRows);

scene(
	"orders-empty",
	{ path: "/orders", createAccount: async () => (await createShop()).owner },
	({ page, t }) => page.getByText(t("orders:list.emptyTitle")).waitFor(),
);

scene("orders-offline", demoOrders, async ({ page, t }) => {
	await page.getByRole("button", { name: ORDER_ROW_NAME }).nth(3).waitFor();
	await page.waitForLoadState("networkidle");
	await setApiReachable(page, false);
	await page.getByRole("radio", { name: t("common:orderStatus.completed") }).click();
	await page.getByText(t("orders:list.cachedOnly", { limit: 200 })).waitFor();
});

scene("orders-filters", demoOrders, async ({ page, t }) => {
	await pressButton(page, t("orders:filters.title"));
	await page.getByRole("radio", { name: t("orders:filters.week") }).click();
});

scene("order-detail", pendingOrder, ({ page, t }) => openFirstOrder(page, t));

scene("order-timeline", refundedOrder, async ({ page, t }) => {
	await openFirstOrder(page, t);
	await page.getByText(t("orders:detail.printKitchenTicket")).scrollIntoViewIfNeeded();
});

scene("order-cancel", pendingOrder, async ({ page, t }) => {
	await openFirstOrder(page, t);
	await pressButton(page, t("orders:cancel.action"));
	await pressButton(page, t("orders:reasons.mistake"));
});

scene("order-correct-method", pendingOrder, async ({ page, t }) => {
	await openFirstOrder(page, t);
	const method = t("common:paymentMethod.cash");
	await pressButton(page, t("orders:correction.action", { method }));
	await page.getByRole("radio", { name: t("common:paymentMethod.qr_wallet") }).click();
});

scene("order-receipt", refundedOrder, async ({ page, t }) => {
	await openFirstOrder(page, t);
	await pressButton(page, t("orders:detail.receipt"));
	await page.getByRole("button", { name: t("common:actions.share") }).click({ trial: true });
});

scene("refund", completedOrder, ({ page, t }) => fillRefund(page, t));

scene("refund-receipt", completedOrder, async ({ page, t }) => {
	await fillRefund(page, t);
	await page
		.getByRole("button", { name: /25[.,]00/ })
		.last()
		.click();
	await pressButton(page, t("orders:refund.confirm"));
	await page.getByRole("button", { name: t("common:actions.done") }).waitFor();
});

startupStateScenes("orders", { path: "/orders", request: /^\/orders$/ });

startupStateScenes("order-detail", { path: `/orders/${randomUUID()}`, request: /^\/orders\/./ });
