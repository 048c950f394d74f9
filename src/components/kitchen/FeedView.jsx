import QueryView from "../ui/QueryView";

/** Renders `children` once `feed`, a result of `useActiveOrders`, has a list to show. */
export default function FeedView({ feed, skeleton, children }) {
	const { isLoading, error, orders, refetch } = feed;
	const query = { data: isLoading || error ? undefined : orders, isError: !!error, error, refetch };

	return (
		<QueryView query={query} skeleton={skeleton}>
			{() => children}
		</QueryView>
	);
}
