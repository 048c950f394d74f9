import {
	addDays,
	countDaysBetween,
	formatDate,
	formatTime,
	formatWeekday,
	getLocalDate,
} from "./dates";

const INSTANT = "2026-03-11T01:30:00Z";
const MEXICO_CITY = { locale: "en", timeZone: "America/Mexico_City" };

test("an instant has the date of the store's time zone", () => {
	expect(getLocalDate(INSTANT, MEXICO_CITY.timeZone)).toBe("2026-03-10");
});

test("an instant has the time of the store's time zone", () => {
	expect(formatTime(INSTANT, MEXICO_CITY)).toMatch(/^7:30\sPM$/);
});

test("a date is not shifted by the store's time zone", () => {
	expect(formatDate("2026-03-11", MEXICO_CITY)).toBe("Mar 11");
});

test("a time zone that the phone does not know falls back to the phone's own", () => {
	expect(getLocalDate(new Date(2026, 2, 10, 23, 30), "Europe/Unknown")).toBe("2026-03-10");
});

test("addDays crosses a leap day", () => {
	expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("countDaysBetween counts whole days across a daylight saving change", () => {
	expect(countDaysBetween("2026-03-07", "2026-03-10")).toBe(3);
});

test("weekday 0 is Monday", () => {
	expect(formatWeekday(0, "en")).toBe("Mon");
});
