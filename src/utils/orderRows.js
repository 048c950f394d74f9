// The text of an order, shared by Order detail, the receipt and the printer.
// `format` holds `t` and the functions of `useFormatters`.

import { sumChange } from "./tenders";
import { joinDetails } from "./text";

/**
 * @typedef {object} Row
 * @property {string} key
 * @property {string} label
 * @property {string} [value]
 * @property {string[]} [details] Smaller lines under the label.
 * @property {string} [tone]
 * @property {boolean} [emphasis] Marks a total.
 */

/** "Dine-in · T4". */
export function describeOrderType({ type, tableLabel }, t) {
	return joinDetails(t(`common:orderType.${type}`), tableLabel);
}

/** "Latte and 2 more". */
export function describeOrderItems({ lines }, t) {
	const name = lines[0].nameSnapshot;
	return lines.length > 1 ? t("orders:itemsSummary", { name, count: lines.length - 1 }) : name;
}

/** "Tax 8.875%", or "Includes tax 21%" when `mode` is inclusive. */
export function describeTax(mode, rate, { t, formatNumber }) {
	return t(`orders:amounts.tax_${mode}`, { rate: formatNumber(rate) });
}

export function describeOptions({ options }) {
	return options.map(({ choice }) => choice).join(", ");
}

/** @returns {Row[]} */
export function buildLineRows({ lines }, { formatMoney }) {
	return lines.map((line) => ({
		key: line.id,
		label: `${line.qty} × ${line.nameSnapshot}`,
		value: formatMoney(line.subtotal),
		details: [describeOptions(line), line.note].filter(Boolean),
	}));
}

/** Adds exclusive tax and the tip above `totalRow`, and inclusive tax below it. */
function surroundTotal(totalRow, { taxMode, taxRows, tip }, { t, formatMoney }) {
	const tipRows =
		tip > 0 ? [{ key: "tip", label: t("orders:amounts.tip"), value: formatMoney(tip) }] : [];
	return taxMode === "inclusive"
		? [...tipRows, totalRow, ...taxRows]
		: [...taxRows, ...tipRows, totalRow];
}

/** @returns {Row[]} From the subtotal to the amount paid. Rows that add nothing are left out. */
export function buildAmountRows(order, format) {
	const { t, formatMoney } = format;
	const { subtotal, discount, taxMode, tip, amountDue } = order;
	const subtotalRow = (discount > 0 || amountDue !== subtotal) && {
		key: "subtotal",
		label: t("orders:amounts.subtotal"),
		value: formatMoney(subtotal),
	};
	const discountRow = discount > 0 && {
		key: "discount",
		label: order.couponTitle ?? t("orders:amounts.discount"),
		value: formatMoney(-discount),
		tone: "success",
	};
	const taxRows = order.taxes.map(({ rate, tax }) => ({
		key: `tax:${rate}`,
		label: describeTax(taxMode, rate, format),
		value: formatMoney(tax),
	}));
	const totalRow = {
		key: "total",
		label: t("orders:amounts.total"),
		value: formatMoney(amountDue),
		emphasis: true,
	};
	const totalRows = surroundTotal(totalRow, { taxMode, taxRows, tip }, format);
	return [subtotalRow, discountRow, ...totalRows].filter(Boolean);
}

/** @returns {Row[]} What the customer handed over, and the change. */
export function buildTenderRows({ tenders }, { t, formatMoney }) {
	const change = sumChange(tenders);
	const rows = tenders.map(({ id, method, tendered }) => ({
		key: id,
		label: t(`common:paymentMethod.${method}`),
		value: formatMoney(tendered),
	}));
	return change > 0
		? [...rows, { key: "change", label: t("orders:amounts.change"), value: formatMoney(change) }]
		: rows;
}

/** @returns {Row[]} What a cancellation gives back, by payment method. */
export function buildRepaymentRows({ tenders }, { t, formatMoney }) {
	const amountsByMethod = new Map();
	for (const { method, amount } of tenders) {
		amountsByMethod.set(method, (amountsByMethod.get(method) ?? 0) + amount);
	}
	return [...amountsByMethod].map(([method, amount]) => ({
		key: method,
		label: t(`common:paymentMethod.${method}`),
		value: formatMoney(amount),
	}));
}

/** @returns {Row[]} The money that went back after the sale, so that a reprint shows it. */
export function buildReversalRows(order, { t, formatMoney, formatDateTime }) {
	const buildRow = (key, label, amount, time) => ({
		key,
		label,
		value: formatMoney(-amount),
		details: [formatDateTime(time)],
		tone: "danger",
	});
	if (order.status === "cancelled") {
		const label = t("common:orderStatus.cancelled");
		return [buildRow("cancelled", label, order.amountDue, order.cancelledAt)];
	}
	return order.refunds.map(({ id, amount, createdAt }) =>
		buildRow(id, t("orders:refund.refunded"), amount, createdAt),
	);
}

/** @returns {Row[]} The refunded units of `order`, at their discounted price. */
export function buildRefundLineRows(order, refund, format) {
	const lines = refund.lines.map(({ orderLineId, qty, total }) => ({
		...order.lines.find(({ id }) => id === orderLineId),
		qty,
		subtotal: total,
		note: "",
	}));
	return buildLineRows({ lines }, format);
}

/** @returns {Row[]} The tax, tip and total of a refund or of its preview. */
export function buildRefundAmountRows({ taxMode }, refund, format) {
	const { t, formatMoney } = format;
	const taxRow = {
		key: "tax",
		label: t(taxMode === "inclusive" ? "orders:refund.taxIncluded" : "orders:refund.tax"),
		value: formatMoney(refund.taxTotal),
	};
	const totalRow = {
		key: "total",
		label: t("orders:refund.total"),
		value: formatMoney(refund.amount),
		emphasis: true,
	};
	const taxRows = refund.taxTotal > 0 ? [taxRow] : [];
	return surroundTotal(totalRow, { taxMode, taxRows, tip: refund.tip }, format);
}
