import {
	formatCompactMoney,
	formatMoney,
	formatMoneyInput,
	formatWholeMoney,
	parseMoney,
} from "./money";

const USD = { locale: "en", currency: "USD", exponent: 2 };
const EUR = { locale: "es", currency: "EUR", exponent: 2 };
const JPY = { locale: "en", currency: "JPY", exponent: 0 };
const KWD = { locale: "en", currency: "KWD", exponent: 3 };

test.each([
	["5.634", 3, 5634],
	["450", 0, 450],
	["4,50", 2, 450],
	["19.99", 2, 1999],
	["4.5", 2, 450],
	[".5", 2, 50],
	["4.", 2, 400],
	["1,234.50", 2, 123450],
	["1.234,50", 2, 123450],
	["1 234,50", 2, 123450],
	["1,200", 0, 1200],
	["-0.50", 2, -50],
	["-0", 2, 0],
])("parseMoney reads %s with exponent %i as %i", (text, exponent, expected) => {
	expect(parseMoney(text, exponent)).toBe(expected);
});

test.each([
	["", 2],
	[".", 2],
	["abc", 2],
	["1e3", 2],
	["4.505", 2],
	["4.5", 0],
	["1.2.3", 2],
	["9".repeat(20), 2],
])("parseMoney refuses %j with exponent %i", (text, exponent) => {
	expect(parseMoney(text, exponent)).toBeNull();
});

test.each([
	[450, USD, "$4.50"],
	[-149, USD, "−$1.49"],
	[450, JPY, "¥450"],
	[5634, KWD, "KWD\u00a05.634"],
	[450, EUR, "4,50\u00a0€"],
])("formatMoney formats %i in %j", (amount, format, expected) => {
	expect(formatMoney(amount, format)).toBe(expected);
});

test.each([
	[5, USD, "0.05"],
	[450, EUR, "4,50"],
	[450, JPY, "450"],
	[-5634, KWD, "-5.634"],
])("formatMoneyInput formats %i in %j", (amount, format, expected) => {
	expect(formatMoneyInput(amount, format)).toBe(expected);
});

test.each([
	[0, USD, "$0"],
	[650_000, USD, "$6.5k"],
	[120_000_000, USD, "$1.2M"],
	[600_000, EUR, "6k\u00a0€"],
])("formatCompactMoney formats %i in %j", (amount, format, expected) => {
	expect(formatCompactMoney(amount, format)).toBe(expected);
});

test("formatWholeMoney shows no sign for an amount that rounds to zero", () => {
	expect(formatWholeMoney(-20, USD)).toBe("$0");
});
