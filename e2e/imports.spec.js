const { readFile } = require("node:fs/promises");

const { expect, openFromMore, test } = require("./support/fixtures");
const { chooseCsvFile } = require("./support/imports");

const SALES_LINES = [
	"Ticket;Date;Product;Qty;Takings",
	"1;02/03/2025 08:05;Latte;2;9,00 €",
	"1;02/03/2025 08:05;Scone;1;3,75 €",
	"2;04/03/2025 12:30;Latte;1;4,50 €",
	"3;05/03/2025 12:30;Latte;two;9,00 €",
];

test("an owner maps, imports and undoes a sales file", async ({ shop, openApp }) => {
	const page = await openApp(shop.owner);
	const getButton = (name) => page.getByRole("button", { name });
	const query = `brandId=${shop.brand.id}&from=2025-03-01&to=2025-03-31`;
	const getRevenue = async () => (await shop.api.get(`/reports/overview?${query}`)).revenue;

	await openFromMore(page, "Import and export");
	await page.getByRole("radio", { name: "Sales" }).click();
	await chooseCsvFile(page, "Choose a file", "march.csv", SALES_LINES);
	await getButton("Line total, after discounts").click();
	await page.getByRole("radio", { name: "Takings" }).click();
	await getButton("Continue").click();
	await page.getByRole("radio", { name: "Day first" }).click();
	await getButton("Continue").click();

	await expect(page.getByText("Mar 2, 2025 – Mar 4, 2025")).toBeVisible();
	await expect(page.getByText("Row 5 · Qty · “two”")).toBeVisible();
	await getButton("Import 2 orders").click();
	await getButton("Import the rest").click();
	await expect(page.getByText("Import complete")).toBeVisible();
	expect(await getRevenue()).toBe(1725);

	await getButton("Back").click();
	await getButton("march.csv").click();
	await getButton("Undo import").click();
	await getButton("Remove orders").click();
	await expect(page.getByText("Import undone")).toBeVisible();
	expect(await getRevenue()).toBe(0);
});

test("an exported menu, edited and imported, changes the price", async ({ shop, openApp }) => {
	await shop.addItem({ name: "Latte", price: 450 });
	const page = await openApp(shop.owner, { path: "/import" });

	const download = page.waitForEvent("download");
	await page.getByRole("button", { name: "Export menu" }).click();
	const exported = await readFile(await (await download).path(), "utf8");
	await chooseCsvFile(page, "Choose a file", "menu.csv", [exported.replace("4.50", "4.80")]);
	await page.getByRole("button", { name: "Import 1 item" }).click();
	await page.getByRole("button", { name: "Open the menu" }).click();

	await expect(page.getByText("$4.80")).toBeVisible();
});
