import useOrderFeed from "./useOrderFeed";

const selectActiveOrders = (feed) => feed.activeOrders;

/** Open orders and those closed in the last 10 minutes, oldest first. See `useOrderFeed`. */
export default function useActiveOrders() {
	return useOrderFeed(selectActiveOrders);
}
