import apiClient, { withIdempotencyKey } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["ShiftRead"]} Shift */

/** @returns {Promise<Shift | null>} The store's open shift. */
export async function fetchCurrentShift(storeId) {
	const { shift } = await apiClient.get(`/stores/${storeId}/shifts/current`);
	return shift;
}

export function fetchClosedShifts(storeId, cursor) {
	return apiClient.get(`/stores/${storeId}/shifts`, { params: { cursor } });
}

/** @returns {Promise<Shift>} */
export function fetchShift(shiftId) {
	return apiClient.get(`/shifts/${shiftId}`);
}

/** @returns {Promise<Shift>} */
export function openShift(storeId, { openingCash }) {
	return apiClient.post(`/stores/${storeId}/shifts`, { openingCash });
}

export function recordCashMovement(shiftId, movement, idempotencyKey) {
	const path = `/shifts/${shiftId}/cash-movements`;
	return apiClient.post(path, movement, withIdempotencyKey(idempotencyKey));
}

/** @returns {Promise<Shift>} */
export function closeShift(shiftId, { countedCash, note }) {
	return apiClient.post(`/shifts/${shiftId}/close`, { countedCash, note });
}
