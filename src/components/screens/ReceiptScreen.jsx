import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import useRoutes from "../../hooks/useRoutes";
import { sumChange } from "../../utils/tenders";
import ReceiptTicket from "../receipt/ReceiptTicket";
import ShareAndPrintButtons from "../receipt/ShareAndPrintButtons";
import TicketConfirmation from "../receipt/TicketConfirmation";
import Button from "../ui/Button";

export default function ReceiptScreen({ route }) {
	const { order } = route.params;
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const { openRoute } = useRoutes();
	const { printReceipt, printKitchenTicket } = usePrinting();
	const { viewRef, shareImage, isSharing } = useImageShare();
	const change = sumChange(order.tenders);

	return (
		<TicketConfirmation
			title={
				change > 0 ? t("receipt.changeDue", { amount: formatMoney(change) }) : t("receipt.complete")
			}
			message={t("receipt.sent")}
			action={{ label: t("receipt.newOrder"), onPress: () => openRoute("Pos") }}
			ticket={<ReceiptTicket ref={viewRef} order={order} />}
		>
			<ShareAndPrintButtons
				isSharing={isSharing}
				onShare={() => shareImage(t("receipt.order", { number: order.number }))}
				onPrint={() => printReceipt(order)}
			/>
			<Button
				variant="ghost"
				size="small"
				label={t("receipt.printKitchenTicket")}
				onPress={() => printKitchenTicket(order)}
			/>
		</TicketConfirmation>
	);
}
