import { screen, within } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { buildCart, buildCouponIssue, latte, member, renderPos } from "../../../test/counter";
import {
	buildCategory,
	buildMenuItem,
	buildOrder,
	buildTable,
	STORE_ID,
} from "../../../test/factories";
import { findButton } from "../../../test/queries";
import { setOnline } from "../../../test/renderApp";

const mocha = buildMenuItem({
	name: "Mocha",
	options: [
		{ group: "Size", choice: "Small", priceDelta: 0 },
		{ group: "Size", choice: "Large", priceDelta: 100 },
		{ group: "Extras", choice: "Oat milk", priceDelta: 60 },
		{ group: "Extras", choice: "Vanilla", priceDelta: 50 },
		{ group: "Extras", choice: "Cream", priceDelta: 40 },
	],
	optionGroups: [
		{ name: "Size", minSelections: 1, maxSelections: 1 },
		{ name: "Extras", minSelections: 0, maxSelections: 2 },
	],
});

async function findTileNames() {
	const tiles = await screen.findAllByRole("button", { name: /^[\w ]+, \$/ });
	return tiles.map((tile) => within(tile).getAllByText(/^[A-Z][a-z]/)[0].props.children);
}

test("an empty menu prompts the owner to add a category", async () => {
	await renderPos({ role: "owner", items: [], categories: [] });

	expect(await screen.findByText("Add your first category")).toBeOnTheScreen();
});

test("an empty menu offers a cashier no action", async () => {
	await renderPos({ items: [], categories: [] });

	await screen.findByText("The menu is empty");
	expect(screen.queryByRole("button", { name: "Add category" })).toBeNull();
});

test("featured items come first, and delisted items are hidden", async () => {
	await renderPos({
		items: [
			latte,
			buildMenuItem({ name: "Chai", listed: false }),
			buildMenuItem({ name: "Matcha", featured: true }),
		],
	});

	expect(await findTileNames()).toEqual(["Matcha", "Latte"]);
});

test("a category shows only its items", async () => {
	const bakery = buildCategory({ id: "category-bakery", name: "Bakery" });
	const { user } = await renderPos({
		items: [latte, buildMenuItem({ name: "Bagel", categoryId: bakery.id })],
		categories: [buildCategory(), bakery],
	});

	await user.press(await screen.findByRole("radio", { name: "Bakery" }));

	expect(await findTileNames()).toEqual(["Bagel"]);
});

test("search ignores case and accents", async () => {
	const { user } = await renderPos({ items: [latte, buildMenuItem({ name: "Crème brûlée" })] });

	await user.press(await findButton("Search the menu"));
	await user.paste(screen.getByPlaceholderText("Search the menu"), "BRULEE");

	expect(screen.getByText("Crème brûlée")).toBeOnTheScreen();
	expect(screen.queryByText("Latte")).toBeNull();
});

test("a search ends with its sale", async () => {
	api.onPost("/orders").reply(201, buildOrder());
	const { user } = await renderPos();

	for (const name of ["Search the menu", /^Latte,/, /^Quick pay/, "New order"]) {
		await user.press(await findButton(name));
	}

	expect(await screen.findByRole("radio", { name: "Takeout" })).toBeOnTheScreen();
});

test("options and a note reach the order", async () => {
	api.onPost("/orders").reply(201, buildOrder());
	const { user } = await renderPos({ items: [mocha] });

	await user.press(await findButton(/^Mocha,/));
	await user.press(screen.getByRole("radio", { name: /^Large/ }));
	await user.paste(screen.getByPlaceholderText("Note for the kitchen"), "Extra hot");
	await user.press(await findButton("Add 1 · $5.50"));
	await user.press(await findButton("Quick pay: Cash"));

	await screen.findByText("Order placed");
	expect(getRequestBodies("post", "/orders")).toMatchObject([
		{
			expectedTotal: 550,
			lines: [{ options: [{ group: "Size", choice: "Large" }], note: "Extra hot" }],
			tenders: [{ method: "cash", amount: 550 }],
		},
	]);
});

test("an option group takes no more than its maximum", async () => {
	const { user } = await renderPos({ items: [mocha] });

	await user.press(await findButton(/^Mocha,/));
	await user.press(screen.getByRole("checkbox", { name: /^Oat milk/ }));
	await user.press(screen.getByRole("checkbox", { name: /^Vanilla/ }));

	expect(screen.getByRole("checkbox", { name: /^Cream/ })).toBeDisabled();
});

