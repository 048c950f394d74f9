import { useMutation, useQueryClient } from "@tanstack/react-query";

import { createBrand } from "../services/brandService";

export default function useCreateBrand() {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: createBrand,
		// Also after a failure: a request whose response was lost may have created the brand.
		onSettled: () => queryClient.invalidateQueries({ queryKey: ["me"] }),
	});
}
