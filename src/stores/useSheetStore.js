import { create } from "zustand";

/** `sheetIds` are the open sheets, from the bottom one to the top one. */
const useSheetStore = create(() => ({ sheetIds: [] }));

/** Records `sheetId` as the top sheet. Returns the function that removes it. */
export function registerSheet(sheetId) {
	useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
	return () =>
		useSheetStore.setState(({ sheetIds }) => ({
			sheetIds: sheetIds.filter((id) => id !== sheetId),
		}));
}

export default useSheetStore;
