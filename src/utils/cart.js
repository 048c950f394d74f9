export const MAX_LINE_COUNT = 200;
export const MAX_LINE_QTY = 999;

/** A cart names items and options and holds no prices, so it is always sold at the current ones. */
export const EMPTY_CART = {
	type: "takeout",
	/** `{id, label}`, used only by a dine-in order. */
	table: null,
	/** Used only by a pickup order. */
	customerName: "",
	/** `[{key, menuItemId, name, qty, options: [{group, choice}], note}]` */
	lines: [],
	member: null,
	couponIssue: null,
	tip: 0,
	/** Payments already taken from the customer: `[{method, amount, tendered}]`. */
	tenders: [],
	/** `{idempotencyKey, body}` of a checkout whose outcome is unknown. It locks the cart. */
	pendingCheckout: null,
	/** `{code, params}` of the error with which the server refused the last checkout. */
	rejection: null,
	/** The order of the previous cart, until its receipt has been opened. */
	completedOrder: null,
};

/** Lines have the same `key` exactly when their item, options and note are equal. */
export function createLine(item, { options = [], note = "", qty = 1 } = {}) {
	const selections = options.map(({ group, choice }) => ({ group, choice }));
	const optionKeys = selections.map((selection) => JSON.stringify(selection)).sort();
	const trimmedNote = note.trim();
	return {
		key: JSON.stringify([item.id, optionKeys, trimmedNote]),
		menuItemId: item.id,
		name: item.name,
		qty,
		options: selections,
		note: trimmedNote,
	};
}

/** A tip is chosen for one total, so other lines reset it, unless it has been paid already. */
function setLines(cart, lines) {
	return { ...cart, lines, tip: cart.tenders.length > 0 ? cart.tip : 0 };
}

function mergeLines(lines) {
	const linesByKey = new Map();
	for (const line of lines) {
		const qty = Math.min(MAX_LINE_QTY, (linesByKey.get(line.key)?.qty ?? 0) + line.qty);
		linesByKey.set(line.key, { ...line, qty });
	}
	return [...linesByKey.values()];
}

/** Returns whether `line` fits within the limits of an order. */
export function canAddLine(cart, line) {
	const equalLine = cart.lines.find(({ key }) => key === line.key);
	return equalLine ? equalLine.qty + line.qty <= MAX_LINE_QTY : cart.lines.length < MAX_LINE_COUNT;
}

export function addLine(cart, line) {
	return setLines(cart, mergeLines([...cart.lines, line]));
}

export function replaceLine(cart, key, replacement) {
	return setLines(
		cart,
		mergeLines(cart.lines.map((line) => (line.key === key ? replacement : line))),
	);
}

export function setLineQty(cart, key, qty) {
	const lines = cart.lines.map((line) => (line.key === key ? { ...line, qty } : line));
	return setLines(
		cart,
		lines.filter((line) => line.qty > 0),
	);
}

/** A coupon belongs to one member, so another member drops it. */
export function setMember(cart, member) {
	return { ...cart, member, couponIssue: member?.id === cart.member?.id ? cart.couponIssue : null };
}

export function countItems(lines) {
	return lines.reduce((count, line) => count + line.qty, 0);
}

export function isTableMissing(cart) {
	return cart.type === "dine_in" && !cart.table;
}

/** Returns the cart's type, table and customer as the fields of an order. */
export function getOrderDetails(cart) {
	const table = cart.type === "dine_in" ? cart.table : null;
	return {
		type: cart.type,
		tableId: table?.id,
		tableLabel: table?.label,
		customerName: (cart.type === "pickup" && cart.customerName.trim()) || undefined,
	};
}
