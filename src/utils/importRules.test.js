import { buildReportParams, setMappedColumn } from "./importRules";

test("an empty column unmaps its field", () => {
	expect(setMappedColumn({ date: "Date", qty: "Qty" }, "qty", "")).toEqual({ date: "Date" });
});

test("the report of a long history covers its last five years", () => {
	const summary = { firstDate: "2015-01-01", lastDate: "2025-12-31" };

	expect(buildReportParams({ storeId: "store", summary }).from).toBe("2021-01-02");
});
