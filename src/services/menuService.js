import apiClient, { uploadFormData } from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["MenuRead"]>} */
export function fetchMenu(brandId, storeId) {
	return apiClient.get(`/brands/${brandId}/menu`, { params: { storeId } });
}

export function createCategory(brandId, name) {
	return apiClient.post(`/brands/${brandId}/categories`, { name });
}

export function renameCategory(categoryId, name) {
	return apiClient.patch(`/categories/${categoryId}`, { name });
}

export function reorderCategories(brandId, categoryIds) {
	return apiClient.put(`/brands/${brandId}/category-order`, { categoryIds });
}

export function deleteCategory(categoryId) {
	return apiClient.delete(`/categories/${categoryId}`);
}

/** @param {import("./schema").components["schemas"]["MenuItemCreate"]} values */
export function createMenuItem(brandId, values) {
	return apiClient.post(`/brands/${brandId}/menu-items`, values);
}

/** @param {import("./schema").components["schemas"]["MenuItemUpdate"]} changes */
export function updateMenuItem(itemId, changes) {
	return apiClient.patch(`/menu-items/${itemId}`, changes);
}

export function duplicateMenuItem(itemId, name) {
	return apiClient.post(`/menu-items/${itemId}/duplicate`, { name });
}

export function deleteMenuItem(itemId) {
	return apiClient.delete(`/menu-items/${itemId}`);
}

export function uploadMenuItemPhoto(itemId, filePart) {
	const formData = new FormData();
	formData.append("file", filePart);
	return uploadFormData(`/menu-items/${itemId}/photo`, formData, { method: "put" });
}

export function removeMenuItemPhoto(itemId) {
	return apiClient.delete(`/menu-items/${itemId}/photo`);
}

export function setSoldOut(storeId, itemId, soldOut) {
	const path = `/stores/${storeId}/sold-out-items/${itemId}`;
	return soldOut ? apiClient.put(path) : apiClient.delete(path);
}
