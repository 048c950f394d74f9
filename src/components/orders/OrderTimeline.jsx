import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useStyles from "../../hooks/useStyles";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Text from "../ui/Text";

const EVENT_MARKERS = {
	created: { icon: "receipt-outline", tone: "primary" },
	started: { icon: "flame-outline", tone: "info" },
	completed: { icon: "checkmark", tone: "success" },
	cancelled: { icon: "close", tone: "danger" },
	refunded: { icon: "arrow-undo-outline", tone: "accent" },
	tender_corrected: { icon: "swap-horizontal", tone: "neutral" },
};

function describeEvent({ kind, details }, order, t, formatMoney) {
	const getMethodName = (method) => t(`common:paymentMethod.${method}`);
	switch (kind) {
		case "cancelled":
			return order.cancelReason;
		case "refunded":
			return joinDetails(getMethodName(details.method), details.reason);
		case "tender_corrected":
			return t("timeline.correction", {
				amount: formatMoney(details.amount),
				previousMethod: getMethodName(details.previousMethod),
				method: getMethodName(details.method),
			});
		default:
			return undefined;
	}
}

/** What happened to an order, who did it and when, oldest first. */
export default function OrderTimeline({ order }) {
	const { t } = useTranslation("orders");
	const styles = useStyles(createStyles);
	const { formatMoney, formatTime, formatDateTime, getLocalDate } = useFormatters(order.storeId);

	function renderEvent(event, index) {
		const isLast = index === order.timeline.length - 1;
		const isOrderDay = getLocalDate(event.at) === order.localDate;
		const time = isOrderDay ? formatTime(event.at) : formatDateTime(event.at);
		const description = describeEvent(event, order, t, formatMoney);
		return (
			<Row key={event.id} role="listitem" accessible gap="md" align="stretch">
				<View style={styles.track}>
					<IconTile round size={32} {...EVENT_MARKERS[event.kind]} />
					{!isLast && <View style={styles.connector} />}
				</View>
				<Column fill gap="none" style={!isLast && styles.spacedText}>
					<Text weight="semibold">
						{t(`timeline.${event.kind}`, { amount: formatMoney(event.details.amount) })}
					</Text>
					{description ? <Text variant="caption">{description}</Text> : null}
					<Text variant="caption" tone="secondary">
						{joinDetails(time, event.userName)}
					</Text>
				</Column>
			</Row>
		);
	}

	return (
		<Card title={t("timeline.title")}>
			<View role="list" aria-label={t("timeline.title")}>
				{order.timeline.map(renderEvent)}
			</View>
		</Card>
	);
}

const createStyles = ({ colors, spacing }) => ({
	track: { alignItems: "center" },
	connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
	spacedText: { paddingBottom: spacing.lg },
});
