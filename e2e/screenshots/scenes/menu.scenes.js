const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
const { startupStateScenes } = require("../loadStates");
const { LONG_NAMES, createLongNameOwner } = require("../longNames");
const { scene } = require("../scene");

const createAccount = async () => (await createShop()).owner;

async function openLatte(page) {
	await page.getByRole("searchbox").fill("Latte");
	await page.getByRole("button", { name: /^Latte/ }).click();
}

scene("menu", { path: "/menu" }, ({ page }) => page.getByText("Americano").last().waitFor());

scene("menu-empty", { path: "/menu", createAccount }, ({ page, t }) =>
	page.getByText(t("menu:empty.title")).waitFor(),
);

scene("menu-offline", { path: "/menu" }, async ({ page, t }) => {
	await page.getByRole("button", { name: /^Americano/ }).waitFor();
	await setApiReachable(page, false);
	await page.getByRole("alert").getByText(t("common:offline")).waitFor();
});

scene("menu-categories", { path: "/menu/categories" }, ({ page }) =>
	page.getByText("Bakery").waitFor(),
);

scene("menu-item", { path: "/menu" }, async ({ page, t }) => {
	await openLatte(page);
	await page.getByText(t("menu:item.edit")).waitFor();
});

scene("menu-item-errors", { path: "/menu" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("menu:item.add") }).click();
	await page.getByRole("textbox", { name: t("menu:item.price") }).fill("100000");
	await page.getByRole("button", { name: t("common:actions.save") }).click();
	await page.getByText(t("common:errors.fields.required")).waitFor();
});

scene("menu-item-options", { path: "/menu" }, async ({ page, t }) => {
	await openLatte(page);
	await page.getByRole("button", { name: t("menu:item.delete") }).scrollIntoViewIfNeeded();
});

scene("menu-option-group", { path: "/menu" }, async ({ page, t }) => {
	await openLatte(page);
	await page.getByRole("button", { name: /^Size/ }).click();
	await page.getByRole("button", { name: t("common:actions.done") }).hover();
});

scene("menu-sold-out-sheet", { path: "/menu" }, async ({ page, t }) => {
	await page
		.getByRole("button", { name: t("menu:soldOut.markItem", { name: "Affogato" }) })
		.click();
	await page.getByRole("button", { name: t("menu:soldOut.mark"), exact: true }).hover();
});

scene("sold-out", { role: "kitchen", path: "/sold-out" }, ({ page }) =>
	page.getByText("Americano").waitFor(),
);

for (const [name, path, text] of [
	["menu", "/menu", LONG_NAMES.item],
	["menu-categories", "/menu/categories", LONG_NAMES.category],
	["sold-out", "/sold-out", LONG_NAMES.item],
]) {
	scene(`${name}-long-names`, { path, createAccount: createLongNameOwner }, ({ page }) =>
		page.getByText(text).last().waitFor(),
	);
}

scene(
	"menu-item-long-names",
	{ path: "/menu", createAccount: createLongNameOwner },
	async ({ page, t }) => {
		await page.getByText(LONG_NAMES.item).last().click();
		await page.getByText(t("menu:item.edit")).waitFor();
	},
);

startupStateScenes("menu", { path: "/menu", request: /\/menu$/ });
