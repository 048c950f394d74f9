import { get } from "react-hook-form";

/** A form error carries only a `message` string, so `params` travel inside it as JSON. */
export function encodeFieldError(code, params) {
	return params ? JSON.stringify({ code, params }) : code;
}

export function decodeFieldError(message) {
	return message.startsWith("{") ? JSON.parse(message) : { code: message };
}

/**
 * Shows the field errors of a 422 on `form`. `fieldNames` maps an API field path to the form's
 * name for it where the two differ. Returns false when the caller still has to show `error`,
 * because it has no field errors or one of them belongs to no field of `form`.
 */
export function applyFieldErrors(form, error, fieldNames = {}) {
	const values = form.getValues();
	const fieldErrors = Object.entries(error.fields ?? {});
	const visibleErrors = fieldErrors
		.map(([path, fieldError]) => [fieldNames[path] ?? path, fieldError])
		.filter(([name]) => get(values, name) !== undefined);

	visibleErrors.forEach(([name, { code, params }], index) => {
		const message = encodeFieldError(code, params);
		form.setError(name, { type: "server", message }, { shouldFocus: index === 0 });
	});
	return fieldErrors.length > 0 && visibleErrors.length === fieldErrors.length;
}
