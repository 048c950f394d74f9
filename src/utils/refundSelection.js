// A selection is `{ lines: [{ orderLineId, qty }], includeTip }`, as the refund endpoints take it.

import { getRefundableQty, isTipRefundable } from "./orderRules";

export const EMPTY_SELECTION = { lines: [], includeTip: false };

export function isSelectionEmpty({ lines, includeTip }) {
	return lines.length === 0 && !includeTip;
}

export function getSelectedQty({ lines }, line) {
	return lines.find(({ orderLineId }) => orderLineId === line.id)?.qty ?? 0;
}

function buildLines(order, getQty) {
	return order.lines
		.map((line) => ({
			orderLineId: line.id,
			qty: Math.min(getQty(line), getRefundableQty(order, line)),
		}))
		.filter(({ qty }) => qty > 0);
}

/** Selects all that is left to refund of `order`, its tip included. */
export function selectEverything(order) {
	return { lines: buildLines(order, (line) => line.qty), includeTip: isTipRefundable(order) };
}

export function setSelectedQty(order, selection, changedLine, qty) {
	const getQty = (line) => (line.id === changedLine.id ? qty : getSelectedQty(selection, line));
	return { ...selection, lines: buildLines(order, getQty) };
}

/** Drops from `selection` whatever another refund has taken since it was made. */
export function limitSelection(order, selection) {
	return {
		lines: buildLines(order, (line) => getSelectedQty(selection, line)),
		includeTip: selection.includeTip && isTipRefundable(order),
	};
}
