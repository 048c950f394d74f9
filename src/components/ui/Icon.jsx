import { createIconSet } from "@react-native-vector-icons/common";

import GLYPHS from "../../../assets/icons/glyphs.json";
import useTheme from "../../hooks/useTheme";
import { getToneColor } from "../../styles/colors";

const Ionicons = createIconSet(GLYPHS, {
	postScriptName: "Ionicons",
	fontFileName: "Ionicons.ttf",
});

/**
 * A decorative Ionicons glyph, hidden from screen readers. The font holds only the names that
 * appear as whole strings in src/: run `npm run generate:icons` after using a new one.
 */
export default function Icon({ name, size = 20, tone, color, style }) {
	const theme = useTheme();
	return (
		<Ionicons
			name={name}
			size={size}
			color={color ?? getToneColor(theme, tone)}
			style={style}
			aria-hidden
		/>
	);
}
