import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import Notice from "../ui/Notice";

/** Says that the orders of `feed`, a result of `useActiveOrders`, are no longer updating. */
export default function StaleNotice({ feed }) {
	const { t } = useTranslation("kitchen");
	const { formatDateTime } = useFormatters();

	if (!feed.isStale) {
		return null;
	}
	return (
		<Notice
			tone="primary"
			icon="time-outline"
			message={t("stale", { time: formatDateTime(new Date(feed.updatedAt).toISOString()) })}
		/>
	);
}
