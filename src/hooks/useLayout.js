import { useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE, sizes } from "../styles/tokens";
import useTextScale from "./useTextScale";

const COMPACT_WIDTH = 340;
const SHORT_HEIGHT = 500;

/**
 * Describes the current window. `textScale` includes the system font scale. `isCompact` is true
 * when little text fits on a line, so that rows should stack or drop decoration. `isShort` is
 * true for a phone in landscape, where fixed bars must leave room for the content.
 */
export default function useLayout() {
	const { width, height, fontScale } = useWindowDimensions();
	const textScale = Math.min(useTextScale() * fontScale, MAX_TEXT_SCALE);
	return {
		width,
		height,
		textScale,
		isTablet: width >= sizes.tabletWidth,
		isCompact: width / textScale < COMPACT_WIDTH,
		isShort: height < SHORT_HEIGHT,
		hasTwoColumns: width / textScale >= sizes.contentWidth,
	};
}
