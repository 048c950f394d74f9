// Which actions an order offers. The server enforces the same rules.

export const STATUS_TONES = {
	pending: "primary",
	in_progress: "info",
	completed: "success",
	cancelled: "danger",
};

const CANCEL_PERMISSIONS = { pending: "check_out", in_progress: "correct_orders" };

export function canCancelOrder({ status }, hasPermission) {
	return status in CANCEL_PERMISSIONS && hasPermission(CANCEL_PERMISSIONS[status]);
}

/** Returns how many units of `line` no refund has taken yet. */
export function getRefundableQty({ refunds }, line) {
	return refunds
		.flatMap((refund) => refund.lines)
		.filter(({ orderLineId }) => orderLineId === line.id)
		.reduce((remainingQty, { qty }) => remainingQty - qty, line.qty);
}

/** Returns the points of `order` that its refunds have not reversed. */
export function getHeldPoints({ pointsEarned, refunds }) {
	return refunds.reduce((points, refund) => points - refund.pointsReversed, pointsEarned);
}

export function isTipRefundable({ tip, refunds }) {
	return tip > 0 && refunds.every((refund) => refund.tip === 0);
}

/** Returns what `method` paid for `order`, less what refunds have returned by it. */
export function getMethodBalance({ tenders, refunds }, method) {
	const sumAmounts = (payments) =>
		payments.reduce((sum, payment) => sum + (payment.method === method ? payment.amount : 0), 0);
	return Math.max(0, sumAmounts(tenders) - sumAmounts(refunds));
}

export function hasRefundableLines(order) {
	return order.lines.some((line) => getRefundableQty(order, line) > 0);
}

export function isOrderRefundable(order) {
	const hasRemainder = hasRefundableLines(order) || isTipRefundable(order);
	return order.status === "completed" && !order.imported && hasRemainder;
}

/** A tender is final once its shift closes or, if it has no shift, once its day ends. */
export function isTenderCorrectable(order, tender, { openShiftId, today }) {
	if (order.imported || order.status === "cancelled") {
		return false;
	}
	return tender.shiftId ? tender.shiftId === openShiftId : order.localDate >= today;
}
