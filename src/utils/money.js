// Amounts are integers in minor units. `exponent` is the currency's number of decimals: 0, 2 or 3.

const MINUS_SIGN = "−";
const MAX_DIGIT_COUNT = 15;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNTS = [
	/^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
	/^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const COMPACT_UNITS = [
	{ size: 1e9, suffix: "B" },
	{ size: 1e6, suffix: "M" },
	{ size: 1e3, suffix: "k" },
];

const numberFormatCache = new Map();

/** Returns a cached Intl.NumberFormat: constructing one is slow on Hermes. */
export function getNumberFormat(locale, options) {
	const key = `${locale}${JSON.stringify(options)}`;
	if (!numberFormatCache.has(key)) {
		numberFormatCache.set(key, new Intl.NumberFormat(locale, options));
	}
	return numberFormatCache.get(key);
}

function getCurrencyFormat({ locale, currency }, minimumFractionDigits, maximumFractionDigits) {
	return getNumberFormat(locale, {
		style: "currency",
		currency,
		currencyDisplay: "narrowSymbol",
		minimumFractionDigits,
		maximumFractionDigits,
	});
}

function splitAmountText(text, exponent) {
	const plainMatch = PLAIN_AMOUNT.exec(text);
	if (plainMatch && (plainMatch[2] ?? "").length <= exponent) {
		return plainMatch;
	}
	// With decimals, a single separator before too many digits ("4.505") may be a typing error.
	if (plainMatch && exponent > 0) {
		return null;
	}
	return GROUPED_AMOUNTS.map((pattern) => pattern.exec(text)).find(Boolean);
}

/**
 * Parses a typed amount, with "." or "," as its decimal separator, into minor units.
 * Returns null when `text` is not an amount or has more decimals than `exponent`.
 */
export function parseMoney(text, exponent) {
	const compactText = text.replace(/\s/g, "");
	const match = splitAmountText(compactText.replace(/^[-−+]/, ""), exponent);
	if (!match || !/\d/.test(compactText)) {
		return null;
	}
	const [, whole, fraction = ""] = match;
	const digits = whole.replace(/\D/g, "") + fraction.padEnd(exponent, "0");
	if (fraction.length > exponent || digits.length > MAX_DIGIT_COUNT) {
		return null;
	}
	return /^[-−]/.test(compactText) ? 0 - Number(digits) : Number(digits);
}

/** Returns `amount` as editable text with no symbol or grouping: 450 becomes "4.50". */
export function formatMoneyInput(amount, { locale, exponent }) {
	const sign = amount < 0 ? "-" : "";
	const digits = String(Math.abs(amount)).padStart(exponent + 1, "0");
	if (exponent === 0) {
		return sign + digits;
	}
	const separator = getNumberFormat(locale, {}).format(0.5).includes(",") ? "," : ".";
	return sign + digits.slice(0, -exponent) + separator + digits.slice(-exponent);
}

function addMinusSign(amount, text) {
	return amount < 0 ? MINUS_SIGN + text : text;
}

/**
 * Formats `amount` with all of its decimals: "$4.50".
 * @param {{locale: string, currency: string, exponent: number}} format
 */
export function formatMoney(amount, format) {
	const { exponent } = format;
	const text = getCurrencyFormat(format, exponent, exponent).format(
		Math.abs(amount) / 10 ** exponent,
	);
	return addMinusSign(amount, text);
}

/** Formats `amount` rounded to whole major units: "$1,285". */
export function formatWholeMoney(amount, format) {
	const majorUnits = Math.round(Math.abs(amount) / 10 ** format.exponent);
	return addMinusSign(
		Math.sign(amount) * majorUnits,
		getCurrencyFormat(format, 0, 0).format(majorUnits),
	);
}

function formatCompact(value, numberFormat) {
	const magnitude = Math.abs(value);
	const unit = COMPACT_UNITS.find(({ size }) => magnitude >= size) ?? { size: 1, suffix: "" };
	const text = numberFormat.format(magnitude / unit.size).replace(/\d(?=\D*$)/, `$&${unit.suffix}`);
	return addMinusSign(value, text);
}

/** Formats `amount` for a chart axis: "$6.5k". Hermes on iOS has no compact notation. */
export function formatCompactMoney(amount, format) {
	return formatCompact(amount / 10 ** format.exponent, getCurrencyFormat(format, 0, 1));
}

/** Formats a count for a chart axis: "1.2k". */
export function formatCompactNumber(value, locale) {
	return formatCompact(value, getNumberFormat(locale, { maximumFractionDigits: 1 }));
}

export function getCurrencySymbol(format) {
	return getCurrencyFormat(format, 0, 0)
		.format(0)
		.replace(/[\d\s]/g, "");
}
