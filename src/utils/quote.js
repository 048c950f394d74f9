import { countItems } from "./cart";
import { findInvalidGroup, findOptions } from "./itemOptions";
import { calculateOrderTotals, calculateUnitPrice } from "./pricing";

function getLineProblem(line, item) {
	if (!item?.listed) {
		return "unavailable";
	}
	if (item.soldOut) {
		return "soldOut";
	}
	const hasUnknownOption = findOptions(item, line.options).length !== line.options.length;
	return hasUnknownOption || findInvalidGroup(item, line.options) ? "optionsChanged" : null;
}

function priceLine(line, item, store) {
	const priceDeltas = item
		? findOptions(item, line.options).map((option) => option.priceDelta)
		: [];
	return {
		...line,
		item,
		name: item?.name ?? line.name,
		subtotal: calculateUnitPrice(item?.price ?? 0, priceDeltas) * line.qty,
		taxRate: store.categoryTaxRates[item?.categoryId] ?? store.taxRate,
		problem: getLineProblem(line, item),
	};
}

/**
 * Prices `cart` against `menu` and the tax settings of `store`. A line's `problem` says why it
 * cannot be sold, and `couponIssue` is null unless the cart reaches the coupon's minimum spend.
 */
export function createQuote(cart, menu, store) {
	const lines = cart.lines.map((line) =>
		priceLine(
			line,
			menu.items.find((item) => item.id === line.menuItemId),
			store,
		),
	);
	const subtotal = lines.reduce((sum, line) => sum + line.subtotal, 0);
	const couponIssue =
		cart.couponIssue && subtotal >= cart.couponIssue.coupon.minSpend ? cart.couponIssue : null;

	return {
		...calculateOrderTotals({
			lines,
			coupon: couponIssue?.coupon,
			taxMode: store.taxMode,
			tip: cart.tip,
		}),
		lines,
		couponIssue,
		couponTitle: couponIssue?.coupon.title,
		itemCount: countItems(lines),
		problemLine: lines.find((line) => line.problem),
	};
}

/** Returns `quote` with the field names that the row builders of an order read. */
export function convertQuoteToOrder(quote) {
	const lines = quote.lines.map((line) => ({ ...line, id: line.key, nameSnapshot: line.name }));
	return { ...quote, lines };
}
