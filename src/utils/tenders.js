import { sumAmounts } from "./pricing";

export const MAX_TENDER_COUNT = 20;

const MAX_ENTRY_DIGIT_COUNT = 12;
const SUGGESTION_COUNT = 3;
const BANKNOTE_MULTIPLES = [1, 5, 10, 20, 50, 100];

export function sumTenders(tenders) {
	return sumAmounts(tenders.map((tender) => tender.amount));
}

export function sumChange(tenders) {
	return sumAmounts(tenders.map((tender) => tender.tendered - tender.amount));
}

/** Pays `remaining` with `entered`. Only cash gives change, so other methods are capped. */
export function createTender(method, entered, remaining) {
	const amount = Math.min(entered, remaining);
	return { method, amount, tendered: method === "cash" ? entered : amount };
}

/** Takes any excess over `amountDue` off the last tenders. Returned cash becomes change. */
export function fitTenders(tenders, amountDue) {
	return tenders
		.map(({ method, amount, tendered }, index) => {
			const remaining = amountDue - sumTenders(tenders.slice(0, index));
			return createTender(method, tendered, Math.min(amount, remaining));
		})
		.filter((tender) => tender.amount > 0);
}

/** Returns up to three round amounts above `amount` that a customer is likely to hand over. */
export function suggestCashAmounts(amount, exponent) {
	const unit = 10 ** Math.max(2, exponent, String(amount).length - 2);
	const roundedAmounts = BANKNOTE_MULTIPLES.map(
		(multiple) => Math.ceil(amount / (unit * multiple)) * unit * multiple,
	);
	return [...new Set(roundedAmounts)]
		.filter((suggestion) => suggestion > amount)
		.sort((a, b) => a - b)
		.slice(0, SUGGESTION_COUNT);
}

/** Applies a keypad `key`, digits or "delete", to `entry`: minor units, or null when empty. */
export function applyKeypadKey(entry, key) {
	const digits = String(entry ?? "");
	if (key === "delete") {
		return digits.length > 1 ? Number(digits.slice(0, -1)) : null;
	}
	return digits.length + key.length > MAX_ENTRY_DIGIT_COUNT ? entry : Number(digits + key);
}
