import { useTranslation } from "react-i18next";

import Notice from "../ui/Notice";

/** One notice for all cancelled `orders`, so that several never push the queue off the screen. */
export default function CancellationNotice({ orders, onDismiss }) {
	const { t } = useTranslation("kitchen");
	const count = orders.length;

	if (count === 0) {
		return null;
	}
	const numbers = orders.map(({ pickupNumber }) => pickupNumber).join(", ");
	return (
		<Notice
			tone="danger"
			icon="close-circle-outline"
			title={t("cancelled.title", { count, numbers })}
			message={t("cancelled.message", { count, reason: orders[0].cancelReason })}
			action={{ label: t("cancelled.dismiss"), onPress: onDismiss }}
		/>
	);
}
