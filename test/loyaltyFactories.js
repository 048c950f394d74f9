import { api } from "./api";
import { BRAND_ID, createId } from "./factories";

const BASE_LEVEL = { id: "level-base", name: "Base", minSpend: 0, pointsMultiplier: "1" };
export const GOLD_LEVEL = {
	id: "level-gold",
	name: "Gold",
	minSpend: 50_000,
	pointsMultiplier: "1.5",
};

export function buildMember(fields) {
	return {
		id: createId("member"),
		name: "Ana Ruiz",
		phone: "5550001",
		points: 120,
		totalSpend: 36_200,
		visits: 0,
		levelId: BASE_LEVEL.id,
		level: BASE_LEVEL,
		nextLevel: GOLD_LEVEL,
		firstVisitAt: null,
		lastVisitDate: null,
		createdAt: "2025-06-10T15:00:00Z",
		erasedAt: null,
		...fields,
	};
}

export function buildCoupon(fields) {
	return {
		id: createId("coupon"),
		title: "Spring offer",
		kind: "percent",
		value: 10,
		minSpend: 0,
		validFrom: "2020-01-01",
		validTo: "2099-12-31",
		pointsCost: null,
		maxIssue: null,
		active: true,
		status: "active",
		issuedCount: 0,
		usedCount: 0,
		expiredCount: 0,
		discountTotal: 0,
		revenue: 0,
		...fields,
	};
}

export function buildIssue({ status = "issued", ...couponFields } = {}) {
	return { id: createId("issue"), status, coupon: buildCoupon(couponFields) };
}

export function mockList(url, items) {
	api.onGet(url).reply(200, { items, nextCursor: null });
}

export function mockLevels() {
	mockList(`/brands/${BRAND_ID}/levels`, [
		{ ...BASE_LEVEL, memberCount: 3 },
		{ ...GOLD_LEVEL, memberCount: 1 },
	]);
}

/** Answers every request of the profile of `member`. */
export function mockMember(member, { analytics, orders, entries, issues, rewards } = {}) {
	const url = `/members/${member.id}`;
	api.onGet(url).reply(200, member);
	api.onGet(`${url}/analytics`).reply(200, { favoriteItems: [], monthlySpend: [], ...analytics });
	mockList(`${url}/orders`, orders ?? []);
	mockList(`${url}/points-entries`, entries ?? []);
	mockList(`${url}/coupon-issues`, issues ?? []);
	mockList(`/brands/${BRAND_ID}/rewards`, rewards ?? []);
}
