const { createShop } = require("../../support/accounts");
const { scene } = require("../scene");

const TABS_BY_CARD = {
	forecast: "trends",
	"prep-list": "trends",
	"menu-engineering": "profit",
	"item-pairs": "menu-ranking",
	cohorts: "members",
	"kitchen-speed": "time-periods",
};

/** Scrolls the card to the top of the screen, once its loaded `content` is there. */
async function showCard(page, testId, content) {
	const card = page.getByTestId(testId);
	await card.locator(content).first().waitFor();
	await card.evaluate((element) => element.scrollIntoView());
}

for (const [card, tab] of Object.entries(TABS_BY_CARD)) {
	scene(`insights-${card}`, { path: `/reports?tab=${tab}` }, ({ page }) =>
		showCard(page, card, "[data-testid=figure-row], [data-testid=period-speed], [role=group]"),
	);
}

scene("insights-menu-classes", { path: "/reports?tab=profit" }, async ({ page, t }) => {
	const tile = page.getByRole("radio", { name: t("insights:menu.classes.puzzle.name") });
	await tile.click();
	await tile.evaluate((element) => element.scrollIntoView());
});

scene("insights-findings", { path: "/" }, ({ page }) =>
	showCard(page, "findings", "[role=button]"),
);

scene("insights-suggestions", { path: "/menu" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("insights:suggestions.title") }).click();
	const name = t("insights:suggestions.feature.label");
	await page.getByRole("dialog").getByRole("button", { name }).first().click({ trial: true });
});

scene(
	"insights-too-little-data",
	{ path: "/reports?tab=trends", createAccount: async () => (await createShop()).owner },
	({ page, t }) => page.getByText(t("insights:shortfall.title")).scrollIntoViewIfNeeded(),
);
