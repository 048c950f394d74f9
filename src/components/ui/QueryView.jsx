import useIsOnline from "../../hooks/useIsOnline";
import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

/**
 * Renders `children(query.data)` once a react-query result has data, even stale data. Until then
 * it shows the offline state, the error with Retry, or `skeleton`.
 */
export default function QueryView({ query, skeleton, compact, children }) {
	const isOnline = useIsOnline();

	if (query.data !== undefined) {
		return children(query.data);
	}
	if (!isOnline) {
		return <ErrorState compact={compact} onRetry={query.refetch} />;
	}
	if (query.isError) {
		return (
			<ErrorState
				compact={compact}
				error={query.error}
				onRetry={query.refetch}
				isRetrying={query.isFetching}
			/>
		);
	}
	return skeleton ?? <Skeleton count={compact ? 2 : 5} />;
}
