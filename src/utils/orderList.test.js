import { buildOrder } from "../../test/factories";
import { insertDayHeadings, matchesFilters, mergeOrderList } from "./orderList";

function buildOrderAt(minute, fields) {
	return buildOrder({ pickupNumber: minute, createdAt: `2026-03-10T12:${minute}:00Z`, ...fields });
}

function mergeNumbers(options) {
	const orders = mergeOrderList({ filters: {}, hasMorePages: false, ...options });
	return orders.map(({ pickupNumber }) => pickupNumber);
}

describe("matchesFilters", () => {
	const order = buildOrder({ pickupNumber: 118, memberName: "Ana Ruiz", tableId: "table-4" });

	test.each([
		[{ search: "118" }, true],
		[{ search: "#0118" }, true],
		[{ search: "11" }, false],
		[{ search: "260310-01" }, true],
		[{ search: "RUIZ" }, true],
		[{ search: "Priya" }, false],
		[{ status: "completed" }, false],
		[{ type: "dine_in" }, false],
		[{ tableId: "table-4" }, true],
		[{ from: "2026-03-10", to: "2026-03-10" }, true],
		[{ from: "2026-03-11" }, false],
		[{ to: "2026-03-09" }, false],
	])("%j gives %s", (filters, expected) => {
		expect(matchesFilters(order, filters)).toBe(expected);
	});

	test.each([
		["jose", { memberName: "José Peña" }],
		["pena", { customerName: "José Peña" }],
		["ána", { customerName: "Ana" }],
	])("the search %s ignores accents in %j", (search, names) => {
		expect(matchesFilters(buildOrder(names), { search })).toBe(true);
	});
});

describe("mergeOrderList", () => {
	test("puts a newly polled order first", () => {
		const fetchedOrders = [buildOrderAt(20), buildOrderAt(10)];

		expect(mergeNumbers({ fetchedOrders, cachedOrders: [buildOrderAt(30)] })).toEqual([30, 20, 10]);
	});

	test("drops an order that has left the filtered status", () => {
		const order = buildOrderAt(10);
		const cachedOrders = [{ ...order, status: "in_progress", revision: 2 }];
		const filters = { status: "pending" };

		expect(mergeNumbers({ fetchedOrders: [order], cachedOrders, filters })).toEqual([]);
	});

	test("keeps a fetched order that is newer than the polled one", () => {
		const order = buildOrderAt(10, { status: "completed", revision: 3 });
		const cachedOrders = [{ ...order, status: "pending", revision: 1 }];

		expect(mergeOrderList({ fetchedOrders: [order], cachedOrders, filters: {} })).toEqual([order]);
	});

	test("ends with the fetched page while more pages exist", () => {
		const lists = { fetchedOrders: [buildOrderAt(20)], cachedOrders: [buildOrderAt(10)] };

		expect(mergeNumbers({ ...lists, hasMorePages: true })).toEqual([20]);
	});
});

test("a heading precedes the first order of each day", () => {
	const dates = ["2026-03-10", "2026-03-10", "2026-03-09"];

	const rows = insertDayHeadings(dates.map((localDate) => buildOrder({ localDate })));

	expect(rows.map(({ date }) => date ?? "order")).toEqual([
		"2026-03-10",
		"order",
		"order",
		"2026-03-09",
		"order",
	]);
});
