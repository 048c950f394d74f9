import apiClient from "./apiClient";

export function createBrand({ name, currency, store }) {
	return apiClient.post("/brands", { name, currency, store });
}

export function fetchCurrencies(language) {
	return apiClient.get("/currencies", { params: { language } });
}

export function fetchTimeZones() {
	return apiClient.get("/time-zones");
}
