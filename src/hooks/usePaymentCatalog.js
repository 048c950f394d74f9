import { useQuery, useQueryClient } from "@tanstack/react-query";

import { resolveCurrentStore } from "../utils/currentStore";
import useCurrentStore from "./useCurrentStore";
import useMenu from "./useMenu";

export const PAYMENT_CATALOG_KEY = ["paymentCatalog"];

/**
 * Refetches the menu and the store as Payment opens, and then keeps that copy. A card terminal may
 * have charged the amount on screen, so a later price must not replace it unnoticed: the server
 * refuses the checkout instead. If the refetch fails, the cached data is used.
 */
export default function usePaymentCatalog() {
	const queryClient = useQueryClient();
	const { store } = useCurrentStore();
	const menuQuery = useMenu();

	async function fetchCatalog() {
		const [{ data: menu }] = await Promise.all([
			menuQuery.refetch(),
			queryClient.refetchQueries({ queryKey: ["me"] }),
		]);
		return {
			menu,
			store: resolveCurrentStore(queryClient.getQueryData(["me"]), store.id).store ?? store,
		};
	}

	const { data, isFetching } = useQuery({
		queryKey: PAYMENT_CATALOG_KEY,
		queryFn: fetchCatalog,
		staleTime: Infinity,
		gcTime: 0,
		refetchOnMount: "always",
		refetchOnReconnect: false,
	});

	return {
		menu: data?.menu ?? menuQuery.data,
		store: data?.store ?? store,
		isRefreshing: isFetching,
	};
}
