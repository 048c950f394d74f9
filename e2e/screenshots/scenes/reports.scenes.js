const { createShop } = require("../../support/accounts");
const { openTab } = require("../../support/fixtures");
const { loadStateScenes } = require("../loadStates");
const { createLongNameOwner } = require("../longNames");
const { scene } = require("../scene");

const TABS = [
	"overview",
	"time-periods",
	"categories",
	"menu-ranking",
	"members",
	"profit",
	"trends",
];

function waitForFigures(page) {
	return page.getByTestId("figure-row").or(page.getByTestId("net-revenue")).first().waitFor();
}

for (const tab of TABS) {
	scene(`reports-${tab}`, { path: `/reports?tab=${tab}` }, ({ page }) => waitForFigures(page));
	scene(
		`reports-${tab}-long-names`,
		{ path: `/reports?tab=${tab}`, createAccount: createLongNameOwner },
		({ page }) => waitForFigures(page),
	);
}

scene("reports-today", { path: "/reports" }, async ({ page, t }) => {
	await page.getByRole("radio", { name: t("reports:range.today") }).click();
	await page.getByTestId("report-headline").waitFor();
});

scene("reports-custom-range", { path: "/reports" }, async ({ page, t }) => {
	await page.getByRole("radio", { name: t("reports:range.custom") }).click();
	await page.getByRole("button", { name: t("reports:range.apply") }).click({ trial: true });
});

scene("reports-export", { path: "/reports" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("reports:export.title") }).click();
	await page.getByText(t("reports:export.summary")).click({ trial: true });
});

scene(
	"reports-empty",
	{ path: "/reports", createAccount: async () => (await createShop()).owner },
	({ page, t }) => page.getByText(t("reports:empty.title")).waitFor(),
);

loadStateScenes("reports", { request: /^\/reports/ }, ({ page, t }) =>
	openTab(page, t("common:tabs.Reports")),
);
