import { useTranslation } from "react-i18next";

import { useCartActions } from "../../hooks/useCart";
import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useHeldCarts from "../../hooks/useHeldCarts";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import { createQuote } from "../../utils/quote";
import { sumTenders } from "../../utils/tenders";
import { joinDetails } from "../../utils/text";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";
import useHeldCartName from "./useHeldCartName";

/** The held carts at current prices. Resuming one holds the cart in progress in its place. */
export default function HeldCartsSheet({ menu, onClose }) {
	const { t } = useTranslation("pos");
	const { store } = useCurrentStore();
	const { formatDateTime, formatMoney } = useFormatters();
	const { getCart } = useCartActions();
	const { heldCarts, holdCart, resumeCart, deleteHeldCart } = useHeldCarts();
	const getHeldCartName = useHeldCartName();

	function handleResume(heldCart) {
		const { lines, tenders } = getCart();
		if (lines.length > 0 || tenders.length > 0) {
			const name = getHeldCartName();
			holdCart(name);
			showToast(t("hold.done", { name }));
		}
		resumeCart(heldCart);
		onClose();
	}

	async function handleDelete(heldCart) {
		const amountTaken = sumTenders(heldCart.cart.tenders);
		const isConfirmed = await confirmAction({
			title: t("held.deleteTitle", { name: heldCart.name }),
			message:
				amountTaken > 0
					? t("clear.giveBack", { amount: formatMoney(amountTaken) })
					: t("clear.message"),
			confirmLabel: t("common:actions.delete"),
			destructive: true,
		});
		if (isConfirmed) {
			deleteHeldCart(heldCart);
			if (heldCarts.length === 1) {
				onClose();
			}
		}
	}

	return (
		<Sheet title={t("held.title")} subtitle={t("held.subtitle")} onClose={onClose}>
			<RowGroup elevated>
				{heldCarts.map((heldCart) => {
					const { itemCount, amountDue } = createQuote(heldCart.cart, menu, store);
					return (
						<ListRow
							key={heldCart.id}
							icon="play-outline"
							title={heldCart.name}
							subtitle={joinDetails(
								t("cart.itemCount", { count: itemCount }),
								formatMoney(amountDue),
								formatDateTime(heldCart.heldAt),
							)}
							onPress={() => handleResume(heldCart)}
							action={
								<IconButton
									plain
									icon="trash-outline"
									tone="secondary"
									label={t("held.delete", { name: heldCart.name })}
									onPress={() => handleDelete(heldCart)}
								/>
							}
						/>
					);
				})}
			</RowGroup>
		</Sheet>
	);
}
