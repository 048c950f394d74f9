import {
	keepPreviousData,
	useInfiniteQuery,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";

import * as memberService from "../services/memberService";
import { CURSOR_PAGING_OPTIONS } from "../services/queryClient";
import useCurrentStore from "./useCurrentStore";
import useIdempotentMutation from "./useIdempotentMutation";
import useRefetchLoyalty from "./useRefetchLoyalty";

// Any store may change a member, and the poll reports only this one, so the data is never fresh.
const PAGED_OPTIONS = {
	...CURSOR_PAGING_OPTIONS,
	staleTime: 0,
};

const getMemberKey = (memberId) => ["members", "detail", memberId];

/** `filters` may hold `search`, `levelId` and `segment`. */
export function useMembers(filters) {
	const { brand } = useCurrentStore();
	return useInfiniteQuery({
		...PAGED_OPTIONS,
		queryKey: ["members", "list", brand.id, filters],
		queryFn: ({ pageParam }) =>
			memberService.fetchMembers(brand.id, { ...filters, cursor: pageParam }),
		placeholderData: keepPreviousData,
	});
}

export function useMember(memberId) {
	return useQuery({
		queryKey: getMemberKey(memberId),
		queryFn: () => memberService.fetchMember(memberId),
		enabled: Boolean(memberId),
		staleTime: 0,
	});
}

export function useMemberAnalytics(memberId) {
	return useQuery({
		queryKey: ["members", "analytics", memberId],
		queryFn: () => memberService.fetchMemberAnalytics(memberId),
		staleTime: 0,
	});
}

export function useMemberOrders(memberId) {
	return useInfiniteQuery({
		...PAGED_OPTIONS,
		queryKey: ["members", "orders", memberId],
		queryFn: ({ pageParam }) => memberService.fetchMemberOrders(memberId, pageParam),
	});
}

export function usePointsEntries(memberId) {
	return useInfiniteQuery({
		...PAGED_OPTIONS,
		queryKey: ["members", "pointsEntries", memberId],
		queryFn: ({ pageParam }) => memberService.fetchPointsEntries(memberId, pageParam),
	});
}

/** Updates the member `memberId`, or creates one without it. */
export function useSaveMember(memberId) {
	const { brand } = useCurrentStore();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (fields) =>
			memberId
				? memberService.updateMember(memberId, fields)
				: memberService.createMember(brand.id, fields),
		onSuccess: (member) => queryClient.setQueryData(getMemberKey(member.id), member),
		onSettled: useRefetchLoyalty(),
	});
}

export function useEraseMember(memberId) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => memberService.eraseMember(memberId),
		onSuccess: (member) => {
			queryClient.setQueryData(getMemberKey(memberId), member);
			// Cached orders and reports hold the name too.
			queryClient.resetQueries({ queryKey: ["orders"] });
			queryClient.invalidateQueries();
		},
	});
}

export function useAdjustPoints(memberId) {
	return useIdempotentMutation({
		keyScope: `pointsAdjustment:${memberId}`,
		mutationFn: (adjustment, idempotencyKey) =>
			memberService.adjustPoints(memberId, adjustment, idempotencyKey),
		onSettled: useRefetchLoyalty(),
	});
}
