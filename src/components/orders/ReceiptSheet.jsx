import { useTranslation } from "react-i18next";

import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import ReceiptTicket from "../receipt/ReceiptTicket";
import RefundTicket from "../refunds/RefundTicket";
import Sheet from "../ui/Sheet";
import ShareAndPrintButtons from "../receipt/ShareAndPrintButtons";

/** The receipt of `order` or, if given, of one `refund` of it, to share or print again. */
export default function ReceiptSheet({ order, refund, onClose }) {
	const { t } = useTranslation("orders");
	const { viewRef, shareImage, isSharing } = useImageShare();
	const { printReceipt, printRefundReceipt } = usePrinting(order.storeId);

	return (
		<Sheet
			title={t(refund ? "refund.receipt" : "detail.receipt")}
			onClose={onClose}
			footer={
				<ShareAndPrintButtons
					isSharing={isSharing}
					onShare={() => shareImage(t("orderNumber", { number: order.number }))}
					onPrint={() => (refund ? printRefundReceipt(order, refund) : printReceipt(order))}
				/>
			}
		>
			{refund ? (
				<RefundTicket ref={viewRef} order={order} refund={refund} />
			) : (
				<ReceiptTicket ref={viewRef} order={order} />
			)}
		</Sheet>
	);
}
