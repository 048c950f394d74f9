import QueryView from "../ui/QueryView";
import Skeleton from "../ui/Skeleton";

/** Renders `children` once `feed`, a result of `useActiveOrders`, has a list to show. */
export default function FeedView({ feed, children }) {
	const { isLoading, error, orders, refetch } = feed;
	const query = { data: isLoading || error ? undefined : orders, isError: !!error, error, refetch };

	return (
		<QueryView query={query} skeleton={<Skeleton count={3} height={168} />}>
			{() => children}
		</QueryView>
	);
}
