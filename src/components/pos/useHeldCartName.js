import { useTranslation } from "react-i18next";

import { useCartActions } from "../../hooks/useCart";
import { getOrderDetails } from "../../utils/cart";

/** Returns `getHeldCartName()`: the customer, member, table or first item of the current cart. */
export default function useHeldCartName() {
	const { t } = useTranslation("pos");
	const { getCart } = useCartActions();

	return function getHeldCartName() {
		const cart = getCart();
		const { customerName, tableLabel } = getOrderDetails(cart);
		return (
			customerName ?? cart.member?.name ?? tableLabel ?? cart.lines[0]?.name ?? t("cart.title")
		);
	};
}
