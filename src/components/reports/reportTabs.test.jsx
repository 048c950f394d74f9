import { screen, waitFor } from "@testing-library/react-native";

import { api, mockOrders } from "../../../test/api";
import { buildOrder } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";
import {
	buildProfit,
	buildSales,
	buildUnitSales,
	getLastReportParams,
	mockReport,
} from "../../../test/reportFactories";

function renderTab(tab, fields) {
	mockReport(tab, fields);
	return renderApp({ route: "Reports", params: { tab } });
}

describe("Overview", () => {
	test("compares revenue with the previous range", async () => {
		await renderTab("overview");

		expect(await screen.findByText("$9.00 more than the previous 30 days")).toBeOnTheScreen();
	});

	test("charts today by hour, against the same weekday last week", async () => {
		await renderTab("overview", {
			previousRange: { from: "2026-03-03", to: "2026-03-03", isPartialDay: true },
			hours: Array.from({ length: 24 }, (_, hour) => buildSales({ hour })),
		});

		expect(await screen.findByText("$9.00 more than last Tuesday at this time")).toBeOnTheScreen();
		expect(screen.getByLabelText(/^Revenue by hour/)).toBeOnTheScreen();
	});

	test("shows zeros, a dash and the next action without sales", async () => {
		await renderTab("overview", { revenue: 0, orderCount: 0, averageOrderValue: null, days: [] });

		expect(await screen.findByText("$0.00")).toBeOnTheScreen();
		expect(screen.getByText("—")).toBeOnTheScreen();
		expect(screen.getByText("No sales in these dates")).toBeOnTheScreen();
	});

	test("leads to the kitchen when the only orders are still open", async () => {
		mockOrders([buildOrder({ status: "pending" })]);
		await renderTab("overview", { orderCount: 0 });

		expect(await screen.findByRole("button", { name: "Open the kitchen queue" })).toBeOnTheScreen();
	});

	test("subtracts refunds from net revenue", async () => {
		await renderTab("overview", { refundCount: 1, refundTotal: 450, netRevenue: 1350 });

		expect(await screen.findByTestId("net-revenue")).toHaveTextContent(
			/Refunds \(1\)−\$4\.50Net revenue\$13\.50/,
		);
	});

	test("lists the tax of each rate", async () => {
		const refunds = { refundedTaxableAmount: 0, refundedTax: 0 };
		mockReport("taxes", { items: [{ rate: "8.875", taxableAmount: 1800, tax: 160, ...refunds }] });

		await renderTab("overview", { taxTotal: 160 });

		expect(await screen.findByTestId("figure-row")).toHaveTextContent("8.875%$18.00 taxable$1.60");
	});
});

test("Time periods leads with the strongest period", async () => {
	await renderTab("time-periods");

	expect(await screen.findByText("Lunch brings in 75% of revenue")).toBeOnTheScreen();
	expect(screen.getByText(/^Most orders: Tuesday, 12:00\sPM$/)).toBeOnTheScreen();
});

test("Categories charts the trend of the chosen category", async () => {
	const { user } = await renderTab("categories");

	await user.press(await screen.findByRole("radio", { name: "Bakery" }));

	expect(screen.getByLabelText("Revenue of Bakery over time")).toBeOnTheScreen();
});

describe("Menu ranking", () => {
	test.each([
		["Quantity", "Latte is the best seller, with 4 sold"],
		["Revenue", "Quiche brings in 55% of revenue"],
		["Slow movers", "1 listed item did not sell"],
	])("by %s finds: %s", async (view, finding) => {
		const { user } = await renderTab("menu-ranking");

		await user.press(await screen.findByRole("radio", { name: view }));

		expect(await screen.findByText(finding)).toBeOnTheScreen();
	});

	test("shows a long ranking in parts", async () => {
		const bestSellers = Array.from({ length: 12 }, (_, n) => buildUnitSales(`Item ${n}`, 1, 100));
		const { user } = await renderTab("menu-ranking", { bestSellers });

		await user.press(await screen.findByRole("button", { name: "Show more (2)" }));

		expect(screen.getAllByTestId("figure-row")).toHaveLength(12);
	});
});

describe("Members", () => {
	const waitForRequest = (expected) =>
		waitFor(() => expect(api.history.get).toContainEqual(expect.objectContaining(expected)));

	test("opens the members of a segment", async () => {
		const { user } = await renderTab("members");

		await user.press(await screen.findByRole("button", { name: /^At risk/ }));

		await waitForRequest({ params: expect.objectContaining({ segment: "at_risk" }) });
	});

	test("opens a top spender's profile", async () => {
		const { user } = await renderTab("members");

		await user.press(await screen.findByRole("button", { name: /Ana Ruiz/ }));

		await waitForRequest({ url: "/members/member-1" });
	});
});

describe("Profit", () => {
	test("leads with profit excluding tax when prices include tax", async () => {
		await renderTab("profit", { inclusiveTax: 150, profitExcludingTax: 510 });

		expect(await screen.findByTestId("report-headline")).toHaveTextContent(
			/^Gross profit excluding tax.*\$5\.10/,
		);
	});

	test("flags items that were sold with no cost", async () => {
		const items = [buildProfit({ id: "water", name: "Water", qty: 2, uncostedQty: 2 })];
		await renderTab("profit", { items });

		expect(await screen.findByText(/^Profit is overstated for Water\./)).toBeOnTheScreen();
	});
});

test("Trends loads the chosen interval", async () => {
	const { user } = await renderTab("trends");

	await user.press(await screen.findByRole("radio", { name: "Week" }));

	await waitFor(() => expect(getLastReportParams("trends").interval).toBe("week"));
});
