import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { CURSOR_PAGING_OPTIONS } from "../services/queryClient";
import * as shiftService from "../services/shiftService";
import useIdempotentMutation from "./useIdempotentMutation";

// The orders poll does not report shifts, which any device of the store may open or close.
const CURRENT_SHIFT_REFETCH_MS = 15_000;

const getShiftKey = (shiftId) => ["shifts", "detail", shiftId];
const getCurrentShiftKey = (storeId) => ["shifts", "current", storeId];

/** The store's open shift; `data` is null when there is none. */
export function useCurrentShift(storeId, { enabled = true } = {}) {
	return useQuery({
		queryKey: getCurrentShiftKey(storeId),
		queryFn: () => shiftService.fetchCurrentShift(storeId),
		staleTime: 0,
		refetchInterval: CURRENT_SHIFT_REFETCH_MS,
		enabled,
	});
}

export function useClosedShifts(storeId) {
	return useInfiniteQuery({
		queryKey: ["shifts", "history", storeId],
		queryFn: ({ pageParam }) => shiftService.fetchClosedShifts(storeId, pageParam),
		...CURSOR_PAGING_OPTIONS,
		staleTime: 0,
	});
}

export function useShift(shiftId) {
	return useQuery({
		queryKey: getShiftKey(shiftId),
		queryFn: () => shiftService.fetchShift(shiftId),
	});
}

/** A failure refetches too: a conflict or a lost response means that the cache is behind. */
function useRefetchShifts() {
	const queryClient = useQueryClient();
	return () => {
		queryClient.invalidateQueries({ queryKey: ["shifts"] });
	};
}

export function useOpenShift(storeId) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (values) => shiftService.openShift(storeId, values),
		onSuccess: (shift) => queryClient.setQueryData(getCurrentShiftKey(storeId), shift),
		onSettled: useRefetchShifts(),
	});
}

export function useRecordCashMovement(shiftId) {
	return useIdempotentMutation({
		keyScope: `cashMovement:${shiftId}`,
		mutationFn: (movement, idempotencyKey) =>
			shiftService.recordCashMovement(shiftId, movement, idempotencyKey),
		onSettled: useRefetchShifts(),
	});
}

export function useCloseShift(shiftId) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (values) => shiftService.closeShift(shiftId, values),
		onSuccess: (shift) => {
			queryClient.setQueryData(getShiftKey(shiftId), shift);
			queryClient.setQueryData(getCurrentShiftKey(shift.storeId), null);
		},
		onSettled: useRefetchShifts(),
	});
}
