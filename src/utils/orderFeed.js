import { replaceEqualDeep } from "@tanstack/react-query";

export const RECENT_ORDER_LIMIT = 200;
export const READY_DURATION_MS = 10 * 60_000;

export function isOrderOpen({ status }) {
	return status === "pending" || status === "in_progress";
}

function isOrderActive(order, now) {
	const closedAt = order.completedAt ?? order.cancelledAt;
	return isOrderOpen(order) || now - Date.parse(closedAt) < READY_DURATION_MS;
}

function compareOldestFirst(first, second) {
	return (
		Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
		first.pickupNumber - second.pickupNumber
	);
}

function reuseEqualList(previous, next) {
	const isEqual =
		previous?.length === next.length && next.every((order, index) => order === previous[index]);
	return isEqual ? previous : next;
}

function indexOrders(feed) {
	const orders = feed ? [...feed.recentOrders, ...feed.activeOrders] : [];
	return new Map(orders.map((order) => [order.id, order]));
}

/** Returns the newer version of an order, keeping the identity of `known` when nothing differs. */
function pickNewerOrder(known, received) {
	return known?.revision > received.revision ? known : replaceEqualDeep(known, received);
}

function splitOrders(feed, orders, now) {
	const oldestFirst = [...orders].sort(compareOldestFirst);
	const activeOrders = oldestFirst.filter((order) => isOrderActive(order, now));
	const recentOrders = oldestFirst.slice(-RECENT_ORDER_LIMIT).reverse();
	return {
		activeOrders: reuseEqualList(feed?.activeOrders, activeOrders),
		recentOrders: reuseEqualList(feed?.recentOrders, recentOrders),
	};
}

/**
 * Returns `{ activeOrders, recentOrders }` with `changedOrders` applied to those of `feed`.
 * Orders in neither list are dropped, and unchanged orders and lists keep their identity.
 */
export function mergeOrders(feed, changedOrders, now) {
	const ordersById = indexOrders(feed);
	for (const order of changedOrders) {
		ordersById.set(order.id, pickNewerOrder(ordersById.get(order.id), order));
	}
	return splitOrders(feed, ordersById.values(), now);
}

/** Like `mergeOrders`, but keeps only `orders`; of two with one id, the later entry wins. */
export function replaceOrders(feed, orders, now) {
	const knownOrders = indexOrders(feed);
	const ordersById = new Map(
		orders.map((order) => [order.id, replaceEqualDeep(knownOrders.get(order.id), order)]),
	);
	return splitOrders(feed, ordersById.values(), now);
}
