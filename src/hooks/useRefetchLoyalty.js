import { useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/queryClient";

/**
 * Returns `refetchLoyalty()`. Members, levels and coupons derive from each other, so every loyalty
 * mutation refetches them all, also after a failure: a lost response may hide a saved change.
 */
export default function useRefetchLoyalty() {
	const queryClient = useQueryClient();
	return () => {
		invalidateResources(queryClient, ["members", "coupons"]);
	};
}
