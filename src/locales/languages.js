/** Each language is named in itself, so that anyone can find theirs. */
export const LANGUAGE_OPTIONS = [
	{ value: "en", label: "English" },
	{ value: "es", label: "Español" },
];
