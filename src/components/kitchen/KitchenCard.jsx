import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import usePrinting from "../../hooks/usePrinting";
import useServerTime from "../../hooks/useServerTime";
import useTheme from "../../hooks/useTheme";
import { getElapsedSeconds, getTimerTone } from "../../utils/kitchenTimer";
import { describeOrderType } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import OrderStatusBadge from "../orders/OrderStatusBadge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import KitchenLine from "./KitchenLine";
import OrderTimer from "./OrderTimer";
import UndoBar from "./UndoBar";

const MAX_INLINE_DETAILS_LENGTH = 36;
const ACTIONS_BY_STATUS = {
	pending: { name: "start", variant: "primary", icon: "play" },
	in_progress: { name: "finish", variant: "success", icon: "checkmark" },
};

function OrderActions({ order, isSending, onPress }) {
	const { t } = useTranslation("kitchen");
	const { hasPermission } = useCurrentStore();
	const isOnline = useIsOnline();
	const { printKitchenTicket } = usePrinting();
	const { name, variant, icon } = ACTIONS_BY_STATUS[order.status];
	const number = order.pickupNumber;

	return (
		<Row justify="space-between">
			{hasPermission("prepare_orders") ? (
				<Button
					variant={variant}
					icon={icon}
					label={t(name)}
					aria-label={t(`${name}Order`, { number })}
					loading={isSending}
					disabled={!isOnline}
					onPress={() => onPress(order)}
					style={styles.fill}
				/>
			) : (
				<OrderStatusBadge order={order} />
			)}
			<IconButton
				plain
				tone="secondary"
				icon="print-outline"
				label={t("printOrder", { number })}
				onPress={() => printKitchenTicket(order)}
			/>
		</Row>
	);
}

/** An open order. `actionState` and the callbacks come from `useKitchenActions`. */
function KitchenCard({ order, actionState, onStart, onFinish, onUndo }) {
	const { t } = useTranslation("kitchen");
	const { tones } = useTheme();
	const { isCompact } = useLayout();
	const tone = useServerTime((now) => getTimerTone(getElapsedSeconds(order.createdAt, now)));
	const customerName = order.customerName ?? order.memberName;
	const detailsText = joinDetails(describeOrderType(order, t), customerName);
	const hasInlineDetails = !isCompact && detailsText.length <= MAX_INLINE_DETAILS_LENGTH;
	const details = (
		<Text variant="caption" tone="secondary" style={hasInlineDetails && styles.fill}>
			{detailsText}
		</Text>
	);

	return (
		<Card style={[styles.card, { borderTopColor: tones[tone].fill }]}>
			<Row justify="space-between">
				<Text
					variant="title"
					size={28}
					role="heading"
					aria-level={2}
					aria-label={t("order", { number: order.pickupNumber })}
				>
					{order.pickupNumber}
				</Text>
				{hasInlineDetails && details}
				<OrderTimer createdAt={order.createdAt} />
			</Row>
			<Column gap="sm" style={styles.grow}>
				{!hasInlineDetails && details}
				{order.lines.map((line) => (
					<KitchenLine key={line.id} line={line} />
				))}
			</Column>
			{actionState === "undoable" ? (
				<UndoBar pickupNumber={order.pickupNumber} onUndo={() => onUndo(order)} />
			) : (
				<OrderActions
					order={order}
					isSending={actionState === "sending"}
					onPress={order.status === "pending" ? onStart : onFinish}
				/>
			)}
		</Card>
	);
}

export default memo(KitchenCard);

const styles = StyleSheet.create({
	card: { flexGrow: 1, borderTopWidth: 3 },
	fill: { flex: 1 },
	grow: { flexGrow: 1 },
});
