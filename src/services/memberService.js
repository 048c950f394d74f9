import apiClient, { withIdempotencyKey } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["MemberRead"]} Member */

const HISTORY_PAGE_SIZE = 20;

/** `params` may hold `search`, `levelId`, `segment` and `cursor`. */
export function fetchMembers(brandId, params) {
	return apiClient.get(`/brands/${brandId}/members`, { params });
}

/** @returns {Promise<Member>} */
export function fetchMember(memberId) {
	return apiClient.get(`/members/${memberId}`);
}

export function fetchMemberAnalytics(memberId) {
	return apiClient.get(`/members/${memberId}/analytics`);
}

export function fetchMemberOrders(memberId, cursor) {
	const params = { cursor, limit: HISTORY_PAGE_SIZE };
	return apiClient.get(`/members/${memberId}/orders`, { params });
}

export function fetchPointsEntries(memberId, cursor) {
	const params = { cursor, limit: HISTORY_PAGE_SIZE };
	return apiClient.get(`/members/${memberId}/points-entries`, { params });
}

/** @returns {Promise<Member>} */
export function createMember(brandId, fields) {
	return apiClient.post(`/brands/${brandId}/members`, fields);
}

/** @returns {Promise<Member>} */
export function updateMember(memberId, changes) {
	return apiClient.patch(`/members/${memberId}`, changes);
}

/** @returns {Promise<Member>} */
export function eraseMember(memberId) {
	return apiClient.post(`/members/${memberId}/erase`);
}

export function adjustPoints(memberId, { delta, note }, idempotencyKey) {
	const path = `/members/${memberId}/points-entries`;
	return apiClient.post(path, { delta, note }, withIdempotencyKey(idempotencyKey));
}
