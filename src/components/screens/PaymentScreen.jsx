import { useTranslation } from "react-i18next";

import { useCart } from "../../hooks/useCart";
import { useCheckoutStatus } from "../../hooks/useCheckout";
import useCompletedOrder from "../../hooks/useCompletedOrder";
import usePaymentCatalog from "../../hooks/usePaymentCatalog";
import PaymentForm from "../payment/PaymentForm";
import UnresolvedCheckout from "../payment/UnresolvedCheckout";
import Header from "../ui/Header";
import Screen from "../ui/Screen";

export default function PaymentScreen({ navigation }) {
	const { t } = useTranslation("payment");
	const catalog = usePaymentCatalog();
	const { isUnresolved } = useCheckoutStatus();
	const isCartEmpty = useCart((cart) => cart.lines.length === 0);
	useCompletedOrder((order) => navigation.replace("Receipt", { order }));

	const header = <Header title={t("title")} />;
	if (isUnresolved) {
		return <UnresolvedCheckout header={header} />;
	}
	// The cart is empty between a successful checkout and the opening of its receipt.
	return isCartEmpty || !catalog.menu ? <Screen header={header} /> : <PaymentForm {...catalog} />;
}
