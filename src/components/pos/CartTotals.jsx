import useStoreFormat from "../../hooks/useStoreFormat";
import { buildAmountRows } from "../../utils/orderRows";
import AmountRow from "../ui/AmountRow";
import Column from "../ui/Column";

export default function CartTotals({ quote }) {
	const { format } = useStoreFormat();

	return (
		<Column gap="xs">
			{buildAmountRows(quote, format).map(({ key, label, value, tone, emphasis }) => (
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
