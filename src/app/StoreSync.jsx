import { useEffect } from "react";

import useCurrentStore from "../hooks/useCurrentStore";
import useMenu from "../hooks/useMenu";
import usePushMessages from "../hooks/usePushMessages";
import useStoreSync from "../hooks/useStoreSync";
import useTables from "../hooks/useTables";
import useSessionStore from "../stores/useSessionStore";

/** Keeps the current store's data fresh and cached for offline use. Renders nothing. */
export default function StoreSync() {
	const storeId = useCurrentStore().store.id;
	useStoreSync();
	usePushMessages();
	useMenu();
	useTables();

	useEffect(() => {
		// A user's only store was chosen implicitly; recording it keeps it when a second is added.
		useSessionStore.getState().selectStore(storeId);
	}, [storeId]);

	return null;
}
