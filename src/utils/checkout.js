import { getOrderDetails } from "./cart";

/** Returns the body of `POST /orders`. */
export function buildCheckoutBody({ storeId, cart, quote, tenders }) {
	const { type, tableId, customerName } = getOrderDetails(cart);
	return {
		storeId,
		type,
		tableId,
		customerName,
		memberId: cart.member?.id,
		couponIssueId: quote.couponIssue?.id,
		lines: cart.lines.map(({ menuItemId, qty, options, note }) => ({
			menuItemId,
			qty,
			options,
			note,
		})),
		tenders,
		tip: cart.tip,
		expectedTotal: quote.total,
	};
}

/**
 * Returns whether `error` proves that the checkout has no order. The server looks for a replay
 * before it answers 409 or 422. Another refusal says nothing about an earlier attempt.
 */
export function isCheckoutRejected(error, isRetry) {
	if (error.status === 409 || error.status === 422) {
		return true;
	}
	return !isRetry && error.status >= 400 && error.status < 500 && error.status !== 401;
}

/** Unlocks `cart` after `error`, and detaches the table, member or coupon that caused it. */
export function applyRejection(cart, error) {
	const fields = error.fields ?? {};
	const { code, params } = Object.values(fields)[0] ?? error;
	const isMemberInvalid = Boolean(fields.memberId);
	const isCouponInvalid =
		isMemberInvalid || Boolean(fields.couponIssueId) || code === "coupon_already_used";

	// Of the records that a cart names, only a table gives 404 once it is deleted.
	const isTableInvalid = Boolean(fields.tableId) || ["table_occupied", "not_found"].includes(code);

	return {
		...cart,
		pendingCheckout: null,
		rejection: { code, params },
		table: isTableInvalid ? null : cart.table,
		member: isMemberInvalid ? null : cart.member,
		couponIssue: isCouponInvalid ? null : cart.couponIssue,
	};
}
