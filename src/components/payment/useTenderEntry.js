import { useState } from "react";

import { useCart, useCartActions, useDefaultPaymentMethod } from "../../hooks/useCart";
import {
	applyKeypadKey,
	createTender,
	fitTenders,
	MAX_TENDER_COUNT,
	sumTenders,
} from "../../utils/tenders";

/**
 * The state of the payment being entered. With one payment, the chosen method covers `amountDue`.
 * In a split, each payment starts at zero, and one that leaves a remainder is added to the cart's
 * tenders. `finalTenders` is what Confirm sends, the payment being entered included, or null while
 * they do not cover `amountDue`.
 */
export default function useTenderEntry(amountDue, store) {
	const { editCart } = useCartActions();
	const tenders = useCart((cart) => cart.tenders);
	const defaultMethod = useDefaultPaymentMethod(store);
	const [chosenMethod, setChosenMethod] = useState(null);
	const [isSplitChosen, setIsSplitChosen] = useState(false);
	const remaining = amountDue - sumTenders(tenders);
	// What was typed belongs to one remaining amount, and is dropped when that changes.
	const [entry, setEntry] = useState(null);
	const currentEntry = entry?.remaining === remaining ? entry : null;

	const method = store.paymentMethods.includes(chosenMethod) ? chosenMethod : defaultMethod;
	const isSplit = isSplitChosen || tenders.length > 0;
	const entered = currentEntry?.amount ?? (isSplit ? 0 : remaining);
	const tender = createTender(method, entered, remaining);
	const isOverpaid = remaining > 0 && method !== "cash" && entered > remaining;
	const isCovered = entered >= remaining && !isOverpaid;
	// One tender of the limit is reserved for the payment that Confirm adds.
	const isBelowLimit = tenders.length < MAX_TENDER_COUNT - 1;
	const isAwaitingMethod = tenders.length > 0 && !currentEntry;
	const selectAmount = (amount) => setEntry({ remaining, amount, isTyped: false });

	function setTenders(nextTenders) {
		editCart((cart) => ({ ...cart, tenders: nextTenders }));
		setEntry(null);
	}

	return {
		method,
		isSplit,
		tenders,
		remaining,
		entered,
		isOverpaid,
		isAwaitingMethod,
		canAddTender: tender.amount > 0 && !isOverpaid && isBelowLimit,
		finalTenders: isCovered ? fitTenders([...tenders, tender], amountDue) : null,
		selectMethod(nextMethod) {
			setChosenMethod(nextMethod);
			if (!isSplit) {
				setEntry(null);
			} else if (isAwaitingMethod) {
				selectAmount(remaining);
			}
		},
		toggleSplit() {
			setIsSplitChosen(!isSplitChosen);
			setEntry(null);
		},
		selectAmount,
		pressKey: (key) =>
			setEntry({
				remaining,
				amount: applyKeypadKey(currentEntry?.isTyped ? currentEntry.amount : null, key),
				isTyped: true,
			}),
		addTender: () => setTenders([...tenders, tender]),
		removeTender: (index) => setTenders(tenders.filter((_, tenderIndex) => tenderIndex !== index)),
	};
}
