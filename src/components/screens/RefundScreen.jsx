import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOrder } from "../../hooks/useOrders";
import RefundConfirmation from "../refunds/RefundConfirmation";
import RefundForm from "../refunds/RefundForm";
import Header from "../ui/Header";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";

export default function RefundScreen({ navigation, route }) {
	const { t } = useTranslation("orders");
	const query = useOrder(route.params.orderId);
	const order = query.data;
	const [refund, setRefund] = useState(null);
	const header = (
		<Header
			title={t("refund.title")}
			subtitle={order && t("orderNumber", { number: order.number })}
		/>
	);

	if (!order) {
		return (
			<Screen header={header}>
				<QueryView query={query} />
			</Screen>
		);
	}
	return refund ? (
		<RefundConfirmation order={order} refund={refund} onDone={navigation.goBack} />
	) : (
		<RefundForm order={order} header={header} onRefunded={setRefund} />
	);
}
