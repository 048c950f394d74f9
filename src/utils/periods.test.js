import { buildStore } from "../../test/factories";
import { countMinutesBetween, movePeriodStart } from "./periods";

const { periods } = buildStore();
const [breakfast, lunch, , , lateNight] = periods;

test("moving a start also moves the end of the previous period", () => {
	expect(movePeriodStart(periods, lunch, "11:15").slice(0, 2)).toEqual([
		{ name: "breakfast", start: "06:00", end: "11:15" },
		{ name: "lunch", start: "11:15", end: "14:00" },
	]);
});

test.each([
	[lateNight, "01:00"],
	[breakfast, "23:00"],
])(
	"a start may move across midnight, and the day stays covered once: %j to %s",
	(period, start) => {
		const durations = movePeriodStart(periods, period, start).map((moved) =>
			countMinutesBetween(moved.start, moved.end),
		);

		expect(durations.reduce((sum, duration) => sum + duration)).toBe(24 * 60);
	},
);

test.each(["05:00", "06:00", "14:00", "22:00"])("lunch cannot start at %s", (start) => {
	expect(movePeriodStart(periods, lunch, start)).toBeNull();
});
