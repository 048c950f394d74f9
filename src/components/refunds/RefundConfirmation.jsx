import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import ShareAndPrintButtons from "../receipt/ShareAndPrintButtons";
import TicketConfirmation from "../receipt/TicketConfirmation";
import RefundTicket from "./RefundTicket";

/** The screen after a refund: what to give back, and the receipt. */
export default function RefundConfirmation({ order, refund, onDone }) {
	const { t } = useTranslation("orders");
	const { formatMoney } = useFormatters();
	const { viewRef, shareImage, isSharing } = useImageShare();
	const { printRefundReceipt } = usePrinting(order.storeId);

	return (
		<TicketConfirmation
			title={t("refund.giveBack", { amount: formatMoney(refund.amount) })}
			message={t("refund.recorded", { method: t(`common:paymentMethod.${refund.method}`) })}
			action={{ label: t("common:actions.done"), onPress: onDone }}
			ticket={<RefundTicket ref={viewRef} order={order} refund={refund} />}
		>
			<ShareAndPrintButtons
				isSharing={isSharing}
				onShare={() => shareImage(t("refund.receipt"))}
				onPrint={() => printRefundReceipt(order, refund)}
			/>
		</TicketConfirmation>
	);
}
