import { useMutation, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/queryClient";

/**
 * A mutation that stays pending until the queries of `resources` have refetched, so that a form
 * closes onto a list that already shows its change.
 */
export default function useCatalogMutation(resources, mutationFn, options) {
	const queryClient = useQueryClient();
	const refetchResources = () => invalidateResources(queryClient, resources);

	return useMutation({
		...options,
		mutationFn,
		onSuccess: refetchResources,
		// A refusal often means that the cached data is stale. The error does not wait for it.
		onError: () => {
			refetchResources();
		},
	});
}
