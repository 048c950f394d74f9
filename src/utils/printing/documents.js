// Each function returns a PrintDocument. `format` holds `t` and the functions of `useFormatters`.

import {
	buildAmountRows,
	buildLineRows,
	buildRefundAmountRows,
	buildRefundLineRows,
	buildReversalRows,
	buildTenderRows,
	describeOrderType,
} from "../orderRows";
import { getHeldPoints } from "../orderRules";
import { buildShiftSections, describeShiftPeriod } from "../shiftReport";
import { joinDetails } from "../text";

function describeStore({ contactLine, taxId }, t) {
	return [contactLine, taxId && t("orders:print.taxId", { taxId })];
}

function buildPickupHighlight({ pickupNumber }, t) {
	return pickupNumber ? { label: t("orders:pickupNumber"), value: `${pickupNumber}` } : undefined;
}

export function buildReceipt(order, store, format) {
	const { t, formatDate, formatTime } = format;
	const time = `${formatDate(order.createdAt, "medium")}, ${formatTime(order.createdAt)}`;
	const points = getHeldPoints(order);
	return {
		title: store.name,
		details: [...describeStore(store, t), time, describeOrderType(order, t)],
		highlight: buildPickupHighlight(order, t),
		sections: [buildLineRows, buildAmountRows, buildTenderRows, buildReversalRows].map(
			(buildRows) => ({ rows: buildRows(order, format) }),
		),
		footer: [
			t("orders:orderNumber", { number: order.number }),
			joinDetails(
				order.memberName ?? order.customerName,
				points > 0 && t("orders:points", { count: points }),
			),
			t("orders:print.thanks"),
		],
	};
}

export function buildRefundReceipt(order, refund, store, format) {
	const { t, formatDate, formatTime, formatMoney } = format;
	const time = `${formatDate(refund.createdAt, "medium")}, ${formatTime(refund.createdAt)}`;
	const methodRow = {
		key: "method",
		label: t(`common:paymentMethod.${refund.method}`),
		value: formatMoney(refund.amount),
		details: [t("orders:reasonGiven", { reason: refund.reason })],
	};
	return {
		title: store.name,
		details: [...describeStore(store, t), time],
		highlight: { label: t("orders:refund.title"), value: formatMoney(refund.amount) },
		sections: [
			{ rows: buildRefundLineRows(order, refund, format) },
			{ rows: buildRefundAmountRows(order, refund, format) },
			{ rows: [methodRow] },
		],
		footer: [
			t("orders:orderNumber", { number: order.number }),
			t("orders:refund.author", { name: refund.createdByName }),
		],
	};
}

/** Lists what to prepare, in large type and without prices. */
export function buildKitchenTicket(order, format) {
	const { t, formatDateTime } = format;
	const rows = buildLineRows(order, format).map((row) => ({
		...row,
		value: undefined,
		emphasis: true,
	}));
	const isCancelled = order.status === "cancelled";
	return {
		title: joinDetails(
			isCancelled && t("common:orderStatus.cancelled"),
			describeOrderType(order, t),
		),
		details: [order.customerName ?? order.memberName, formatDateTime(order.createdAt)],
		highlight: buildPickupHighlight(order, t),
		sections: [{ rows }],
		footer: [t("orders:orderNumber", { number: order.number })],
	};
}

export function buildShiftReport(shift, store, format) {
	const { t, formatDate } = format;
	return {
		title: shift.report.storeName,
		details: [...describeStore(store, t), formatDate(shift.closedAt, "medium")],
		highlight: { label: t("shifts:reportTitle"), value: `${shift.number}` },
		sections: buildShiftSections(shift, format),
		footer: describeShiftPeriod(shift, format),
	};
}
