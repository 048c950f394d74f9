import apiClient from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["TableRead"][]>} */
export async function fetchTables(storeId) {
	const { items } = await apiClient.get(`/stores/${storeId}/tables`);
	return items;
}

export function createTable(storeId, values) {
	return apiClient.post(`/stores/${storeId}/tables`, values);
}

export function updateTable(tableId, changes) {
	return apiClient.patch(`/tables/${tableId}`, changes);
}

export function deleteTable(tableId) {
	return apiClient.delete(`/tables/${tableId}`);
}
