import { screen, waitFor } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID, buildMenuItem } from "../../../../test/factories";
import { BAKERY, DRINKS, mockMenu } from "../../../../test/menuApi";
import { renderApp } from "../../../../test/renderApp";

const ORDER_URL = `/brands/${BRAND_ID}/category-order`;

beforeEach(() => mockMenu([buildMenuItem()]));

test("an arrow button moves a category", async () => {
	api.onPut(ORDER_URL).reply(200, { items: [BAKERY, DRINKS] });
	const { user } = await renderApp({ route: "Categories" });

	await user.press(await screen.findByRole("button", { name: "Move Bakery up" }));

	await waitFor(() =>
		expect(getRequestBodies("put", ORDER_URL)).toEqual([{ categoryIds: [BAKERY.id, DRINKS.id] }]),
	);
});

test("a failed move is reported and undone", async () => {
	api.onPut(ORDER_URL).timeout();
	const { user } = await renderApp({ route: "Categories" });

	await user.press(await screen.findByRole("button", { name: "Move Bakery up" }));

	expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
	expect(screen.getAllByText(/^(Drinks|Bakery)$/)[0]).toHaveTextContent("Drinks");
});

test("a category with items cannot be deleted", async () => {
	const { user } = await renderApp({ route: "Categories" });

	await user.press(await screen.findByText("Drinks"));

	expect(screen.getByRole("button", { name: "Delete category" })).toBeDisabled();
});

test("an empty category is deleted after a confirmation", async () => {
	api.onDelete(`/categories/${BAKERY.id}`).reply(204);
	const { user } = await renderApp({ route: "Categories" });

	await user.press(await screen.findByText("Bakery"));
	await user.press(screen.getByRole("button", { name: "Delete category" }));
	await user.press(await screen.findByRole("button", { name: "Delete" }));

	expect(await screen.findByText("Category deleted")).toBeOnTheScreen();
});
