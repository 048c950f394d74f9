import { screen } from "@testing-library/react-native";

import { api, getIdempotencyKeys, getRequestBodies } from "../../../test/api";
import { buildRefund, mockOrder } from "../../../test/closingFactories";
import { buildOrder, buildOrderLine, buildTender } from "../../../test/factories";
import { pollNow, renderApp, setOnline } from "../../../test/renderApp";

const order = buildOrder({ status: "completed", lines: [buildOrderLine({ qty: 2 })], tip: 100 });
const refund = buildRefund(order, { taxTotal: 45, amount: 495 });
const REFUNDS_URL = `/orders/${order.id}/refunds`;
const orderLineId = order.lines[0].id;

async function renderRefund(fields) {
	mockOrder({ ...order, ...fields });
	api.onPost(`${REFUNDS_URL}/preview`).reply(200, refund);
	const app = await renderApp({ role: "manager", route: "Refund", params: { orderId: order.id } });
	await screen.findByText("What to refund");
	return app;
}

async function selectOneLatte(user) {
	await user.press(screen.getByRole("button", { name: "Increase Latte" }));
	await user.press(screen.getByRole("button", { name: "Wrong item" }));
}

async function confirmRefund(user) {
	await user.press(await screen.findByRole("button", { name: "Refund $4.95" }));
	await user.press(await screen.findByRole("button", { name: "Confirm refund" }));
}

test("nothing can be refunded before something is selected", async () => {
	await renderRefund();

	expect(screen.getByRole("button", { name: "Refund" })).toBeDisabled();
});

test("refunds one unit for the server's amount and shows its receipt", async () => {
	api.onPost(REFUNDS_URL).reply(201, refund);
	const { user } = await renderRefund();

	await selectOneLatte(user);
	await confirmRefund(user);

	expect(await screen.findByText("Give back $4.95")).toBeOnTheScreen();
	expect(getRequestBodies("post", REFUNDS_URL)).toEqual([
		{ lines: [{ orderLineId, qty: 1 }], includeTip: false, method: "cash", reason: "Wrong item" },
	]);
});

test("Select all takes only what earlier refunds have left, and the tip", async () => {
	const { user } = await renderRefund({ refunds: [refund] });

	await user.press(screen.getByRole("button", { name: "Select all" }));

	await screen.findByText("Refund total");
	expect(getRequestBodies("post", `${REFUNDS_URL}/preview`)).toEqual([
		{ lines: [{ orderLineId, qty: 1 }], includeTip: true },
	]);
});

test("warns when a method would return more than it paid", async () => {
	const tenders = [buildTender({ amount: 300 }), buildTender({ method: "other", amount: 700 })];
	const { user } = await renderRefund({ tenders });

	await selectOneLatte(user);
	await user.press(await screen.findByRole("button", { name: "Refund $4.95" }));

	expect(await screen.findByText(/\$1\.95 more than the customer paid/)).toBeOnTheScreen();
});

test("a retry after a timeout sends the same idempotency key", async () => {
	api.onPost(REFUNDS_URL).timeout();
	const { user } = await renderRefund();
	await selectOneLatte(user);
	await confirmRefund(user);
	await screen.findByText(/isn't confirmed/);
	api.onPost(REFUNDS_URL).reply(201, refund);
	await setOnline(true);

	await confirmRefund(user);

	await screen.findByText("Give back $4.95");
	const [firstKey, secondKey] = getIdempotencyKeys(REFUNDS_URL);
	expect(secondKey).toBe(firstKey);
});

test("explains a refund that another device has already made", async () => {
	const params = { name: "Latte", remainingQty: 0 };
	api.onPost(REFUNDS_URL).reply(409, { code: "refund_exceeds_sale", params });
	const { user } = await renderRefund();

	await selectOneLatte(user);
	await confirmRefund(user);

	expect(await screen.findByText(/more than is left of Latte/)).toBeOnTheScreen();
});

test("Retry shows what to give back for a full refund whose response was lost", async () => {
	const fields = { lines: [{ ...order.lines[0], qty: 1 }], tip: 0 };
	api.onPost(REFUNDS_URL).timeout();
	const { user } = await renderRefund(fields);
	await selectOneLatte(user);
	await user.press(await screen.findByRole("button", { name: "Refund $4.95" }));
	mockOrder({ ...order, ...fields, refunds: [refund], revision: order.revision + 1 });
	await user.press(await screen.findByRole("button", { name: "Confirm refund" }));
	await screen.findByText(/Already refunded/);
	api.onPost(REFUNDS_URL).reply(201, refund);

	await user.press(await screen.findByRole("button", { name: "Retry" }));

	expect(await screen.findByText("Give back $4.95")).toBeOnTheScreen();
	const [firstBody, secondBody] = getRequestBodies("post", REFUNDS_URL);
	expect(secondBody).toEqual(firstBody);
});

test("an open confirmation closes when the session ends", async () => {
	const { user } = await renderRefund();
	await selectOneLatte(user);
	await user.press(await screen.findByRole("button", { name: "Refund $4.95" }));
	await screen.findByRole("button", { name: "Confirm refund" });
	api.onGet("/orders").reply(401, { code: "unauthorized" });

	await pollNow();

	await screen.findByText("Your session has ended. Sign in again.");
	expect(screen.queryByText("Confirm refund")).not.toBeOnTheScreen();
});
