import { screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { api, mockOrders } from "../../test/api";
import { BRAND_ID, buildOrder } from "../../test/factories";
import { pollNow, renderInApp } from "../../test/renderApp";
import useActiveOrders from "./useActiveOrders";

function OrderNumbers({ onRender }) {
	const { orders, isStale } = useActiveOrders();
	onRender?.();
	const numbers = orders.map(({ pickupNumber }) => pickupNumber).join(", ");
	return <Text>{`${isStale ? "Stale" : "Live"}: ${numbers}`}</Text>;
}

const getRequests = (url) => api.history.get.filter((request) => request.url === url);

async function renderFirstOrder(onRender) {
	mockOrders([buildOrder({ pickupNumber: 1 })], { revision: 41 });
	await renderInApp(<OrderNumbers onRender={onRender} />);
	await screen.findByText("Live: 1");
}

test("a poll asks for the changes since the last revision and adds them", async () => {
	await renderFirstOrder();
	mockOrders([buildOrder({ pickupNumber: 2 })], { revision: 42 });

	await pollNow();

	expect(await screen.findByText("Live: 1, 2")).toBeOnTheScreen();
	expect(getRequests("/orders").at(-1).params.since).toBe(41);
});

test("a poll with no change renders nothing", async () => {
	const onRender = jest.fn();
	await renderFirstOrder(onRender);
	onRender.mockClear();

	mockOrders([], { revision: 41 });
	await pollNow();
	mockOrders([buildOrder({ pickupNumber: 2 })], { revision: 42 });
	await pollNow();

	await screen.findByText("Live: 1, 2");
	expect(onRender).toHaveBeenCalledTimes(1);
});

test("a failed poll keeps the orders and marks them stale", async () => {
	await renderFirstOrder();
	api.onGet("/orders").networkError();

	await pollNow();

	expect(await screen.findByText("Stale: 1")).toBeOnTheScreen();
});

test.each([
	["is truncated", { revision: 300, hasMore: true }],
	["has an older revision", { revision: 7 }],
])("the feed is reloaded when a poll's reply %s", async (_, page) => {
	await renderFirstOrder();
	mockOrders([buildOrder({ pickupNumber: 9 })], page);

	await pollNow();

	expect(await screen.findByText("Live: 9")).toBeOnTheScreen();
});

test.each([
	["catalogRevision", 2],
	["localDate", "2026-03-11"],
])("a new %s refetches the menu", async (field, value) => {
	await renderFirstOrder();
	api.resetHistory();
	mockOrders([], { revision: 41, [field]: value });

	await pollNow();

	await waitFor(() => expect(getRequests(`/brands/${BRAND_ID}/menu`)).toHaveLength(1));
});
