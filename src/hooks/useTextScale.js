import usePreferencesStore from "../stores/usePreferencesStore";
import { TEXT_SCALES } from "../styles/tokens";

/** Returns the font scale of the `textSize` preference. */
export default function useTextScale() {
	return usePreferencesStore((state) => TEXT_SCALES[state.textSize]);
}
