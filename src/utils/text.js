/** Returns the upper-case first letters of the first two words of `name`. */
export function getInitials(name) {
	const words = (name ?? "").match(/[\p{L}\p{N}]+/gu) ?? [];
	return words
		.slice(0, 2)
		.map((word) => [...word][0])
		.join("")
		.toUpperCase();
}

/** Returns `text` in lower case and without diacritics, so that "cafe" matches "Café". */
export function normalizeSearchText(text) {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
		.trim();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
	return parts.filter(Boolean).join(" · ");
}
