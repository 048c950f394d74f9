import { Text as SvgText } from "react-native-svg";

import useTheme from "../../hooks/useTheme";
import { AXIS_FONT_SIZE } from "./chartLayout";

/** SVG text in the style of a chart's axis. */
export default function AxisText(textProps) {
	const { colors, fonts } = useTheme();

	return (
		<SvgText
			fill={colors.textSecondary}
			fontFamily={fonts.regular}
			fontSize={AXIS_FONT_SIZE}
			{...textProps}
		/>
	);
}
