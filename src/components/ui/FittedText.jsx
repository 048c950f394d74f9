import { useState } from "react";
import { View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { typography } from "../../styles/tokens";
import Text from "./Text";

// Average advance of a bold Inter figure or separator, as a fraction of the font size.
const GLYPH_WIDTH_RATIO = 0.62;

/** A single-line figure whose font shrinks until the string `children` fits the parent's width. */
export default function FittedText({ variant = "title", size, style, children, ...textProps }) {
	const [width, setWidth] = useState(0);
	const { textScale } = useLayout();
	const preferredSize = size ?? typography[variant].fontSize;
	const fittingSize = width / (String(children).length * GLYPH_WIDTH_RATIO * textScale);

	return (
		<View
			style={[{ alignSelf: "stretch" }, style]}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
		>
			<Text
				variant={variant}
				size={width > 0 && fittingSize < preferredSize ? fittingSize : size}
				numberOfLines={1}
				{...textProps}
			>
				{children}
			</Text>
		</View>
	);
}
