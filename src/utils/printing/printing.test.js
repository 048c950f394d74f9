import { buildClosedShift, buildRefund } from "../../../test/closingFactories";
import { buildOrder, buildOrderLine, buildStore } from "../../../test/factories";
import i18n from "../../locales/i18n";
import {
	buildKitchenTicket,
	buildReceipt,
	buildRefundReceipt,
	buildShiftReport,
} from "./documents";
import { renderPrintHtml } from "./html";

const MARKUP = `<img src="x">&'`;
const ESCAPED_MARKUP = "&lt;img src=&quot;x&quot;&gt;&amp;&#39;";

const format = {
	t: i18n.t,
	formatMoney: (amount) => `$${amount}`,
	formatSignedMoney: (amount) => `$${amount}`,
	formatNumber: String,
	formatDate: String,
	formatTime: String,
	formatDateTime: String,
};

function listRows({ sections }) {
	return sections.flatMap(({ rows }) => rows).map(({ label, value }) => `${label} ${value}`);
}

describe("users' text stays text", () => {
	const store = buildStore({ name: MARKUP, contactLine: MARKUP, taxId: MARKUP });
	const line = buildOrderLine({
		nameSnapshot: MARKUP,
		note: MARKUP,
		options: [{ choice: MARKUP }],
	});
	const order = buildOrder({ lines: [line], customerName: MARKUP, tableLabel: MARKUP });
	const refund = buildRefund(order, { reason: MARKUP, createdByName: MARKUP });
	const shift = buildClosedShift({ closingNote: MARKUP, closedByName: MARKUP });

	test.each([
		["a receipt", buildReceipt(order, store, format)],
		["a refund receipt", buildRefundReceipt(order, refund, store, format)],
		["a kitchen ticket", buildKitchenTicket(order, format)],
		["a Z report", buildShiftReport(shift, store, format)],
	])("on %s", (_, document) => {
		const html = renderPrintHtml(document);

		expect(html).toContain(ESCAPED_MARKUP);
		expect(html).not.toContain("<img");
	});
});

test("a receipt adds exclusive tax and the tip above the total", () => {
	const taxes = [{ rate: "10", tax: 45 }];
	const order = buildOrder({ taxMode: "exclusive", taxes, tip: 90, amountDue: 585, tenders: [] });

	expect(listRows(buildReceipt(order, buildStore(), format))).toEqual([
		"1 × Latte $450",
		"Subtotal $450",
		"Tax 10% $45",
		"Tip $90",
		"Total $585",
	]);
});

test("a receipt states inclusive tax below the total", () => {
	const order = buildOrder({ taxMode: "inclusive", taxes: [{ rate: "21", tax: 78 }] });

	expect(listRows(buildReceipt(order, buildStore(), format))).toEqual([
		"1 × Latte $450",
		"Total $450",
		"Includes tax 21% $78",
		"Cash $450",
	]);
});

test("a receipt gives the store's tax id", () => {
	const receipt = buildReceipt(buildOrder(), buildStore({ taxId: "B-1234" }), format);

	expect(renderPrintHtml(receipt)).toContain("Tax ID B-1234");
});

test("a reprinted receipt shows what was refunded", () => {
	const order = buildOrder({ status: "completed" });
	order.refunds = [buildRefund(order)];

	expect(listRows(buildReceipt(order, buildStore(), format))).toContain("Refunded $-450");
});

test("a kitchen ticket has notes and no prices", () => {
	const order = buildOrder({ lines: [buildOrderLine({ note: "No foam" })] });

	const html = renderPrintHtml(buildKitchenTicket(order, format));

	expect(html).toContain("No foam");
	expect(html).not.toContain("$");
});
