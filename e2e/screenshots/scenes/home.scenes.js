const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { scene } = require("../scene");

scene("home", {}, ({ page, t }) => page.getByText(t("home:revenueToday")).waitFor());

scene("home-cashier", { role: "cashier" }, ({ page, t }) =>
	page.getByText(t("home:revenueToday")).waitFor(),
);

scene("home-kitchen", { role: "kitchen" }, ({ page, t }) =>
	page.getByText(t("home:kitchen.title"), { exact: true }).waitFor(),
);

scene("home-new-brand", { createAccount: async () => (await createShop()).owner }, ({ page, t }) =>
	page.getByText(t("home:setup.title")).waitFor(),
);

scene("home-offline", {}, async ({ page, t }) => {
	await page.getByText(t("home:revenueToday")).waitFor();
	await setApiReachable(page, false);
	await page.getByText(t("common:offline")).waitFor();
});

scene("more", { path: "/more" }, ({ page }) => page.getByTestId("more-entries").waitFor());

scene("more-cashier", { role: "cashier", path: "/more" }, ({ page }) =>
	page.getByTestId("more-entries").waitFor(),
);

scene("home-rotated", { isRotated: true }, ({ page, t }) =>
	page.getByText(t("home:revenueToday")).waitFor(),
);

startupStateScenes("home", { request: /\/home$/ });

startupStateScenes("startup", { request: /^\/auth\/me$/ });

/** A reply without `sales.hours` makes Home throw while it renders. */
function interceptHomeWithInvalidReply(page) {
	return page.route("**/stores/*/home", async (route) => {
		const response = await route.fetch();
		await route.fulfill({ response, json: { ...(await response.json()), sales: {} } });
	});
}

scene("recovery", { beforeLoad: interceptHomeWithInvalidReply }, ({ page, t }) =>
	page.getByText(t("common:recovery.title")).waitFor(),
);
