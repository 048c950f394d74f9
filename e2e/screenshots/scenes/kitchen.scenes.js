const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { scene } = require("../scene");

const LONG_NAME = "Slow-roasted heirloom tomato and whipped ricotta on focaccia";

/** Returns a `createAccount` for a new shop with one order in each of `statuses`. */
function withOrders(statuses) {
	return async () => {
		const shop = await createShop();
		const item = await shop.addItem({ name: LONG_NAME });
		const lines = [{ menuItemId: item.id, qty: 1, note: "No tomato, dressing on the side" }];
		const orders = [];
		for (const status of statuses) {
			orders.push(
				await shop.addOrder({ item, lines, status, type: "pickup", customerName: "Sam" }),
			);
		}
		return { ...shop.owner, orders };
	};
}

const waitForCards = ({ page }) => page.getByRole("timer").first().waitFor();
const waitForNumbers = ({ page }) => page.getByRole("listitem").first().waitFor();

scene("kitchen", { role: "kitchen", path: "/kitchen" }, waitForCards);

scene("kitchen-read-only", { role: "cashier", path: "/kitchen" }, waitForCards);

scene("kitchen-empty", { createAccount: withOrders([]), path: "/kitchen" }, ({ page, t }) =>
	page.getByText(t("kitchen:empty.all")).waitFor(),
);

scene("kitchen-offline", { role: "kitchen", path: "/kitchen" }, async ({ page, t }) => {
	await waitForCards({ page });
	await setApiReachable(page, false);
	await page.getByText(t("common:offline")).waitFor();
});

scene(
	"kitchen-cancellation-and-undo",
	{ createAccount: withOrders(["in_progress", "pending", "pending"]), path: "/kitchen" },
	async ({ page, t, account }) => {
		await waitForCards({ page });
		await account.api.post(`/orders/${account.orders[1].id}/cancel`, { reason: "Customer left" });
		await page.getByText(t("kitchen:cancelled.dismiss")).waitFor();
		await page.getByRole("button", { name: t("kitchen:finishOrder", { number: 1 }) }).click();
	},
);

scene("pickup-board", { role: "kitchen", path: "/pickup-board" }, waitForNumbers);

scene(
	"pickup-board-busy",
	{
		createAccount: withOrders([...Array(3).fill("completed"), ...Array(17).fill("pending")]),
		path: "/pickup-board",
	},
	waitForNumbers,
);

scene(
	"pickup-board-rotated",
	{ role: "kitchen", path: "/pickup-board", isRotated: true },
	waitForNumbers,
);

scene(
	"pickup-board-empty",
	{ createAccount: withOrders([]), path: "/pickup-board" },
	({ page, t }) => page.getByText(t("kitchen:board.nonePreparing")).waitFor(),
);

scene("kitchen-rotated", { role: "kitchen", path: "/kitchen", isRotated: true }, waitForCards);

startupStateScenes("kitchen", { role: "kitchen", path: "/kitchen", request: /^\/orders$/ });

startupStateScenes("pickup-board", {
	role: "kitchen",
	path: "/pickup-board",
	request: /^\/orders$/,
});
