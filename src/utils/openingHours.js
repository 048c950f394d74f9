// Opening hours are `[{ day, start, end }]`. A day with no interval is closed.

export const WEEKDAYS = [
	"monday",
	"tuesday",
	"wednesday",
	"thursday",
	"friday",
	"saturday",
	"sunday",
];
export const MAX_INTERVALS_PER_DAY = 3;

/** Returns the `[{ start, end }]` of `day`. */
export function getDayIntervals(openingHours, day) {
	return openingHours
		.filter((entry) => entry.day === day)
		.map(({ start, end }) => ({ start, end }));
}

/** Returns `openingHours` with `intervals` in place of the intervals of each of `days`. */
export function setDayIntervals(openingHours, days, intervals) {
	return WEEKDAYS.flatMap((day) => {
		const dayIntervals = days.includes(day) ? intervals : getDayIntervals(openingHours, day);
		return dayIntervals.map((interval) => ({ day, ...interval }));
	});
}

/** Returns `[{ firstDayIndex, lastDayIndex, intervals }]`: runs of open days with equal hours. */
export function groupEqualDays(openingHours) {
	const runs = [];
	WEEKDAYS.forEach((day, dayIndex) => {
		const intervals = getDayIntervals(openingHours, day);
		const run = runs.at(-1);
		if (JSON.stringify(run?.intervals) === JSON.stringify(intervals)) {
			run.lastDayIndex = dayIndex;
		} else {
			runs.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex, intervals });
		}
	});
	return runs.filter(({ intervals }) => intervals.length > 0);
}
