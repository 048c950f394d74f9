import { buildMenuItem } from "../../test/factories";
import { addLine, canAddLine, createLine, EMPTY_CART, replaceLine } from "./cart";

const latte = buildMenuItem();
const oatMilk = { group: "Extras", choice: "Oat milk" };
const vanilla = { group: "Extras", choice: "Vanilla" };

const buildCart = (...lines) => lines.reduce(addLine, EMPTY_CART);

test("lines with the same options in another order merge", () => {
	const cart = buildCart(
		createLine(latte, { options: [oatMilk, vanilla] }),
		createLine(latte, { options: [vanilla, oatMilk] }),
	);

	expect(cart.lines).toMatchObject([{ qty: 2 }]);
});

test.each([{ options: [oatMilk] }, { note: "Extra hot" }])(
	"a line with %j stays separate",
	(fields) => {
		expect(buildCart(createLine(latte), createLine(latte, fields)).lines).toHaveLength(2);
	},
);

test("a line that is edited to equal another merges with it", () => {
	const notedLine = createLine(latte, { note: "Extra hot" });
	const cart = buildCart(createLine(latte), notedLine);

	expect(replaceLine(cart, notedLine.key, createLine(latte)).lines).toMatchObject([{ qty: 2 }]);
});

test("a line cannot pass a quantity of 999", () => {
	expect(canAddLine(buildCart(createLine(latte, { qty: 999 })), createLine(latte))).toBe(false);
});

test("a cart cannot pass 200 lines", () => {
	const lines = Array.from({ length: 200 }, () => createLine(buildMenuItem()));

	expect(canAddLine(buildCart(...lines), createLine(latte))).toBe(false);
});

test("a change of lines resets a tip that is not paid yet", () => {
	expect(addLine({ ...EMPTY_CART, tip: 90 }, createLine(latte)).tip).toBe(0);
});
