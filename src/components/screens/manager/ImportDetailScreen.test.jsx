import { screen } from "@testing-library/react-native";

import { api } from "../../../../test/api";
import { buildImport, buildSummary, IMPORT_ID } from "../../../../test/importFactories";
import { findButton } from "../../../../test/queries";
import { renderApp } from "../../../../test/renderApp";

const PATH = `/imports/${IMPORT_ID}`;

function renderImport(overrides) {
	api.onGet(PATH).reply(200, buildImport(overrides));
	return renderApp({ role: "owner", route: "ImportDetail", params: { importId: IMPORT_ID } });
}

const getPatchBody = () => JSON.parse(api.history.patch[0].data);

test("an unknown file cannot continue until its required columns are matched", async () => {
	api.onPatch(PATH).reply(200, buildImport({ format: null }));
	const { user } = await renderImport({
		format: null,
		summary: null,
		columnMapping: { date: "Date", itemName: "Item" },
		missingFields: ["lineTotal"],
	});

	await user.press(await findButton("Continue"));
	expect(screen.getByText("Choose a column")).toBeOnTheScreen();
	await user.press(await findButton("Unit price"));
	await user.press(await screen.findByRole("radio", { name: /Net Sales/ }));
	await user.press(await findButton("Continue"));

	expect(await findButton("Import 2 orders")).toBeEnabled();
	expect(getPatchBody()).toEqual({
		columnMapping: { date: "Date", itemName: "Item", unitPrice: "Net Sales" },
	});
});

test("an ambiguous date needs an answer, and shows both readings", async () => {
	api.onPatch(PATH).reply(200, buildImport({ dateOrder: "day_first" }));
	const readings = { day_first: "2026-03-02", month_first: "2026-02-03" };
	const question = { name: "dateOrder", row: 2, value: "02/03/2026", readings };
	const { user } = await renderImport({ summary: null, question });

	expect(await findButton("Continue")).toBeDisabled();
	expect(screen.getByText("Feb 3, 2026")).toBeOnTheScreen();
	await user.press(screen.getByText("Mar 2, 2026"));
	await user.press(await findButton("Continue"));

	expect(await findButton("Date order, Day first")).toBeOnTheScreen();
	expect(getPatchBody()).toEqual({ dateOrder: "day_first" });
});

test("rows with errors are listed, and skipping them needs a confirmation", async () => {
	api.onPost(`${PATH}/commit`).reply(202, buildImport({ status: "running", progressPercent: 25 }));
	const rowErrors = [{ row: 5, column: "Qty", value: "two", code: "invalid_number", params: {} }];
	const { user } = await renderImport({ rowErrors, rowErrorCount: 1 });

	expect(await screen.findByText("Row 5 · Qty · “two”")).toBeOnTheScreen();
	await user.press(await findButton("Import 2 orders"));
	expect(api.history.post).toEqual([]);
	await user.press(await findButton("Import the rest"));

	expect(await screen.findByText("25%")).toBeOnTheScreen();
});

test("a file with nothing new cannot be confirmed", async () => {
	await renderImport({ summary: buildSummary({ addedCount: 0, unchangedCount: 2 }) });

	expect(await findButton("Nothing to import")).toBeDisabled();
});

test("a refused confirmation keeps the preview and says why", async () => {
	api.onPost(`${PATH}/commit`).reply(409, { code: "import_in_progress" });
	const { user } = await renderImport();

	await user.press(await findButton("Import 2 orders"));

	expect(await screen.findByText(/Another import is running/)).toBeOnTheScreen();
});

test("a failed import says that nothing changed", async () => {
	await renderImport({ status: "failed", failureCode: "interrupted" });

	expect(await screen.findByText("Nothing was imported")).toBeOnTheScreen();
});

test("a sales import is undone after a confirmation", async () => {
	api.onPost(`${PATH}/undo`).reply(200, buildImport({ status: "undone" }));
	const { user } = await renderImport({ status: "completed", canUndo: true });

	await user.press(await findButton("Undo import"));
	await user.press(await findButton("Remove orders"));

	expect(await screen.findByText("2 orders were removed from your reports.")).toBeOnTheScreen();
});
