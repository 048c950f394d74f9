// Periods are `[{ name, start, end }]`, with times as HH:mm.

const MINUTES_PER_DAY = 24 * 60;

function getMinuteOfDay(clockTime) {
	const [hours, minutes] = clockTime.split(":").map(Number);
	return hours * 60 + minutes;
}

/** Returns the minutes from `start` forward to `end`, which may be on the next day. */
export function countMinutesBetween(start, end) {
	return (getMinuteOfDay(end) - getMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the period that ends where `period` starts. */
export function getPreviousPeriod(periods, period) {
	return periods.find(({ end }) => end === period.start);
}

/**
 * Moves the start of `period`, and the end of the one before it, to `start`, so that `periods`
 * still cover the day once. Returns null when either of the two would become empty.
 */
export function movePeriodStart(periods, period, start) {
	const previous = getPreviousPeriod(periods, period);
	const offset = countMinutesBetween(previous.start, start);
	if (offset === 0 || offset >= countMinutesBetween(previous.start, period.end)) {
		return null;
	}
	return periods.map((other) => ({
		name: other.name,
		start: other.name === period.name ? start : other.start,
		end: other.name === previous.name ? start : other.end,
	}));
}