test("a sold-out item is not added", async () => {
	const { user } = await renderPos({ items: [{ ...latte, soldOut: true }] });

	await user.press(await findButton("Latte, Sold out"));

	expect(screen.queryByRole("button", { name: /^Open cart/ })).toBeNull();
});

test("a line that has sold out blocks checkout, and opens the cart", async () => {
	const { user } = await renderPos({ items: [{ ...latte, soldOut: true }], cart: buildCart() });

	await user.press(await findButton("Checkout"));

	expect(screen.getByText("Latte is sold out. Remove it from the cart.")).toBeOnTheScreen();
	expect(await findButton("Remove Latte")).toBeOnTheScreen();
});

test("removing the last line closes the cart", async () => {
	const { user } = await renderPos({ cart: buildCart() });

	for (const name of [/^Open cart/, "Decrease Latte", "Remove Latte"]) {
		await user.press(await findButton(name));
	}

	expect(await findButton(/^Latte,/)).toBeOnTheScreen();
});

test("a dine-in checkout asks for a free table first", async () => {
	api
		.onGet(`/stores/${STORE_ID}/tables`)
		.reply(200, { items: [buildTable({ occupiedOrderId: "order-9" })] });
	const { user } = await renderPos({ cart: buildCart({ type: "dine_in" }) });

	await user.press(await findButton("Checkout"));

	expect(await screen.findByRole("radio", { name: /^T1/ })).toBeDisabled();
});

test("a cashier is not offered to add a missing table", async () => {
	const { user } = await renderPos({ cart: buildCart({ type: "dine_in" }) });

	await user.press(await findButton("Checkout"));

	expect(await screen.findByText(/Ask a manager/)).toBeOnTheScreen();
});

test("the cart shows exclusive tax on the discounted total", async () => {
	const { user } = await renderPos({
		store: { taxMode: "exclusive", taxRate: "8.875" },
		cart: buildCart({ member, couponIssue: buildCouponIssue() }),
	});

	await user.press(await findButton(/^Open cart.*\$8\.82$/));

	expect(screen.getByText("−$0.90")).toBeOnTheScreen();
	expect(screen.getByText("$0.72")).toBeOnTheScreen();
});

test("the cart rounds a percent discount down, as the server does", async () => {
	const couponIssue = buildCouponIssue({ value: 5 });
	const { user } = await renderPos({
		items: [{ ...latte, price: 115 }],
		cart: buildCart({ member, couponIssue }),
	});

	await user.press(await findButton(/^Open cart/));

	const cart = within(await screen.findByLabelText("Cart"));
	expect(cart.getByText("−$0.11")).toBeOnTheScreen();
	expect(cart.getByText("$2.19")).toBeOnTheScreen();
});

test("the coupon is dropped when the subtotal falls below its minimum", async () => {
	const { user } = await renderPos({
		cart: buildCart({ member, couponIssue: buildCouponIssue({ minSpend: 500 }) }),
	});

	await user.press(await findButton(/^Open cart/));
	await user.press(await findButton("Decrease Latte"));

	expect(
		screen.getByText("Spring offer was removed: it needs a subtotal of $5.00."),
	).toBeOnTheScreen();
});

test("the coupon is dropped when its member is removed", async () => {
	const { user } = await renderPos({
		cart: buildCart({ member, couponIssue: buildCouponIssue() }),
	});

	await user.press(await findButton(/^Open cart/));
	await user.press(await findButton("Remove member"));

	expect(
		screen.getByText("Spring offer was removed, because the member changed."),
	).toBeOnTheScreen();
});

test("resuming a held cart holds the cart in progress", async () => {
	const { user } = await renderPos({ cart: buildCart({ member }) });
	await user.press(await findButton(/^Open cart/));
	await user.press(await findButton("Hold cart"));
	await user.press(await findButton("Hold cart"));
	await user.press(await findButton(/^Latte,/));

	await user.press(await findButton("Held carts: 1"));
	await user.press(await findButton(/^Ana Ruiz/));

	expect(await findButton("Open cart, 2 items · Ana Ruiz, $9.00")).toBeOnTheScreen();
	expect(screen.getByText("Cart held as Latte")).toBeOnTheScreen();
});

test("from 600 points wide, the cart stays beside the menu", async () => {
	await renderPos({ width: 600, cart: buildCart() });

	expect(await findButton("Increase Latte")).toBeOnTheScreen();
});

test("Checkout is disabled offline", async () => {
	await renderPos({ cart: buildCart() });
	const checkout = await findButton("Checkout");

	await setOnline(false);

	expect(checkout).toBeDisabled();
});
