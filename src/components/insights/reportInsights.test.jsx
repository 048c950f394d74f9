import { fireEvent, screen, within } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { LOCAL_DATE } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";
import { getLastReportParams, mockReport } from "../../../test/reportFactories";
import { recordServerTime } from "../../services/serverClock";
import { addDays } from "../../utils/dates";

function renderInsight(tab, name, insight) {
	mockReport(tab);
	api.onGet(`/reports/${name}`).reply(200, { shortfall: null, ...insight });
	return renderApp({ route: "Reports", params: { tab } });
}

function buildForecast(fields) {
	const items = Array.from({ length: 7 }, (_, index) => ({
		date: addDays(LOCAL_DATE, index + 1),
		isClosed: false,
		revenue: 10_000,
		lowerBound: 8000,
		upperBound: 12_000,
		orderCount: 10,
		orderLowerBound: 8,
		orderUpperBound: 12,
	}));
	return {
		items,
		rangeCoverage: 0.8,
		accuracy: { dayCount: 56, error: 0.09, baselineError: 0.14 },
		prepList: [{ id: "latte", name: "Latte", qty: 24 }],
		excludedStoreNames: [],
		...fields,
	};
}

const MENU_ENGINEERING = {
	popularityThreshold: 0.35,
	averageUnitMargin: 300,
	items: [
		{ id: "mocha", name: "Mocha", qty: 80, share: 0.8, unitMargin: 350, menuClass: "star" },
		{ id: "water", name: "Water", qty: 20, share: 0.2, unitMargin: 100, menuClass: "dog" },
	],
	uncostedItems: [{ id: "pie", name: "Pie", qty: 4 }],
};

describe("Forecast", () => {
	test("shows the week, its measured error and the prep list", async () => {
		await renderInsight("trends", "forecast", buildForecast());

		expect(await screen.findByText("Expect about $700 from 70 orders")).toBeOnTheScreen();
		expect(screen.getAllByText("$80 – $120")).toHaveLength(7);
		expect(screen.getByText(/off by 9% on average/)).toBeOnTheScreen();
		expect(screen.getByTestId("prep-list")).toHaveTextContent(/Latte24×/);
	});

	test("starts after today, whatever the report's dates", async () => {
		recordServerTime("2026-03-10T17:00:00Z");
		mockReport("trends");
		const params = { tab: "trends", from: "2026-01-01", to: "2026-01-31" };
		await renderApp({ route: "Reports", params });

		await screen.findByText("Not enough to go on yet");

		expect(getLastReportParams("forecast").to).toBe("2026-03-10");
	});

	test("says how many days are missing, and shows no figure", async () => {
		await renderInsight("trends", "forecast", { shortfall: { unit: "days", count: 9 }, items: [] });

		expect(await screen.findByText("Needs 9 more days of sales.")).toBeOnTheScreen();
		expect(screen.queryByTestId("prep-list")).not.toBeOnTheScreen();
	});

	test("fails apart from the tab's main figures, and retries", async () => {
		mockReport("trends");
		api.onGet("/reports/forecast").reply(404, { code: "not_found" });
		const { user } = await renderApp({ route: "Reports", params: { tab: "trends" } });
		const retryButton = await screen.findByRole("button", { name: "Retry" });
		expect(screen.getByTestId("report-headline")).toBeOnTheScreen();

		api.onGet("/reports/forecast").reply(200, buildForecast());
		await user.press(retryButton);

		expect(await screen.findByTestId("prep-list")).toBeOnTheScreen();
	});
});

describe("Menu engineering", () => {
	test("gives the action and the items of the chosen class", async () => {
		const { user } = await renderInsight("profit", "menu-engineering", MENU_ENGINEERING);

		await user.press(await screen.findByRole("radio", { name: /Weak spots/ }));

		const card = within(screen.getByTestId("menu-engineering"));
		expect(card.getByText("Rework them, or take them off the menu.")).toBeOnTheScreen();
		expect(card.getByTestId("figure-row")).toHaveTextContent(/Water20 sold\$1\.00profit each/);
	});

	test("names the item nearest to a touch on the chart", async () => {
		await renderInsight("profit", "menu-engineering", MENU_ENGINEERING);
		const chart = await screen.findByLabelText(/^Items by popularity/);
		await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });

		await fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 100, locationY: 220 } });

		expect(within(chart).getByText("Water")).toBeOnTheScreen();
	});

	test("lists the items without a cost apart", async () => {
		await renderInsight("profit", "menu-engineering", MENU_ENGINEERING);

		expect(await screen.findByRole("button", { name: /Pie.*Add cost/ })).toBeOnTheScreen();
	});
});

test("Bought together leads with the strongest pair", async () => {
	const names = { itemId: "a", itemName: "Cake", companionId: "b", companionName: "Tea" };
	const items = [{ ...names, orderCount: 20, support: 0.1, confidence: 0.8, lift: 4 }];
	await renderInsight("menu-ranking", "item-pairs", { items, minOrderCount: 10 });

	expect(await screen.findByText("80% of orders with Cake also have Tea")).toBeOnTheScreen();
	expect(screen.getByText("4×")).toBeOnTheScreen();
});

test("a cohort's row reads out each later month", async () => {
	const returns = [
		{ memberCount: 4, rate: 0.4, isPartial: false },
		{ memberCount: 3, rate: 0.3, isPartial: true },
	];
	const items = [{ month: "2026-01-01", memberCount: 10, returns }];
	await renderInsight("members", "cohorts", { items, nextMonthRate: 0.4 });

	expect(
		await screen.findByLabelText("January 2026, 10 members, month 1: 40%, month 2: 30% so far"),
	).toBeOnTheScreen();
});

test("Kitchen speed times the periods that have enough orders", async () => {
	const times = { wait: { median: 45, p90: 120 }, preparation: { median: 190, p90: 300 } };
	const items = [
		{ name: "lunch", orderCount: 40, ...times },
		{ name: "dinner", orderCount: 7, shortfall: { unit: "orders", count: 3 } },
	];
	await renderInsight("time-periods", "kitchen-speed", { items, ...times });

	const [lunch, dinner] = await screen.findAllByTestId("period-speed");

	expect(lunch).toHaveTextContent(/Wait 45 s9 in 10 within 2 minPrep 3 min 10 s/);
	expect(dinner).toHaveTextContent(/Needs 3 more orders/);
});
