import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import { useOrder } from "../../hooks/useOrders";
import usePrinting from "../../hooks/usePrinting";
import useStoreFormat from "../../hooks/useStoreFormat";
import { canCancelOrder, isOrderRefundable } from "../../utils/orderRules";
import { joinDetails } from "../../utils/text";
import CancelOrderSheet from "../orders/CancelOrderSheet";
import OrderLoyalty from "../orders/OrderLoyalty";
import OrderPayments from "../orders/OrderPayments";
import OrderSummary from "../orders/OrderSummary";
import OrderTimeline from "../orders/OrderTimeline";
import ReceiptSheet from "../orders/ReceiptSheet";
import RefundList from "../refunds/RefundList";
import Button from "../ui/Button";
import Header from "../ui/Header";
import ListRow from "../ui/ListRow";
import QueryView from "../ui/QueryView";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import SplitColumns from "../ui/SplitColumns";

const SKELETON_HEIGHTS = [96, 200, 72, 160];

function OrderSections({ order }) {
	const { t } = useTranslation("orders");
	const { printKitchenTicket } = usePrinting(order.storeId);

	return (
		<SplitColumns
			secondary={
				<>
					{order.tenders.length > 0 && <OrderPayments order={order} />}
					{order.refunds.length > 0 && <RefundList order={order} />}
					{order.memberId && <OrderLoyalty order={order} />}
					{order.timeline.length > 0 && <OrderTimeline order={order} />}
					{!order.imported && order.status !== "cancelled" && (
						<ListRow
							card
							icon="print-outline"
							tone="info"
							title={t("detail.printKitchenTicket")}
							onPress={() => printKitchenTicket(order)}
						/>
					)}
				</>
			}
		>
			<OrderSummary order={order} />
		</SplitColumns>
	);
}

function OrderActions({ order, onRefund }) {
	const { t } = useTranslation("orders");
	const { hasPermission } = useCurrentStore();
	const { isCompact } = useLayout();
	const isOnline = useIsOnline();
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);
	const reversalProps = { variant: "danger", disabled: !isOnline, style: styles.button };

	return (
		<Row gap="md" align="stretch">
			<Button
				variant="secondary"
				icon={isCompact ? undefined : "receipt-outline"}
				label={t("detail.receipt")}
				onPress={() => setOpenSheet("receipt")}
				style={styles.button}
			/>
			{canCancelOrder(order, hasPermission) && (
				<Button
					{...reversalProps}
					label={t("cancel.action")}
					onPress={() => setOpenSheet("cancel")}
				/>
			)}
			{hasPermission("correct_orders") && isOrderRefundable(order) && (
				<Button {...reversalProps} label={t("refund.action")} onPress={onRefund} />
			)}
			{openSheet === "receipt" && <ReceiptSheet order={order} onClose={closeSheet} />}
			{openSheet === "cancel" && <CancelOrderSheet order={order} onClose={closeSheet} />}
		</Row>
	);
}

export default function OrderDetailScreen({ navigation, route }) {
	const { t } = useTranslation("orders");
	const { orderId } = route.params;
	const query = useOrder(orderId);
	const order = query.data;
	const { store, format } = useStoreFormat(order?.storeId);

	return (
		<Screen
			header={
				<Header
					title={order ? t("orderNumber", { number: order.number }) : t("detail.title")}
					subtitle={order && joinDetails(format.formatDateTime(order.createdAt), store.name)}
				/>
			}
			footer={
				order && (
					<OrderActions order={order} onRefund={() => navigation.navigate("Refund", { orderId })} />
				)
			}
			onRefresh={query.refetch}
		>
			<QueryView query={query} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
				{() => <OrderSections order={order} />}
			</QueryView>
		</Screen>
	);
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
