import { buildHeatmap, rankRows } from "./reportFigures";

test("a ranking breaks ties by name", () => {
	const rows = [
		{ name: "Tea", qty: 1 },
		{ name: "Latte", qty: 2 },
		{ name: "americano", qty: 1 },
	];

	expect(rankRows(rows, "qty").map(({ name }) => name)).toEqual(["Latte", "americano", "Tea"]);
});

test("a heatmap of one late hour is widened within the day", () => {
	const { hours, values } = buildHeatmap([{ weekday: 6, hour: 22, orderCount: 3 }], "orderCount");

	expect(hours).toEqual([16, 17, 18, 19, 20, 21, 22, 23]);
	expect(values[6]).toEqual([0, 0, 0, 0, 0, 0, 3, 0]);
});
