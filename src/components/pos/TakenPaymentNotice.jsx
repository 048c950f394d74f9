import { useTranslation } from "react-i18next";

import { useCart, useCartActions } from "../../hooks/useCart";
import useErrorMessage from "../../hooks/useErrorMessage";
import useFormatters from "../../hooks/useFormatters";
import { confirmAction } from "../../stores/useDialogStore";
import { sumTenders } from "../../utils/tenders";
import Notice from "../ui/Notice";

/** Keeps money that was taken for this cart in view, so that it never passes to the next customer. */
export default function TakenPaymentNotice() {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { editCart } = useCartActions();
	const amountTaken = useCart((cart) => sumTenders(cart.tenders));
	const rejection = useCart((cart) => cart.rejection);
	const getErrorMessage = useErrorMessage();

	if (amountTaken === 0) {
		return null;
	}
	const amount = formatMoney(amountTaken);
	const takenMessage = t("taken.message", { amount });

	async function giveBack() {
		if (
			await confirmAction({
				title: t("taken.title", { amount }),
				message: t("taken.explanation"),
				confirmLabel: t("taken.confirm"),
			})
		) {
			editCart((cart) => ({ ...cart, tenders: [], tip: 0 }));
		}
	}

	return (
		<Notice
			tone="primary"
			icon="cash-outline"
			title={rejection && takenMessage}
			message={rejection ? getErrorMessage(rejection) : takenMessage}
			action={{ label: t("taken.action"), onPress: giveBack }}
		/>
	);
}
