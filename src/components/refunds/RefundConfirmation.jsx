import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import ShareAndPrintButtons from "../orders/ShareAndPrintButtons";
import Button from "../ui/Button";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Screen from "../ui/Screen";
import Text from "../ui/Text";
import RefundTicket from "./RefundTicket";

/** The screen after a refund: what to give back, and the receipt. */
export default function RefundConfirmation({ order, refund, onDone }) {
	const { t } = useTranslation("orders");
	const { formatMoney } = useFormatters();
	const { viewRef, shareImage, isSharing } = useImageShare();
	const { printRefundReceipt } = usePrinting(order.storeId);

	return (
		<Screen footer={<Button label={t("common:actions.done")} onPress={onDone} />}>
			<Column gap="xs" align="center">
				<IconTile round icon="checkmark" tone="success" size={60} />
				<Text variant="title" role="heading" aria-level={1} align="center">
					{t("refund.giveBack", { amount: formatMoney(refund.amount) })}
				</Text>
				<Text variant="caption" tone="secondary" align="center">
					{t("refund.recorded", { method: t(`common:paymentMethod.${refund.method}`) })}
				</Text>
			</Column>
			<RefundTicket ref={viewRef} order={order} refund={refund} />
			<ShareAndPrintButtons
				isSharing={isSharing}
				onShare={() => shareImage(t("refund.receipt"))}
				onPrint={() => printRefundReceipt(order, refund)}
			/>
		</Screen>
	);
}
