import useStoreFormat from "../../hooks/useStoreFormat";
import { buildAmountRows } from "../../utils/orderRows";
import AmountRow from "../ui/AmountRow";
import Column from "../ui/Column";

/** Unlike a receipt, the cart always shows its subtotal. */
export default function CartTotals({ quote }) {
	const { format } = useStoreFormat();
	const rows = buildAmountRows(quote, format).filter(({ key }) => key !== "subtotal");

	return (
		<Column gap="xs">
			<AmountRow
				tone="secondary"
				label={format.t("orders:amounts.subtotal")}
				value={format.formatMoney(quote.subtotal)}
			/>
			{rows.map(({ key, label, value, tone, emphasis }) => (
				<AmountRow
					key={key}
					label={label}
					value={value}
					emphasis={emphasis}
					tone={emphasis ? undefined : (tone ?? "secondary")}
				/>
			))}
		</Column>
	);
}
