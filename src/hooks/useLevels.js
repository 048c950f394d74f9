import { useMutation, useQuery } from "@tanstack/react-query";

import * as levelService from "../services/levelService";
import useCurrentStore from "./useCurrentStore";
import useRefetchLoyalty from "./useRefetchLoyalty";

/** The key is under "members" because each level holds its member count. */
export function useLevels() {
	const { brand } = useCurrentStore();
	return useQuery({
		queryKey: ["members", "levels", brand.id],
		queryFn: () => levelService.fetchLevels(brand.id),
		staleTime: 0,
	});
}

/** Updates the level `levelId`, or creates one without it. */
export function useSaveLevel(levelId) {
	const { brand } = useCurrentStore();
	return useMutation({
		mutationFn: (fields) =>
			levelId
				? levelService.updateLevel(levelId, fields)
				: levelService.createLevel(brand.id, fields),
		onSettled: useRefetchLoyalty(),
	});
}

export function useDeleteLevel() {
	return useMutation({
		mutationFn: (levelId) => levelService.deleteLevel(levelId),
		onSettled: useRefetchLoyalty(),
	});
}
