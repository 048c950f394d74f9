const WEEKDAY_COUNT = 7;
const HOUR_COUNT = 24;
const MIN_HEATMAP_HOUR_COUNT = 8;

export function sumField(rows, field) {
	return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Returns the first of `rows` with the largest `field`. */
export function findLargest(rows, field) {
	return rows.reduce((largest, row) => (row[field] > largest[field] ? row : largest));
}

/** Returns a copy of `rows` by descending `field`, with ties in order of name. */
export function rankRows(rows, field) {
	return [...rows].sort((a, b) => b[field] - a[field] || a.name.localeCompare(b.name));
}

export function calculateShare(part, total) {
	return total === 0 ? null : part / total;
}

/** Returns the `hours` that span all of `cells`, and `values[weekday][hourIndex]` of `field`. */
export function buildHeatmap(cells, field) {
	const usedHours = cells.map((cell) => cell.hour);
	const hourCount = Math.max(
		MIN_HEATMAP_HOUR_COUNT,
		Math.max(...usedHours) - Math.min(...usedHours) + 1,
	);
	const firstHour = Math.min(...usedHours, HOUR_COUNT - hourCount);
	const hours = Array.from({ length: hourCount }, (_, index) => firstHour + index);
	const values = Array.from({ length: WEEKDAY_COUNT }, () => hours.map(() => 0));
	for (const cell of cells) {
		values[cell.weekday][cell.hour - firstHour] = cell[field];
	}
	return { hours, values };
}
