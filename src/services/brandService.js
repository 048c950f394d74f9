import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["BrandWithStoresRead"]>} */
export function createBrand({ name, currency, store }) {
	return apiClient.post("/brands", { name, currency, store });
}

export function fetchCurrencies(language) {
	return apiClient.get("/currencies", { params: { language } });
}

export function fetchTimeZones() {
	return apiClient.get("/time-zones");
}
