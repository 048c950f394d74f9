import { z } from "zod";

import { encodeFieldError } from "./formErrors";

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PRICE = 9_999_999;

/** Trimmed text of at most `max` characters. */
export function createTextSchema({ max = MAX_NAME_LENGTH, required = true } = {}) {
	return z
		.string()
		.trim()
		.min(required ? 1 : 0, "required")
		.max(max, encodeFieldError("too_long", { limit: max }));
}

/**
 * The value of a MoneyField: minor units, null when empty, or NaN when the text is not an amount.
 * `formatMoney` formats the limit in the error. Append `.nullable()` for an optional amount.
 */
export function createMoneySchema({ min = 0, max = MAX_PRICE, formatMoney }) {
	return z
		.number({ error: (issue) => (Number.isNaN(issue.input) ? "invalid_amount" : "required") })
		.min(min, encodeFieldError("too_small", { limit: formatMoney(min) }))
		.max(max, encodeFieldError("too_large", { limit: formatMoney(max) }));
}

/** A whole number typed into a TextField: the input is text and the output is a number. */
export function createIntegerSchema({ min = 0, max }) {
	return z
		.string()
		.trim()
		.min(1, "required")
		.regex(/^[-+]?\d+$/, "invalid")
		.transform(Number)
		.pipe(
			z
				.number("invalid")
				.min(min, encodeFieldError("too_small", { limit: min }))
				.max(max, encodeFieldError("too_large", { limit: max })),
		);
}
