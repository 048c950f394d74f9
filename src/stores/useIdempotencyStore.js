import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getServerNow } from "../services/serverClock";

/** After this time, an equal request is more likely a new one than a retry. */
const KEY_LIFETIME_MS = 30 * 60_000;

/** `pendingKeys` maps a scope to `{ key, sentAt }` of its request that has no known success. */
const useIdempotencyStore = create(
	persist(() => ({ pendingKeys: {} }), {
		name: "ambertill.idempotency",
		storage: createJSONStorage(() => AsyncStorage),
	}),
);

function getUnexpiredKeys() {
	const entries = Object.entries(useIdempotencyStore.getState().pendingKeys);
	return Object.fromEntries(
		entries.filter(([, { sentAt }]) => getServerNow() - sentAt < KEY_LIFETIME_MS),
	);
}

export function getPendingKey(scope) {
	return getUnexpiredKeys()[scope]?.key;
}

/** The promise resolves once the device has stored `key`. */
export function storePendingKey(scope, key) {
	const pendingKeys = { ...getUnexpiredKeys(), [scope]: { key, sentAt: getServerNow() } };
	return useIdempotencyStore.setState({ pendingKeys });
}

export function removePendingKey(scope) {
	const { [scope]: _removed, ...pendingKeys } = getUnexpiredKeys();
	useIdempotencyStore.setState({ pendingKeys });
}

export default useIdempotencyStore;
