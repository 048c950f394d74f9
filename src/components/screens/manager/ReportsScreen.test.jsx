import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { api } from "../../../../test/api";
import { BRAND_ID, buildStore, buildUser } from "../../../../test/factories";
import { renderApp, setOnline } from "../../../../test/renderApp";
import { getLastReportParams, mockReport } from "../../../../test/reportFactories";
import { recordServerTime } from "../../../services/serverClock";
import useSessionStore from "../../../stores/useSessionStore";

async function renderReports(options) {
	const view = await renderApp({ route: "Reports", ...options });
	await screen.findByTestId("report-headline");
	return view;
}

function waitForParams(expected) {
	return waitFor(() => expect(getLastReportParams("overview")).toMatchObject(expected));
}

async function openExportSheet(user) {
	await user.press(screen.getByRole("button", { name: "Export as CSV" }));
	return screen.findByRole("button", { name: /^Items sold/ });
}

beforeEach(() => {
	// 10 March in the store's time zone, New York.
	recordServerTime("2026-03-11T01:30:00Z");
	mockReport("overview");
});

test("starts with the 30 days up to the store's today, for all stores", async () => {
	await renderReports();

	expect(getLastReportParams("overview")).toEqual({
		brandId: BRAND_ID,
		from: "2026-02-09",
		to: "2026-03-10",
	});
});

test("loads the range that is chosen", async () => {
	const { user } = await renderReports();

	await user.press(screen.getByRole("radio", { name: "7 days" }));

	await waitForParams({ from: "2026-03-04", to: "2026-03-10" });
});

test("offers last month as a custom range", async () => {
	const { user } = await renderReports();

	await user.press(screen.getByRole("radio", { name: "Custom" }));
	await user.press(await screen.findByRole("button", { name: "Last month" }));

	await waitForParams({ from: "2026-02-01", to: "2026-02-28" });
});

test("refuses a custom range that ends before it starts", async () => {
	const { user } = await renderReports();

	await user.press(screen.getByRole("radio", { name: "Custom" }));
	await user.press(await screen.findByRole("button", { name: /^To,/ }));
	await fireEvent(screen.getByTestId("date-picker"), "select", "2026-01-01");
	await user.press(screen.getByRole("button", { name: "Show report" }));

	expect(await screen.findByText("Can't be before the start date")).toBeOnTheScreen();
});

test("narrows the report to one store", async () => {
	const stores = [buildStore(), buildStore({ id: "store-2", name: "Old Town" })];
	useSessionStore.setState({ storeId: stores[0].id });
	const { user } = await renderReports({ currentUser: buildUser({ stores }) });

	await user.press(screen.getByRole("button", { name: "Store: All stores" }));
	await user.press(await screen.findByRole("radio", { name: "Old Town" }));

	await waitForParams({ storeId: "store-2" });
});

test("shows the overview in place of Profit to a manager without profit access", async () => {
	await renderReports({ role: "manager", params: { tab: "profit" } });

	expect(screen.getByRole("radio", { name: "Overview" })).toBeChecked();
	expect(screen.queryByRole("radio", { name: "Profit" })).not.toBeOnTheScreen();
});

test("loads a report that failed again on Retry", async () => {
	api.onGet("/reports/overview").reply(403, { code: "forbidden", message: "Forbidden" });
	const { user } = await renderApp({ route: "Reports" });
	const retryButton = await screen.findByRole("button", { name: "Retry" });
	mockReport("overview");

	await user.press(retryButton);

	expect(await screen.findByTestId("report-headline")).toHaveTextContent(/\$18\.00/);
});

test("downloads an export and shares the file", async () => {
	const { user, services } = await renderReports();

	await user.press(await openExportSheet(user));

	expect(services.files.downloadFile.mock.calls[0][0].url).toContain(
		`/exports/lines?brandId=${BRAND_ID}&from=2026-02-09&to=2026-03-10`,
	);
	expect(services.sharing.shareFile).toHaveBeenCalledWith(
		"file:///cache/lines-2026-02-09-to-2026-03-10.csv",
		expect.objectContaining({ mimeType: "text/csv" }),
	);
});

test("says when an export fails, and shares nothing", async () => {
	const { user, services } = await renderReports();
	services.files.downloadFile.mockRejectedValue(new Error("Connection lost"));

	await user.press(await openExportSheet(user));

	expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
	expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test("disables exports while offline", async () => {
	const { user } = await renderReports();

	await setOnline(false);

	expect(await openExportSheet(user)).toBeDisabled();
});
