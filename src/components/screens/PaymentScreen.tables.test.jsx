import { screen, waitFor } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { buildCart, renderPos } from "../../../test/counter";
import { buildTable, STORE_ID } from "../../../test/factories";
import { findButton, getButton } from "../../../test/queries";

const TABLES_URL = `/stores/${STORE_ID}/tables`;
const table = buildTable();

function renderDineInPayment() {
	const cart = buildCart({ type: "dine_in", table: { id: table.id, label: table.label } });
	return renderPos({ route: "Payment", cart });
}

function waitUntilConfirmEnabled() {
	return waitFor(() => expect(getButton("Confirm payment")).toBeEnabled());
}

test.each([
	["occupied", [{ ...table, occupiedOrderId: "order-9" }]],
	["deleted", []],
])(
	"a table that was %s since it was chosen is dropped before the customer pays",
	async (_, items) => {
		api.onGet(TABLES_URL).reply(200, { items });

		await renderDineInPayment();

		expect(await findButton("Choose a table")).toBeOnTheScreen();
		expect(getButton("Confirm payment")).toBeDisabled();
	},
);

test("the table stays when the tables cannot be loaded", async () => {
	api.onGet(TABLES_URL).reply(500, { code: "internal_error" });

	await renderDineInPayment();

	await waitUntilConfirmEnabled();
	expect(screen.queryByText("Choose a table")).not.toBeOnTheScreen();
});

test.each([
	[409, { code: "table_occupied", params: { label: "T1" } }],
	[404, { code: "not_found" }],
])("a %i for the table keeps the payment and asks for another table", async (status, body) => {
	api.onGet(TABLES_URL).reply(200, { items: [table] });
	api.onPost("/orders").reply(status, body);
	const { user } = await renderDineInPayment();
	await waitUntilConfirmEnabled();

	await user.press(getButton("Confirm payment"));

	expect(await findButton("Choose a table")).toBeOnTheScreen();
	expect(screen.getByLabelText("Paid in full $9.00")).toBeOnTheScreen();
});
