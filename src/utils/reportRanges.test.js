import { getPresetRange, isRangeTooLong, resolveRange } from "./reportRanges";

test.each([
	["today", "2028-03-01", "2028-03-01"],
	["yesterday", "2028-02-29", "2028-02-29"],
	["week", "2028-02-24", "2028-03-01"],
	["month", "2028-02-01", "2028-03-01"],
	["thisMonth", "2028-03-01", "2028-03-01"],
	["lastMonth", "2028-02-01", "2028-02-29"],
	["thisYear", "2028-01-01", "2028-03-01"],
	["lastYear", "2027-01-01", "2027-12-31"],
])("on 1 March of a leap year, %s runs from %s to %s", (preset, from, to) => {
	expect(getPresetRange(preset, "2028-03-01")).toEqual({ from, to });
});

test("a range may last five years and no longer", () => {
	expect(isRangeTooLong({ from: "2021-03-11", to: "2026-03-10" })).toBe(false);
	expect(isRangeTooLong({ from: "2021-03-10", to: "2026-03-10" })).toBe(true);
});

test.each([
	{ from: "2026-02-30", to: "2026-03-10" },
	{ from: "2026-03-10", to: "2026-03-09" },
	{ preset: "constructor" },
])("a link with %j opens the last 30 days", (params) => {
	expect(resolveRange(params, "2026-03-10")).toEqual({
		preset: "month",
		from: "2026-02-09",
		to: "2026-03-10",
	});
});
