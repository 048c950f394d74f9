import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { getPendingKey, removePendingKey, storePendingKey } from "../stores/useIdempotencyStore";

/**
 * `useMutation` whose `mutationFn(variables, idempotencyKey)` gets the same key until the server
 * has recorded it, so a retry after a lost response is never applied twice, even when edited.
 * The key is stored under `keyScope`, so it also outlives the form, a 401 and a restart.
 */
export default function useIdempotentMutation({ keyScope, mutationFn, ...options }) {
	// A stored key expires, but a form that stays open keeps its own.
	const keyRef = useRef(null);

	function releaseKey() {
		keyRef.current = null;
		removePendingKey(keyScope);
	}

	async function mutateWithKey(variables) {
		const key = keyRef.current ?? getPendingKey(keyScope) ?? randomUUID();
		keyRef.current = key;
		await storePendingKey(keyScope, key);
		try {
			const result = await mutationFn(variables, key);
			releaseKey();
			return result;
		} catch (error) {
			if (error.code === "idempotency_key_reused") {
				releaseKey();
			}
			throw error;
		}
	}

	return useMutation({ ...options, mutationFn: mutateWithKey });
}
