import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { BRAND_ID, buildMenuItem, STORE_ID } from "../../../test/factories";
import { mockMenu } from "../../../test/menuApi";
import { renderApp } from "../../../test/renderApp";
import { getLastReportParams, mockReport } from "../../../test/reportFactories";

const LATTE = buildMenuItem({ name: "Latte" });

function renderFinding(finding, options) {
	api.onGet(`/stores/${STORE_ID}/findings`).reply(200, { items: [finding] });
	return renderApp(options);
}

function renderMenu(suggestions) {
	mockMenu([LATTE]);
	api.onGet(`/brands/${BRAND_ID}/featured-suggestions`).reply(200, suggestions);
	return renderApp({ route: "Menu" });
}

async function openSuggestions(suggestions) {
	const { user } = await renderMenu(suggestions);
	await user.press(await screen.findByRole("button", { name: /What to feature/ }));
	return user;
}

describe("Findings", () => {
	const atRiskMembers = { kind: "at_risk_members", memberCount: 8, totalSpend: 320_000 };

	test("at-risk members lead to sending them a coupon", async () => {
		api.onGet(`/brands/${BRAND_ID}/coupons`).reply(200, { items: [] });
		const { user } = await renderFinding(atRiskMembers);

		await user.press(await screen.findByText("8 of your best members are at risk"));

		expect(await screen.findByText(/Choose.*At risk/i)).toBeOnTheScreen();
	});

	test("a slow day opens its report for this store", async () => {
		mockReport("overview");
		const date = "2026-03-09";
		const finding = { kind: "slow_day", date, endHour: null, revenue: 100, usualRevenue: 900 };
		const { user } = await renderFinding(finding);

		await user.press(await screen.findByText("Yesterday was unusually slow"));

		await screen.findByTestId("report-headline");
		expect(getLastReportParams("overview")).toMatchObject({
			storeId: STORE_ID,
			from: date,
			to: date,
		});
	});

	test("a falling best seller opens its editor", async () => {
		mockMenu([LATTE]);
		const finding = { kind: "falling_item", id: LATTE.id, name: "Latte", qty: 40, previousQty: 90 };
		const { user } = await renderFinding(finding);

		await user.press(await screen.findByText("Latte is selling less"));

		expect(await screen.findByDisplayValue("Latte")).toBeOnTheScreen();
	});

	test("a cashier has none", async () => {
		await renderFinding(atRiskMembers, { role: "cashier" });

		await screen.findByText("Revenue today");

		expect(screen.queryByTestId("findings")).not.toBeOnTheScreen();
	});
});

describe("Featured suggestions", () => {
	const items = [{ id: LATTE.id, name: "Latte", reason: "rising", qty: 60, previousQty: 20 }];

	test("a tap features the item", async () => {
		const user = await openSuggestions({ items });
		await screen.findByText("60 sold in the last two weeks, up from 20.");
		api.onPatch(`/menu-items/${LATTE.id}`).reply(200, LATTE);
		mockMenu([{ ...LATTE, featured: true }]);

		await user.press(screen.getByRole("button", { name: "Feature Latte" }));

		expect(await screen.findByRole("button", { name: /Stop featuring Latte/ })).toBeOnTheScreen();
		expect(getRequestBodies("patch", `/menu-items/${LATTE.id}`)).toEqual([{ featured: true }]);
	});

	test("a refused change is shown", async () => {
		const user = await openSuggestions({ items });
		api.onPatch(`/menu-items/${LATTE.id}`).reply(403, { code: "forbidden" });

		await user.press(await screen.findByRole("button", { name: "Feature Latte" }));

		expect(await screen.findByText(/Not allowed/)).toBeOnTheScreen();
	});

	test("with too few sales, Menu does not offer them", async () => {
		await renderMenu({ items: [], shortfall: { unit: "units", count: 12 } });

		await screen.findByText("Latte");

		expect(screen.queryByText("What to feature")).toBeNull();
	});
});
