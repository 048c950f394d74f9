const { createShop } = require("../../support/accounts");
const { setApiReachable } = require("../../support/fixtures");
const { chooseCsvFile } = require("../../support/imports");
const { scene } = require("../scene");

const SQUARE_SALES = [
	"Date,Time,Category,Item,Qty,Price Point Name,Gross Sales,Net Sales,Transaction ID,Event Type",
	...Array.from({ length: 1200 }, (_, index) => {
		const month = String((index % 12) + 1).padStart(2, "0");
		return `2025-${month}-14,08:05:10,Coffee,Latte,9,Large,$1040.50,$1040.50,S${index},Payment`;
	}),
	"2025-12-15,15:00:00,Bakery,Scone,-1,Regular,-$3.00,-$3.00,R1,Refund",
	"2025-12-15,15:10:00,Coffee,Beans,0.25,Regular,$6.00,$6.00,B1,Payment",
	...["two", "", "0", "#REF!"].map((qty) => `2025-12-16,09:00,Tea,Chai,${qty},,$4,$4,E1,Payment`),
];
const OTHER_SALES = ["Ticket,Date,Product,Qty,Total", "1,02/03/2025 08:05,Latte,2,9.00"];
const NEW_BRAND = {
	path: "/import?kind=sales",
	createAccount: async () => (await createShop()).owner,
};

const pressButton = (page, name) => page.getByRole("button", { name }).click();
const waitForText = (page, text) => page.getByText(text, { exact: true }).last().waitFor();

function uploadSales({ page, t }, lines) {
	return chooseCsvFile(page, t("imports:upload.chooseFile"), "item-sales-2025.csv", lines);
}

async function confirmSales({ page, t }) {
	await uploadSales({ page, t }, SQUARE_SALES);
	await pressButton(page, t("imports:review.confirm.sales", { count: 1201 }));
	await pressButton(page, t("imports:review.skipConfirm"));
}

/** Makes every poll of the import report `changes`, to hold a state that otherwise passes. */
function overrideImport(page, changes) {
	return page.route(/\/imports\/[^/]+$/, async (route) => {
		const response = await route.fetch();
		await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
	});
}

scene("import", { path: "/import?kind=sales" }, async ({ page, t }) => {
	await waitForText(page, t("imports:export.menu"));
});

scene("import-refused", NEW_BRAND, async ({ page, t }) => {
	await uploadSales({ page, t }, ["%PDF-1.7"]);
	await waitForText(page, t("imports:fileErrors.unsupported_file"));
});

scene("import-offline", NEW_BRAND, async ({ page, t }) => {
	await waitForText(page, t("imports:history.emptyTitle"));
	await setApiReachable(page, false);
	await waitForText(page, t("common:offline"));
});

scene("import-mapping", NEW_BRAND, async ({ page, t }) => {
	await uploadSales({ page, t }, OTHER_SALES);
	await waitForText(page, t("imports:mapping.title"));
});

scene("import-question", NEW_BRAND, async ({ page, t }) => {
	await uploadSales({ page, t }, OTHER_SALES);
	await pressButton(page, t("common:actions.continue"));
	await page.getByRole("radio", { name: t("imports:answers.day_first") }).click();
});

scene("import-preview", NEW_BRAND, async ({ page, t }) => {
	await uploadSales({ page, t }, SQUARE_SALES);
	await waitForText(page, t("imports:review.title"));
});

scene("import-errors", NEW_BRAND, async ({ page, t }) => {
	await uploadSales({ page, t }, SQUARE_SALES);
	await pressButton(page, t("imports:problems.showAll"));
	await page.getByRole("dialog").getByText("#REF!").click();
});

scene("import-progress", NEW_BRAND, async ({ page, t }) => {
	await overrideImport(page, { status: "running", progressPercent: 62 });
	await confirmSales({ page, t });
	await page.getByText(/^62/).waitFor();
});

scene("import-failed", NEW_BRAND, async ({ page, t }) => {
	await overrideImport(page, { status: "failed", failureCode: "interrupted" });
	await confirmSales({ page, t });
	await waitForText(page, t("imports:result.failed"));
});

scene("import-result", NEW_BRAND, async ({ page, t }) => {
	await confirmSales({ page, t });
	await waitForText(page, t("imports:result.completed"));
});

scene("import-history", NEW_BRAND, async ({ page, t }) => {
	await confirmSales({ page, t });
	await waitForText(page, t("imports:result.completed"));
	await pressButton(page, t("common:actions.back"));
	await page.getByRole("button", { name: "item-sales-2025.csv" }).scrollIntoViewIfNeeded();
});
