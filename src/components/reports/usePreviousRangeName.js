import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import { countDaysBetween } from "../../utils/dates";

/** Names a report's `previousRange` within a sentence: "the previous 30 days". */
export default function usePreviousRangeName({ from, to, isPartialDay }) {
	const { t } = useTranslation("reports");
	const { formatDate } = useFormatters();

	return isPartialDay
		? t("comparison.lastWeek", { weekday: formatDate(from, "weekday") })
		: t("comparison.previousDays", { count: countDaysBetween(from, to) + 1 });
}
