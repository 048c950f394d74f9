import useStoreFormat from "../../hooks/useStoreFormat";
import { buildLineRows } from "../../utils/orderRows";
import AmountRows from "../orders/AmountRows";
import Card from "../ui/Card";

/** The lines of `quote`, for the cashier to read back before taking the payment. */
export default function OrderLinesCard({ quote }) {
	const { format } = useStoreFormat();
	const lines = quote.lines.map((line) => ({ ...line, id: line.key, nameSnapshot: line.name }));

	return (
		<Card title={format.t("orders:detail.items")}>
			<AmountRows rows={buildLineRows({ lines }, format)} />
		</Card>
	);
}
