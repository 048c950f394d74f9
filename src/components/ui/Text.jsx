import { Text as NativeText } from "react-native";

import useTextScale from "../../hooks/useTextScale";
import useTheme from "../../hooks/useTheme";
import { getToneColor } from "../../styles/colors";
import { fonts, MAX_TEXT_SCALE, typography } from "../../styles/tokens";

const LINE_HEIGHT_RATIO = 1.2;
const MAX_SCALED_FONT_SIZE = 30;

/**
 * All text of the app. `variant` is a key of `typography`, `weight` a key of `fonts`, and `size`
 * overrides the variant's font size. Headline figures are large already and are not scaled.
 */
export default function Text({
	variant = "body",
	tone,
	color,
	weight,
	size,
	align,
	tabular = false,
	style,
	...textProps
}) {
	const theme = useTheme();
	const preferredScale = useTextScale();
	const preset = typography[variant];
	const fontSize = size ?? preset.fontSize;
	const isScalable = fontSize <= MAX_SCALED_FONT_SIZE;
	const scale = isScalable ? preferredScale : 1;
	const textStyle = {
		color: color ?? getToneColor(theme, tone),
		fontFamily: fonts[weight ?? preset.weight],
		fontSize: fontSize * scale,
		lineHeight: Math.round((size ? size * LINE_HEIGHT_RATIO : preset.lineHeight) * scale),
		letterSpacing: preset.letterSpacing,
		textAlign: align,
		textTransform: variant === "label" ? "uppercase" : undefined,
		fontVariant: tabular ? ["tabular-nums"] : undefined,
	};

	return (
		<NativeText
			maxFontSizeMultiplier={isScalable ? MAX_TEXT_SCALE / scale : 1}
			style={[textStyle, style]}
			{...textProps}
		/>
	);
}
