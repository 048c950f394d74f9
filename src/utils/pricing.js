// Previews the totals that the server decides. Both are tested against
// server/tests/pricing_cases.json. Products of amounts can pass 2^53, so they use BigInt.

// Rates are percentages with up to three decimals, so 100% is 100,000 units.
const RATE_SCALE = 1000;
const FULL_RATE = BigInt(100 * RATE_SCALE);

export function sumAmounts(amounts) {
	return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function calculateUnitPrice(price, priceDeltas) {
	return Math.max(0, price + sumAmounts(priceDeltas));
}

/** Returns what `coupon` takes off `subtotal`. A percentage rounds down; both kinds are capped. */
export function calculateDiscount(coupon, subtotal) {
	const discount =
		coupon.kind === "percent"
			? Number((BigInt(subtotal) * BigInt(coupon.value)) / 100n)
			: coupon.value;
	return Math.min(discount, subtotal);
}

/** Splits `amount` in proportion to `weights`, exactly. Equal remainders favour the first. */
function allocateByLargestRemainder(amount, weights) {
	const totalWeight = BigInt(sumAmounts(weights));
	if (totalWeight === 0n) {
		return weights.map(() => 0);
	}
	const products = weights.map((weight) => BigInt(amount) * BigInt(weight));
	const shares = products.map((product) => Number(product / totalWeight));
	const remainders = products.map((product) => Number(product % totalWeight));
	const indexes = [...weights.keys()].sort((a, b) => remainders[b] - remainders[a] || a - b);
	for (const index of indexes.slice(0, amount - sumAmounts(shares))) {
		shares[index] += 1;
	}
	return shares;
}

/** Returns `percent` of `amount`, rounded half up. With `isIncluded`, `amount` already holds it. */
export function calculatePercentage(amount, percent, isIncluded = false) {
	const rate = BigInt(Math.round(Number(percent) * RATE_SCALE));
	const divisor = isIncluded ? FULL_RATE + rate : FULL_RATE;
	return Number((2n * BigInt(amount) * rate + divisor) / (2n * divisor));
}

/** Tax is rounded once for each rate. Rates are compared as numbers: "5" equals "5.000". */
function calculateTaxes(lines, lineDiscounts, taxMode) {
	const totalsByRate = new Map();
	lines.forEach((line, index) => {
		const rate = Number(line.taxRate);
		totalsByRate.set(rate, (totalsByRate.get(rate) ?? 0) + line.subtotal - lineDiscounts[index]);
	});
	return [...totalsByRate]
		.filter(([rate]) => rate > 0)
		.sort(([a], [b]) => a - b)
		.map(([rate, total]) => ({
			rate: String(rate),
			tax: calculatePercentage(total, rate, taxMode === "inclusive"),
		}));
}

/** Returns the amounts of an order, named as the API names them. `lines` is `[{subtotal, taxRate}]`. */
export function calculateOrderTotals({ lines, coupon, taxMode, tip }) {
	const lineSubtotals = lines.map((line) => line.subtotal);
	const subtotal = sumAmounts(lineSubtotals);
	const discount = coupon ? calculateDiscount(coupon, subtotal) : 0;
	const total = subtotal - discount;
	const lineDiscounts = allocateByLargestRemainder(discount, lineSubtotals);
	const taxes = taxMode === "none" ? [] : calculateTaxes(lines, lineDiscounts, taxMode);
	const taxTotal = sumAmounts(taxes.map(({ tax }) => tax));
	const amountDue = total + (taxMode === "exclusive" ? taxTotal : 0) + tip;
	return { subtotal, discount, total, taxMode, taxes, taxTotal, tip, amountDue };
}
