import { screen } from "@testing-library/react-native";

import useKitchenStore from "../src/stores/useKitchenStore";
import { api, mockOrders } from "./api";
import { renderApp } from "./renderApp";

export function getTimeAgo({ minutes = 0, seconds = 0 }) {
	return new Date(Date.now() - (minutes * 60 + seconds) * 1000).toISOString();
}

/** Returns the next revision of `order`, with `status` reached now. */
export function advanceOrder(order, status, fields) {
	const timeField = {
		in_progress: "startedAt",
		completed: "completedAt",
		cancelled: "cancelledAt",
	}[status];
	return { ...order, status, [timeField]: getTimeAgo({}), revision: order.revision + 1, ...fields };
}

/** Makes the API accept status changes of `order`, and returns their URL. */
export function mockStatusChange(order) {
	const url = `/orders/${order.id}/status`;
	api.onPost(url).reply(({ data }) => [200, advanceOrder(order, JSON.parse(data).status)]);
	return url;
}

/** Renders the kitchen queue with `orders`, and waits for its first poll. */
export async function renderKitchen(orders, options) {
	mockOrders(orders);
	await useKitchenStore.persist.rehydrate();
	const result = await renderApp({ role: "kitchen", route: "Kitchen", ...options });
	await screen.findByRole("radio", { name: /^All/ });
	return result;
}
