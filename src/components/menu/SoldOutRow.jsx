import { useTranslation } from "react-i18next";

import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import { useSetSoldOut } from "../../hooks/useMenuMutations";
import SwitchRow from "../ui/SwitchRow";
import ItemImage from "./ItemImage";

/** A switch that is on while `item` is available in the current store. */
export default function SoldOutRow({ item }) {
	const { t } = useTranslation("menu");
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const { mutateAsync, isPending, variables } = useSetSoldOut();
	// The list recycles this component, so a pending request may be another item's.
	const isSaving = isPending && variables.itemId === item.id;
	const soldOut = isSaving ? variables.soldOut : item.soldOut;

	return (
		<SwitchRow
			card
			label={item.name}
			aria-label={t("soldOut.itemAvailable", { name: item.name })}
			hint={t(soldOut ? "soldOut.untilTomorrow" : "soldOut.available")}
			titleTone={soldOut ? "danger" : undefined}
			leading={<ItemImage item={item} />}
			value={!soldOut}
			busy={isSaving}
			disabled={!isOnline}
			onChange={(isAvailable) => {
				mutateAsync({ itemId: item.id, soldOut: !isAvailable }).catch(showErrorToast);
			}}
		/>
	);
}
