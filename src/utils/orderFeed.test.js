import { buildOrder } from "../../test/factories";
import { mergeOrders, RECENT_ORDER_LIMIT, replaceOrders } from "./orderFeed";

const NOW = Date.parse("2026-03-10T17:00:00Z");
const getMinutesAgo = (minutes) => new Date(NOW - minutes * 60_000).toISOString();
const createFeed = (orders) => replaceOrders(undefined, orders, NOW);

test("active orders are oldest first and recent orders newest first", () => {
	const older = buildOrder({ createdAt: getMinutesAgo(5), pickupNumber: 999 });
	const newer = buildOrder({ createdAt: getMinutesAgo(1), pickupNumber: 1 });

	expect(createFeed([newer, older])).toEqual({
		activeOrders: [older, newer],
		recentOrders: [newer, older],
	});
});

test("an order that is reported twice appears once", () => {
	const order = buildOrder();

	const feed = mergeOrders(createFeed([order]), [{ ...order }], NOW);

	expect(feed.activeOrders).toEqual([order]);
});

test("a poll with no change returns the same lists", () => {
	const feed = createFeed([buildOrder()]);

	const next = mergeOrders(feed, [], NOW);

	expect(next.activeOrders).toBe(feed.activeOrders);
	expect(next.recentOrders).toBe(feed.recentOrders);
});

test("a reload keeps the identity of an unchanged order whose index changes", () => {
	const first = buildOrder({ createdAt: getMinutesAgo(2) });
	const second = buildOrder({ createdAt: getMinutesAgo(1) });

	const feed = replaceOrders(createFeed([first, second]), [structuredClone(second)], NOW);

	expect(feed.activeOrders[0]).toBe(second);
});

test("a late reply does not undo a newer revision", () => {
	const started = buildOrder({ status: "in_progress", revision: 5 });

	const feed = mergeOrders(
		createFeed([started]),
		[{ ...started, status: "pending", revision: 4 }],
		NOW,
	);

	expect(feed.activeOrders).toEqual([started]);
});

test("a completed order stops being active after 10 minutes", () => {
	const feed = createFeed([buildOrder({ status: "completed", completedAt: getMinutesAgo(9) })]);

	expect(feed.activeOrders).toHaveLength(1);
	expect(mergeOrders(feed, [], NOW + 60_000).activeOrders).toEqual([]);
});

test("a day of orders leaves only the last 200 and those still open", () => {
	const forgottenOrder = buildOrder({ createdAt: getMinutesAgo(2000) });
	let feed = createFeed([forgottenOrder]);

	for (let minutes = 1440; minutes > 1000; minutes -= 1) {
		const at = getMinutesAgo(minutes);
		feed = mergeOrders(
			feed,
			[buildOrder({ status: "completed", createdAt: at, completedAt: at })],
			NOW,
		);
	}

	expect(feed.recentOrders).toHaveLength(RECENT_ORDER_LIMIT);
	expect(feed.activeOrders).toEqual([forgottenOrder]);
});
