import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useCart, useCartActions, useDefaultPaymentMethod, useQuote } from "../../hooks/useCart";
import useCheckout, { useCheckoutStatus } from "../../hooks/useCheckout";
import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import { showToast } from "../../stores/useToastStore";
import { isTableMissing } from "../../utils/cart";
import { createTender, fitTenders } from "../../utils/tenders";

/** Drops the coupon, with a message, once the subtotal is below its minimum spend. */
function useCouponMinimum(cart, quote) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { editCart } = useCartActions();
	const unusableCoupon = !quote.couponIssue && !cart.pendingCheckout && cart.couponIssue?.coupon;

	useEffect(() => {
		if (unusableCoupon) {
			editCart((current) => ({ ...current, couponIssue: null }));
			const { title, minSpend } = unusableCoupon;
			showToast(t("coupon.droppedMinimum", { title, amount: formatMoney(minSpend) }), {
				tone: "primary",
			});
		}
	}, [unusableCoupon, editCart, formatMoney, t]);
}

/**
 * Returns the priced cart and the two ways to pay for it. Both ask for a missing table first, and
 * call `onProblemLine` instead while a line cannot be sold.
 */
export default function useCartFlow({ menu, onChooseTable, onProblemLine }) {
	const { t } = useTranslation("pos");
	const navigation = useNavigation();
	const { store } = useCurrentStore();
	const isOnline = useIsOnline();
	const cart = useCart();
	const quote = useQuote(menu);
	const { getCart } = useCartActions();
	const { submit } = useCheckout();
	const { isSubmitting } = useCheckoutStatus();
	const method = useDefaultPaymentMethod(store);
	useCouponMinimum(cart, quote);

	const openPayment = () => navigation.navigate("Payment");

	function payInFull() {
		const { amountDue } = quote;
		const tenders = fitTenders([createTender(method, amountDue, amountDue)], amountDue);
		submit.mutate({ quote, tenders }, { onSuccess: () => getCart().rejection && openPayment() });
	}

	function requireCompleteCart(proceed) {
		if (quote.problemLine) {
			const { name, problem } = quote.problemLine;
			showToast(t(`problem.${problem}Message`, { name }), { tone: "danger" });
			onProblemLine?.();
		} else if (isTableMissing(cart)) {
			onChooseTable();
		} else {
			proceed();
		}
	}

	return {
		cart,
		quote,
		isSubmitting,
		canCheckOut: isOnline && cart.lines.length > 0 && !isSubmitting,
		quickPayMethod: cart.tenders.length === 0 && quote.amountDue > 0 ? method : null,
		checkOut: () => requireCompleteCart(openPayment),
		quickPay: () => requireCompleteCart(payInFull),
	};
}
