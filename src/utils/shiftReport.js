// `format` holds `t` and the functions of `useFormatters`. The screen and the printer share these rows.

import { describeTax } from "./orderRows";

/** Returns "balanced", "over" or "short". */
export function classifyVariance(cashVariance) {
	if (cashVariance === 0) {
		return "balanced";
	}
	return cashVariance > 0 ? "over" : "short";
}

export const VARIANCE_TONES = { balanced: "success", over: "primary", short: "danger" };

export function describeVariance(cashVariance, { t, formatMoney }) {
	const amount = formatMoney(Math.abs(cashVariance));
	return t(`shifts:variance.${classifyVariance(cashVariance)}`, { amount });
}

function getSignedAmount({ kind, amount }) {
	return kind === "cash_out" ? -amount : amount;
}

function buildRow(key, amount, { t, formatMoney }, options) {
	return { key, label: t(`shifts:report.${key}`), value: formatMoney(amount), ...options };
}

function buildSalesRows(report, format) {
	const exclusiveTaxes = report.taxes.filter(({ mode }) => mode === "exclusive");
	const exclusiveTax = exclusiveTaxes.reduce((sum, { tax }) => sum + tax, 0);
	const orderCount = format.t("shifts:report.orderCount", { count: report.orderCount });
	return [
		buildRow("grossSales", report.grossSales, format, { details: [orderCount] }),
		buildRow("discounts", -report.discountTotal, format),
		buildRow("cancellations", -report.cancellationTotal, format),
		buildRow("refunds", -report.refundTotal, format),
		buildRow("netSales", report.netSales, format, { emphasis: true }),
		exclusiveTaxes.length > 0 && buildRow("taxAdded", exclusiveTax, format),
		buildRow("tips", report.tipTotal, format),
		buildRow("netCollected", report.netCollected, format, { emphasis: true }),
	].filter(Boolean);
}

function buildDrawerRows(shift, format) {
	const { report } = shift;
	const cash = report.paymentMethods.find(({ method }) => method === "cash");
	return [
		buildRow("openingCash", shift.openingCash, format),
		buildRow("cashReceived", cash.received, format),
		buildRow("cashReturned", -(cash.repaid + cash.refunded), format),
		buildRow("cashIn", report.cashIn, format),
		buildRow("cashOut", -report.cashOut, format),
		buildRow("expectedCash", shift.expectedCash, format, { emphasis: true }),
		buildRow("countedCash", shift.countedCash, format),
		buildRow("variance", shift.cashVariance, format, {
			value: format.formatSignedMoney(shift.cashVariance),
			tone: VARIANCE_TONES[classifyVariance(shift.cashVariance)],
		}),
	];
}

function buildMethodRow({ method, received, repaid, refunded, net }, { t, formatMoney }) {
	const returned = repaid + refunded;
	const amounts = { received: formatMoney(received), returned: formatMoney(returned) };
	return {
		key: method,
		label: t(`common:paymentMethod.${method}`),
		value: formatMoney(net),
		details: returned > 0 ? [t("shifts:report.methodDetails", amounts)] : [],
	};
}

function buildTaxRow({ mode, rate, taxableAmount, tax }, format) {
	const { t, formatMoney } = format;
	return {
		key: `${mode}:${rate}`,
		label: describeTax(mode, rate, format),
		value: formatMoney(tax),
		details: [t("shifts:report.taxableAmount", { amount: formatMoney(taxableAmount) })],
	};
}

function buildStaffRow({ userId, userName, count, amount }, { formatMoney }) {
	return { key: userId, label: `${count} × ${userName}`, value: formatMoney(-amount) };
}

export function buildMovementRow(movement, { formatSignedMoney, formatTime }) {
	return {
		key: movement.id,
		label: movement.reason,
		value: formatSignedMoney(getSignedAmount(movement)),
		details: [`${formatTime(movement.createdAt)} · ${movement.createdByName}`],
	};
}

function buildOpenOrderRow({ id, number, amountDue }, { t, formatMoney }) {
	return { key: id, label: t("orders:orderNumber", { number }), value: formatMoney(amountDue) };
}

/** Returns who opened and who closed a closed `shift`, and when. */
export function describeShiftPeriod(shift, { t, formatDateTime }) {
	return [
		t("shifts:openedBy", { time: formatDateTime(shift.openedAt), name: shift.openedByName }),
		t("shifts:closedBy", { time: formatDateTime(shift.closedAt), name: shift.closedByName }),
	];
}

/** Returns the non-empty sections, `{ key, title, rows }`, of a closed shift's Z report. */
export function buildShiftSections(shift, format) {
	const { report, closingNote } = shift;
	const mapRows = (entries, build) => entries.map((entry) => build(entry, format));
	const rowsBySection = {
		sales: buildSalesRows(report, format),
		payments: mapRows(report.paymentMethods, buildMethodRow),
		drawer: buildDrawerRows(shift, format),
		taxes: mapRows(report.taxes, buildTaxRow),
		movements: mapRows(shift.cashMovements, buildMovementRow),
		cancellations: mapRows(report.cancellations, buildStaffRow),
		refunds: mapRows(report.refunds, buildStaffRow),
		openOrders: mapRows(report.openOrders, buildOpenOrderRow),
		note: closingNote ? [{ key: "note", label: closingNote }] : [],
	};
	return Object.entries(rowsBySection)
		.filter(([, rows]) => rows.length > 0)
		.map(([key, rows]) => ({ key, title: format.t(`shifts:sections.${key}`), rows }));
}
