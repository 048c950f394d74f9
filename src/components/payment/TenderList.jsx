import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import { PAYMENT_METHOD_ICONS } from "./paymentMethods";

/** The payments already taken. */
export default function TenderList({ tenders, onRemove }) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();

	if (tenders.length === 0) {
		return null;
	}

	return (
		<RowGroup>
			{tenders.map(({ method, amount, tendered }, index) => {
				const title = `${t(`common:paymentMethod.${method}`)} ${formatMoney(amount)}`;
				return (
					<ListRow
						key={index}
						icon={PAYMENT_METHOD_ICONS[method]}
						tone="success"
						title={title}
						subtitle={
							tendered > amount
								? t("tender.change", { amount: formatMoney(tendered - amount) })
								: t("tender.taken")
						}
						action={
							<IconButton
								plain
								icon="close"
								tone="secondary"
								label={t("tender.remove", { title })}
								onPress={() => onRemove(index)}
							/>
						}
					/>
				);
			})}
		</RowGroup>
	);
}
