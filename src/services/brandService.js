import apiClient from "./apiClient";

export function createBrand({ name, currency, store }) {
	return apiClient.post("/brands", { name, currency, store });
}

export function fetchCurrencies() {
	return apiClient.get("/currencies");
}

export function fetchTimeZones() {
	return apiClient.get("/time-zones");
}
