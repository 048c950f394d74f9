import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../stores/useToastStore";
import { addLine, canAddLine, MAX_LINE_COUNT, MAX_LINE_QTY, setMember } from "../utils/cart";
import { useCartActions } from "./useCart";

/** Returns the cart edits that give feedback. The functions are stable between renders. */
export default function useCartEditing() {
	const { t } = useTranslation("pos");
	const { getCart, editCart } = useCartActions();

	return useMemo(
		() => ({
			addToCart(line) {
				if (!canAddLine(getCart(), line)) {
					showToast(t("cart.limit", { lineCount: MAX_LINE_COUNT, qty: MAX_LINE_QTY }), {
						tone: "primary",
					});
					return;
				}
				editCart((cart) => addLine(cart, line));
				impactAsync(ImpactFeedbackStyle.Light);
			},
			changeMember(member) {
				const { couponIssue } = getCart();
				editCart((cart) => setMember(cart, member));
				if (couponIssue && !getCart().couponIssue) {
					showToast(t("coupon.droppedMember", { title: couponIssue.coupon.title }), {
						tone: "primary",
					});
				}
			},
		}),
		[t, getCart, editCart],
	);
}
