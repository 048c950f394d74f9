import { useTranslation } from "react-i18next";

import { hasRefundableLines, STATUS_TONES } from "../../utils/orderRules";
import Badge from "../ui/Badge";

/** The order's status or, once it has a refund, how much of it is refunded. */
export default function OrderStatusBadge({ order, style }) {
	const { t } = useTranslation("orders");

	if (order.refunds.length > 0) {
		const label = t(hasRefundableLines(order) ? "refund.partlyRefunded" : "refund.refunded");
		return <Badge label={label} tone="accent" style={style} />;
	}
	const label = t(`common:orderStatus.${order.status}`);
	return <Badge label={label} tone={STATUS_TONES[order.status]} style={style} />;
}
