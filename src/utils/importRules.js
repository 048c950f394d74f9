import { addDays } from "./dates";
import { MAX_RANGE_YEARS } from "./reportRanges";

const MAX_REPORT_DAY_COUNT = MAX_RANGE_YEARS * 365;

export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const IMPORT_KINDS = {
	menu: { icon: "fast-food-outline", tone: "primary", routeName: "Menu" },
	members: { icon: "people-outline", tone: "accent", routeName: "MemberList" },
	sales: { icon: "stats-chart-outline", tone: "success", routeName: "Reports" },
};

export const IMPORT_STATUS_TONES = {
	running: "info",
	completed: "success",
	failed: "danger",
	undone: "neutral",
};

/** The fields that the mapping always shows, in order. */
export const MAIN_FIELDS = {
	menu: ["name", "category", "price", "cost", "variation"],
	members: ["name", "lastName", "phone", "points"],
	sales: ["date", "time", "orderKey", "itemName", "category", "qty", "lineTotal", "unitPrice"],
};

/** Returns `columnMapping` with `field` mapped to `column`, or unmapped for an empty `column`. */
export function setMappedColumn(columnMapping, field, column) {
	const entries = Object.entries({ ...columnMapping, [field]: column });
	return Object.fromEntries(entries.filter(([, mappedColumn]) => mappedColumn));
}

export function areMappingsEqual(first, second) {
	return Object.keys({ ...first, ...second }).every((field) => first[field] === second[field]);
}

export function countChanges({ addedCount, updatedCount, newCategoryCount }) {
	return addedCount + updatedCount + newCategoryCount;
}

/** The settings that the server asks for when a file is ambiguous, with their values. */
export const SETTING_ANSWERS = {
	dateOrder: ["day_first", "month_first"],
	decimalSeparator: ["point", "comma"],
};

/** Returns the Reports params for the imported dates, or for as many as one report can span. */
export function buildReportParams({ storeId, summary: { firstDate, lastDate } }) {
	if (!firstDate) {
		return undefined;
	}
	const earliestDate = addDays(lastDate, 1 - MAX_REPORT_DAY_COUNT);
	return { storeId, from: firstDate > earliestDate ? firstDate : earliestDate, to: lastDate };
}
