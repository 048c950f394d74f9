import apiClient, { withIdempotencyKey } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * `params` holds `storeId` and either `since` or any of the list filters.
 * @returns {Promise<Schemas["OrderPage"]>}
 */
export function fetchOrders(params) {
	return apiClient.get("/orders", { params });
}

/** @returns {Promise<Schemas["OrderRead"]>} */
export function fetchOrder(orderId) {
	return apiClient.get(`/orders/${orderId}`);
}

/** @returns {Promise<Schemas["OrderRead"]>} */
export function createOrder(checkout, idempotencyKey) {
	return apiClient.post("/orders", checkout, withIdempotencyKey(idempotencyKey));
}

/** @returns {Promise<Schemas["OrderRead"]>} */
export function changeOrderStatus(orderId, { status, expectedStatus }) {
	return apiClient.post(`/orders/${orderId}/status`, { status, expectedStatus });
}

/** @returns {Promise<Schemas["OrderRead"]>} */
export function cancelOrder(orderId, { reason }) {
	return apiClient.post(`/orders/${orderId}/cancel`, { reason });
}

/**
 * Resolves to `{ order }` if the checkout succeeded; otherwise its key becomes unusable.
 * @returns {Promise<Schemas["CheckoutDiscardRead"]>}
 */
export function discardCheckout({ storeId, idempotencyKey }) {
	return apiClient.post("/orders/discard", { storeId, idempotencyKey });
}
