// A "date" is a YYYY-MM-DD string, a "clock time" is an HH:mm string, and an "instant" is an
// ISO 8601 string, a Date or epoch milliseconds. Only Intl's format() is used: Hermes on iOS has
// no formatToParts.

const DAY_MS = 86_400_000;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const DATE_STYLES = {
	short: { month: "short", day: "numeric" },
	medium: { year: "numeric", month: "short", day: "numeric" },
	long: { month: "long", day: "numeric" },
	full: { weekday: "long", month: "long", day: "numeric" },
	weekdayDate: { weekday: "short", month: "short", day: "numeric" },
	weekday: { weekday: "long" },
	weekdayShort: { weekday: "short" },
	month: { month: "short" },
	monthYear: { year: "numeric", month: "long" },
};
const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" };

const dateFormatCache = new Map();

/**
 * Hermes uses the system's time zone database, and throws for a name that is newer than it, such
 * as Europe/Kyiv on an older Android. The phone's own zone is then used, since the phone is
 * usually in the store.
 */
function createDateFormat(locale, { timeZone, ...options }) {
	try {
		return new Intl.DateTimeFormat(locale, { ...options, timeZone });
	} catch {
		return new Intl.DateTimeFormat(locale, options);
	}
}

function formatInstant(instant, locale, options) {
	const key = `${locale}${JSON.stringify(options)}`;
	if (!dateFormatCache.has(key)) {
		dateFormatCache.set(key, createDateFormat(locale, options));
	}
	return dateFormatCache.get(key).format(new Date(instant));
}

function parseUtcDate(date) {
	return Date.parse(`${date}T00:00:00Z`);
}

/** Returns the date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
	const options = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
	const [month, day, year] = formatInstant(instant, "en-US", options).match(/\d+/g);
	return `${year}-${month}-${day}`;
}

export function addDays(date, dayCount) {
	return new Date(parseUtcDate(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `to` minus `from` in days: 0 for the same date. */
export function countDaysBetween(from, to) {
	return (parseUtcDate(to) - parseUtcDate(from)) / DAY_MS;
}

/** Formats a date, or the date of an instant in `timeZone`. `style` is a key of DATE_STYLES. */
export function formatDate(value, { locale, timeZone }, style = "short") {
	const date = DATE_PATTERN.test(value) ? value : getLocalDate(value, timeZone);
	return formatInstant(parseUtcDate(date), locale, { ...DATE_STYLES[style], timeZone: "UTC" });
}

export function formatTime(instant, { locale, timeZone }) {
	return formatInstant(instant, locale, { ...TIME_OPTIONS, timeZone });
}

export function formatClockTime(clockTime, locale) {
	return formatTime(`2024-01-01T${clockTime}:00Z`, { locale, timeZone: "UTC" });
}

/** Formats an hour of the day, 0 to 23: "6 AM". */
export function formatHour(hour, locale) {
	return formatInstant(Date.UTC(2024, 0, 1, hour), locale, { hour: "numeric", timeZone: "UTC" });
}

/** Formats a weekday index, where 0 is Monday. `style` is "weekday" or "weekdayShort". */
export function formatWeekday(weekdayIndex, locale, style = "weekdayShort") {
	const monday = "2024-01-01";
	return formatDate(addDays(monday, weekdayIndex), { locale }, style);
}
