import useStoreFormat from "../../hooks/useStoreFormat";
import { buildRefundReceipt } from "../../utils/printing/documents";
import DocumentTicket from "../receipt/DocumentTicket";

export default function RefundTicket({ ref, order, refund }) {
	const { store, format } = useStoreFormat(order.storeId);
	return <DocumentTicket ref={ref} document={buildRefundReceipt(order, refund, store, format)} />;
}
