import { useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE, sizes } from "../styles/tokens";
import useTextScale from "./useTextScale";

const COMPACT_WIDTH = 340;
const SHORT_HEIGHT = 500;
/** Half of a split screen is as short as a phone in landscape, but too narrow for its layouts. */
const MIN_LANDSCAPE_WIDTH = 520;

/**
 * Describes the current window. `textScale` includes the system font scale. `isCompact` is true
 * when little text fits on a line, so that rows should stack or drop decoration. `isShort` is
 * true for a phone in landscape, where fixed bars must leave room for the content.
 * `isSideBySide` is true when there is the width for two columns, or no height to stack them.
 */
export default function useLayout() {
	const { width, height, fontScale } = useWindowDimensions();
	const textScale = Math.min(useTextScale() * fontScale, MAX_TEXT_SCALE);
	const isShort = height < SHORT_HEIGHT && width >= MIN_LANDSCAPE_WIDTH;
	const hasTwoColumns = width / textScale >= sizes.contentWidth;
	return {
		width,
		height,
		textScale,
		isTablet: width >= sizes.tabletWidth,
		isCompact: width / textScale < COMPACT_WIDTH,
		isShort,
		hasTwoColumns,
		isSideBySide: hasTwoColumns || isShort,
	};
}
