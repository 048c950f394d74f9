import { useTranslation } from "react-i18next";

import useActiveOrders from "../../hooks/useActiveOrders";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { isOrderOpen } from "../../utils/orderFeed";
import Card from "../ui/Card";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import StatTile from "../ui/StatTile";
import Text from "../ui/Text";

/** Home's figures for a role that may not see revenue. */
export default function KitchenSummary({ home }) {
	const { t } = useTranslation("home");
	const { formatNumber, formatTime } = useFormatters();
	const { isCompact } = useLayout();
	const { orders } = useActiveOrders();
	const waitingOrders = orders.filter(({ status }) => status === "pending");
	const preparingOrders = orders.filter(({ status }) => status === "in_progress");
	const oldestOrder = orders.find(isOrderOpen);
	const finishedTile = (
		<StatTile label={t("kitchen.finished")} value={formatNumber(home.orderCount)} tone="success" />
	);

	return (
		<>
			<Card title={t("kitchen.title")}>
				<FittedText variant="headline">{formatNumber(home.openOrderCount)}</FittedText>
				<Text tone="secondary">
					{oldestOrder
						? t("kitchen.oldest", {
								number: oldestOrder.pickupNumber,
								time: formatTime(oldestOrder.createdAt),
							})
						: t("kitchen.clear")}
				</Text>
			</Card>
			<Row align="stretch">
				<StatTile
					label={t("kitchen.waiting")}
					value={formatNumber(waitingOrders.length)}
					tone="primary"
				/>
				<StatTile
					label={t("kitchen.preparing")}
					value={formatNumber(preparingOrders.length)}
					tone="info"
				/>
				{!isCompact && finishedTile}
			</Row>
			{isCompact && <Row>{finishedTile}</Row>}
		</>
	);
}
