import apiClient, { withIdempotencyKey } from "./apiClient";

/** Returns the amounts that a refund of `selection`, `{ lines, includeTip }`, would have. */
export function previewRefund(orderId, selection) {
	return apiClient.post(`/orders/${orderId}/refunds/preview`, selection);
}

/** @returns {Promise<import("./schema").components["schemas"]["RefundRead"]>} */
export function createRefund(orderId, refund, idempotencyKey) {
	return apiClient.post(`/orders/${orderId}/refunds`, refund, withIdempotencyKey(idempotencyKey));
}

/** @returns {Promise<import("./schema").components["schemas"]["OrderRead"]>} */
export function correctTenderMethod(orderId, tenderId, method) {
	return apiClient.patch(`/orders/${orderId}/tenders/${tenderId}`, { method });
}
