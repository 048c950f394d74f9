import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { fetchFeaturedSuggestions, fetchFindings } from "../services/insightService";
import useCurrentStore from "./useCurrentStore";

const FINDINGS_REFETCH_INTERVAL_MS = 10 * 60_000;

/** Fetched once per mount of Menu, so that no suggestion moves while the user features the others. */
export function useFeaturedSuggestions() {
	const { brand } = useCurrentStore();
	return useQuery({
		queryKey: ["suggestions", brand.id],
		queryFn: () => fetchFeaturedSuggestions(brand.id),
		staleTime: Infinity,
		gcTime: 0,
	});
}

/** Refetched each time Home comes into view, because acting on a finding can end it. */
export function useFindings({ enabled }) {
	const { store } = useCurrentStore();
	return useQuery({
		queryKey: ["findings", store.id],
		queryFn: () => fetchFindings(store.id),
		enabled: useIsFocused() && enabled,
		staleTime: 0,
		refetchInterval: FINDINGS_REFETCH_INTERVAL_MS,
	});
}
