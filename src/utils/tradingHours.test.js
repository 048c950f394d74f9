import { buildSales } from "../../test/factories";
import { getTradingHours } from "./tradingHours";

test.each([
	["spans the sales, from an hour before the first", [7, 19], 13, [6, 19]],
	["reaches the current hour after closing", [7, 15], 22, [6, 22]],
	["is widened for a single sale", [9], 9, [8, 14]],
	["stays within the day late at night", [23], 23, [17, 23]],
	["stays within the day after midnight", [0, 23], 0, [0, 23]],
])("the range %s", (_, saleHours, currentHour, expected) => {
	const sales = buildSales({ currentHour });
	saleHours.forEach((hour) => (sales.hours[hour].previousRevenue = 100));

	const hours = getTradingHours(sales);

	expect([hours[0].hour, hours.at(-1).hour]).toEqual(expected);
});
