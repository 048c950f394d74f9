import { applyAlpha } from "./colors";
import { fonts, radius, sizes, spacing } from "./tokens";

const TINT_ALPHA = 0.14;
const INK = "#0F172A";
const WHITE = "#FFFFFF";

const DARK_PALETTE = {
	background: "#0C0F17",
	card: "#151923",
	elevated: "#1E2433",
	text: "#F8FAFC",
	textSecondary: "#94A3B8",
	border: applyAlpha("#94A3B8", 0.14),
	skeleton: applyAlpha("#94A3B8", 0.12),
	overlay: applyAlpha("#000000", 0.65),
	shadow: applyAlpha("#000000", 0.5),
	primary: "#F59E0B",
	primaryFill: "#F59E0B",
	primaryFillEnd: "#D97706",
	onPrimary: INK,
	info: "#38BDF8",
	success: "#34D399",
	danger: "#FB7185",
	accent: "#A78BFA",
	lime: "#A3E635",
	teal: "#2DD4BF",
	fuchsia: "#E879F9",
};

const LIGHT_PALETTE = {
	background: "#F8FAFC",
	card: WHITE,
	elevated: "#F1F5F9",
	text: INK,
	textSecondary: "#475569",
	border: applyAlpha(INK, 0.1),
	skeleton: applyAlpha(INK, 0.06),
	overlay: applyAlpha(INK, 0.5),
	shadow: applyAlpha(INK, 0.18),
	primary: "#92400E",
	primaryFill: "#B45309",
	primaryFillEnd: "#92400E",
	onPrimary: WHITE,
	info: "#075985",
	success: "#065F46",
	danger: "#BE123C",
	accent: "#6D28D9",
	lime: "#3F6212",
	teal: "#115E59",
	fuchsia: "#86198F",
};

const CATEGORY_HUES = ["primary", "success", "info", "accent", "danger", "lime", "fuchsia", "teal"];

/** `color` is for text, `vivid` for the tint and border, and `fill` for a surface under `onFill`. */
function createTone(colors, color, vivid = color, fill = color) {
	return {
		color,
		tint: applyAlpha(vivid, TINT_ALPHA),
		border: applyAlpha(vivid, 0.55),
		fill,
		onFill: colors.onPrimary,
	};
}

function createTheme(name, colors, chartColors) {
	const getVividColor = (hue) => chartColors[CATEGORY_HUES.indexOf(hue)];

	return {
		name,
		isDark: name === "dark",
		colors,
		tones: {
			primary: createTone(colors, colors.primary, colors.primaryFill, colors.primaryFill),
			info: createTone(colors, colors.info, getVividColor("info")),
			success: createTone(colors, colors.success, getVividColor("success")),
			danger: createTone(colors, colors.danger, getVividColor("danger")),
			accent: createTone(colors, colors.accent, getVividColor("accent")),
			neutral: createTone(colors, colors.textSecondary),
		},
		// Both themes tint with the bright hues, which stay vivid on a white card.
		categoryTones: CATEGORY_HUES.map((hue) => ({
			color: colors[hue],
			tint: applyAlpha(DARK_PALETTE[hue], TINT_ALPHA),
		})),
		chartColors,
		gradients: {
			primary: [colors.primaryFill, colors.primaryFillEnd],
			glow: [applyAlpha(DARK_PALETTE.primary, 0.13), applyAlpha(DARK_PALETTE.primary, 0)],
		},
		// The membership card and the receipt look the same in both themes.
		gold: { gradient: ["#FBBF24", "#D97706"], text: INK, badgeText: "#FBBF24" },
		paper: {
			background: WHITE,
			text: INK,
			textSecondary: LIGHT_PALETTE.textSecondary,
			primary: LIGHT_PALETTE.primaryFill,
			success: LIGHT_PALETTE.success,
			danger: LIGHT_PALETTE.danger,
			rule: "#CBD5E1",
		},
		spacing,
		radius,
		sizes,
		fonts,
	};
}

export const THEMES = {
	dark: createTheme(
		"dark",
		DARK_PALETTE,
		CATEGORY_HUES.map((hue) => DARK_PALETTE[hue]),
	),
	light: createTheme("light", LIGHT_PALETTE, [
		"#B45309",
		"#059669",
		"#0284C7",
		"#7C3AED",
		"#E11D48",
		"#65A30D",
		"#C026D3",
		"#0D9488",
	]),
};
