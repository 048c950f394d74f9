import { api } from "./api";
import { createId, STORE_ID } from "./factories";

/** A cash refund of `qty` units of the first line of `order`. */
export function buildRefund(order, { qty = 1, ...fields } = {}) {
	const [line] = order.lines;
	const total = line.unitPrice * qty;
	return {
		id: createId("refund"),
		orderId: order.id,
		method: "cash",
		reason: "Spilled",
		total,
		taxTotal: 0,
		tip: 0,
		amount: total,
		pointsReversed: 0,
		lines: [{ orderLineId: line.id, qty, total, tax: 0 }],
		createdBy: "user-1",
		createdByName: "Maya Ortiz",
		createdAt: "2026-03-10T18:00:00Z",
		...fields,
	};
}

export function buildOrderEvent(kind, fields) {
	const at = "2026-03-10T17:12:00Z";
	return { id: createId("event"), kind, userName: "Sofia Marino", details: {}, at, ...fields };
}

export function buildOpenShift(fields) {
	return {
		id: "shift-1",
		storeId: STORE_ID,
		number: 12,
		openingCash: 500,
		openedByName: "Sofia Marino",
		openedAt: "2026-03-10T12:00:00Z",
		closedByName: null,
		closedAt: null,
		closingNote: "",
		countedCash: null,
		expectedCash: null,
		cashVariance: null,
		cashMovements: [],
		report: null,
		...fields,
	};
}

/** A shift with one cash sale of 749, whose drawer is 49 short. */
export function buildClosedShift({ report, ...fields } = {}) {
	return buildOpenShift({
		closedByName: "Maya Ortiz",
		closedAt: "2026-03-10T22:00:00Z",
		countedCash: 1200,
		expectedCash: 1249,
		cashVariance: -49,
		report: {
			storeName: "Harbor Street",
			orderCount: 1,
			grossSales: 749,
			discountTotal: 0,
			cancellationTotal: 0,
			refundTotal: 0,
			netSales: 749,
			taxTotal: 0,
			tipTotal: 0,
			netCollected: 749,
			taxes: [],
			paymentMethods: [{ method: "cash", received: 749, repaid: 0, refunded: 0, net: 749 }],
			cancellations: [],
			refunds: [],
			cashIn: 0,
			cashOut: 0,
			openOrders: [],
			...report,
		},
		...fields,
	});
}

export function mockOrder(order) {
	api.onGet(`/orders/${order.id}`).reply(200, order);
}

export function mockShifts({ current = null, history = [] } = {}) {
	api.onGet(`/stores/${STORE_ID}/shifts/current`).reply(200, { shift: current });
	api.onGet(`/stores/${STORE_ID}/shifts`).reply(200, { items: history, nextCursor: null });
}
