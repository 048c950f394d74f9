import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { api, getIdempotencyKeys, getRequestBodies } from "../../../test/api";
import {
	buildCart,
	buildCouponIssue,
	latte,
	member,
	mockMenu,
	renderPos,
} from "../../../test/counter";
import { buildOrder, buildTender, buildUser } from "../../../test/factories";
import { findButton } from "../../../test/queries";
import { renderApp, setOnline } from "../../../test/renderApp";

const UNRESOLVED_TITLE = "Payment not confirmed";

async function renderPayment(options) {
	const { user } = await renderPos({ route: "Payment", cart: buildCart(), ...options });
	await waitFor(() =>
		expect(screen.getByRole("button", { name: "Confirm payment" })).toBeEnabled(),
	);
	return { user, pressButton: async (name) => user.press(await findButton(name)) };
}

async function readStoredCart() {
	const { state } = JSON.parse(await AsyncStorage.getItem("ambertill.carts"));
	return Object.values(state.carts)[0];
}

test("only the store's payment methods are offered", async () => {
	await renderPayment({ store: { paymentMethods: ["card_terminal", "other"] } });

	expect(screen.getByRole("radio", { name: "Card" })).toBeChecked();
	expect(screen.queryByRole("radio", { name: "Cash" })).toBeNull();
});

test("a suggested amount is sent as tendered, and the receipt shows the change", async () => {
	api
		.onPost("/orders")
		.reply(201, buildOrder({ tenders: [buildTender({ amount: 900, tendered: 2000 })] }));
	const { user, pressButton } = await renderPayment();

	await user.press(screen.getByRole("radio", { name: "$20" }));
	await pressButton("Confirm payment");

	expect(await screen.findByText("Change due $11.00")).toBeOnTheScreen();
	expect(getRequestBodies("post", "/orders")[0].tenders).toEqual([
		{ method: "cash", amount: 900, tendered: 2000 },
	]);
});

test("too little cash disables Confirm", async () => {
	const { pressButton } = await renderPayment();

	await pressButton("8");
	await pressButton("00");

	expect(await findButton("Confirm payment")).toBeDisabled();
});

describe("after the first payment of a split", () => {
	async function renderSplitPayment() {
		const payment = await renderPayment();
		for (const name of ["Split", "5", "00", "Add $5.00"]) {
			await payment.pressButton(name);
		}
		return payment;
	}

	test("Confirm is disabled until the rest is entered", async () => {
		await renderSplitPayment();

		expect(await findButton("Confirm payment")).toBeDisabled();
	});

	test("choosing a method pays the rest, and Confirm sends both tenders", async () => {
		api.onPost("/orders").reply(201, buildOrder());
		const { user, pressButton } = await renderSplitPayment();

		await user.press(screen.getByRole("radio", { name: "Card" }));
		await pressButton("Confirm payment");

		await screen.findByText("Order placed");
		expect(getRequestBodies("post", "/orders")[0].tenders).toEqual([
			{ method: "cash", amount: 500, tendered: 500 },
			{ method: "card_terminal", amount: 400, tendered: 400 },
		]);
	});

	test("cash above the rest is sent as tendered", async () => {
		api.onPost("/orders").reply(201, buildOrder());
		const { pressButton } = await renderSplitPayment();

		for (const name of ["1", "0", "00", "Confirm payment"]) {
			await pressButton(name);
		}

		await screen.findByText("Order placed");
		expect(getRequestBodies("post", "/orders")[0].tenders[1]).toEqual({
			method: "cash",
			amount: 400,
			tendered: 1000,
		});
	});
});

test("a card cannot pay more than remains", async () => {
	const { user, pressButton } = await renderPayment();
	await pressButton("Split");
	await user.press(screen.getByRole("radio", { name: "Card" }));

	await pressButton("1");
	await pressButton("0");
	await pressButton("00");

	expect(await findButton("Add $10.00")).toBeDisabled();
	expect(await findButton("Confirm payment")).toBeDisabled();
});

test("an order with nothing to pay is confirmed with no tender", async () => {
	api.onPost("/orders").reply(201, buildOrder({ tenders: [] }));
	const { pressButton } = await renderPayment({
		cart: buildCart({ member, couponIssue: buildCouponIssue({ kind: "amount", value: 1000 }) }),
	});

	await pressButton("Confirm payment");

	await screen.findByText("Order placed");
	expect(getRequestBodies("post", "/orders")).toMatchObject([
		{ expectedTotal: 0, tenders: [], couponIssueId: "issue-1" },
	]);
});

test("a tip and exclusive tax are paid on top of the expected total", async () => {
	api.onPost("/orders").reply(201, buildOrder());
	const { user, pressButton } = await renderPayment({
		store: { tipsEnabled: true, taxMode: "exclusive", taxRate: "10" },
	});

	await user.press(screen.getByRole("radio", { name: "15%" }));
	await pressButton("Confirm payment");

	await screen.findByText("Order placed");
	expect(getRequestBodies("post", "/orders")).toMatchObject([
		{ expectedTotal: 900, tip: 135, tenders: [{ amount: 1125 }] },
	]);
});

