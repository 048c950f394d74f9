import apiClient from "./apiClient";

/** `params` is `{ brandId, storeId?, from, to }` and the report's own options. */
export function fetchReport(name, params) {
	return apiClient.get(`/reports/${name}`, { params });
}

/** Returns the argument of `useFileExport`'s `exportFile` for the export `name`. */
export function describeExport(name, params) {
	const fileName = `${name}-${params.from}-to-${params.to}.csv`;
	return { path: `/exports/${name}`, params, fileName };
}
