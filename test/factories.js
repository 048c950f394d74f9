export const BRAND_ID = "brand-1";
export const STORE_ID = "store-1";
export const LOCAL_DATE = "2026-03-10";

const CASHIER_PERMISSIONS = ["view_orders", "check_out", "look_up_members"];
const MANAGER_PERMISSIONS = [
	...CASHIER_PERMISSIONS,
	"prepare_orders",
	"correct_orders",
	"manage_members",
	"manage_store",
	"view_reports",
];
const PERMISSIONS_BY_ROLE = {
	owner: [...MANAGER_PERMISSIONS, "view_profit", "manage_brand"],
	manager: MANAGER_PERMISSIONS,
	cashier: CASHIER_PERMISSIONS,
	kitchen: ["view_orders", "prepare_orders"],
};

let lastId = 0;

export function createId(prefix) {
	lastId += 1;
	return `${prefix}-${lastId}`;
}

export function buildStore(fields) {
	return {
		id: STORE_ID,
		brandId: BRAND_ID,
		name: "Harbor Street",
		contactLine: "",
		timezone: "America/New_York",
		openingHours: [],
		periods: [
			{ name: "breakfast", start: "06:00", end: "10:30" },
			{ name: "lunch", start: "10:30", end: "14:00" },
			{ name: "afternoon_tea", start: "14:00", end: "17:00" },
			{ name: "dinner", start: "17:00", end: "21:00" },
			{ name: "late_night", start: "21:00", end: "06:00" },
		],
		paymentMethods: ["cash", "card_terminal", "qr_wallet", "other"],
		taxMode: "none",
		taxRate: "0",
		categoryTaxRates: {},
		taxId: "",
		tipsEnabled: false,
		tipPercentages: [10, 15, 20],
		...fields,
	};
}

/** The body of `GET /auth/me`. */
export function buildUser({
	role = "owner",
	permissions = PERMISSIONS_BY_ROLE[role],
	brand,
	store,
	stores = [buildStore(store)],
	...fields
} = {}) {
	const membership = {
		staffId: "staff-1",
		role,
		permissions,
		brand: { id: BRAND_ID, name: "Harbor Coffee", currency: "USD", currencyExponent: 2, ...brand },
		stores,
	};
	return {
		id: "user-1",
		email: "maya@example.com",
		name: "Maya Ortiz",
		memberships: [membership],
		...fields,
	};
}

export function buildCategory(fields) {
	return { id: "category-drinks", brandId: BRAND_ID, name: "Drinks", sort: 0, ...fields };
}

export function buildMenuItem(fields) {
	return {
		id: createId("item"),
		categoryId: "category-drinks",
		name: "Latte",
		price: 450,
		cost: 120,
		photoUrl: null,
		listed: true,
		featured: false,
		options: [],
		optionGroups: [],
		soldOut: false,
		...fields,
	};
}

export function buildTable(fields) {
	return {
		id: createId("table"),
		storeId: STORE_ID,
		label: "T1",
		seats: 4,
		area: "Main room",
		occupiedOrderId: null,
		occupiedPickupNumber: null,
		occupiedSince: null,
		...fields,
	};
}

export function buildOrderLine({ unitPrice = 450, qty = 1, discount = 0, ...fields } = {}) {
	return {
		id: createId("line"),
		menuItemId: "item-latte",
		categoryIdSnapshot: "category-drinks",
		nameSnapshot: "Latte",
		unitPrice,
		qty,
		options: [],
		note: "",
		subtotal: unitPrice * qty,
		discount,
		total: unitPrice * qty - discount,
		taxRate: "0",
		tax: 0,
		...fields,
	};
}

export function buildTender({ amount = 450, tendered = amount, ...fields } = {}) {
	return {
		id: createId("tender"),
		method: "cash",
		amount,
		tendered,
		change: tendered - amount,
		shiftId: null,
		repaidAt: null,
		...fields,
	};
}

/** A takeout order created now and paid in cash, with totals derived from `lines`. */
export function buildOrder({
	lines = [buildOrderLine()],
	pickupNumber = 1,
	status = "pending",
	...fields
} = {}) {
	const sumLines = (field) => lines.reduce((sum, line) => sum + line[field], 0);
	const now = new Date().toISOString();
	const total = sumLines("total");

	return {
		id: createId("order"),
		storeId: STORE_ID,
		number: `260310-${String(pickupNumber).padStart(4, "0")}`,
		pickupNumber,
		revision: 1,
		imported: false,
		type: "takeout",
		status,
		tableId: null,
		tableLabel: null,
		customerName: null,
		memberId: null,
		memberName: null,
		couponIssueId: null,
		couponTitle: null,
		pointsEarned: 0,
		subtotal: sumLines("subtotal"),
		discount: sumLines("discount"),
		total,
		taxMode: "none",
		taxTotal: 0,
		taxes: [],
		tip: 0,
		amountDue: total,
		cancelReason: null,
		localDate: LOCAL_DATE,
		createdBy: "user-1",
		createdAt: now,
		startedAt: ["in_progress", "completed"].includes(status) ? now : null,
		completedAt: status === "completed" ? now : null,
		cancelledAt: status === "cancelled" ? now : null,
		lines,
		tenders: [buildTender({ amount: total })],
		refunds: [],
		timeline: [],
		...fields,
	};
}

/** The `sales` of Home. */
export function buildSales(fields) {
	return {
		revenue: 0,
		averageOrderValue: null,
		previousRevenue: 0,
		currentHour: 13,
		hours: Array.from({ length: 24 }, (_, hour) => ({ hour, revenue: 0, previousRevenue: 0 })),
		topSellers: [],
		...fields,
	};
}

export function buildHome(fields) {
	return {
		localDate: LOCAL_DATE,
		orderCount: 0,
		openOrderCount: 0,
		earlierOpenOrderCount: 0,
		sales: buildSales(),
		...fields,
	};
}