test("a price that changed before Payment opened is charged", async () => {
	const { user } = await renderPos({ cart: buildCart() });
	const checkout = await findButton("Checkout");
	mockMenu([{ ...latte, price: 500 }]);

	await user.press(checkout);

	expect(await screen.findByText("The total changed from $9.00 to $10.00.")).toBeOnTheScreen();
});

test("a coupon that was spent elsewhere is dropped before the customer pays", async () => {
	const couponIssue = buildCouponIssue();
	api
		.onGet(`/members/${member.id}/coupon-issues`)
		.reply(200, { items: [{ ...couponIssue, status: "used" }] });

	await renderPayment({ cart: buildCart({ member, couponIssue }) });

	expect(screen.getByLabelText("Amount due $9.00")).toBeOnTheScreen();
});

test("a price that fell after the payment shows what to give back", async () => {
	api.onPost("/orders").reply(409, { code: "price_changed" });
	const { pressButton } = await renderPayment();
	mockMenu([{ ...latte, price: 400 }]);

	await pressButton("Confirm payment");

	expect(await screen.findByLabelText("Give back $1.00")).toBeOnTheScreen();
});

test("a coupon that the server refuses is removed, and the difference is collected", async () => {
	api.onPost("/orders").reply(409, { code: "coupon_already_used" });
	const { pressButton } = await renderPayment({
		cart: buildCart({ member, couponIssue: buildCouponIssue() }),
	});

	await pressButton("Confirm payment");

	expect(await screen.findByLabelText("Left to collect $0.90")).toBeOnTheScreen();
});

test("a 403 says Not allowed and keeps the cart", async () => {
	api.onPost("/orders").reply(403, { code: "forbidden" });
	const { pressButton } = await renderPayment();

	await pressButton("Confirm payment");

	expect(await screen.findByText("Not allowed")).toBeOnTheScreen();
	expect((await readStoredCart()).lines).toHaveLength(1);
});

test("the checkout is stored on the device before it is sent", async () => {
	let storedCart;
	api.onPost("/orders").reply(async () => {
		storedCart = await readStoredCart();
		return [201, buildOrder()];
	});
	const { pressButton } = await renderPayment();

	await pressButton("Confirm payment");

	await screen.findByText("Order placed");
	expect(storedCart.pendingCheckout).toEqual({
		idempotencyKey: getIdempotencyKeys("/orders")[0],
		body: getRequestBodies("post", "/orders")[0],
	});
});

test("a 401 keeps the unresolved checkout", async () => {
	api.onPost("/orders").reply(401, { code: "unauthorized" });
	const { pressButton } = await renderPayment();

	await pressButton("Confirm payment");

	await findButton("Sign in");
	expect((await readStoredCart()).pendingCheckout.idempotencyKey).toBe(
		getIdempotencyKeys("/orders")[0],
	);
});

describe("after a timeout", () => {
	async function renderUnresolvedCheckout() {
		api.onPost("/orders").timeout();
		const payment = await renderPayment();
		await payment.pressButton("Confirm payment");
		await screen.findByText(UNRESOLVED_TITLE);
		await setOnline(true);
		return payment;
	}

	async function discardCheckout({ user, pressButton }) {
		await pressButton("Discard");
		await user.press(screen.getAllByRole("button", { name: "Discard" }).at(-1));
	}

	test("Retry sends the same key and body", async () => {
		const { pressButton } = await renderUnresolvedCheckout();
		api.onPost("/orders").reply(201, buildOrder());

		await pressButton("Retry");

		await screen.findByText("Order placed");
		const [firstBody, secondBody] = getRequestBodies("post", "/orders");
		expect(secondBody).toEqual(firstBody);
		expect(new Set(getIdempotencyKeys("/orders")).size).toBe(1);
	});

	test("the next user of the device is asked to resolve the checkout", async () => {
		await renderUnresolvedCheckout();
		await screen.unmount();
		await AsyncStorage.removeItem("ambertill.cache");

		await renderApp({ route: "Pos", currentUser: buildUser({ id: "user-2", role: "cashier" }) });

		expect(await screen.findByText(UNRESOLVED_TITLE)).toBeOnTheScreen();
	});

	test("a 403 on Retry leaves the checkout unresolved", async () => {
		const { pressButton } = await renderUnresolvedCheckout();
		api.onPost("/orders").reply(403, { code: "forbidden" });

		await pressButton("Retry");

		await screen.findByText("Not allowed");
		expect(screen.getByText(UNRESOLVED_TITLE)).toBeOnTheScreen();
	});

	test("Discard shows the receipt of an order that exists", async () => {
		api.onPost("/orders/discard").reply(200, { order: buildOrder({ pickupNumber: 7 }) });

		await discardCheckout(await renderUnresolvedCheckout());

		expect(await screen.findByLabelText("Pickup number 7")).toBeOnTheScreen();
	});

	test("Discard unlocks the cart when there is no order, and the next attempt has a new key", async () => {
		api.onPost("/orders/discard").reply(200, { order: null });
		const payment = await renderUnresolvedCheckout();
		await discardCheckout(payment);
		api.onPost("/orders").reply(201, buildOrder());

		await payment.pressButton("Confirm payment");

		await screen.findByText("Order placed");
		expect(new Set(getIdempotencyKeys("/orders")).size).toBe(2);
	});
});
