import { screen, waitFor } from "@testing-library/react-native";

import { api, mockOrders } from "../../../test/api";
import { buildRefund } from "../../../test/closingFactories";
import { buildOrder, buildOrderLine } from "../../../test/factories";
import { pollNow, renderApp, setOnline } from "../../../test/renderApp";

function getLastListParams() {
	return api.history.get.findLast(({ url, params }) => url === "/orders" && "search" in params)
		.params;
}

test("names an order by its customer, or else by its items", async () => {
	const lines = [buildOrderLine(), buildOrderLine({ nameSnapshot: "Bagel" })];
	mockOrders([buildOrder({ memberName: "Ana Ruiz" }), buildOrder({ pickupNumber: 2, lines })]);

	await renderApp({ route: "Orders" });

	expect(await screen.findByText("Ana Ruiz")).toBeOnTheScreen();
	expect(screen.getByText("Latte and 1 more")).toBeOnTheScreen();
});

test("marks a refunded order", async () => {
	const order = buildOrder({ status: "completed" });
	mockOrders([{ ...order, refunds: [buildRefund(order)] }]);

	await renderApp({ route: "Orders" });

	expect(await screen.findByText("Refunded")).toBeOnTheScreen();
});

test("an order from another device appears with the next poll", async () => {
	await renderApp({ route: "Orders" });
	await screen.findByText("No orders yet");

	mockOrders([buildOrder({ customerName: "Priya" })]);
	await pollNow();

	expect(await screen.findByText("Priya")).toBeOnTheScreen();
});

test("sends the search and the filters to the server", async () => {
	const { user } = await renderApp({ route: "Orders" });

	await user.paste(await screen.findByRole("searchbox"), " ana ");
	await user.press(screen.getByRole("radio", { name: "Completed" }));
	await user.press(screen.getByRole("button", { name: "Filters" }));
	await user.press(await screen.findByRole("radio", { name: "Pickup" }));
	await user.press(screen.getByRole("button", { name: "Show orders" }));

	await waitFor(() =>
		expect(getLastListParams()).toMatchObject({
			search: "ana",
			status: "completed",
			type: "pickup",
		}),
	);
});

test("searches the saved orders while offline", async () => {
	mockOrders([buildOrder({ memberName: "Ana Ruiz" }), buildOrder({ customerName: "Priya" })]);
	const { user } = await renderApp({ route: "Orders" });
	await screen.findByText("Priya");
	api.onGet("/orders").networkError();
	await setOnline(false);

	await user.paste(screen.getByRole("searchbox"), "ruiz");

	expect(await screen.findByText(/Only the last 200 orders/)).toBeOnTheScreen();
	expect(screen.getByText("Ana Ruiz")).toBeOnTheScreen();
	expect(screen.queryByText("Priya")).not.toBeOnTheScreen();
});
