import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { fetchHome } from "../services/homeService";
import useCurrentStore from "./useCurrentStore";

/** The comparison with last week moves with the time of day, even when no order changes. */
const REFETCH_INTERVAL_MS = 60_000;

/** Today's figures. While Home is behind another screen, order changes cause no request. */
export default function useHome() {
	const { store } = useCurrentStore();
	return useQuery({
		queryKey: ["home", store.id],
		queryFn: () => fetchHome(store.id),
		enabled: useIsFocused(),
		staleTime: 0,
		refetchInterval: REFETCH_INTERVAL_MS,
	});
}
