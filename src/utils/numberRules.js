import { z } from "zod";

import { encodeFieldError } from "./formErrors";

export const MAX_PRICE = 9_999_999;

/**
 * The value of a MoneyField: minor units, null when empty, or NaN when the text is not an amount.
 * `formatMoney` formats the limit in the error. Append `.nullable()` for an optional amount.
 */
export function createMoneyRule({ min = 0, max = MAX_PRICE, formatMoney }) {
	return z
		.number({ error: (issue) => (Number.isNaN(issue.input) ? "invalid_amount" : "required") })
		.min(min, encodeFieldError("too_small", { limit: formatMoney(min) }))
		.max(max, encodeFieldError("too_large", { limit: formatMoney(max) }));
}

/** A whole number typed into a TextField: the input is text and the output is a number. */
export function createIntegerRule({ min = 0, max }) {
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
