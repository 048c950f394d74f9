import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
	matchQuery,
	MutationCache,
	onlineManager,
	QueryCache,
	QueryClient,
} from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;

/** Prefixes of the queries that are readable after a cold start with no connection. */
const PERSISTED_QUERY_KEYS = [["me"], ["menu"], ["tables"], ["home"], ["orders", "feed"]];

/** A timed-out request is left to the user's Retry, since it already took 15 seconds. */
function shouldRetry(failureCount, error) {
	const isTransient = ["network_error", "server_busy"].includes(error.code);
	return isTransient && failureCount < 1 && onlineManager.isOnline();
}

/** The options of an infinite query whose pages are `{ items, nextCursor }`. */
export const CURSOR_PAGING_OPTIONS = {
	initialPageParam: null,
	getNextPageParam: (page) => page.nextCursor,
};

/** Invalidates the queries whose key starts with one of `resources`. */
export function invalidateResources(queryClient, resources) {
	return queryClient.invalidateQueries({
		predicate: ({ queryKey }) => resources.includes(queryKey[0]),
	});
}

export function createQueryClient() {
	function refreshAccess(error) {
		if (error.status === 403 || error.status === 404) {
			queryClient.invalidateQueries({ queryKey: ["me"] }, { cancelRefetch: false });
		}
	}

	const queryClient = new QueryClient({
		queryCache: new QueryCache({
			onError: (error, { queryKey }) => queryKey[0] !== "me" && refreshAccess(error),
		}),
		mutationCache: new MutationCache({ onError: refreshAccess }),
		defaultOptions: {
			// With "always", an offline request fails at once: it is never paused and replayed later.
			queries: {
				networkMode: "always",
				refetchOnReconnect: "always",
				retry: shouldRetry,
				staleTime: STALE_TIME_MS,
			},
			mutations: { networkMode: "always" },
		},
	});
	for (const queryKey of PERSISTED_QUERY_KEYS) {
		queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
	}
	return queryClient;
}

/** Skips the write when no query's data changed, which is the case after most polls. */
function createPersister(storage) {
	const persister = createAsyncStoragePersister({ storage, key: "ambertill.cache" });
	let persistedData = [];

	return {
		...persister,
		persistClient(client) {
			const data = client.clientState.queries.map((query) => query.state.data);
			const isUnchanged =
				data.length === persistedData.length &&
				data.every((value, index) => value === persistedData[index]);
			persistedData = data;
			return isUnchanged ? undefined : persister.persistClient(client);
		},
	};
}

/** `appVersion` discards a cache that an earlier release wrote. */
export function createPersistOptions(storage, appVersion) {
	return {
		persister: createPersister(storage),
		buster: appVersion,
		maxAge: Infinity,
		dehydrateOptions: {
			shouldDehydrateMutation: () => false,
			// The default would drop a query, with its data, as soon as a refetch fails.
			shouldDehydrateQuery: (query) =>
				query.state.data !== undefined &&
				PERSISTED_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query)),
		},
	};
}
