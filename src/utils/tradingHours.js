const LAST_HOUR = 23;
const MIN_SPAN = 6;

/** Returns the entries of `hours` (0 to 23) that span every sale and `currentHour`. */
export function getTradingHours({ hours, currentHour }) {
	const activeHours = hours
		.filter(({ revenue, previousRevenue }) => revenue > 0 || previousRevenue > 0)
		.map(({ hour }) => hour);
	const first = Math.max(0, Math.min(currentHour, ...activeHours) - 1);
	const span = Math.max(MIN_SPAN, Math.max(currentHour, ...activeHours) - first);
	const last = Math.min(LAST_HOUR, first + span);
	return hours.slice(last - span, last + 1);
}
