const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { LONG_NAMES, createLongNameOwner } = require("../longNames");
const { scene } = require("../scene");

const SETTINGS_SECTIONS = ["details", "hours", "periods", "payments", "tax", "tips", "brand"];

async function createConfiguredAccount() {
	const { owner, api, store, addItem } = await createShop();
	const { categoryId } = await addItem({ category: "Bakery", name: "Croissant" });
	await addItem();
	await api.patch(`/stores/${store.id}`, {
		contactLine: "12 Harbor Street · 555 0100",
		openingHours: [
			{ day: "monday", start: "07:30", end: "18:00" },
			{ day: "tuesday", start: "07:30", end: "18:00" },
			{ day: "friday", start: "10:30", end: "15:00" },
			{ day: "friday", start: "19:00", end: "01:00" },
		],
		taxMode: "exclusive",
		taxRate: "8.875",
		categoryTaxRates: { [categoryId]: "4" },
		tipsEnabled: true,
	});
	return owner;
}

const settingsOptions = { path: "/store-settings", createAccount: createConfiguredAccount };

/** Hovering waits until the sheet has stopped moving. */
function waitForSheet(page, t) {
	return page.getByRole("button", { name: t("common:actions.save") }).hover();
}

scene("tables", { path: "/tables" }, ({ page }) => page.getByText("Terrace").waitFor());

scene(
	"tables-empty",
	{ path: "/tables", createAccount: async () => (await createShop()).owner },
	({ page, t }) => page.getByText(t("tables:empty.title")).waitFor(),
);

scene("tables-add", { path: "/tables" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("tables:add") }).click();
	await waitForSheet(page, t);
});

scene("store-settings", settingsOptions, ({ page, t }) =>
	page.getByText(t("stores:tips.title")).waitFor(),
);

for (const section of SETTINGS_SECTIONS) {
	scene(`store-settings-${section}`, settingsOptions, async ({ page, t }) => {
		await page.getByRole("button", { name: t(`stores:${section}.title`) }).click();
		await waitForSheet(page, t);
	});
}

scene("store-add", settingsOptions, async ({ page, t }) => {
	await page.getByRole("button", { name: t("stores:add.title") }).click();
	await page.getByRole("button", { name: /New York$/ }).waitFor();
});

scene("tables-long-names", { path: "/tables", createAccount: createLongNameOwner }, ({ page }) =>
	page.getByText(LONG_NAMES.table).waitFor(),
);

scene(
	"store-settings-long-names",
	{ path: "/store-settings", createAccount: createLongNameOwner },
	({ page, t }) => page.getByText(t("stores:tips.title")).waitFor(),
);

scene("tables-offline", { path: "/tables" }, async ({ page, t }) => {
	await page.getByText("Terrace").waitFor();
	await setApiReachable(page, false);
	await page.getByRole("alert").getByText(t("common:offline")).waitFor();
});

startupStateScenes("tables", { path: "/tables", request: /\/tables$/ });
