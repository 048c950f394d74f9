import { mergeOrders, RECENT_ORDER_LIMIT, replaceOrders } from "../utils/orderFeed";
import { fetchOrders } from "./orderService";
import { getServerNow } from "./serverClock";

/** Imports and member erasure take no revision, so the whole feed is reloaded at this age. */
const RELOAD_INTERVAL_MS = 15 * 60_000;
const ORDER_DEPENDENT_RESOURCES = ["tables", "home", "members", "coupons"];
/** The Orders list merges the feed into its pages, so neither needs a refetch. */
const FEED_SCOPES = ["feed", "list"];

async function fetchActiveOrders(storeId) {
	const params = { storeId, active: true, limit: RECENT_ORDER_LIMIT };
	const firstPage = await fetchOrders(params);
	const items = [...firstPage.items];
	let cursor = firstPage.nextCursor;
	while (cursor) {
		const page = await fetchOrders({ ...params, cursor });
		items.push(...page.items);
		cursor = page.nextCursor;
	}
	return { ...firstPage, items };
}

async function loadFeed(storeId, getFeed) {
	// The revision comes from the first request, so the next poll covers any change in between.
	const { items, revision, catalogRevision, localDate } = await fetchActiveOrders(storeId);
	const recentPage = await fetchOrders({ storeId, limit: RECENT_ORDER_LIMIT });
	const loadedAt = getServerNow();
	const lists = replaceOrders(getFeed(), [...items, ...recentPage.items], loadedAt);
	return { ...lists, revision, catalogRevision, localDate, loadedAt };
}

function applyFeedChanges(feed, changes) {
	const isUnchanged = Object.entries(changes).every(([key, value]) => feed[key] === value);
	return isUnchanged ? feed : { ...feed, ...changes };
}

async function pollFeed(storeId, getFeed) {
	const previous = getFeed();
	if (!previous || Math.abs(getServerNow() - previous.loadedAt) > RELOAD_INTERVAL_MS) {
		return loadFeed(storeId, getFeed);
	}
	const page = await fetchOrders({ storeId, since: previous.revision });
	// The revision decreases when the database is restored from a backup.
	if (page.hasMore || page.revision < previous.revision) {
		return loadFeed(storeId, getFeed);
	}
	// A mutation may have updated the feed while the request was in flight.
	const feed = getFeed() ?? previous;
	const { revision, catalogRevision, localDate } = page;
	const lists = mergeOrders(feed, page.items, getServerNow());
	return applyFeedChanges(feed, { ...lists, revision, catalogRevision, localDate });
}

/** The device's one orders poll: active orders, the last 200 orders and the store's revisions. */
export function getOrderFeedOptions(storeId) {
	return {
		queryKey: ["orders", "feed", storeId],
		queryFn: ({ client, queryKey }) => pollFeed(storeId, () => client.getQueryData(queryKey)),
		// The default compares arrays by index and would copy every order after a removed one.
		structuralSharing: false,
		staleTime: 0,
		retry: false,
	};
}

/** Refetches everything derived from orders that the feed does not already update. */
export function invalidateOrderQueries(queryClient) {
	return queryClient.invalidateQueries({
		predicate: ({ queryKey: [resource, scope] }) =>
			ORDER_DEPENDENT_RESOURCES.includes(resource) ||
			(resource === "orders" && !FEED_SCOPES.includes(scope)),
	});
}
