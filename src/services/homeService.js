import apiClient from "./apiClient";

export function fetchHome(storeId) {
	return apiClient.get(`/stores/${storeId}/home`);
}
