import apiClient, { withIdempotencyKey } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["CouponDetailRead"]} Coupon */
/** @typedef {import("./schema").components["schemas"]["CouponIssueRead"]} CouponIssue */

export function fetchCoupons(brandId) {
	return apiClient.get(`/brands/${brandId}/coupons`);
}

/** @returns {Promise<Coupon>} */
export function fetchCoupon(couponId) {
	return apiClient.get(`/coupons/${couponId}`);
}

/** @returns {Promise<Coupon>} */
export function createCoupon(brandId, fields) {
	return apiClient.post(`/brands/${brandId}/coupons`, fields);
}

/** @returns {Promise<Coupon>} */
export function updateCoupon(couponId, changes) {
	return apiClient.patch(`/coupons/${couponId}`, changes);
}

export function previewDistribution(couponId, audience) {
	return apiClient.post(`/coupons/${couponId}/distribution-preview`, audience);
}

export function distributeCoupon(couponId, audience) {
	return apiClient.post(`/coupons/${couponId}/distribute`, audience);
}

/** @returns {Promise<CouponIssue[]>} */
export async function fetchCouponIssues(memberId) {
	const { items } = await apiClient.get(`/members/${memberId}/coupon-issues`);
	return items;
}

/** Returns the coupons that points can buy, cheapest first. */
export async function fetchRewards(brandId) {
	const { items } = await apiClient.get(`/brands/${brandId}/rewards`);
	return items;
}

/** @returns {Promise<CouponIssue>} */
export function redeemPoints(memberId, couponId, idempotencyKey) {
	const path = `/members/${memberId}/redemptions`;
	return apiClient.post(path, { couponId }, withIdempotencyKey(idempotencyKey));
}
