import { screen } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { buildCart, renderPos } from "../../../test/counter";
import { buildMenuItem, buildUser } from "../../../test/factories";
import { findButton } from "../../../test/queries";
import Text from "../ui/Text";

// Every component that shows text renders Text, so its calls reveal what re-rendered.
jest.mock("../ui/Text", () => ({
	__esModule: true,
	default: jest.fn(jest.requireActual("../ui/Text").default),
}));

test("with 1,000 items, adding one re-renders only its tile and the cart bar", async () => {
	const items = Array.from({ length: 1000 }, (_, index) =>
		buildMenuItem({ name: `Item ${index}`, price: 100 + index }),
	);
	const { user } = await renderPos({ items });
	await user.press(await findButton(/^Item 0,/));
	const tile = await findButton(/^Item 1,/);
	Text.mockClear();

	await user.press(tile);

	const renderedTexts = new Set(Text.mock.calls.map(([{ children }]) => String(children)));
	const tileTexts = ["I1", "1", "Item 1", "$1.01"];
	const cartBarTexts = ["2 items", "$2.01", "Cash", "Checkout"];
	expect(renderedTexts).toEqual(new Set([...tileTexts, ...cartBarTexts]));
});

test("opening Payment after another sale re-renders no tile or category", async () => {
	const { user } = await renderPos({ cart: buildCart() });
	const checkoutButton = await findButton("Checkout");
	const store = { pickupDate: "2030-03-01", nextPickupNumber: 8 };
	api.onGet("/auth/me").reply(200, buildUser({ role: "cashier", store }));
	Text.mockClear();

	await user.press(checkoutButton);
	await screen.findByRole("button", { name: "Confirm payment", disabled: false });

	const renderedTexts = Text.mock.calls.map(([{ children }]) => children);
	expect(renderedTexts.filter((text) => ["Latte", "All"].includes(text))).toEqual([]);
});

test("a render error shows the recovery screen and keeps the cart", async () => {
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	const { user } = await renderPos({ cart: buildCart() });
	const cartBar = await findButton(/^Open cart/);
	const renderText = Text.getMockImplementation();
	Text.mockImplementation((props) => {
		if (props.children === "Add a note") {
			throw new Error("Render failure");
		}
		return renderText(props);
	});

	await user.press(cartBar);
	await user.press(await findButton("Back to Home"));
	await user.press(await screen.findByRole("tab", { name: "POS" }));

	expect(await findButton("Open cart, 2 items, $9.00")).toBeOnTheScreen();
	Text.mockImplementation(renderText);
	consoleError.mockRestore();
});
