import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import * as couponService from "../services/couponService";
import useCurrentStore from "./useCurrentStore";
import useIdempotentMutation from "./useIdempotentMutation";
import useRefetchLoyalty from "./useRefetchLoyalty";

const getCouponKey = (couponId) => ["coupons", "detail", couponId];

export function useCoupons() {
	const { brand } = useCurrentStore();
	return useQuery({
		queryKey: ["coupons", "list", brand.id],
		queryFn: () => couponService.fetchCoupons(brand.id),
		staleTime: 0,
	});
}

export function useCoupon(couponId) {
	return useQuery({
		queryKey: getCouponKey(couponId),
		queryFn: () => couponService.fetchCoupon(couponId),
		enabled: Boolean(couponId),
		staleTime: 0,
	});
}

export function useCouponIssues(memberId) {
	return useQuery({
		queryKey: ["members", "couponIssues", memberId],
		queryFn: () => couponService.fetchCouponIssues(memberId),
		enabled: Boolean(memberId),
		staleTime: 0,
	});
}

export function useRewards() {
	const { brand } = useCurrentStore();
	return useQuery({
		queryKey: ["coupons", "rewards", brand.id],
		queryFn: () => couponService.fetchRewards(brand.id),
		staleTime: 0,
	});
}

/** Counts the recipients of `audience`, which is null while the choice is incomplete. */
export function useDistributionPreview(couponId, audience) {
	return useQuery({
		queryKey: ["coupons", "preview", couponId, audience],
		queryFn: () => couponService.previewDistribution(couponId, audience),
		enabled: audience !== null,
		staleTime: 0,
		gcTime: 0,
	});
}

/** Updates the coupon `couponId`, or creates one without it. */
export function useSaveCoupon(couponId) {
	const { brand } = useCurrentStore();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (fields) =>
			couponId
				? couponService.updateCoupon(couponId, fields)
				: couponService.createCoupon(brand.id, fields),
		onSuccess: (coupon) => queryClient.setQueryData(getCouponKey(coupon.id), coupon),
		onSettled: useRefetchLoyalty(),
	});
}

export function useDistributeCoupon() {
	return useMutation({
		mutationFn: ({ couponId, audience }) => couponService.distributeCoupon(couponId, audience),
		onSettled: useRefetchLoyalty(),
	});
}

export function useRedeemPoints(memberId) {
	return useIdempotentMutation({
		keyScope: `redemption:${memberId}`,
		mutationFn: (couponId, idempotencyKey) =>
			couponService.redeemPoints(memberId, couponId, idempotencyKey),
		onSettled: useRefetchLoyalty(),
	});
}
