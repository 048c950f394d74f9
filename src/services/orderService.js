import apiClient, { withIdempotencyKey } from "./apiClient";

/** `params` holds `storeId` and either `since` or any of the list filters. */
export function fetchOrders(params) {
	return apiClient.get("/orders", { params });
}

export function fetchOrder(orderId) {
	return apiClient.get(`/orders/${orderId}`);
}

export function createOrder(checkout, idempotencyKey) {
	return apiClient.post("/orders", checkout, withIdempotencyKey(idempotencyKey));
}

export function changeOrderStatus(orderId, { status, expectedStatus }) {
	return apiClient.post(`/orders/${orderId}/status`, { status, expectedStatus });
}

export function cancelOrder(orderId, { reason }) {
	return apiClient.post(`/orders/${orderId}/cancel`, { reason });
}

/** Resolves to `{ order }` if the checkout succeeded; otherwise its key becomes unusable. */
export function discardCheckout({ storeId, idempotencyKey }) {
	return apiClient.post("/orders/discard", { storeId, idempotencyKey });
}
