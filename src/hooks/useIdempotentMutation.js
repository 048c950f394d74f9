import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/**
 * `useMutation` whose `mutationFn(variables, idempotencyKey)` gets the same key until the server
 * has recorded it, so a retry after a lost response is never applied twice, even when edited.
 */
export default function useIdempotentMutation({ mutationFn, ...options }) {
	const keyRef = useRef(null);

	async function mutateWithKey(variables) {
		keyRef.current ??= randomUUID();
		try {
			const result = await mutationFn(variables, keyRef.current);
			keyRef.current = null;
			return result;
		} catch (error) {
			if (error.code === "idempotency_key_reused") {
				keyRef.current = null;
			}
			throw error;
		}
	}

	return useMutation({ ...options, mutationFn: mutateWithKey });
}
