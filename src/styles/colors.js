/** Returns the `#RRGGBB` colour `hex` as `#RRGGBBAA`, with `alpha` between 0 and 1. */
export function applyAlpha(hex, alpha) {
	return `${hex}${Math.round(alpha * 255)
		.toString(16)
		.padStart(2, "0")}`;
}

/** Returns the `{color, tint}` of a category. The result depends only on `categoryId`. */
export function getCategoryTone(theme, categoryId) {
	const hash = [...(categoryId ?? "")].reduce(
		(result, character) => (result * 31 + character.charCodeAt(0)) % 65521,
		0,
	);
	return theme.categoryTones[hash % theme.categoryTones.length];
}

/** Returns the text colour of `tone`: a key of `theme.tones`, "secondary", or undefined. */
export function getToneColor(theme, tone) {
	if (tone === "secondary") {
		return theme.colors.textSecondary;
	}
	return tone ? theme.tones[tone].color : theme.colors.text;
}
