import { z } from "zod";

import { encodeFieldError } from "./formErrors";

export const NAME_MAX_LENGTH = 60;
const NOTE_MAX_LENGTH = 200;
const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

/** Maps zod's built-in checks to the field codes that the server also uses. */
function describeIssue({ code, origin, minimum, maximum, format, input }) {
	const isLength = origin === "string" || origin === "array";
	if (input === undefined || input === null || input === "") {
		return "required";
	}
	if (code === "too_small") {
		return isLength && minimum === 1
			? "required"
			: encodeFieldError(isLength ? "too_short" : "too_small", { limit: minimum });
	}
	if (code === "too_big") {
		return encodeFieldError(isLength ? "too_long" : "too_large", { limit: maximum });
	}
	return format === "email" ? "invalid_email" : "invalid";
}

z.config({ customError: describeIssue });

/** Optional text. Length counts code points, as the server does, so an emoji is one character. */
export function createTextRule(maxLength) {
	return z
		.string()
		.trim()
		.refine((text) => !text.includes("\0"), "invalid_character")
		.refine(
			(text) => [...text].length <= maxLength,
			encodeFieldError("too_long", { limit: maxLength }),
		);
}

export const nameRule = createTextRule(NAME_MAX_LENGTH).min(1);

export const noteRule = createTextRule(NOTE_MAX_LENGTH);

export const reasonRule = noteRule.min(1);

export const emailRule = z
	.string()
	.trim()
	.max(EMAIL_MAX_LENGTH)
	.pipe(z.email({ pattern: z.regexes.unicodeEmail }));

export const passwordRule = z.string().min(PASSWORD_MIN_LENGTH).max(PASSWORD_MAX_LENGTH);
