import { create, isCancel } from "axios";

import useSessionStore from "../stores/useSessionStore";
import ApiError from "./ApiError";
import { reportReachability } from "./connectivity";
import { recordServerTime } from "./serverClock";

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** Resolves to the response body and rejects with an `ApiError`. `App` sets the base URL. */
const apiClient = create({
	timeout: REQUEST_TIMEOUT_MS,
	paramsSerializer: { indexes: null },
});

function getAuthorizationHeaders() {
	const { token } = useSessionStore.getState();
	return token ? { Authorization: `Bearer ${token}` } : {};
}

function recordResponse(response) {
	reportReachability(Boolean(response) && response.status < 500);
	const serverTime = response?.headers?.["x-server-time"];
	if (serverTime) {
		recordServerTime(serverTime);
	}
}

function handleResponse(response) {
	recordResponse(response);
	return response.data;
}

function handleError(error) {
	if (isCancel(error)) {
		throw error;
	}
	recordResponse(error.response);
	const apiError = ApiError.fromAxiosError(error);
	if (apiError.code === "unauthorized") {
		// A late 401 for a previous token must not end the current session.
		const sentAuthorization = error.config.headers.Authorization;
		if (sentAuthorization && sentAuthorization === getAuthorizationHeaders().Authorization) {
			useSessionStore.getState().expireSession();
		}
	}
	throw apiError;
}

apiClient.interceptors.request.use((config) => {
	config.headers.set(getAuthorizationHeaders(), false);
	return config;
});
apiClient.interceptors.response.use(handleResponse, handleError);

/** Returns the absolute URL of an API `path`, such as an item's `photoUrl`. */
export function resolveApiUrl(path, params) {
	return apiClient.getUri({ url: path, params });
}

/** Returns `{ url, headers }` for a request that a native module sends, such as a download. */
export function buildAuthorizedRequest(path, params) {
	return { url: resolveApiUrl(path, params), headers: getAuthorizationHeaders() };
}

/** Returns the request options that carry `idempotencyKey`. */
export function withIdempotencyKey(idempotencyKey) {
	return { headers: { "Idempotency-Key": idempotencyKey } };
}

/** Sends `formData` as multipart, with a timeout that allows for a slow uplink. */
export function uploadFormData(path, formData, options) {
	return apiClient.request({
		method: "post",
		url: path,
		data: formData,
		headers: { "Content-Type": "multipart/form-data" },
		timeout: UPLOAD_TIMEOUT_MS,
		...options,
	});
}

export default apiClient;
