const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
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
