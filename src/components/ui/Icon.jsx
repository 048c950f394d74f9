import { Ionicons } from "@react-native-vector-icons/ionicons";

import useTheme from "../../hooks/useTheme";
import { getToneColor } from "../../styles/colors";

/** A decorative Ionicons glyph, hidden from screen readers. */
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
