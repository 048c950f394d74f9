import { StyleSheet } from "react-native";

import useTheme from "./useTheme";

const styleSheetCache = new WeakMap();

function getStyleSheet(createStyles, theme) {
	if (!styleSheetCache.has(createStyles)) {
		styleSheetCache.set(createStyles, {});
	}
	const sheetsByTheme = styleSheetCache.get(createStyles);
	sheetsByTheme[theme.name] ??= StyleSheet.create(createStyles(theme));
	return sheetsByTheme[theme.name];
}

/** Returns the style sheet of `createStyles(theme)`, built once per theme for all instances. */
export default function useStyles(createStyles) {
	return getStyleSheet(createStyles, useTheme());
}
