import { formatElapsedTime, getElapsedSeconds, getTimerTone } from "./kitchenTimer";

test.each([
	[299, "success"],
	[300, "primary"],
	[599, "primary"],
	[600, "danger"],
])("a timer at %i seconds has the tone %s", (seconds, expectedTone) => {
	expect(getTimerTone(seconds)).toBe(expectedTone);
});

test.each([
	[0, "0:00"],
	[365, "6:05"],
	[3599, "59:59"],
	[3965, "1:06:05"],
])("%i seconds are shown as %s", (seconds, expectedText) => {
	expect(formatElapsedTime(seconds)).toBe(expectedText);
});

test("the elapsed time is never negative", () => {
	expect(getElapsedSeconds("2026-03-10T12:00:01Z", Date.parse("2026-03-10T12:00:00Z"))).toBe(0);
});
