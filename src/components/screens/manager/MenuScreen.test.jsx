import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID, buildMenuItem, STORE_ID } from "../../../../test/factories";
import { BAKERY, buildFieldErrorReply, DRINKS, mockMenu } from "../../../../test/menuApi";
import { renderApp, setOnline } from "../../../../test/renderApp";

const CATEGORIES_URL = `/brands/${BRAND_ID}/categories`;
const latte = buildMenuItem();
const eclair = buildMenuItem({ name: "Éclair", categoryId: BAKERY.id, price: 375, cost: 0 });

test("an empty menu adds its first category", async () => {
	api.onPost(CATEGORIES_URL).reply(201, DRINKS);
	const { user } = await renderApp({ route: "Menu" });

	await user.press(await screen.findByRole("button", { name: "Add your first category" }));
	await user.paste(screen.getByLabelText("Category name"), " Drinks ");
	mockMenu([], [DRINKS]);
	await user.press(screen.getByRole("button", { name: "Save" }));

	expect(await screen.findByText("No items yet")).toBeOnTheScreen();
	expect(getRequestBodies("post", CATEGORIES_URL)).toEqual([{ name: "Drinks" }]);
});

test("a category name in use is reported at its field and kept", async () => {
	api.onPost(CATEGORIES_URL).reply(...buildFieldErrorReply("name", "duplicate"));
	const { user } = await renderApp({ route: "Menu", params: { addCategory: true } });

	await user.paste(await screen.findByLabelText("Category name"), "Drinks");
	await user.press(screen.getByRole("button", { name: "Save" }));

	expect(await screen.findByText("Already in use")).toBeOnTheScreen();
	expect(screen.getByLabelText("Category name")).toHaveDisplayValue("Drinks");
});

test("search ignores accents and the selected category", async () => {
	mockMenu([latte, eclair]);
	const { user } = await renderApp({ route: "Menu" });
	await user.press(await screen.findByRole("radio", { name: "Drinks" }));

	await user.paste(screen.getByLabelText("Search items"), "ecl");

	expect(await screen.findByText("Éclair")).toBeOnTheScreen();
	expect(screen.queryByText("Latte")).toBeNull();
});

test.each([
	["owner", 1],
	["manager", 0],
])("the %s sees %i margins, and none for an item with no cost", async (role, marginCount) => {
	mockMenu([latte, eclair]);
	await renderApp({ role, route: "Menu" });

	await screen.findByText("Latte");

	expect(screen.queryAllByText(/margin/)).toHaveLength(marginCount);
});

test("an item is marked sold out from its row", async () => {
	mockMenu([latte]);
	api.onPut(`/stores/${STORE_ID}/sold-out-items/${latte.id}`).reply(204);
	const { user } = await renderApp({ route: "Menu" });

	await user.press(await screen.findByRole("button", { name: "Mark Latte sold out" }));
	mockMenu([{ ...latte, soldOut: true }]);
	await user.press(screen.getByRole("button", { name: "Mark sold out" }));

	expect(await screen.findByText("Latte is sold out")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Put Latte back in stock" })).toBeOnTheScreen();
});

test("offline, the menu is readable and adding is disabled", async () => {
	mockMenu([latte]);
	await renderApp({ route: "Menu" });
	await screen.findByText("Latte");

	await setOnline(false);

	expect(screen.getByText("Latte")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Add item" })).toBeDisabled();
});

test("a search with no match names the new item", async () => {
	mockMenu([latte]);
	const { user } = await renderApp({ route: "Menu" });

	await user.paste(await screen.findByRole("searchbox"), "Mocha");
	await user.press(screen.getByRole("button", { name: "Add item" }));

	expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Mocha");
});

test("an item with no cost is marked", async () => {
	mockMenu([latte, eclair]);
	await renderApp({ route: "Menu" });

	expect(await screen.findByRole("button", { name: /Éclair.*No cost set/ })).toBeOnTheScreen();
});
