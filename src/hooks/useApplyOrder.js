import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { getOrderFeedOptions, invalidateOrderQueries } from "../services/orderFeedQuery";
import { getServerNow } from "../services/serverClock";
import { mergeOrders } from "../utils/orderFeed";

/** Returns `applyOrder(order)`, which shows a mutation's result without waiting for a poll. */
export default function useApplyOrder() {
	const queryClient = useQueryClient();

	return useCallback(
		(order) => {
			queryClient.setQueryData(
				getOrderFeedOptions(order.storeId).queryKey,
				(feed) => feed && { ...feed, ...mergeOrders(feed, [order], getServerNow()) },
			);
			invalidateOrderQueries(queryClient);
		},
		[queryClient],
	);
}
