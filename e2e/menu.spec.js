const path = require("node:path");

const { createEmail } = require("./support/accounts");
const { expect, getButton, openFromMore, openTab, test } = require("./support/fixtures");

const PHOTO_PATH = path.join(__dirname, "../assets/icon.png");
// Another device learns of a change from its next poll, 5 s later at most.
const POLL_TIMEOUT = { timeout: 20_000 };

function getItemButton(page, name) {
	return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function saveItem(page) {
	await getButton(page, "Save").click();
	await expect(page.getByRole("heading", { name: "Menu", exact: true })).toBeVisible();
}

async function chooseFile(page, file) {
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Choose photo").click();
	await (await fileChooser).setFiles(file);
}

test("a new owner enters a category and an item, and finds it in POS", async ({ openApp }) => {
	const page = await openApp(null);
	await getButton(page, "Create an account").click();
	await page.getByRole("textbox", { name: "Your name" }).fill("Maya Ortiz");
	await page.getByRole("textbox", { name: "E-mail" }).fill(createEmail());
	await page.getByRole("textbox", { name: "Password" }).fill("correct horse battery");
	await getButton(page, "Create account").click();
	await page.getByLabel("Brand name").fill("Harbor Coffee");
	await page.getByLabel("Store name").fill("Harbor Street");
	await getButton(page, "Create brand").click();

	await openTab(page, "POS");
	await getButton(page, "Add category").click();
	await page.getByLabel("Category name").fill("Drinks");
	await getButton(page, "Save").click();
	await getButton(page, "Add item").click();
	await page.getByRole("textbox", { name: "Name" }).fill("Latte");
	await page.getByRole("textbox", { name: "Price" }).fill("4.50");
	await page.getByRole("textbox", { name: "Cost" }).fill("1.20");
	await expect(page.getByText("73% margin: you keep $3.30 per sale")).toBeVisible();
	await saveItem(page);
	await getButton(page, "Back").click();

	await page.getByRole("radio", { name: "Drinks" }).click();
	await expect(getItemButton(page, "Latte")).toContainText("$4.50");
});

test("a delisted item leaves POS and stays in Menu and past orders", async ({ shop, openApp }) => {
	const order = await shop.addOrder({ item: await shop.addItem(), status: "completed" });
	await shop.addItem({ name: "Mocha" });
	const page = await openApp(shop.owner);

	await openFromMore(page, "Menu");
	await getItemButton(page, "Latte").click();
	await page.getByRole("switch", { name: "Listed" }).click();
	await saveItem(page);

	await expect(getItemButton(page, "Latte")).toContainText("Not listed");
	await getButton(page, "Back").click();
	await openTab(page, "POS");
	await expect(getItemButton(page, "Mocha")).toBeVisible();
	await expect(getItemButton(page, "Latte")).toBeHidden();
	await page.goto(`/orders/${order.id}`);
	await expect(page.getByText("Latte").filter({ visible: true }).last()).toBeVisible();
});

test("an item that the kitchen marks is sold out on the counter's device", async ({
	shop,
	openApp,
}) => {
	await shop.addItem();
	const counter = await openApp(shop.owner);
	await openTab(counter, "POS");
	await expect(getItemButton(counter, "Latte")).toContainText("$4.50");
	const kitchen = await openApp(await shop.addStaff("kitchen"));

	await openFromMore(kitchen, "Sold out");
	await kitchen.getByRole("switch", { name: "Latte available" }).click();

	await expect(getItemButton(counter, "Latte")).toContainText("Sold out", POLL_TIMEOUT);
});

test("a photo is uploaded after a file that is no image was refused", async ({ shop, openApp }) => {
	await shop.addItem();
	const page = await openApp(shop.owner, { path: "/menu" });
	await getItemButton(page, "Latte").click();

	await chooseFile(page, { name: "menu.png", mimeType: "image/png", buffer: Buffer.from("text") });
	await expect(page.getByText("That file isn't a photo we can read")).toBeVisible();
	await chooseFile(page, PHOTO_PATH);
	await expect(getButton(page, "Remove photo")).toBeVisible();
	await saveItem(page);

	const image = getItemButton(page, "Latte").locator("img[src*='/photos/']");
	await expect(image).toHaveJSProperty("naturalWidth", 640);
});

test("dragging a category changes the saved order", async ({ shop, openApp }) => {
	await shop.addItem({ category: "Drinks" });
	await shop.addItem({ category: "Bakery", name: "Croissant" });
	const page = await openApp(shop.owner, { path: "/menu/categories" });
	const handles = page.getByTestId("drag-handle");

	await handles.first().hover();
	const target = await handles.last().boundingBox();
	await page.mouse.down();
	await expect(async () => {
		await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 10 });
		expect((await handles.first().boundingBox()).y).toBeGreaterThan(target.y - target.height / 2);
	}).toPass();
	await page.mouse.up();

	await expect(async () => {
		const { categories } = await shop.api.get(`/brands/${shop.brand.id}/menu`);
		expect(categories.map(({ name }) => name)).toEqual(["Bakery", "Drinks"]);
	}).toPass({ timeout: 10_000 });
});
