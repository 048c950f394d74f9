import { api } from "./api";
import { STORE_ID } from "./factories";

const previousRange = { from: "2026-01-10", to: "2026-02-08", isPartialDay: false };

/** Two orders for 18.00, after one for 9.00 in the previous range. */
export function buildSales(fields) {
	return {
		revenue: 1800,
		orderCount: 2,
		averageOrderValue: 900,
		previousRevenue: 900,
		previousOrderCount: 1,
		previousAverageOrderValue: 900,
		...fields,
	};
}

export function buildUnitSales(name, qty, revenue) {
	const category = { categoryId: "category-drinks", categoryName: "Drinks" };
	return { id: name, name, qty, revenue, previousQty: 0, previousRevenue: 0, ...category };
}

export function buildProfit(fields) {
	return {
		revenue: 900,
		cost: 240,
		discount: 0,
		inclusiveTax: 0,
		profit: 660,
		margin: 660 / 900,
		profitExcludingTax: 660,
		marginExcludingTax: 660 / 900,
		...fields,
	};
}

const memberActivity = {
	purchasingMemberCount: 4,
	repeatMemberCount: 1,
	repurchaseRate: 0.25,
	revenue: 9000,
	memberRevenue: 4500,
	memberRevenueShare: 0.5,
	memberAverageOrderValue: 900,
	guestAverageOrderValue: 500,
};
const dates = ["2026-03-09", "2026-03-10"];

const REPORTS = {
	overview: {
		...buildSales(),
		discountTotal: 0,
		taxTotal: 0,
		tipTotal: 0,
		refundCount: 0,
		refundTotal: 0,
		refundedTax: 0,
		refundedTips: 0,
		netRevenue: 1800,
		days: dates.map((date) => ({ date, revenue: 900, orderCount: 1, previousRevenue: 450 })),
		hours: [],
		stores: [buildSales({ id: STORE_ID, name: "Harbor Street" })],
		orderTypes: [{ type: "takeout", revenue: 1800, orderCount: 2 }],
		paymentMethods: [{ method: "cash", tenderCount: 2, amount: 1800, refundedAmount: 0 }],
	},
	taxes: { items: [] },
	"time-periods": {
		items: [buildSales({ name: "breakfast", revenue: 600 }), buildSales({ name: "lunch" })],
		heatmap: [{ weekday: 1, hour: 12, revenue: 2400, orderCount: 4 }],
	},
	categories: {
		items: [
			{ ...buildUnitSales("Drinks", 4, 1800), trend: [900, 900] },
			{ ...buildUnitSales("Bakery", 1, 200), trend: [0, 200] },
		],
		trendInterval: "day",
		trendRanges: dates.map((date) => ({ date, endDate: date })),
	},
	"menu-ranking": {
		bestSellers: [buildUnitSales("Latte", 4, 1800), buildUnitSales("Quiche", 2, 2200)],
		slowMovers: [buildUnitSales("Tea", 0, 0), buildUnitSales("Quiche", 2, 2200)],
	},
	members: {
		...memberActivity,
		previous: memberActivity,
		segments: { new: 2, active: 4, atRisk: 3, lost: 1 },
		topSpenders: [{ id: "member-1", name: "Ana Ruiz", orderCount: 2, revenue: 1800 }],
	},
	profit: {
		...buildProfit(),
		previous: buildProfit(),
		days: dates.map((date) => buildProfit({ date })),
		categories: [buildProfit({ id: "drinks", name: "Drinks", qty: 2, uncostedQty: 0 })],
		items: [buildProfit({ id: "latte", name: "Latte", qty: 2, uncostedQty: 0 })],
	},
	trends: {
		...buildSales(),
		interval: "day",
		items: dates.map((date) => buildSales({ date, endDate: date })),
	},
};

/** Answers the report `name` with typical figures, and `fields` in place of some. */
export function mockReport(name, fields) {
	api.onGet(`/reports/${name}`).reply(200, { previousRange, ...REPORTS[name], ...fields });
}

export function getLastReportParams(name) {
	return api.history.get.findLast(({ url }) => url === `/reports/${name}`)?.params;
}
