import { normalizeSearchText } from "./text";

/** Each value is a query parameter of `GET /orders`; null means any. */
export const NO_FILTERS = { status: null, type: null, from: null, to: null, tableId: null };

const STATUSES = ["pending", "in_progress", "completed", "cancelled"];
const TYPES = ["dine_in", "takeout", "pickup"];
const DAILY_SEQUENCE_PATTERN = /^#?(\d{1,4})$/;

function buildOptions(values, labelKey, t) {
	const options = values.map((value) => ({ value, label: t(`${labelKey}.${value}`) }));
	return [{ value: null, label: t("orders:filters.all") }, ...options];
}

export function buildStatusOptions(t) {
	return buildOptions(STATUSES, "common:orderStatus", t);
}

export function buildTypeOptions(t) {
	return buildOptions(TYPES, "common:orderType", t);
}

function matchesSearch(order, search) {
	const [, digits] = DAILY_SEQUENCE_PATTERN.exec(search) ?? [];
	if (digits) {
		const hasSequence = !order.imported && order.number.endsWith(`-${digits.padStart(4, "0")}`);
		return hasSequence || order.pickupNumber === Number(digits) || order.number === digits;
	}
	const names = [order.memberName, order.customerName];
	return (
		order.number.startsWith(search) ||
		names.some((name) => name && normalizeSearchText(name).includes(normalizeSearchText(search)))
	);
}

/** The server's search and filters, for the orders that the device has cached. */
export function matchesFilters(order, { search, status, type, from, to, tableId }) {
	return (
		(!status || order.status === status) &&
		(!type || order.type === type) &&
		(!tableId || order.tableId === tableId) &&
		(!from || order.localDate >= from) &&
		(!to || order.localDate <= to) &&
		(!search || matchesSearch(order, search))
	);
}

/** Returns the later version of one order. Either argument may be undefined. */
export function pickLatestOrder(fetched, cached) {
	return !fetched || cached?.revision > fetched.revision ? cached : fetched;
}

function compareNewestFirst(first, second) {
	return (
		Date.parse(second.createdAt) - Date.parse(first.createdAt) || (second.id > first.id ? 1 : -1)
	);
}

/**
 * Returns `fetchedOrders` brought up to date by the polled `cachedOrders`, newest first.
 * While `hasMorePages`, the list ends where `fetchedOrders` does, so the next page extends it.
 */
export function mergeOrderList({ fetchedOrders, cachedOrders, filters, hasMorePages }) {
	const ordersById = new Map(fetchedOrders.map((order) => [order.id, order]));
	const lastOrder = hasMorePages ? fetchedOrders.at(-1) : undefined;
	for (const cached of cachedOrders) {
		const isInRange = !lastOrder || compareNewestFirst(cached, lastOrder) < 0;
		if (ordersById.has(cached.id) || (isInRange && matchesFilters(cached, filters))) {
			ordersById.set(cached.id, pickLatestOrder(ordersById.get(cached.id), cached));
		}
	}
	// The status is the only filtered field that can change after the fetch.
	return [...ordersById.values()]
		.filter((order) => matchesFilters(order, { status: filters.status }))
		.sort(compareNewestFirst);
}

/** Returns list rows: `{ id, date }` before the first order of each day, then `{ id, order }`. */
export function insertDayHeadings(orders) {
	return orders.flatMap((order, index) => {
		const row = { id: order.id, order };
		const startsDay = order.localDate !== orders[index - 1]?.localDate;
		return startsDay ? [{ id: `day:${order.id}`, date: order.localDate }, row] : [row];
	});
}
