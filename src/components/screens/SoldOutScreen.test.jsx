import { screen } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { buildMenuItem, STORE_ID } from "../../../test/factories";
import { mockMenu } from "../../../test/menuApi";
import { renderApp } from "../../../test/renderApp";

const latte = buildMenuItem({ cost: undefined, soldOut: true });
const MARK_URL = `/stores/${STORE_ID}/sold-out-items/${latte.id}`;

beforeEach(() => mockMenu([latte]));

test("kitchen staff restore a sold-out item", async () => {
	api.onDelete(MARK_URL).reply(204);
	const { user } = await renderApp({ role: "kitchen", route: "SoldOut" });
	const toggle = await screen.findByRole("switch", { name: "Latte available", checked: false });
	mockMenu([{ ...latte, soldOut: false }]);

	await user.press(toggle);

	expect(await screen.findByText("Sold out (0)")).toBeOnTheScreen();
	expect(api.history.delete).toHaveLength(1);
});

test("a failed change is reported and the switch returns", async () => {
	api.onDelete(MARK_URL).reply(403, { code: "forbidden" });
	const { user } = await renderApp({ role: "kitchen", route: "SoldOut" });

	await user.press(await screen.findByRole("switch", { name: "Latte available" }));

	expect(await screen.findByText("Not allowed")).toBeOnTheScreen();
	expect(await screen.findByText("Sold out until tomorrow")).toBeOnTheScreen();
});
