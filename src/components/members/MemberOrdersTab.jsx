import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useMemberOrders } from "../../hooks/useMembers";
import OrderRow from "../orders/OrderRow";
import EmptyState from "../ui/EmptyState";
import HistoryList from "./HistoryList";

export default function MemberOrdersTab({ member }) {
	const { t } = useTranslation("members");
	const navigation = useNavigation();
	const query = useMemberOrders(member.id);

	return (
		<HistoryList
			query={query}
			empty={
				<EmptyState
					compact
					icon="receipt-outline"
					title={t("orders.emptyTitle")}
					message={t("orders.emptyMessage")}
				/>
			}
		>
			{(orders) =>
				orders.map((order) => (
					<OrderRow
						key={order.id}
						variant="history"
						order={order}
						onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
					/>
				))
			}
		</HistoryList>
	);
}
