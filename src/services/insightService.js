import apiClient from "./apiClient";

export function fetchFeaturedSuggestions(brandId) {
	return apiClient.get(`/brands/${brandId}/featured-suggestions`);
}

export function fetchFindings(storeId) {
	return apiClient.get(`/stores/${storeId}/findings`);
}
