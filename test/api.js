import MockAdapter from "axios-mock-adapter";

import apiClient from "../src/services/apiClient";
import { BRAND_ID, buildHome, LOCAL_DATE, STORE_ID } from "./factories";

/** The API at the HTTP boundary. A later handler for a URL replaces the earlier one. */
export const api = new MockAdapter(apiClient);

const INSIGHT_NAMES = ["cohorts", "forecast", "item-pairs", "kitchen-speed", "menu-engineering"];

let revision = 0;

/** Answers the orders poll and list with `orders`. Call it again to report a change. */
export function mockOrders(orders, page) {
	revision += 1;
	api.onGet("/orders").reply(200, {
		items: orders,
		nextCursor: null,
		revision,
		hasMore: false,
		catalogRevision: 1,
		localDate: LOCAL_DATE,
		...page,
	});
}

/** Returns the parsed JSON bodies sent with `method` to `url`, oldest first. */
export function getRequestBodies(method, url) {
	return api.history[method]
		.filter((request) => request.url === url)
		.map((request) => JSON.parse(request.data));
}

/** Returns the idempotency keys sent to `url`, oldest first. */
export function getIdempotencyKeys(url) {
	return api.history.post
		.filter((request) => request.url === url)
		.map((request) => request.headers["Idempotency-Key"]);
}

/** Restores the answers of a brand with no menu, tables or orders. */
export function resetApi() {
	api.reset();
	mockOrders([]);
	api.onGet(`/brands/${BRAND_ID}/menu`).reply(200, { categories: [], items: [] });
	api.onGet(`/brands/${BRAND_ID}/featured-suggestions`).reply(200, { items: [] });
	api.onGet(`/stores/${STORE_ID}/tables`).reply(200, { items: [] });
	api.onGet(`/stores/${STORE_ID}/home`).reply(200, buildHome());
	api.onGet(`/stores/${STORE_ID}/findings`).reply(200, { items: [] });
	for (const name of INSIGHT_NAMES) {
		api.onGet(`/reports/${name}`).reply(200, {
			shortfall: { unit: "orders", count: 50 },
			items: [],
			uncostedItems: [],
		});
	}
}
