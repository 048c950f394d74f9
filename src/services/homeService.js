import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["HomeRead"]>} */
export function fetchHome(storeId) {
	return apiClient.get(`/stores/${storeId}/home`);
}
