import { useColorScheme } from "react-native";

import usePreferencesStore from "../stores/usePreferencesStore";
import { THEMES } from "../styles/themes";

export default function useTheme() {
	const preference = usePreferencesStore((state) => state.theme);
	const systemScheme = useColorScheme();
	const name = preference === "system" ? systemScheme : preference;
	return name === "light" ? THEMES.light : THEMES.dark;
}
