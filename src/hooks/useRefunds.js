import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/queryClient";
import { createRefund, previewRefund } from "../services/refundService";
import { isSelectionEmpty } from "../utils/refundSelection";
import useIdempotentMutation from "./useIdempotentMutation";

const AFFECTED_RESOURCES = ["orders", "home", "members", "reports"];

/** The server's amounts for `selection`. The previous ones show while `isPlaceholderData`. */
export function useRefundPreview(order, selection) {
	return useQuery({
		queryKey: ["refundPreview", order.id, order.revision, selection],
		queryFn: () => previewRefund(order.id, selection),
		enabled: !isSelectionEmpty(selection),
		placeholderData: keepPreviousData,
	});
}

export function useCreateRefund(orderId) {
	const queryClient = useQueryClient();
	return useIdempotentMutation({
		keyScope: `refund:${orderId}`,
		mutationFn: (refund, idempotencyKey) => createRefund(orderId, refund, idempotencyKey),
		// A failure refetches too: a conflict or a lost response means that the cache is behind.
		onSettled: () => {
			invalidateResources(queryClient, AFFECTED_RESOURCES);
		},
	});
}
