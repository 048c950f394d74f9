import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useStoreFormat from "../../hooks/useStoreFormat";
import { spacing } from "../../styles/tokens";
import { describeOrderItems, describeOrderType } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Text from "../ui/Text";
import OrderStatusBadge from "./OrderStatusBadge";
import PickupNumberTile from "./PickupNumberTile";

function describeOrder(order, variant, store, { t, formatDay, formatTime }) {
	const items = describeOrderItems(order, t);
	if (variant === "history") {
		return { title: items, subtitle: joinDetails(formatDay(order.localDate), store.name) };
	}
	return {
		title: order.memberName ?? order.customerName ?? items,
		subtitle: joinDetails(describeOrderType(order, t), formatTime(order.createdAt)),
	};
}

/** One order of a list. `variant="history"` shows its items, day and store, for one member. */
export default function OrderRow({ order, onPress, variant = "list" }) {
	const { store, format } = useStoreFormat(order.storeId);
	const { isCompact } = useLayout();
	const { title, subtitle } = describeOrder(order, variant, store, format);
	const figures = (
		<>
			<Text weight="semibold" tabular>
				{format.formatMoney(order.amountDue)}
			</Text>
			<OrderStatusBadge order={order} />
		</>
	);

	return (
		<Card onPress={onPress} style={styles.card}>
			<PickupNumberTile order={order} />
			<Column fill gap="none">
				<Text weight="semibold">{title}</Text>
				<Text variant="caption" tone="secondary">
					{subtitle}
				</Text>
				{isCompact && (
					<Row wrap justify="space-between" style={styles.compactFigures}>
						{figures}
					</Row>
				)}
			</Column>
			{!isCompact && (
				<Column gap="xs" align="flex-end">
					{figures}
				</Column>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
	compactFigures: { marginTop: spacing.xs },
});
