import useStoreFormat from "../../hooks/useStoreFormat";
import { buildAmountRows, buildLineRows } from "../../utils/orderRows";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import AmountRows from "./AmountRows";

/** The lines of `order`, and the amounts from its subtotal to its total. */
export default function OrderLinesCard({ order }) {
	const { format } = useStoreFormat(order.storeId);

	return (
		<Card title={format.t("orders:detail.items")}>
			<AmountRows rows={buildLineRows(order, format)} />
			<Divider />
			<Column gap="sm">
				<AmountRows rows={buildAmountRows(order, format)} />
			</Column>
		</Card>
	);
}
