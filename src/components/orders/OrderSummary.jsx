import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useStoreFormat from "../../hooks/useStoreFormat";
import { buildRepaymentRows, describeOrderType } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Text from "../ui/Text";
import AmountRows from "./AmountRows";
import OrderLinesCard from "./OrderLinesCard";
import OrderStatusBadge from "./OrderStatusBadge";
import PickupNumberTile from "./PickupNumberTile";

/** The top of Order detail: number, status, what a cancellation gives back, items and amounts. */
export default function OrderSummary({ order }) {
	const { t } = useTranslation("orders");
	const { format } = useStoreFormat(order.storeId);
	const wasRepaid = order.tenders.some((tender) => tender.repaidAt);

	return (
		<>
			<Card>
				<Row gap="lg">
					<PickupNumberTile order={order} size={64} />
					<Column fill gap="xs">
						<FittedText size={28}>{format.formatMoney(order.amountDue)}</FittedText>
						<Row wrap>
							<OrderStatusBadge order={order} />
							<Text variant="caption" tone="secondary" style={styles.details}>
								{joinDetails(describeOrderType(order, t), order.customerName)}
							</Text>
						</Row>
					</Column>
				</Row>
			</Card>
			{order.imported && <Notice message={t("detail.imported")} />}
			{wasRepaid && (
				<Card tone="danger" title={t("cancel.returned")}>
					<AmountRows rows={buildRepaymentRows(order, format)} />
				</Card>
			)}
			<OrderLinesCard order={order} />
		</>
	);
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
