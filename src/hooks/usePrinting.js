import { showToast } from "../stores/useToastStore";
import {
	buildKitchenTicket,
	buildReceipt,
	buildRefundReceipt,
	buildShiftReport,
} from "../utils/printing/documents";
import { PAGE_SIZE, renderPrintHtml } from "../utils/printing/html";
import useDeviceServices from "./useDeviceServices";
import useStoreFormat from "./useStoreFormat";

/**
 * Prints on 80 mm paper through the system's print dialog. Each function resolves when the dialog
 * is done and shows its own failure. Pass `storeId` for a record of another store.
 */
export default function usePrinting(storeId) {
	const { printing } = useDeviceServices();
	const { store, format } = useStoreFormat(storeId);

	async function printDocument(document) {
		const html = renderPrintHtml(document);
		try {
			await printing.printHtml(html, PAGE_SIZE);
		} catch {
			showToast(format.t("orders:print.failed"), { tone: "danger" });
		}
	}

	return {
		printReceipt: (order) => printDocument(buildReceipt(order, store, format)),
		printKitchenTicket: (order) => printDocument(buildKitchenTicket(order, format)),
		printRefundReceipt: (order, refund) =>
			printDocument(buildRefundReceipt(order, refund, store, format)),
		printShiftReport: (shift) => printDocument(buildShiftReport(shift, store, format)),
	};
}
