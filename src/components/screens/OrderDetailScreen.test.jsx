import { screen, waitFor } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import {
	buildOpenShift,
	buildOrderEvent,
	mockOrder,
	mockShifts,
} from "../../../test/closingFactories";
import { buildOrder, buildOrderLine, buildTender } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";

async function renderOrder(order, options) {
	mockOrder(order);
	const app = await renderApp({ route: "OrderDetail", params: { orderId: order.id }, ...options });
	await screen.findByRole("button", { name: "Receipt" });
	return app;
}

async function submitCancellation(user) {
	await user.press(screen.getByRole("button", { name: "Cancel order" }));
	await user.paste(await screen.findByLabelText("Reason"), "Left");
	await user.press(screen.getByRole("button", { name: "Confirm cancellation" }));
}

test("shows items, table, member, coupon, change and timeline", async () => {
	const options = [{ group: "Milk", choice: "Oat milk", priceDelta: 0 }];
	await renderOrder(
		buildOrder({
			type: "dine_in",
			tableLabel: "T4",
			lines: [buildOrderLine({ qty: 2, discount: 90, options })],
			tenders: [buildTender({ amount: 810, tendered: 1000 })],
			memberId: "member-1",
			memberName: "Ana Ruiz",
			couponTitle: "Spring offer",
			timeline: [buildOrderEvent("created")],
		}),
	);

	for (const text of [
		"Dine-in · T4",
		"2 × Latte",
		"Oat milk",
		"Ana Ruiz",
		"Saved $0.90",
		"$10.00 received, $1.90 change",
		/1:12\sPM · Sofia Marino/,
	]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test.each([
	["cashier", { status: "pending" }, ["Cancel order"]],
	["cashier", { status: "in_progress" }, []],
	["cashier", { status: "completed" }, []],
	["kitchen", { status: "pending" }, []],
	["manager", { status: "in_progress" }, ["Cancel order"]],
	["manager", { status: "completed" }, ["Refund"]],
	["manager", { status: "completed", imported: true, pickupNumber: null }, []],
])("a %s viewing %j is offered %j", async (role, fields, expected) => {
	await renderOrder(buildOrder(fields), { role });

	const actions = ["Cancel order", "Refund"].filter((name) =>
		screen.queryByRole("button", { name }),
	);
	expect(actions).toEqual(expected);
});

test("cancelling needs a reason", async () => {
	const { user } = await renderOrder(buildOrder());

	await user.press(screen.getByRole("button", { name: "Cancel order" }));
	await user.press(await screen.findByRole("button", { name: "Confirm cancellation" }));

	expect(await screen.findByText("Required")).toBeOnTheScreen();
});

test("a cancelled order shows what goes back to the customer", async () => {
	const order = buildOrder();
	const tenders = [buildTender({ repaidAt: order.createdAt })];
	const cancelled = { ...order, status: "cancelled", revision: 2, tenders };
	api.onPost(`/orders/${order.id}/cancel`).reply(200, cancelled);
	const { user } = await renderOrder(order);

	await submitCancellation(user);

	expect(await screen.findByText("Goes back to the customer")).toBeOnTheScreen();
	expect(getRequestBodies("post", `/orders/${order.id}/cancel`)).toEqual([{ reason: "Left" }]);
});

test("a conflicting cancellation shows the order's current status", async () => {
	const order = buildOrder();
	const current = { ...order, status: "completed", revision: 3 };
	api.onPost(`/orders/${order.id}/cancel`).reply(409, { code: "status_conflict", order: current });
	const { user } = await renderOrder(order);

	await submitCancellation(user);

	expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
	expect(await screen.findByRole("button", { name: "Refund" })).toBeOnTheScreen();
});

test("a manager corrects a payment of the open shift, and not one of a closed shift", async () => {
	const shift = buildOpenShift();
	const tenders = [
		buildTender({ shiftId: shift.id }),
		buildTender({ method: "other", shiftId: "closed-shift" }),
	];
	const order = buildOrder({ tenders });
	const url = `/orders/${order.id}/tenders/${tenders[0].id}`;
	mockShifts({ current: shift });
	api.onPatch(url).reply(200, order);
	const { user } = await renderOrder(order, { role: "manager" });

	await user.press(await screen.findByRole("button", { name: /^Correct the/ }));
	await user.press(await screen.findByRole("radio", { name: /Card/ }));
	await user.press(screen.getByRole("button", { name: "Save" }));

	await waitFor(() =>
		expect(getRequestBodies("patch", url)).toEqual([{ method: "card_terminal" }]),
	);
});

test("reprints the receipt on 80 mm paper", async () => {
	const { user, services } = await renderOrder(buildOrder());

	await user.press(screen.getByRole("button", { name: "Receipt" }));
	await user.press(await screen.findByRole("button", { name: "Print" }));

	expect(services.printing.printHtml).toHaveBeenCalledWith(
		expect.stringContaining("Order 260310-0001"),
		expect.objectContaining({ width: 227 }),
	);
});

test("says so when printing fails", async () => {
	const printing = { printHtml: () => Promise.reject(new Error("No print service")) };
	const { user } = await renderOrder(buildOrder(), { services: { printing } });

	await user.press(screen.getByRole("button", { name: /Print kitchen ticket/ }));

	expect(await screen.findByText(/Printing didn't start/)).toBeOnTheScreen();
});
