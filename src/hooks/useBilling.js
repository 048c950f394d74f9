import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import useDeviceServices from "./useDeviceServices";

/**
 * @typedef {object} Plan Its texts come from the vendor, in the user's language and currency.
 * @property {string} id
 * @property {string} name
 * @property {string} priceText
 * @property {string[]} features
 *
 * @typedef {object} Billing The interface that a billing vendor's adapter implements. Each
 * function rejects on a failure.
 * @property {() => Promise<{planId: string, renewsAt: string | null, plans: Plan[]}>} getPlan
 * @property {(planId: string) => Promise<"purchased" | "cancelled">} purchase
 * @property {() => Promise<"restored" | "not_found">} restore
 */

export function usePlan() {
	const { billing } = useDeviceServices();
	return useQuery({ queryKey: ["plan"], queryFn: () => billing.getPlan(), staleTime: 0 });
}

/** Runs `{ type: "purchase", planId }` or `{ type: "restore" }`, then reloads the plan. */
export function useBillingAction() {
	const { billing } = useDeviceServices();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ type, planId }) =>
			type === "purchase" ? billing.purchase(planId) : billing.restore(),
		onSettled: () => queryClient.invalidateQueries({ queryKey: ["plan"] }),
	});
}
