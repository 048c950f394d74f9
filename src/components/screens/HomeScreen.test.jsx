import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { api, mockOrders } from "../../../test/api";
import { buildHome, buildOrder, buildSales, STORE_ID } from "../../../test/factories";
import { pollNow, renderApp } from "../../../test/renderApp";

const HOME_URL = `/stores/${STORE_ID}/home`;

function mockHome(fields) {
	api.onGet(HOME_URL).reply(200, buildHome(fields));
}

test("shows today's revenue against the same weekday last week", async () => {
	const sales = buildSales({ revenue: 112000, previousRevenue: 100000 });
	sales.hours[9] = { hour: 9, revenue: 112000, previousRevenue: 100000 };
	mockHome({ sales });

	await renderApp();

	expect(await screen.findByText("$1,120.00")).toBeOnTheScreen();
	expect(screen.getByText("+12% vs last Tue")).toBeOnTheScreen();
	expect(screen.getByLabelText("Revenue by hour, today and last Tuesday")).toBeOnTheScreen();
});

test("shows a dash for the average of no orders", async () => {
	await renderApp();

	expect(await screen.findByText("—")).toBeOnTheScreen();
});

test("lists the top sellers", async () => {
	const topSellers = [{ menuItemId: "item-latte", name: "Latte", qty: 48, revenue: 21600 }];
	mockHome({ sales: buildSales({ topSellers }) });

	await renderApp();

	expect(await screen.findByText("48 sold")).toBeOnTheScreen();
});

test("flags open orders from earlier days", async () => {
	mockHome({ earlierOpenOrderCount: 2 });

	await renderApp();

	expect(await screen.findByText(/2 orders from earlier days are still open/)).toBeOnTheScreen();
});

test("shows kitchen staff the queue and no revenue", async () => {
	mockHome({ sales: undefined, openOrderCount: 1 });
	mockOrders([buildOrder({ pickupNumber: 7 })]);

	await renderApp({ role: "kitchen" });

	expect(await screen.findByText(/The oldest is number 7/)).toBeOnTheScreen();
	expect(screen.queryByText("Revenue today")).not.toBeOnTheScreen();
});

test("Retry loads the figures after a server error", async () => {
	api.onGet(HOME_URL).reply(500, { code: "internal_error" });
	const { user } = await renderApp();
	const retryButton = await screen.findByRole("button", { name: "Retry" });
	mockHome();

	await user.press(retryButton);

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
});

test("the figures follow an order that changes on another device", async () => {
	await renderApp();
	await screen.findByText("$0.00");
	mockHome({ sales: buildSales({ revenue: 900 }) });
	mockOrders([buildOrder({ status: "completed" })]);

	await pollNow();

	expect(await screen.findByText("$9.00")).toBeOnTheScreen();
});

test("lists the orders that have waited longest for kitchen staff", async () => {
	mockHome({ sales: undefined, openOrderCount: 1 });
	mockOrders([buildOrder({ pickupNumber: 7 })]);

	await renderApp({ role: "kitchen" });

	expect(await screen.findByRole("button", { name: /Takeout · Pending/ })).toBeOnTheScreen();
});

test("gives a cashier a shortcut to the shift, and none to a tab", async () => {
	await renderApp({ role: "cashier" });

	expect(await screen.findByRole("button", { name: "Shift" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Members" })).not.toBeOnTheScreen();
});

test("recovery discards a cached reply that cannot be rendered", async () => {
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	mockHome({ sales: {} });
	const { user } = await renderApp();
	const recoveryButton = await screen.findByRole("button", { name: "Back to Home" });
	mockHome();

	await user.press(recoveryButton);

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
	consoleError.mockRestore();
});

test("a phone lists the open orders while none is finished", async () => {
	Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
	mockOrders([buildOrder({ status: "pending" })]);

	await renderApp();

	expect(await screen.findByText("Waiting longest")).toBeOnTheScreen();
});
