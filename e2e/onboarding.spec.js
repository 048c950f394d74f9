const { createEmail } = require("./support/accounts");
const { expect, test } = require("./support/fixtures");

test("a new owner signs up, creates a brand and lands on Home", async ({ openApp }) => {
	const page = await openApp(null, { timezoneId: "Europe/Madrid" });

	await page.getByRole("button", { name: "Create an account" }).click();
	await page.getByRole("textbox", { name: "Your name" }).fill("Maya Ortiz");
	await page.getByRole("textbox", { name: "E-mail" }).fill(createEmail());
	await page.getByRole("textbox", { name: "Password" }).fill("correct horse battery");
	await page.getByRole("button", { name: "Create account" }).click();
	await page.getByLabel("Brand name").fill("Harbor Coffee");
	await page.getByLabel("Store name").fill("Harbor Street");
	await expect(page.getByRole("button", { name: "Time zone, Europe/Madrid" })).toBeVisible();
	await page.getByRole("button", { name: "Create brand" }).click();

	await expect(page.getByText("Get ready to sell")).toBeVisible();
});

test("the set-up checklist follows the brand's progress until the first sale", async ({
	shop,
	openApp,
}) => {
	const page = await openApp(shop.owner);
	await expect(page.getByText("0 of 4")).toBeVisible();

	const item = await shop.addItem();
	await expect(page.getByText("1 of 4")).toBeVisible();

	await shop.addOrder({ item, qty: 2, status: "completed" });
	await expect(page.getByTestId("revenue-today")).toContainText("$9.00");
	await expect(page.getByText("Get ready to sell")).toBeHidden();
});
