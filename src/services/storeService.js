import apiClient from "./apiClient";

export function createStore(brandId, { name, timezone }) {
	return apiClient.post(`/brands/${brandId}/stores`, { name, timezone });
}

/** @param {import("./schema").components["schemas"]["StoreUpdate"]} changes */
export function updateStore(storeId, changes) {
	return apiClient.patch(`/stores/${storeId}`, changes);
}

/** @returns {Promise<import("./schema").components["schemas"]["BrandSettingsRead"]>} */
export function fetchBrandSettings(brandId) {
	return apiClient.get(`/brands/${brandId}`);
}

export function updateBrand(brandId, changes) {
	return apiClient.patch(`/brands/${brandId}`, changes);
}
