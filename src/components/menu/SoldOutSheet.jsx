import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import { useSetSoldOut } from "../../hooks/useMenuMutations";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import ItemImage from "./ItemImage";

/** Marks `item` as sold out in the current store, or restores it. Shown while mounted. */
export default function SoldOutSheet({ item, onClose }) {
	const { t } = useTranslation("menu");
	const { store } = useCurrentStore();
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const setSoldOut = useSetSoldOut();
	const action = item.soldOut ? "restore" : "mark";

	function toggleSoldOut() {
		setSoldOut.mutate(
			{ itemId: item.id, soldOut: !item.soldOut },
			{
				onSuccess: () => {
					showToast(t(`soldOut.${action}Done`, { name: item.name }));
					onClose();
				},
				onError: showErrorToast,
			},
		);
	}

	return (
		<Sheet
			title={item.name}
			subtitle={t(item.soldOut ? "soldOut.title" : "soldOut.available")}
			leading={<ItemImage item={item} size={56} />}
			onClose={onClose}
			footer={
				<Button
					variant={item.soldOut ? "primary" : "danger"}
					icon={item.soldOut ? "refresh" : "ban-outline"}
					label={t(`soldOut.${action}`)}
					loading={setSoldOut.isPending}
					disabled={!isOnline}
					onPress={toggleSoldOut}
				/>
			}
		>
			<Text tone="secondary">{t(`soldOut.${action}Message`, { store: store.name })}</Text>
		</Sheet>
	);
}
