import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { invalidateOrderQueries } from "../services/orderFeedQuery";
import { cancelOrder, fetchOrder, fetchOrders } from "../services/orderService";
import { CURSOR_PAGING_OPTIONS } from "../services/queryClient";
import { correctTenderMethod } from "../services/refundService";
import { mergeOrderList, pickLatestOrder } from "../utils/orderList";
import useActiveOrders from "./useActiveOrders";
import useApplyOrder from "./useApplyOrder";
import useCurrentStore from "./useCurrentStore";
import useRecentOrders from "./useRecentOrders";

// The poll holds only the last 200 orders, so a list left open is reloaded before it falls behind.
const LIST_REFETCH_MS = 5 * 60_000;

const getOrderKey = (orderId) => ["orders", "detail", orderId];

/**
 * The store's orders that match `filters`, newest first. The poll keeps them live, and supplies
 * the matches among the last 200 orders while the server has not answered (`isCachedOnly`).
 * `query` is for a PagedList; `savedAt` is the time of the cache while the poll is failing.
 */
export function useOrderList(filters) {
	const { store } = useCurrentStore();
	const feed = useRecentOrders();
	const query = useInfiniteQuery({
		queryKey: ["orders", "list", store.id, filters],
		queryFn: ({ pageParam }) => fetchOrders({ ...filters, storeId: store.id, cursor: pageParam }),
		...CURSOR_PAGING_OPTIONS,
		enabled: useIsFocused(),
		staleTime: 0,
		refetchInterval: LIST_REFETCH_MS,
	});
	const { data } = query;
	const hasMorePages = query.hasNextPage && !feed.isStale;
	const isCachedOnly = !data && (feed.isStale || (query.isError && feed.orders.length > 0));

	const orders = useMemo(() => {
		const fetchedOrders = data?.pages.flatMap((page) => page.items) ?? [];
		return mergeOrderList({ fetchedOrders, cachedOrders: feed.orders, filters, hasMorePages });
	}, [data, feed.orders, filters, hasMorePages]);

	return {
		orders,
		isCachedOnly,
		savedAt: feed.updatedAt,
		query: {
			...query,
			data: isCachedOnly ? { items: orders } : data,
			hasNextPage: hasMorePages,
			refetch: () => Promise.all([query.refetch(), feed.refetch()]),
		},
	};
}

/** One order, as a query result. An order that the poll holds shows at once, and offline. */
export function useOrder(orderId) {
	const query = useQuery({
		queryKey: getOrderKey(orderId),
		queryFn: () => fetchOrder(orderId),
		staleTime: 0,
	});
	const cachedOrders = [...useRecentOrders().orders, ...useActiveOrders().orders];
	const cachedOrder = cachedOrders.find(({ id }) => id === orderId);
	return { ...query, data: pickLatestOrder(query.data, cachedOrder) };
}

/** A mutation that resolves to the changed order. After a failure, the order is read again. */
function useOrderMutation(mutationFn) {
	const queryClient = useQueryClient();
	const applyOrder = useApplyOrder();

	function showOrder(order) {
		queryClient.setQueryData(getOrderKey(order.id), order);
		applyOrder(order);
	}

	return useMutation({
		mutationFn,
		onSuccess: showOrder,
		onError: (error) => {
			if (error.body?.order) {
				showOrder(error.body.order);
			} else {
				invalidateOrderQueries(queryClient);
			}
		},
	});
}

export function useCancelOrder(orderId) {
	return useOrderMutation((values) => cancelOrder(orderId, values));
}

export function useCorrectTender(orderId, tenderId) {
	return useOrderMutation((method) => correctTenderMethod(orderId, tenderId, method));
}
