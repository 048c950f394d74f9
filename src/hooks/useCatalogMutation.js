import { useMutation, useQueryClient } from "@tanstack/react-query";

/**
 * A mutation that stays pending until the queries of `resources` have refetched, so that a form
 * closes onto a list that already shows its change.
 */
export default function useCatalogMutation(resources, mutationFn, options) {
	const queryClient = useQueryClient();

	function refetchResources() {
		return queryClient.invalidateQueries({
			predicate: ({ queryKey }) => resources.includes(queryKey[0]),
		});
	}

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
