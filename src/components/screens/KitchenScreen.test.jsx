import { screen, waitFor } from "@testing-library/react-native";

import { api, getRequestBodies, mockOrders } from "../../../test/api";
import { buildOrder, buildOrderLine } from "../../../test/factories";
import { advanceOrder, getTimeAgo, mockStatusChange, renderKitchen } from "../../../test/kitchen";
import { getButton } from "../../../test/queries";
import { pollNow, renderApp, setOnline } from "../../../test/renderApp";
import { recordServerTime } from "../../services/serverClock";
import KitchenLine from "../kitchen/KitchenLine";

// A card renders its lines whenever it renders, so this spy counts renders of cards.
jest.mock("../kitchen/KitchenLine", () => ({
	__esModule: true,
	default: jest.fn(jest.requireActual("../kitchen/KitchenLine").default),
}));
jest.useFakeTimers();

const listCardNumbers = () =>
	screen.getAllByRole("heading", { name: /^Order \d/ }).map(({ props }) => props.children);

test("shows open orders oldest first, with their options and notes", async () => {
	const line = buildOrderLine({ options: [{ group: "Milk", choice: "Oat" }], note: "Extra hot" });

	await renderKitchen([
		buildOrder({ pickupNumber: 1, lines: [line] }),
		buildOrder({ pickupNumber: 118, createdAt: getTimeAgo({ minutes: 30 }) }),
		buildOrder({ pickupNumber: 2, status: "completed" }),
	]);

	expect(listCardNumbers()).toEqual([118, 1]);
	expect(screen.getByText("Oat")).toBeOnTheScreen();
	expect(screen.getByText("Extra hot")).toBeOnTheScreen();
});

test("filters by status", async () => {
	const { user } = await renderKitchen([
		buildOrder({ pickupNumber: 1 }),
		buildOrder({ pickupNumber: 2, status: "in_progress" }),
	]);

	await user.press(screen.getByRole("radio", { name: "In progress 1" }));

	expect(listCardNumbers()).toEqual([2]);
});

test("times an order on the server's clock when the device is a day ahead", async () => {
	const dayInMinutes = 24 * 60;
	recordServerTime(getTimeAgo({ minutes: dayInMinutes }));

	await renderKitchen([
		buildOrder({ createdAt: getTimeAgo({ minutes: dayInMinutes + 6, seconds: 5 }) }),
	]);

	expect(screen.getByRole("timer", { name: "Waiting 6 minutes" })).toBeOnTheScreen();
});

test("starts an order with the status that it showed", async () => {
	const order = buildOrder();
	const url = mockStatusChange(order);
	const { user } = await renderKitchen([order]);

	await user.press(getButton("Start order 1"));

	expect(await screen.findByRole("button", { name: "Finish order 1" })).toBeEnabled();
	expect(getRequestBodies("post", url)).toEqual([
		{ status: "in_progress", expectedStatus: "pending" },
	]);
});

test("shows the server's state after a conflict", async () => {
	const order = buildOrder();
	const body = { code: "status_conflict", order: advanceOrder(order, "completed") };
	api.onPost(`/orders/${order.id}/status`).reply(409, body);
	const { user } = await renderKitchen([order]);

	await user.press(getButton("Start order 1"));

	expect(await screen.findByText("Order 1 was already finished.")).toBeOnTheScreen();
	expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("keeps the card after a failed change, ready for another try", async () => {
	const order = buildOrder();
	api.onPost(`/orders/${order.id}/status`).timeout();
	const { user } = await renderKitchen([order]);

	await user.press(getButton("Start order 1"));

	expect(await screen.findByText(/^Order 1 was not updated/)).toBeOnTheScreen();
	await waitFor(() => expect(getButton("Start order 1")).toBeEnabled());
});

test("is read-only for a cashier", async () => {
	await renderKitchen([buildOrder()], { role: "cashier" });

	expect(screen.getByText("Pending")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Start order 1" })).toBeNull();
});

test("keeps the orders offline, says that they are stale and disables changes", async () => {
	await renderKitchen([buildOrder()]);

	await setOnline(false);

	expect(screen.getByText(/^Not updating/)).toBeOnTheScreen();
	expect(getButton("Start order 1")).toBeDisabled();
});

test("offers Retry when the first load fails", async () => {
	api.onGet("/orders").reply(500, { code: "internal_error" });
	const { user } = await renderApp({ role: "kitchen", route: "Kitchen" });
	const retryButton = await screen.findByRole("button", { name: "Retry" });
	mockOrders([buildOrder()]);

	await user.press(retryButton);

	expect(await screen.findByRole("button", { name: "Start order 1" })).toBeOnTheScreen();
});

test("prints a kitchen ticket", async () => {
	const lines = [buildOrderLine({ nameSnapshot: "Club sandwich" })];
	const { user, services } = await renderKitchen([buildOrder({ lines })]);

	await user.press(getButton("Print ticket for order 1"));

	expect(services.printing.printHtml.mock.calls[0][0]).toContain("Club sandwich");
});

test("an unchanged poll re-renders no card", async () => {
	await renderKitchen([buildOrder({ pickupNumber: 1 }), buildOrder({ pickupNumber: 2 })]);
	const requestCount = api.history.get.length;
	KitchenLine.mockClear();

	await pollNow();
	await waitFor(() => expect(api.history.get.length).toBeGreaterThan(requestCount));

	expect(KitchenLine).not.toHaveBeenCalled();
});

test("a poll that changes one order re-renders only its card", async () => {
	const [first, second] = [buildOrder({ pickupNumber: 1 }), buildOrder({ pickupNumber: 2 })];
	await renderKitchen([first, second]);
	KitchenLine.mockClear();

	mockOrders([first, advanceOrder(second, "in_progress")]);
	await pollNow();
	await screen.findByRole("button", { name: "Finish order 2" });

	expect(KitchenLine.mock.calls.map(([{ line }]) => line.id)).toEqual([second.lines[0].id]);
});
