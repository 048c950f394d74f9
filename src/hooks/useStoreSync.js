import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { getOrderFeedOptions, invalidateOrderQueries } from "../services/orderFeedQuery";
import { invalidateResources } from "../services/queryClient";
import useCurrentStore from "./useCurrentStore";

const POLL_INTERVAL_MS = 5000;
const CATALOG_RESOURCES = ["menu", "tables", "me", "home"];

/** Runs the orders poll, and refetches whatever it reports as changed. Mounted once per store. */
export default function useStoreSync() {
	const { store } = useCurrentStore();
	const queryClient = useQueryClient();
	const { data: feed } = useQuery({
		...getOrderFeedOptions(store.id),
		refetchInterval: POLL_INTERVAL_MS,
	});
	const previousFeedRef = useRef(feed);

	useEffect(() => {
		const previous = previousFeedRef.current;
		previousFeedRef.current = feed;
		if (!previous || !feed) {
			return;
		}
		if (feed.revision !== previous.revision) {
			invalidateOrderQueries(queryClient);
		}
		if (
			feed.catalogRevision !== previous.catalogRevision ||
			feed.localDate !== previous.localDate
		) {
			invalidateResources(queryClient, CATALOG_RESOURCES);
		}
	}, [feed, queryClient]);
}
