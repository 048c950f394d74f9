import { BRAND_ID, STORE_ID } from "./factories";

export const IMPORT_ID = "import-1";

export function buildSummary(overrides) {
	return {
		addedCount: 2,
		updatedCount: 0,
		unchangedCount: 0,
		newCategoryCount: 0,
		newItemCount: 1,
		newMemberCount: 0,
		revenue: 1725,
		firstDate: "2026-03-01",
		lastDate: "2026-03-02",
		...overrides,
	};
}

/** A recognized sales file, ready to confirm. */
export function buildImport(overrides) {
	return {
		id: IMPORT_ID,
		brandId: BRAND_ID,
		storeId: STORE_ID,
		kind: "sales",
		status: "preview",
		fileName: "sales.csv",
		format: "square_sales",
		columns: ["Date", "Item", "Net Sales"],
		sampleValues: { Date: "2026-03-01", Item: "Latte", "Net Sales": "$4.50" },
		columnMapping: { date: "Date", itemName: "Item", lineTotal: "Net Sales" },
		mappableFields: ["date", "itemName", "lineTotal", "unitPrice", "memberPhone"],
		requiredFields: [["date"], ["itemName"], ["lineTotal", "unitPrice"]],
		missingFields: [],
		question: null,
		dateOrder: null,
		decimalSeparator: null,
		summary: buildSummary(),
		rowCount: 3,
		skippedRowCounts: {},
		rowErrorCount: 0,
		rowErrors: [],
		rowWarningCount: 0,
		rowWarnings: [],
		progressPercent: 0,
		failureCode: null,
		canUndo: false,
		createdAt: "2026-03-10T12:00:00Z",
		finishedAt: null,
		...overrides,
	};
}
