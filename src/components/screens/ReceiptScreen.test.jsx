import { screen, waitFor } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";

import { buildOrder } from "../../../test/factories";
import { findButton } from "../../../test/queries";
import { renderApp } from "../../../test/renderApp";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

function renderReceipt(orderFields, store) {
	return renderApp({
		role: "cashier",
		route: "Receipt",
		params: { order: buildOrder(orderFields) },
		store,
	});
}

test("the receipt shows the points to come", async () => {
	await renderReceipt({ memberName: "Ana Ruiz", pointsEarned: 13 });

	expect(await screen.findByText("13 points once the order is completed")).toBeOnTheScreen();
});

test("the receipt shows the order's own discount and total", async () => {
	await renderReceipt({ subtotal: 230, discount: 11, total: 219, amountDue: 219 });

	expect(await screen.findByText("−$0.11")).toBeOnTheScreen();
	expect(screen.getByText("$2.19")).toBeOnTheScreen();
});

test("the receipt shows the tax and the store's tax id", async () => {
	await renderReceipt(
		{ taxMode: "inclusive", taxes: [{ rate: "21", tax: 78 }] },
		{ taxId: "B-12345678" },
	);

	expect(await screen.findByText("Tax ID B-12345678")).toBeOnTheScreen();
	expect(screen.getByText("$0.78")).toBeOnTheScreen();
});

test("Share hands an image of the receipt to the share sheet", async () => {
	captureRef.mockResolvedValue("file:///cache/receipt.png");
	const { user, services } = await renderReceipt();

	await user.press(await findButton("Share"));

	await waitFor(() =>
		expect(services.sharing.shareFile).toHaveBeenCalledWith("file:///cache/receipt.png", {
			mimeType: "image/png",
			title: "Order 260310-0001",
		}),
	);
});

test("a failed capture is reported", async () => {
	captureRef.mockRejectedValue(new Error("Failed to capture view snapshot"));
	const { user } = await renderReceipt();

	await user.press(await findButton("Share"));

	expect(await screen.findByText("The image could not be shared. Try again.")).toBeOnTheScreen();
});

test("Print sends the receipt to the print service", async () => {
	const { user, services } = await renderReceipt();

	await user.press(await findButton("Print"));

	expect(services.printing.printHtml.mock.calls[0][0]).toContain("260310-0001");
});
