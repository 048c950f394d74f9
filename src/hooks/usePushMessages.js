import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import useDeviceServices from "./useDeviceServices";

/**
 * @typedef {object} Push The interface that a push vendor's adapter implements.
 * @property {() => Promise<"granted" | "denied">} requestPermission
 * @property {() => Promise<string | null>} getToken Null until permission is granted.
 * @property {(handler: (message: object) => void) => () => void} onMessage Returns a function
 * that removes `handler`.
 */

/** Polls the orders at once when a push message arrives. The regular poll runs regardless. */
export default function usePushMessages() {
	const { push } = useDeviceServices();
	const queryClient = useQueryClient();

	useEffect(
		() => push?.onMessage(() => queryClient.invalidateQueries({ queryKey: ["orders", "feed"] })),
		[push, queryClient],
	);
}
