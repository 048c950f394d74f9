import useOrderFeed from "./useOrderFeed";

const selectRecentOrders = (feed) => feed.recentOrders;

/** The store's last 200 orders, newest first, readable offline. See `useOrderFeed`. */
export default function useRecentOrders() {
	return useOrderFeed(selectRecentOrders);
}
