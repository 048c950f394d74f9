import pricingCases from "../../server/tests/pricing_cases.json";
import { calculateOrderTotals, calculateUnitPrice } from "./pricing";

test.each(pricingCases)(
	"the cart agrees with the server on $name",
	({ lines, coupon, taxMode, tip, expected }) => {
		const { subtotal, discount, total, taxTotal, amountDue } = expected;
		const pricedLines = lines.map(({ price, priceDeltas, qty, taxRate }) => ({
			subtotal: calculateUnitPrice(price, priceDeltas) * qty,
			taxRate,
		}));

		expect(calculateOrderTotals({ lines: pricedLines, coupon, taxMode, tip })).toMatchObject({
			subtotal,
			discount,
			total,
			taxTotal,
			amountDue,
		});
	},
);
