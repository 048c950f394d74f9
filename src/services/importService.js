import apiClient, { uploadFormData } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["ImportRead"]} Import */

// The server reads the whole file, or deletes all of its orders, before it answers.
const LONG_REQUEST = { timeout: 300_000 };

export function fetchImports(brandId, cursor) {
	return apiClient.get(`/brands/${brandId}/imports`, { params: { cursor } });
}

/** @returns {Promise<Import>} */
export function fetchImport(importId) {
	return apiClient.get(`/imports/${importId}`);
}

/** @returns {Promise<Import>} The import, in status `preview`. */
export function uploadImport(brandId, { kind, storeId, filePart }, onUploadProgress) {
	const formData = new FormData();
	formData.append("kind", kind);
	if (kind === "sales") {
		formData.append("storeId", storeId);
	}
	formData.append("file", filePart);
	return uploadFormData(`/brands/${brandId}/imports`, formData, { onUploadProgress });
}

/** @returns {Promise<Import>} */
export function updateImport(importId, settings) {
	return apiClient.patch(`/imports/${importId}`, settings, LONG_REQUEST);
}

/** @returns {Promise<Import>} */
export function commitImport(importId) {
	return apiClient.post(`/imports/${importId}/commit`);
}

/** @returns {Promise<Import>} */
export function undoImport(importId) {
	return apiClient.post(`/imports/${importId}/undo`, undefined, LONG_REQUEST);
}

export function discardImport(importId) {
	return apiClient.delete(`/imports/${importId}`);
}

/** Returns the download of the brand's `menu` or `members`, for `useFileExport`. */
export function buildExportRequest(brandId, kind) {
	const resource = kind === "menu" ? "menu-export" : "member-export";
	return { path: `/brands/${brandId}/${resource}`, fileName: `${kind}.csv` };
}
