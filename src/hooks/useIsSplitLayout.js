import useLayout from "./useLayout";

const SPLIT_WIDTH = 800;

/** Returns whether the window fits two columns that are each as wide as a phone. */
export default function useIsSplitLayout() {
	const { width, textScale } = useLayout();
	return width / textScale >= SPLIT_WIDTH;
}
