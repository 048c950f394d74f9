import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCart, useCartActions } from "../../hooks/useCart";
import useFormatters from "../../hooks/useFormatters";
import { confirmAction } from "../../stores/useDialogStore";
import { EMPTY_CART } from "../../utils/cart";
import { sumTenders } from "../../utils/tenders";
import IconButton from "../ui/IconButton";
import HoldCartSheet from "./HoldCartSheet";

/** The Hold and Clear buttons. `onEmptied` follows either. */
export default function CartActions({ onEmptied }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { editCart } = useCartActions();
	const hasLines = useCart((cart) => cart.lines.length > 0);
	const amountTaken = useCart((cart) => sumTenders(cart.tenders));
	const [isHolding, setIsHolding] = useState(false);

	async function clearCart() {
		const isConfirmed = await confirmAction({
			title: t("clear.title"),
			message:
				amountTaken > 0
					? t("clear.giveBack", { amount: formatMoney(amountTaken) })
					: t("clear.message"),
			confirmLabel: t("clear.action"),
			destructive: true,
		});
		if (isConfirmed) {
			editCart(() => EMPTY_CART);
			onEmptied?.();
		}
	}

	return (
		<>
			<IconButton
				icon="trash-outline"
				label={t("clear.action")}
				disabled={!hasLines}
				onPress={clearCart}
			/>
			<IconButton
				icon="pause-outline"
				label={t("hold.action")}
				disabled={!hasLines}
				onPress={() => setIsHolding(true)}
			/>
			{isHolding && <HoldCartSheet onHeld={onEmptied} onClose={() => setIsHolding(false)} />}
		</>
	);
}
