import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useErrorMessage from "../../hooks/useErrorMessage";
import useFormatters from "../../hooks/useFormatters";
import { isTableMissing } from "../../utils/cart";
import TablePickerSheet from "../pos/TablePickerSheet";
import Notice from "../ui/Notice";

/** Says why the order cannot be confirmed yet, or why its amount has changed. */
export default function PaymentNotice({ cart, quote }) {
	const { t } = useTranslation("payment");
	const navigation = useNavigation();
	const { formatMoney } = useFormatters();
	const getErrorMessage = useErrorMessage();
	const [isChoosingTable, setIsChoosingTable] = useState(false);
	// The first render uses the prices that the cart showed.
	const [initialAmount] = useState(quote.amountDue - quote.tip);
	const amount = quote.amountDue - quote.tip;
	const rejectionMessage = cart.rejection && getErrorMessage(cart.rejection);

	if (quote.problemLine) {
		const { name, problem } = quote.problemLine;
		return (
			<Notice
				tone="danger"
				message={t(`pos:problem.${problem}Message`, { name })}
				action={{ label: t("editCart"), onPress: navigation.goBack }}
			/>
		);
	}
	if (isTableMissing(cart)) {
		return (
			<>
				<Notice
					tone="danger"
					message={rejectionMessage ?? t("tableMissing")}
					action={{ label: t("pos:table.choose"), onPress: () => setIsChoosingTable(true) }}
				/>
				{isChoosingTable && <TablePickerSheet onClose={() => setIsChoosingTable(false)} />}
			</>
		);
	}
	const changeMessage =
		amount !== initialAmount &&
		t("amountChanged", { from: formatMoney(initialAmount), to: formatMoney(amount) });
	if (rejectionMessage || changeMessage) {
		return (
			<Notice
				tone="primary"
				message={[rejectionMessage, changeMessage].filter(Boolean).join(" ")}
			/>
		);
	}
	return null;
}
