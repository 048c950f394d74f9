import { AxiosError } from "axios";

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** The only error that a request rejects with. `status` is null when no response arrived. */
export default class ApiError extends Error {
	constructor({ status = null, body }) {
		super(body.message ?? body.code);
		this.name = "ApiError";
		this.status = status;
		this.code = body.code;
		this.params = body.params;
		this.fields = body.fields;
		this.body = body;
	}

	/** True when the server may have carried the request out although it reported no success. */
	get isOutcomeUnknown() {
		return this.status === null || this.status >= 500;
	}

	static fromAxiosError({ response, code, message }) {
		if (!response) {
			const errorCode = TIMEOUT_CODES.includes(code) ? "timeout" : "network_error";
			return new ApiError({ body: { code: errorCode, message } });
		}
		// A proxy in front of the API answers with a body of its own, which has no `code`.
		const proxyCode = response.status === 413 ? "payload_too_large" : "internal_error";
		const body = response.data?.code ? response.data : { code: proxyCode, message };
		return new ApiError({ status: response.status, body });
	}
}
