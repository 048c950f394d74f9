export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { small: 10, control: 14, card: 18, sheet: 26, pill: 999 };

export const sizes = {
	touchTarget: 44,
	control: 52,
	formWidth: 452,
	contentWidth: 720,
	tabletWidth: 600,
};

export const fonts = {
	regular: "Inter_400Regular",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	display: "Fraunces_700Bold",
};

export const typography = {
	label: { fontSize: 11, lineHeight: 15, weight: "semibold", letterSpacing: 0.9 },
	tiny: { fontSize: 11, lineHeight: 15, weight: "regular" },
	caption: { fontSize: 13, lineHeight: 18, weight: "regular" },
	body: { fontSize: 15, lineHeight: 21, weight: "regular" },
	heading: { fontSize: 17, lineHeight: 23, weight: "semibold" },
	title: { fontSize: 22, lineHeight: 28, weight: "bold", letterSpacing: -0.4 },
	display: { fontSize: 24, lineHeight: 30, weight: "display" },
	headline: { fontSize: 38, lineHeight: 46, weight: "bold", letterSpacing: -1 },
};

/** Font scale for each value of the `textSize` preference. */
export const TEXT_SCALES = { standard: 1, large: 1.15, extraLarge: 1.35 };

/** Upper bound of the `textSize` scale multiplied by the system font scale. */
export const MAX_TEXT_SCALE = 1.6;
