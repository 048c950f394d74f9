import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

import Ionicons from "../../assets/icons/Ionicons.ttf";

/** Argument of `useFonts`. Each weight is imported by path so that no other is bundled. */
export const FONT_ASSETS = {
	Inter_400Regular,
	Inter_600SemiBold,
	Inter_700Bold,
	Fraunces_700Bold,
	Ionicons,
};
