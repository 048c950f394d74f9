import { applyKeypadKey, fitTenders, suggestCashAmounts } from "./tenders";

const buildCard = (amount) => ({ method: "card_terminal", amount, tendered: amount });

test.each([
	[1346, 2, [1400, 1500, 2000]],
	[900, 2, [1000, 2000, 5000]],
	[450, 0, [500, 1000, 2000]],
	[5634, 3, [6000, 10_000, 20_000]],
])("cash suggestions for %i with exponent %i", (amount, exponent, expected) => {
	expect(suggestCashAmounts(amount, exponent)).toEqual(expected);
});

test("an excess comes off the last tenders first", () => {
	expect(fitTenders([buildCard(400), buildCard(300), buildCard(200)], 500)).toEqual([
		buildCard(400),
		buildCard(100),
	]);
});

test("an excess of cash becomes change", () => {
	expect(fitTenders([{ method: "cash", amount: 450, tendered: 1000 }], 400)).toEqual([
		{ method: "cash", amount: 400, tendered: 1000 },
	]);
});

test("deleting the only digit empties the entry", () => {
	expect(applyKeypadKey(5, "delete")).toBeNull();
});

test("the keypad ignores digits past twelve", () => {
	expect(applyKeypadKey(99_999_999_999, "00")).toBe(99_999_999_999);
});
