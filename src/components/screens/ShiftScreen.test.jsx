import { screen } from "@testing-library/react-native";

import { api, getIdempotencyKeys, getRequestBodies } from "../../../test/api";
import { buildClosedShift, buildOpenShift, mockShifts } from "../../../test/closingFactories";
import { buildCart } from "../../../test/counter";
import { STORE_ID } from "../../../test/factories";
import { renderApp, setOnline } from "../../../test/renderApp";
import useCartStore from "../../stores/useCartStore";

const SHIFTS_URL = `/stores/${STORE_ID}/shifts`;
const openShift = buildOpenShift();
const closedShift = buildClosedShift();

function renderShifts(shifts) {
	mockShifts(shifts);
	return renderApp({ role: "cashier", route: "Shift" });
}

async function pressButton(user, name) {
	await user.press(await screen.findByRole("button", { name }));
}

async function submitOpening(user) {
	await pressButton(user, "Open shift");
	await user.paste(await screen.findByLabelText("Opening cash"), "5");
	mockShifts({ current: openShift });
	await pressButton(user, "Start shift");
}

async function submitCashOut(user) {
	await pressButton(user, "Cash out");
	await user.paste(await screen.findByLabelText("Amount"), "18.50");
	await user.paste(screen.getByLabelText("Reason"), "Milk");
	await pressButton(user, "Record cash out");
}

test("opens a shift with a float", async () => {
	api.onPost(SHIFTS_URL).reply(201, openShift);
	const { user } = await renderShifts();

	await submitOpening(user);

	expect(await screen.findByText("Shift 12")).toBeOnTheScreen();
	expect(getRequestBodies("post", SHIFTS_URL)).toEqual([{ openingCash: 500 }]);
});

test("shows the shift that another device opened first", async () => {
	api.onPost(SHIFTS_URL).reply(409, { code: "shift_already_open" });
	const { user } = await renderShifts();

	await submitOpening(user);

	expect(await screen.findByText("This store already has an open shift.")).toBeOnTheScreen();
	expect(await screen.findByText("Shift 12")).toBeOnTheScreen();
});

test("records cash out with its reason", async () => {
	const url = `/shifts/${openShift.id}/cash-movements`;
	api.onPost(url).reply(201, {});
	const { user } = await renderShifts({ current: openShift });

	await submitCashOut(user);

	expect(await screen.findByText("Cash out recorded")).toBeOnTheScreen();
	expect(getRequestBodies("post", url)).toEqual([
		{ kind: "cash_out", amount: 1850, reason: "Milk" },
	]);
});

test("a cash movement that timed out keeps its key when it is entered again after a restart", async () => {
	const url = `/shifts/${openShift.id}/cash-movements`;
	api.onPost(url).timeout();
	await submitCashOut((await renderShifts({ current: openShift })).user);
	await screen.findByText(/took too long/);
	await screen.unmount();
	api.onPost(url).reply(201, {});

	await submitCashOut((await renderShifts({ current: openShift })).user);

	await screen.findByText("Cash out recorded");
	const [firstKey, secondKey] = getIdempotencyKeys(url);
	expect(secondKey).toBe(firstKey);
});

test("closing takes the count, and then shows the variance", async () => {
	const url = `/shifts/${openShift.id}/close`;
	api.onPost(url).reply(200, closedShift);
	api.onGet(`/shifts/${closedShift.id}`).reply(200, closedShift);
	const { user } = await renderShifts({ current: openShift });

	await pressButton(user, "Close shift");
	await user.paste(await screen.findByLabelText("Counted cash"), "12");
	await pressButton(user, "Submit count");
	await pressButton(user, "Close and see report");

	expect(await screen.findByText("$12.00 counted, $12.49 expected")).toBeOnTheScreen();
	expect(getRequestBodies("post", url)).toEqual([{ countedCash: 1200, note: "" }]);
});

test("closing warns of a payment that is not in an order yet", async () => {
	const cart = buildCart({ tenders: [{ method: "cash", amount: 500, tendered: 500 }] });
	useCartStore.setState({ heldCarts: { [STORE_ID]: [{ id: "held-1", name: "Ana", cart }] } });
	const { user } = await renderShifts({ current: openShift });

	await pressButton(user, "Close shift");

	expect(await screen.findByText(/^\$5\.00 taken on this device/)).toBeOnTheScreen();
});

test("a shift cannot be closed offline", async () => {
	await renderShifts({ current: openShift });
	await screen.findByText("Shift 12");

	await setOnline(false);

	expect(screen.getByRole("button", { name: "Close shift" })).toBeDisabled();
});

test("a Z report from the history can be printed", async () => {
	api.onGet(`/shifts/${closedShift.id}`).reply(200, closedShift);
	const history = [{ ...closedShift, orderCount: 1, netSales: 749 }];
	const { user, services } = await renderShifts({ history });

	await pressButton(user, /Z report 12/);
	await pressButton(user, "Print");

	expect(services.printing.printHtml.mock.calls[0][0]).toMatch(/Expected cash.*\$12\.49/);
});
