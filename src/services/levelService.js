import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["LevelWithCountRead"]} Level */

/** @returns {Promise<Level[]>} Sorted by threshold, so the base level is first. */
export async function fetchLevels(brandId) {
	const { items } = await apiClient.get(`/brands/${brandId}/levels`);
	return items;
}

export function createLevel(brandId, fields) {
	return apiClient.post(`/brands/${brandId}/levels`, fields);
}

export function updateLevel(levelId, changes) {
	return apiClient.patch(`/levels/${levelId}`, changes);
}

export function deleteLevel(levelId) {
	return apiClient.delete(`/levels/${levelId}`);
}
