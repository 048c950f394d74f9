import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Suggestions"]>} */
export function fetchFeaturedSuggestions(brandId) {
	return apiClient.get(`/brands/${brandId}/featured-suggestions`);
}

/** @returns {Promise<Schemas["Findings"]>} */
export function fetchFindings(storeId) {
	return apiClient.get(`/stores/${storeId}/findings`);
}
