import { View } from "react-native";

import useTextScale from "../../hooks/useTextScale";
import useTheme from "../../hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";

/** A tinted square that holds an `icon`, or a short `text` such as a pickup number. */
export default function IconTile({
	icon,
	text,
	tone = "primary",
	size = 44,
	round = false,
	style,
}) {
	const { tones } = useTheme();
	const textScale = useTextScale();
	// A circle cannot widen for its text, which therefore cancels the scale that Text applies.
	const textSize = (size * 0.34) / (round ? textScale : 1);
	const tileStyle = {
		minWidth: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: size * (round ? 0.5 : 0.3),
		backgroundColor: tones[tone].tint,
	};

	return (
		<View style={[tileStyle, style]}>
			{icon ? (
				<Icon name={icon} size={size * 0.5} tone={tone} />
			) : (
				<Text weight="bold" size={textSize} tone={tone} maxFontSizeMultiplier={1}>
					{text}
				</Text>
			)}
		</View>
	);
}
