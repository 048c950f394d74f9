import { useEffect, useState } from "react";

import apiClient, { resolveApiUrl } from "../services/apiClient";
import { startConnectivityMonitor } from "../services/connectivity";
import useCartStore from "../stores/useCartStore";
import useIdempotencyStore from "../stores/useIdempotencyStore";
import usePreferencesStore from "../stores/usePreferencesStore";
import useSessionStore from "../stores/useSessionStore";

async function restoreDeviceState(tokenStorage) {
	const [token] = await Promise.all([
		// An unreadable keychain entry, as after a device transfer, means signing in again.
		tokenStorage.getToken().catch(() => null),
		useSessionStore.persist.rehydrate(),
		usePreferencesStore.persist.rehydrate(),
		useCartStore.persist.rehydrate(),
		useIdempotencyStore.persist.rehydrate(),
	]);
	useSessionStore.setState({ token });
}

/** Connects the API client and restores the session. Returns true once screens may render. */
export default function useStartup({ apiUrl, tokenStorage, queryClient }) {
	const [isStarted, setIsStarted] = useState(false);

	useEffect(() => {
		apiClient.defaults.baseURL = apiUrl;
		startConnectivityMonitor(resolveApiUrl("/health"));
		restoreDeviceState(tokenStorage).then(() => setIsStarted(true));
	}, [apiUrl, tokenStorage]);

	useEffect(() => {
		if (!isStarted) {
			return undefined;
		}
		return useSessionStore.subscribe(({ token }, previous) => {
			if (token === previous.token) {
				return;
			}
			// Cached data belongs to one session. The persister mirrors the removal to storage.
			queryClient.removeQueries();
			if (token) {
				tokenStorage.setToken(token);
			} else {
				tokenStorage.clearToken();
			}
		});
	}, [isStarted, queryClient, tokenStorage]);

	return isStarted;
}
