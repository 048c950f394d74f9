import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { buildTable, STORE_ID } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";

const TABLES_URL = `/stores/${STORE_ID}/tables`;
const occupiedTable = buildTable({
	occupiedOrderId: "order-1",
	occupiedPickupNumber: 7,
	occupiedSince: "2026-03-10T17:12:00Z",
});
const freeTable = buildTable({ label: "T9", seats: 2, area: "Terrace" });

beforeEach(() => api.onGet(TABLES_URL).reply(200, { items: [occupiedTable, freeTable] }));

test("a cashier sees each table's state and cannot edit", async () => {
	await renderApp({ role: "cashier", route: "Tables" });

	expect(await screen.findByLabelText(/^T1 · Occupied · 4 seats · #7/)).toBeOnTheScreen();
	expect(screen.getByLabelText("T9 · Free · 2 seats")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Add table|Edit tables|T9/ })).toBeNull();
});

test("a new table follows the highest numbered one", async () => {
	api.onPost(TABLES_URL).reply(201, buildTable());
	const { user } = await renderApp({ role: "manager", route: "Tables" });

	await user.press(await screen.findByRole("button", { name: "Add table" }));
	await user.press(screen.getByRole("button", { name: "Increase Seats" }));
	await user.press(screen.getByRole("button", { name: "Save" }));

	await screen.findByText("T10 saved");
	expect(getRequestBodies("post", TABLES_URL)).toEqual([
		{ label: "T10", seats: 3, area: "Terrace" },
	]);
});

test("an occupied table can be edited but not deleted", async () => {
	const { user } = await renderApp({ route: "Tables" });

	await user.press(await screen.findByRole("button", { name: "Edit tables" }));
	await user.press(screen.getByRole("button", { name: /^T1 · Occupied/ }));

	expect(screen.getByLabelText("Table name")).toHaveDisplayValue("T1");
	expect(screen.getByRole("button", { name: "Delete table" })).toBeDisabled();
});

test("a free table is deleted after a confirmation", async () => {
	api.onDelete(`/tables/${freeTable.id}`).reply(204);
	const { user } = await renderApp({ route: "Tables" });

	await user.press(await screen.findByRole("button", { name: /^T9/ }));
	await user.press(screen.getByRole("button", { name: "Delete table" }));
	await user.press(await screen.findByRole("button", { name: "Delete" }));

	expect(await screen.findByText("T9 deleted")).toBeOnTheScreen();
});
