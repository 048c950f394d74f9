import { useTranslation } from "react-i18next";

import useStoreFormat from "../../hooks/useStoreFormat";
import useTheme from "../../hooks/useTheme";
import {
	buildAmountRows,
	buildLineRows,
	buildReversalRows,
	buildTenderRows,
	describeOrderType,
} from "../../utils/orderRows";
import { isOrderOpen } from "../../utils/orderFeed";
import { getHeldPoints } from "../../utils/orderRules";
import { joinDetails } from "../../utils/text";
import Column from "../ui/Column";
import Text from "../ui/Text";
import Ticket from "./Ticket";
import TicketSection from "./TicketSection";

/** The customer's receipt for `order`. `ref` reaches the view to capture for sharing. */
export default function ReceiptTicket({ ref, order }) {
	const { t } = useTranslation("payment");
	const { paper } = useTheme();
	const { store, format } = useStoreFormat(order.storeId);
	const points = order.status === "cancelled" ? 0 : getHeldPoints(order);
	const customerName = order.memberName ?? order.customerName;

	const footerLines = [
		joinDetails(
			t("receipt.order", { number: order.number }),
			customerName ? t("receipt.thanksName", { name: customerName }) : t("receipt.thanks"),
		),
		store.contactLine,
		store.taxId && t("receipt.taxId", { taxId: store.taxId }),
	];

	return (
		<Ticket
			ref={ref}
			title={store.name}
			subtitle={joinDetails(format.formatDateTime(order.createdAt), describeOrderType(order, t))}
		>
			{order.pickupNumber ? (
				<Column
					accessible
					gap="none"
					align="center"
					role="group"
					aria-label={`${t("receipt.pickupNumber")} ${order.pickupNumber}`}
				>
					<Text variant="label" color={paper.textSecondary}>
						{t("receipt.pickupNumber")}
					</Text>
					<Text variant="headline" size={62} color={paper.primary}>
						{order.pickupNumber}
					</Text>
				</Column>
			) : null}
			<TicketSection notched rows={buildLineRows(order, format)} />
			<TicketSection
				rows={[
					...buildAmountRows(order, format),
					...buildTenderRows(order, format).map((row) => ({ ...row, tone: "secondary" })),
				]}
			/>
			<TicketSection rows={buildReversalRows(order, format)} />
			<TicketSection>
				<Column gap="none">
					{points > 0 && (
						<Text variant="caption" weight="semibold" color={paper.primary} align="center">
							{t(isOrderOpen(order) ? "receipt.pointsToCome" : "receipt.pointsEarned", {
								count: points,
							})}
						</Text>
					)}
					{footerLines.filter(Boolean).map((line) => (
						<Text key={line} variant="caption" color={paper.textSecondary} align="center">
							{line}
						</Text>
					))}
				</Column>
			</TicketSection>
		</Ticket>
	);
}
