import { useQuery } from "@tanstack/react-query";

import { getOrderFeedOptions } from "../services/orderFeedQuery";
import { toServerTime } from "../services/serverClock";
import useCurrentStore from "./useCurrentStore";
import useIsOnline from "./useIsOnline";

const NO_ORDERS = [];

/**
 * Reads a list from the poll that `useStoreSync` runs. `isLoading` and `error` are set only
 * while no list is cached. `isStale` means that the last poll failed; `updatedAt` is then the
 * server time, in epoch milliseconds, of the cached list.
 */
export default function useOrderFeed(selectOrders) {
	const { store } = useCurrentStore();
	const isOnline = useIsOnline();
	const query = useQuery({ ...getOrderFeedOptions(store.id), select: selectOrders });
	const hasData = query.data !== undefined;
	const isStale = hasData && (query.isError || !isOnline);

	return {
		orders: query.data ?? NO_ORDERS,
		isLoading: query.isPending,
		error: hasData ? null : query.error,
		isStale,
		updatedAt: isStale ? toServerTime(query.dataUpdatedAt) : null,
		refetch: query.refetch,
	};
}
