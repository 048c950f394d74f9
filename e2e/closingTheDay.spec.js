const { addToCart, openPayment } = require("./support/counter");
const { expect, openFromMore, openTab, pressButton, test } = require("./support/fixtures");

async function sellLattes(page, { qty, method, tip }) {
	await openTab(page, "POS");
	await addToCart(page, "Latte", qty);
	await openPayment(page);
	await page.getByRole("radio", { name: tip }).click();
	await page.getByRole("radio", { name: method }).click();
	await pressButton(page, "Confirm payment");
	await pressButton(page, "New order");
}

async function openOrder(page, amount) {
	await openTab(page, "Orders");
	await page.getByRole("button", { name: amount }).click();
}

test("a day of sales, a cancellation and a refund ends in a matching Z report", async ({
	shop,
	openApp,
}) => {
	test.slow();
	await shop.addItem({ name: "Latte", price: 450 });
	const settings = { taxMode: "exclusive", taxRate: "10", tipsEnabled: true };
	await shop.api.patch(`/stores/${shop.store.id}`, settings);
	const page = await openApp(shop.owner);

	await test.step("open a shift with 100.00 and pay out 12.00", async () => {
		await openFromMore(page, "Cash shifts");
		await pressButton(page, "Open shift");
		await page.getByLabel("Opening cash").fill("100");
		await pressButton(page, "Start shift");
		await pressButton(page, "Cash out");
		await page.getByLabel("Amount").fill("12");
		await page.getByLabel("Reason").fill("Milk <b>& eggs</b>");
		await pressButton(page, "Record cash out");
		await expect(page.getByText("−$12.00")).toBeVisible();
		await pressButton(page, "Back");
	});

	await test.step("sell three orders with tax, one with a tip", async () => {
		await sellLattes(page, { qty: 2, method: "Cash", tip: "20%" });
		await sellLattes(page, { qty: 1, method: "Cash", tip: "No tip" });
		await sellLattes(page, { qty: 3, method: "Cash", tip: "No tip" });
	});

	await test.step("finish the first order", async () => {
		await openFromMore(page, "Kitchen");
		await pressButton(page, "Start order 1");
		await pressButton(page, "Finish order 1");
		await pressButton(page, "Back");
	});

	await test.step("cancel the second order", async () => {
		await openOrder(page, "$4.95");
		await pressButton(page, "Cancel order");
		await expect(page.getByRole("dialog")).toContainText(/Give back\s*Cash\s*\$4\.95/);
		await pressButton(page, "Entered by mistake");
		await pressButton(page, "Confirm cancellation");
		await expect(page.getByText("Order cancelled")).toBeVisible();
		await pressButton(page, "Back");
	});

	await test.step("correct the third order's payment to a card", async () => {
		await openOrder(page, "$14.85");
		await pressButton(page, "Correct the Cash payment");
		await page.getByRole("radio", { name: "Card" }).click();
		await pressButton(page, "Save");
		await expect(page.getByText("$14.85 from Cash to Card")).toBeVisible();
		await pressButton(page, "Back");
	});

	await test.step("refund one latte of the first order", async () => {
		await openOrder(page, "$11.70");
		await pressButton(page, "Refund");
		await pressButton(page, "Increase Latte");
		await page.getByLabel("Reason").fill("Spilled");
		await pressButton(page, "Refund $4.95");
		await pressButton(page, "Confirm refund");
		await expect(page.getByRole("heading", { name: "Give back $4.95" })).toBeVisible();
		await pressButton(page, "Done");
		await expect(page.getByText("Refunded $4.95")).toBeVisible();
		await pressButton(page, "Back");
	});

	await test.step("close with a count that is 0.25 short", async () => {
		await openFromMore(page, "Cash shifts");
		await pressButton(page, "Close shift");
		await expect(page.getByText("$94.75")).toHaveCount(0);
		await page.getByLabel("Counted cash").fill("94.50");
		await pressButton(page, "Submit count");
		await pressButton(page, "Close and see report");
		await expect(page.getByText("$94.50 counted, $94.75 expected")).toBeVisible();
	});

	await test.step("print the report", async () => {
		await pressButton(page, "Print");
		await expect(page.frameLocator("#print-frame").locator(".row")).toContainText([
			"Gross sales$27.00",
			"Cancellations−$4.50",
			"Refunds−$4.50",
			"Net sales$18.00",
			"Tax added$1.80",
			"Tips$1.80",
			"Total collected$21.60",
			"Cash$6.75",
			"Card$14.85",
			"Expected cash$94.75",
			"Difference−$0.25",
			"Milk <b>& eggs</b>−$12.00",
			"1 × Maya Ortiz−$4.95",
			"1 × Maya Ortiz−$4.95",
			"-0003$14.85",
		]);
	});
});
